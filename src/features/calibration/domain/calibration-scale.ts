import { fitCircle } from "../../../core/geometry/circle";
import { computeLineLength } from "../../../core/geometry/line";
import type { Point } from "../../../core/geometry/point";
import type { Calibration } from "../../images/domain/image-calibration";
import { MIN_SPAN_PX } from "./marked-line";

/** Returns the scale that a line or a ball gives, or null for a DICOM source or points that give none. */
export function computePxPerMm(calibration: Calibration): number | null {
  if (calibration.source === "line") {
    const lengthPx = computeLineLength(calibration);
    return lengthPx >= MIN_SPAN_PX ? lengthPx / calibration.lengthMm : null;
  }
  if (calibration.source !== "ball") return null;
  const diameterPx = computeBallDiameter(calibration.rimPoints);
  return diameterPx === null ? null : diameterPx / calibration.diameterMm;
}

/** In image pixels; null when `rimPoints` define no circle. */
export function computeBallDiameter(rimPoints: readonly Point[]): number | null {
  const circle = fitCircle(rimPoints);
  return circle && circle.radius >= MIN_SPAN_PX ? 2 * circle.radius : null;
}
