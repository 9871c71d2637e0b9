import { createLineFromDirection, intersectLines, type Line } from "./line";
import { computeDistance, getMidpoint, getPerpendicular, getVector, type Point } from "./point";

export interface Circle {
  center: Point;
  radius: number;
}

/** Rim points closer together than this fraction of the radius make the center too sensitive to a pixel. */
const MIN_CHORD_TO_RADIUS_RATIO = 0.25;

function getPerpendicularBisector(start: Point, end: Point): Line {
  return createLineFromDirection(getMidpoint(start, end), getPerpendicular(getVector(start, end)));
}

/** Returns the circle through three `rimPoints`, or null when they are fewer, nearly collinear or clustered. */
export function fitCircle(rimPoints: readonly Point[]): Circle | null {
  const [first, second, third] = rimPoints;
  if (!first || !second || !third) return null;
  const center = intersectLines(
    getPerpendicularBisector(first, second),
    getPerpendicularBisector(second, third),
  );
  if (center === null) return null;
  const radius = computeDistance(center, first);
  const shortestChord = Math.min(
    computeDistance(first, second),
    computeDistance(second, third),
    computeDistance(third, first),
  );
  return shortestChord < MIN_CHORD_TO_RADIUS_RATIO * radius ? null : { center, radius };
}
