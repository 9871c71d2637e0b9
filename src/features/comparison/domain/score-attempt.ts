import { computeDistance, type Point } from "../../../core/geometry/point";
import { formatQuantity, roundForDisplay, type ValueContext } from "../../measurement/domain/format-value";
import { hasLandmarks, indexLandmarks } from "../../measurement/domain/landmarks";
import type { Measurement, MeasurementValues } from "../../measurement/domain/measurement";
import type {
  LandmarkKey,
  LandmarkPair,
  Landmarks,
  ValueKey,
  ValueUnit,
} from "../../measurement/domain/tool-definition";
import { getTool } from "../../measurement/domain/tool-registry";

/** Unrounded. */
export interface ValueComparison {
  key: ValueKey;
  unit: ValueUnit;
  value: number;
  referenceValue: number;
}

export interface LandmarkOffset {
  /** The landmark of the reference. */
  key: LandmarkKey;
  position: Point;
  referencePosition: Point;
  distancePx: number;
}

interface AttemptScore {
  values: ValueComparison[];
  /** In descending order of distance. */
  offsets: LandmarkOffset[];
}

/** Each entry lists swaps that together change no value, so the user may tap those points in either order. */
const EQUIVALENT_ORDERS: readonly (readonly LandmarkPair[])[] = [
  [["start", "end"]],
  [["shaftProximal", "shaftDistal"]],
  [["femoralHeadCenter", "secondFemoralHeadCenter"]],
  [["upperEndplateStart", "upperEndplateEnd"]],
  [["lowerEndplateStart", "lowerEndplateEnd"]],
  [
    ["upperEndplateStart", "lowerEndplateStart"],
    ["upperEndplateEnd", "lowerEndplateEnd"],
  ],
  [["firstLineStart", "firstLineEnd"]],
  [["secondLineStart", "secondLineEnd"]],
  [
    ["firstLineStart", "secondLineStart"],
    ["firstLineEnd", "secondLineEnd"],
  ],
];

function swapLandmarks(landmarks: Landmarks, swaps: readonly LandmarkPair[]): Landmarks {
  const swappedLandmarks = { ...landmarks };
  for (const [first, second] of swaps) {
    swappedLandmarks[first] = landmarks[second];
    swappedLandmarks[second] = landmarks[first];
  }
  return swappedLandmarks;
}

function listEquivalentLandmarks(landmarks: Landmarks): Landmarks[] {
  const variants = [landmarks];
  for (const swaps of EQUIVALENT_ORDERS) {
    if (hasLandmarks(landmarks, swaps.flat()))
      variants.push(...variants.map((variant) => swapLandmarks(variant, swaps)));
  }
  return variants;
}

function listOffsets(landmarks: Landmarks, reference: Measurement): LandmarkOffset[] {
  const referenceLandmarks = indexLandmarks(reference.points);
  return getTool(reference.tool).landmarks.flatMap((key) => {
    const position = landmarks[key];
    const referencePosition = referenceLandmarks[key];
    if (!position || !referencePosition) return [];
    return [{ key, position, referencePosition, distancePx: computeDistance(position, referencePosition) }];
  });
}

function sumDistances(offsets: readonly LandmarkOffset[]): number {
  return offsets.reduce((sum, { distancePx }) => sum + distancePx, 0);
}

/** Pairs the values that both `measurement` and `referenceValues` have, in the order of the tool. */
export function compareValues(
  { tool, values }: Pick<Measurement, "tool" | "values">,
  referenceValues: MeasurementValues,
): ValueComparison[] {
  return getTool(tool).values.flatMap(({ key, unit }) => {
    const value = values[key];
    const referenceValue = referenceValues[key];
    return value === undefined || referenceValue === undefined ? [] : [{ key, unit, value, referenceValue }];
  });
}

/** Returns "+1.2°". It subtracts the rounded values, so that the three numbers on screen add up. */
export function formatDifference(
  { value, referenceValue, unit }: ValueComparison,
  context: Pick<ValueContext, "formatter" | "isCalibrated">,
): string {
  const difference = roundForDisplay(value, unit, context) - roundForDisplay(referenceValue, unit, context);
  return (difference > 0 ? "+" : "") + formatQuantity(difference, unit, context);
}

/** Compares a practice attempt with the measurement that it repeats, in the tap order that fits best. */
export function scoreAttempt(attempt: Measurement, reference: Measurement): AttemptScore {
  const offsets = listEquivalentLandmarks(indexLandmarks(attempt.points))
    .map((landmarks) => listOffsets(landmarks, reference))
    .reduce((best, candidate) => (sumDistances(candidate) < sumDistances(best) ? candidate : best));
  return {
    values: compareValues(attempt, reference.values),
    offsets: offsets.sort((first, second) => second.distancePx - first.distancePx),
  };
}
