import { buildBezierSegments, type BezierSegment, type Contour } from "../../../src/core/geometry/contour";
import {
  computeDistance,
  computeDotProduct,
  getVector,
  interpolatePoints,
  type Point,
} from "../../../src/core/geometry/point";
import {
  clampValue,
  convertToImagePoint,
  createLayer,
  HEIGHT_PX,
  visitPixelsNear,
  WIDTH_PX,
  type Layer,
} from "./layer";

function evaluateBezier({ start, startControl, endControl, end }: BezierSegment, fraction: number): Point {
  const middle = interpolatePoints(startControl, endControl, fraction);
  return interpolatePoints(
    interpolatePoints(interpolatePoints(start, startControl, fraction), middle, fraction),
    interpolatePoints(middle, interpolatePoints(endControl, end, fraction), fraction),
    fraction,
  );
}

export type Edge = readonly [start: Point, end: Point];

/** Approximates the spline by straight edges of about `edgeLengthMm`. */
export function flattenContour(contour: Contour, isClosed: boolean, edgeLengthMm = 1): Edge[] {
  return buildBezierSegments(contour, isClosed).flatMap((segment) => {
    const edgeCount = Math.ceil(computeDistance(segment.start, segment.end) / edgeLengthMm);
    return Array.from({ length: edgeCount }, (_, index): Edge => [
      evaluateBezier(segment, index / edgeCount),
      evaluateBezier(segment, (index + 1) / edgeCount),
    ]);
  });
}

/** Calls `visitPixel` for each pixel inside `edges` (even-odd rule), with its distances in px to the ends of its span. */
export function visitInteriorPixels(
  edges: readonly Edge[],
  visitPixel: (index: number, leftDistancePx: number, rightDistancePx: number) => void,
): void {
  const imageEdges = edges.map(([start, end]): Edge => [
    convertToImagePoint(start),
    convertToImagePoint(end),
  ]);
  for (let row = 0; row < HEIGHT_PX; row++) {
    const y = row + 0.5;
    const crossings = imageEdges
      .filter(([start, end]) => start.y <= y !== end.y <= y)
      .map(([start, end]) => interpolatePoints(start, end, (y - start.y) / (end.y - start.y)).x - 0.5)
      .sort((first, second) => first - second);
    for (let index = 0; index < crossings.length; index += 2) {
      const left = crossings[index]!;
      const right = crossings[index + 1]!;
      for (let column = Math.max(0, Math.ceil(left)); column < Math.min(WIDTH_PX, right); column++) {
        visitPixel(row * WIDTH_PX + column, column - left, right - column);
      }
    }
  }
}

/** Returns the distance in mm to `edges`, positive inside and limited to `maxDistanceMm`. */
export function computeSignedDistances(edges: readonly Edge[], maxDistanceMm: number): Layer {
  const distances = createLayer().fill(-maxDistanceMm);
  for (const [start, end] of edges) {
    const direction = getVector(start, end);
    const squaredLength = computeDotProduct(direction, direction);
    visitPixelsNear([start, end], maxDistanceMm, (index, center) => {
      const fraction = clampValue(
        computeDotProduct(getVector(start, center), direction) / squaredLength,
        0,
        1,
      );
      const distance = computeDistance(center, interpolatePoints(start, end, fraction));
      distances[index] = Math.max(distances[index]!, -distance);
    });
  }
  visitInteriorPixels(edges, (index) => (distances[index]! *= -1));
  return distances;
}
