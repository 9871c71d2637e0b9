import { addVectors, computeCrossProduct, computeDotProduct, getVector, type Point } from "./point";

export function convertToRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function convertToDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Returns the rotation from `first` to `second` in degrees, −180 to 180, positive clockwise on screen. */
export function computeSignedAngle(first: Point, second: Point): number {
  return convertToDegrees(Math.atan2(computeCrossProduct(first, second), computeDotProduct(first, second)));
}

/** Returns the angle between two directed vectors in degrees, 0 to 180. */
export function computeAngle(first: Point, second: Point): number {
  return Math.abs(computeSignedAngle(first, second));
}

/** A positive `angleDeg` is clockwise on screen. */
export function rotateVector(vector: Point, angleDeg: number): Point {
  const cosine = Math.cos(convertToRadians(angleDeg));
  const sine = Math.sin(convertToRadians(angleDeg));
  return { x: vector.x * cosine - vector.y * sine, y: vector.x * sine + vector.y * cosine };
}

export function rotatePoint(point: Point, center: Point, angleDeg: number): Point {
  return addVectors(center, rotateVector(getVector(center, point), angleDeg));
}
