import { rotatePoint } from "../../../core/geometry/angle";
import { computeCrossProduct, computeDistance, getVector, type Point } from "../../../core/geometry/point";
import { computeMeasurement } from "../../measurement/domain/compute-measurement";
import type { LandmarkPoint } from "../../measurement/domain/measurement";
import { LIMB_LANDMARKS } from "../../measurement/domain/tools/limb/coronal-limb";
import type { Bone } from "./procedure";

const ALIGNMENT_KEYS = [
  "hka",
  "mpta",
  "ldfa",
  "weightBearingLine",
  "mechanicalAxisDeviation",
  "limbLength",
] as const;

/** The landmarks of a `coronalLimb` measurement, in image pixels. */
export type Limb = Record<(typeof LIMB_LANDMARKS)[number], Point>;
export type Alignment = Record<(typeof ALIGNMENT_KEYS)[number], number>;

export interface MeasuredLimb {
  limb: Limb;
  alignment: Alignment;
}

/** Returns null when `points` lacks a landmark. */
export function createLimb(points: readonly LandmarkPoint[]): Limb | null {
  const limb = Object.fromEntries(points.map(({ key, x, y }) => [key, { x, y }]));
  return LIMB_LANDMARKS.every((key) => key in limb) ? (limb as Limb) : null;
}

/** Measures `limb` with the `coronalLimb` tool. Returns null when the tool rejects it. */
export function measureLimb(limb: Limb, pxPerMm: number | null): Alignment | null {
  const points = LIMB_LANDMARKS.map((key) => ({ key, ...limb[key] }));
  const result = computeMeasurement({ tool: "coronalLimb", points, pxPerMm });
  return result.ok && ALIGNMENT_KEYS.every((key) => key in result.values)
    ? (result.values as Alignment)
    : null;
}

/** Returns null when `points` do not form a limb that the `coronalLimb` tool accepts. */
export function createMeasuredLimb(
  points: readonly LandmarkPoint[],
  pxPerMm: number | null,
): MeasuredLimb | null {
  const limb = createLimb(points);
  const alignment = limb && measureLimb(limb, pxPerMm);
  return limb && alignment && { limb, alignment };
}

/** Rotates the landmarks that lie distal to a cut in `bone`. */
export function rotateDistalLandmarks(limb: Limb, bone: Bone, hinge: Point, rotationDeg: number): Limb {
  const distalLandmarks = LIMB_LANDMARKS.filter((key) =>
    bone === "femur" ? key !== "hipCenter" : key === "ankleCenter",
  );
  const rotatedLimb = { ...limb };
  for (const key of distalLandmarks) rotatedLimb[key] = rotatePoint(limb[key], hinge, rotationDeg);
  return rotatedLimb;
}

export function computePlateauWidth(limb: Limb): number {
  return computeDistance(limb.plateauMedial, limb.plateauLateral);
}

/** Returns the mechanical axis of `bone`, directed distally. */
export function getBoneAxis(limb: Limb, bone: Bone): Point {
  return bone === "femur"
    ? getVector(limb.hipCenter, limb.kneeCenter)
    : getVector(limb.kneeCenter, limb.ankleCenter);
}

/** Returns 1 when a clockwise rotation of a distal segment adds valgus, and −1 when it adds varus. */
export function getValgusSign(limb: Limb): number {
  const lateralDirection = getVector(limb.plateauMedial, limb.plateauLateral);
  return Math.sign(computeCrossProduct(getBoneAxis(limb, "tibia"), lateralDirection));
}
