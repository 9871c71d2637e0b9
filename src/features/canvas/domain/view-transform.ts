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

/** Stops each edge of the image at the viewport's center, so that the image cannot leave the viewport. */
function clampOffset(
  offset: number,
  previousOffset: number,
  imageLength: number,
  viewportLength: number,
): number {
  "worklet";
  const center = viewportLength / 2;
  // A viewport that has shrunk can leave `previousOffset` beyond the limit, and the image must not jump.
  return clampNumber(offset, center - imageLength, Math.max(center, previousOffset));
}

/** Multiplies the scale by `zoomFactor` and moves the image point under `source` to `destination`. */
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
  return {
    scale,
    x: clampOffset(destination.x - anchor.x * scale, transform.x, image.widthPx * scale, viewport.width),
    y: clampOffset(destination.y - anchor.y * scale, transform.y, image.heightPx * scale, viewport.height),
  };
}

export function isSameView(first: ViewTransform, second: ViewTransform): boolean {
  "worklet";
  return first.scale === second.scale && first.x === second.x && first.y === second.y;
}

/** Applies to `transform` the on-screen motion that turns `before` into `after`. */
export function followView(
  transform: ViewTransform,
  before: ViewTransform,
  after: ViewTransform,
): ViewTransform {
  "worklet";
  const origin = convertToScreen(convertToImage(transform, before), after);
  return { scale: (transform.scale * after.scale) / before.scale, ...origin };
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
