import { computeDotProduct, getVector, interpolatePoints, type Point } from "./point";

/** The points on the side of `origin` toward which `normal` is directed. */
export interface HalfPlane {
  origin: Point;
  normal: Point;
}

/** Returns the part of the convex `polygon` that lies inside the half-plane. */
export function clipPolygon(polygon: readonly Point[], { origin, normal }: HalfPlane): Point[] {
  const computeOffset = (point: Point): number => computeDotProduct(getVector(origin, point), normal);
  return polygon.flatMap((start, index) => {
    const end = polygon[(index + 1) % polygon.length] ?? start;
    const startOffset = computeOffset(start);
    const endOffset = computeOffset(end);
    const vertices = startOffset >= 0 ? [start] : [];
    if (startOffset * endOffset < 0) {
      vertices.push(interpolatePoints(start, end, startOffset / (startOffset - endOffset)));
    }
    return vertices;
  });
}
