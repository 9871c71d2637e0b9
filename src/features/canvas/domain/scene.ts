import type { Point } from "../../../core/geometry/point";
import type { Rect } from "../../../core/geometry/rect";
import type { Shape } from "./shape";

/** Every position in this module is in image pixels. */
export interface ImageSize {
  widthPx: number;
  heightPx: number;
}

export interface CanvasImage extends ImageSize {
  filePath: string;
}

/** The shapes of one saved record. A tap selects them together. */
export interface ShapeGroup {
  id: string;
  shapes: readonly Shape[];
}

export interface Handle {
  key: string;
  position: Point;
  color: string;
  /** A drag that starts inside this rectangle, and near no other handle, also moves the handle. */
  dragRect?: Rect;
}

export interface Rotation {
  center: Point;
  /** Positive clockwise on screen. */
  angleDeg: number;
}

/**
 * An area drawn over the image: an opaque color, or a copy of the image's own pixels.
 * `polygon` is convex and unrotated; `rotations` then apply in order.
 */
export type ImageLayer =
  | { kind: "fill"; polygon: readonly Point[]; color: string; rotations?: readonly Rotation[] }
  | { kind: "segment"; polygon: readonly Point[]; rotations: readonly Rotation[] };

/** Makes a one-pointer drag draw. A `stroke` reports every sample; a `span` reports its start and end. */
export interface Drawing {
  kind: "stroke" | "span";
  /** For a stroke, this is called with one section of the samples at a time. */
  buildPreview: (points: readonly Point[]) => readonly Shape[];
  onDraw: (points: Point[]) => void;
}

export interface Scene {
  image: CanvasImage;
  /** The whole image when omitted. */
  region?: Rect;
  shapes?: readonly Shape[];
  layers?: readonly ImageLayer[];
  /** Opaque rectangles over the image and over every copy of it in `layers`. */
  masks?: readonly Rect[];
}

export function getImageRect({ widthPx, heightPx }: ImageSize): Rect {
  return { x: 0, y: 0, width: widthPx, height: heightPx };
}
