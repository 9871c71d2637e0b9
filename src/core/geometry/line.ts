import {
  addVectors,
  computeCrossProduct,
  computeDotProduct,
  computeLength,
  getVector,
  interpolatePoints,
  normalizeVector,
  type Point,
} from "./point";

/** The infinite line through two distinct points, directed from `start` to `end`. */
export interface Line {
  start: Point;
  end: Point;
}

const PARALLEL_SINE_TOLERANCE = 1e-9;

export function createLine(start: Point, end: Point): Line {
  return { start, end };
}

export function createLineFromDirection(start: Point, direction: Point): Line {
  return { start, end: addVectors(start, direction) };
}

export function reverseLine({ start, end }: Line): Line {
  return { start: end, end: start };
}

export function getLineVector(line: Line): Point {
  return getVector(line.start, line.end);
}

/** Returns `line.start` at `fraction` 0 and `line.end` at 1. */
export function getPointOnLine(line: Line, fraction: number): Point {
  return interpolatePoints(line.start, line.end, fraction);
}

/** Returns the `getPointOnLine` fraction of the point of `line` that is nearest to `point`. */
export function computeLineFraction(point: Point, line: Line): number {
  const vector = getLineVector(line);
  return computeDotProduct(getVector(line.start, point), vector) / computeDotProduct(vector, vector);
}

export function projectOntoLine(point: Point, line: Line): Point {
  return getPointOnLine(line, computeLineFraction(point, line));
}

/** Positive when `point` is clockwise on screen from the direction of `line`. */
export function computeSignedDistance(point: Point, line: Line): number {
  return computeCrossProduct(normalizeVector(getLineVector(line)), getVector(line.start, point));
}

/** Returns null when the lines are parallel. */
export function intersectLines(first: Line, second: Line): Point | null {
  const firstVector = getLineVector(first);
  const secondVector = getLineVector(second);
  const determinant = computeCrossProduct(firstVector, secondVector);
  const tolerance = PARALLEL_SINE_TOLERANCE * computeLength(firstVector) * computeLength(secondVector);
  if (Math.abs(determinant) <= tolerance) return null;
  const offset = getVector(first.start, second.start);
  return getPointOnLine(first, computeCrossProduct(offset, secondVector) / determinant);
}

/** Returns the shortest segment of `line` that contains the projection of each of `points`. */
export function getSpanningSegment(line: Line, points: readonly Point[]): Line {
  const fractions = points.map((point) => computeLineFraction(point, line));
  return createLine(
    getPointOnLine(line, Math.min(...fractions)),
    getPointOnLine(line, Math.max(...fractions)),
  );
}

/** Returns the distance between the two points that define `line`. */
export function computeLineLength(line: Line): number {
  return computeLength(getLineVector(line));
}
