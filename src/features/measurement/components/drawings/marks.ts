import { createLine, intersectLines } from "../../../../core/geometry/line";
import {
  addVectors,
  getVector,
  interpolatePoints,
  normalizeVector,
  scaleVector,
  type Point,
} from "../../../../core/geometry/point";

/** A directed line from its first point to its second. */
export type Segment = readonly [Point, Point];

type LineRole = "primary" | "secondary" | "cut" | "reference";

export type Mark =
  | { kind: "point"; position: Point }
  | { kind: "line"; role: LineRole; start: Point; end: Point }
  | { kind: "angle"; vertex: Point; start: Point; end: Point };

/** `extent` is the drawn interval, in which 0 is the start of `segment` and 1 is its end. */
export function markLine(role: LineRole, segment: Segment, extent: readonly [number, number] = [0, 1]): Mark {
  return {
    kind: "line",
    role,
    start: interpolatePoints(...segment, extent[0]),
    end: interpolatePoints(...segment, extent[1]),
  };
}

/** Returns the sector between the directions of two lines, at their intersection. */
export function markAngle(first: Segment, second: Segment, radius: number): Mark {
  const vertex = intersectLines(createLine(...first), createLine(...second));
  if (vertex === null)
    throw new RangeError(`Segments must not be parallel: ${JSON.stringify({ first, second })}`);
  const getArcPoint = (segment: Segment): Point =>
    addVectors(vertex, scaleVector(normalizeVector(getVector(...segment)), radius));
  return { kind: "angle", vertex, start: getArcPoint(first), end: getArcPoint(second) };
}

export function markPoints(...positions: Point[]): Mark[] {
  return positions.map((position) => ({ kind: "point", position }));
}

/** Returns the segment from `start` to the point at the offset (`x`, `y`) from it. */
export function createSegment(start: Point, x: number, y: number): Segment {
  return [start, addVectors(start, { x, y })];
}
