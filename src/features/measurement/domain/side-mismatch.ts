import { computeDistance } from "../../../core/geometry/point";
import { getApparentSide } from "./draft";
import { indexLandmarks } from "./landmarks";
import type { Measurement } from "./measurement";
import { getTool } from "./tool-registry";

/** In femur lengths: about half the width of a knee. */
const MAX_KNEE_DISTANCE_RATIO = 0.1;

/**
 * A three-point HKA takes its sign from its side alone. Tests whether one of `measurements` has medial and
 * lateral landmarks on the same knee that imply the opposite sign.
 */
export function hasContradictedSide(hka: Measurement, measurements: readonly Measurement[]): boolean {
  const { hipCenter, kneeCenter } = indexLandmarks(hka.points);
  if (!hipCenter || !kneeCenter || hka.side === null) return false;
  const maxDistance = MAX_KNEE_DISTANCE_RATIO * computeDistance(hipCenter, kneeCenter);
  return measurements
    .filter(({ tool, side }) => getTool(tool).sideCheck && side !== null)
    .filter((measurement) => getApparentSide(measurement) !== getApparentSide(hka))
    .flatMap(({ points }) => indexLandmarks(points).kneeCenter ?? [])
    .some((otherKneeCenter) => computeDistance(otherKneeCenter, kneeCenter) < maxDistance);
}
