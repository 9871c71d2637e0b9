import { computeDistance, interpolatePoints, type Point } from "../../../../../core/geometry/point";
import { expandRect, getBoundingRect, type Rect } from "../../../../../core/geometry/rect";
import { indexLandmarks } from "../../landmarks";
import type { LandmarkPoint } from "../../measurement";

// Fractions of the femur's length.
const KNEE_MARGIN = 0.16;
const ANKLE_MARGIN = 0.35;
const LIMB_MARGIN = 0.12;
const TYPICAL_TIBIA_LENGTH = 0.8;

/** Leads from the knee to the ankle to the whole limb as the landmarks of `coronalLimb` are placed. */
export function getLimbFocusRegion(points: readonly LandmarkPoint[]): Rect | null {
  const { hipCenter, kneeCenter, condyleMedial, plateauLateral, ankleCenter } = indexLandmarks(points);
  if (!hipCenter || !kneeCenter) return null;
  const femurLength = computeDistance(hipCenter, kneeCenter);
  if (femurLength === 0) return null;
  const getRegion = (centers: readonly Point[], margin: number): Rect =>
    expandRect(getBoundingRect(centers), margin * femurLength);

  if (ankleCenter) return getRegion(points, LIMB_MARGIN);
  if (plateauLateral)
    return getRegion([interpolatePoints(hipCenter, kneeCenter, 1 + TYPICAL_TIBIA_LENGTH)], ANKLE_MARGIN);
  return condyleMedial ? null : getRegion([kneeCenter], KNEE_MARGIN);
}
