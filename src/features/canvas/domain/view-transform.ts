import type { Point } from "../../../core/geometry/point";
import type { Rect, Size } from "../../../core/geometry/rect";
import type { ImageSize } from "./scene";

/** Maps image pixels to viewport points: `screen = image × scale + (x, y)`. */
export type ViewTransform = { scale: number; x: number; y: number };

export interface ViewBounds {
  image: ImageSize;
  viewport: Size;
}

/** In points per image pixel. */
const MAX_SCALE = 8;
/** The zoom limits as multiples of the scale that fits the image. */
const MIN_FIT_RATIO = 0.6;
const MAX_FIT_RATIO = 4;

export function clampNumber(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

export function convertToScreen(point: Point, { scale, x, y }: ViewTransform): Point {
  "worklet";
  return { x: point.x * scale + x, y: point.y * scale + y };
}

export function convertToImage(point: Point, { scale, x, y }: ViewTransform): Point {
  "worklet";
  return { x: (point.x - x) / scale, y: (point.y - y) / scale };
}

export function clampToImage(point: Point, image: ImageSize): Point {
  "worklet";
  return { x: clampNumber(point.x, 0, image.widthPx), y: clampNumber(point.y, 0, image.heightPx) };
}

export function clampScale(scale: number, { image, viewport }: ViewBounds): number {
  "worklet";
  const fitScale = Math.min(viewport.width / image.widthPx, viewport.height / image.heightPx);
  return clampNumber(scale, fitScale * MIN_FIT_RATIO, Math.max(MAX_SCALE, fitScale * MAX_FIT_RATIO));
}

/**
 * Multiplies the scale by `zoomFactor` and moves the image point under `source` to `destination`.
 * Each edge of the image stops at the viewport's center, so the image cannot leave the viewport.
 */
export function moveView(
  transform: ViewTransform,
  source: Point,
  destination: Point,
  zoomFactor: number,
  bounds: ViewBounds,
): ViewTransform {
  "worklet";
  const { image, viewport } = bounds;
  const scale = zoomFactor === 1 ? transform.scale : clampScale(transform.scale * zoomFactor, bounds);
  const anchor = convertToImage(source, transform);
  const maxX = viewport.width / 2;
  const maxY = viewport.height / 2;
  return {
    scale,
    x: clampNumber(destination.x - anchor.x * scale, maxX - image.widthPx * scale, maxX),
    y: clampNumber(destination.y - anchor.y * scale, maxY - image.heightPx * scale, maxY),
  };
}

export function computeFitScale(region: Size, viewport: Size): number {
  return Math.min(viewport.width / region.width, viewport.height / region.height);
}

/** Returns the transform that shows the center of `region` at the center of `viewport`. */
export function centerRegion(region: Rect, scale: number, viewport: Size): ViewTransform {
  return {
    scale,
    x: viewport.width / 2 - (region.x + region.width / 2) * scale,
    y: viewport.height / 2 - (region.y + region.height / 2) * scale,
  };
}

export function convertRectToScreen(rect: Rect, transform: ViewTransform): Rect {
  const { scale } = transform;
  return { ...convertToScreen(rect, transform), width: rect.width * scale, height: rect.height * scale };
}
