import * as z from "zod";

export const pointSchema = z.object({ x: z.number(), y: z.number() });

/** A position or a direction. In image coordinates x grows to the right and y grows downward. */
export type Point = z.infer<typeof pointSchema>;

export function addVectors(first: Point, second: Point): Point {
  return { x: first.x + second.x, y: first.y + second.y };
}

/** Returns the vector from `start` to `end`. */
export function getVector(start: Point, end: Point): Point {
  return { x: end.x - start.x, y: end.y - start.y };
}

export function scaleVector(vector: Point, factor: number): Point {
  return { x: vector.x * factor, y: vector.y * factor };
}

export function computeDotProduct(first: Point, second: Point): number {
  return first.x * second.x + first.y * second.y;
}

/** Positive when `second` is clockwise from `first` on screen. */
export function computeCrossProduct(first: Point, second: Point): number {
  return first.x * second.y - first.y * second.x;
}

export function computeLength(vector: Point): number {
  return Math.hypot(vector.x, vector.y);
}

export function computeDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** `vector` must have a non-zero length. */
export function normalizeVector(vector: Point): Point {
  return scaleVector(vector, 1 / computeLength(vector));
}

/** Returns `vector` rotated by 90° clockwise on screen. */
export function getPerpendicular(vector: Point): Point {
  return { x: -vector.y, y: vector.x };
}

/** Returns `start` at `fraction` 0 and `end` at 1; extrapolates outside that interval. */
export function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  return addVectors(start, scaleVector(getVector(start, end), fraction));
}

export function getMidpoint(start: Point, end: Point): Point {
  return interpolatePoints(start, end, 0.5);
}
