import {
  addVectors,
  computeCrossProduct,
  getVector,
  interpolatePoints,
  normalizeVector,
  scaleVector,
  type Point,
} from "../../../../core/geometry/point";

/** A directed line from its first point to its second. */
export type Segment = readonly [Point, Point];

export type LineRole = "primary" | "secondary" | "reference";

export type Mark =
  | { kind: "line"; role: LineRole; start: Point; end: Point }
  | { kind: "angle"; vertex: Point; start: Point; end: Point };

/** `extent` is the drawn interval, in which 0 is the start of `segment` and 1 is its end. */
export function createLine(
  role: LineRole,
  segment: Segment,
  extent: readonly [number, number] = [0, 1],
): Mark {
  return {
    kind: "line",
    role,
    start: interpolatePoints(...segment, extent[0]),
    end: interpolatePoints(...segment, extent[1]),
  };
}

/** Returns the sector between the directions of two non-parallel lines, at their intersection. */
export function createAngle(first: Segment, second: Segment, radius: number): Mark {
  const firstDirection = getVector(...first);
  const secondDirection = getVector(...second);
  const vertex = interpolatePoints(
    ...first,
    computeCrossProduct(getVector(first[0], second[0]), secondDirection) /
      computeCrossProduct(firstDirection, secondDirection),
  );
  const getArcPoint = (direction: Point): Point =>
    addVectors(vertex, scaleVector(normalizeVector(direction), radius));
  return { kind: "angle", vertex, start: getArcPoint(firstDirection), end: getArcPoint(secondDirection) };
}
