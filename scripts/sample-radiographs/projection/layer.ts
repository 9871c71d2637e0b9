import type { Point } from "../../../src/core/geometry/point";
import { expandRect, getBoundingRect } from "../../../src/core/geometry/rect";

// Model coordinates are in mm, with the pre-operative knee center at the origin and medial toward +x.

export const PX_PER_MM = 4;
export const WIDTH_PX = 1080;
export const HEIGHT_PX = 3960;
const TOP_LEFT_MM: Point = { x: -135, y: -560 };

/** One value for each pixel, in row-major order. */
export type Layer = Float32Array;

export function createLayer(): Layer {
  return new Float32Array(WIDTH_PX * HEIGHT_PX);
}

export function convertToImagePoint({ x, y }: Point): Point {
  return { x: (x - TOP_LEFT_MM.x) * PX_PER_MM, y: (y - TOP_LEFT_MM.y) * PX_PER_MM };
}

/** Returns the model coordinates of the center of the pixel at `index`. */
export function getPixelCenter(index: number): Point {
  return {
    x: ((index % WIDTH_PX) + 0.5) / PX_PER_MM + TOP_LEFT_MM.x,
    y: (Math.floor(index / WIDTH_PX) + 0.5) / PX_PER_MM + TOP_LEFT_MM.y,
  };
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Interpolates bilinearly. A `point` outside the image takes the value of the nearest edge. */
export function sampleLayer(layer: Layer, point: Point): number {
  const { x, y } = convertToImagePoint(point);
  const column = clampValue(x - 0.5, 0, WIDTH_PX - 2);
  const row = clampValue(y - 0.5, 0, HEIGHT_PX - 2);
  const index = Math.floor(row) * WIDTH_PX + Math.floor(column);
  const sampleRow = (start: number): number =>
    layer[start]! + (layer[start + 1]! - layer[start]!) * (column % 1);
  return sampleRow(index) * (1 - (row % 1)) + sampleRow(index + WIDTH_PX) * (row % 1);
}

export function sumLayers(layers: readonly Layer[]): Layer {
  const sum = createLayer();
  for (const layer of layers) {
    for (let index = 0; index < sum.length; index++) sum[index]! += layer[index]!;
  }
  return sum;
}

/** Calls `visitPixel` for each pixel of the bounding box of `points`, grown by `marginMm`. */
export function visitPixelsNear(
  points: readonly Point[],
  marginMm: number,
  visitPixel: (index: number, center: Point) => void,
): void {
  const bounds = expandRect(getBoundingRect(points.map(convertToImagePoint)), marginMm * PX_PER_MM);
  const endRow = Math.min(HEIGHT_PX, bounds.y + bounds.height);
  const endColumn = Math.min(WIDTH_PX, bounds.x + bounds.width);
  for (let row = Math.max(0, Math.floor(bounds.y)); row < endRow; row++) {
    for (let column = Math.max(0, Math.floor(bounds.x)); column < endColumn; column++) {
      const index = row * WIDTH_PX + column;
      visitPixel(index, getPixelCenter(index));
    }
  }
}
