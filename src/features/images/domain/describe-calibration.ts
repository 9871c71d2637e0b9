import type { TFunction } from "i18next";
import type { Formatter } from "../../../core/i18n/formatter";
import type { Calibration } from "./image-calibration";

const MAX_DECIMAL_COUNT = 2;

/** Prints a length with the decimals that the user typed: "25", "25.4". */
function formatKnownLength(lengthMm: number, formatter: Formatter): string {
  const decimalCount = String(lengthMm).split(".")[1]?.length ?? 0;
  return formatter.formatNumber(lengthMm, Math.min(decimalCount, MAX_DECIMAL_COUNT));
}

/** One or two words for a header or a badge: "Calibrated", "Estimated scale", "Uncalibrated". */
export function describeCalibrationStatus(calibration: Calibration | null, t: TFunction): string {
  return t(`calibration.status.${calibration?.source ?? "none"}`, { ns: "images" });
}

/** The source of the scale, shown beside lengths and in the report: "Calibrated on a 25 mm ball". */
export function describeCalibrationSource(
  calibration: Calibration | null,
  t: TFunction,
  formatter: Formatter,
): string {
  if (calibration?.source === "line" || calibration?.source === "ball") {
    const lengthMm = calibration.source === "line" ? calibration.lengthMm : calibration.diameterMm;
    const length = formatKnownLength(lengthMm, formatter);
    return t(`calibration.source.${calibration.source}`, { ns: "images", length });
  }
  return t(`calibration.source.${calibration?.source ?? "none"}`, { ns: "images" });
}

/** Returns the warning that accompanies a length or a wedge, or null when the scale needs none. */
export function describeCalibrationWarning(calibration: Calibration | null, t: TFunction): string | null {
  const source = calibration?.source;
  const needsWarning = source === "dicomEstimated" || source === "dicomDetector";
  return needsWarning ? t(`calibration.warning.${source}`, { ns: "images" }) : null;
}
