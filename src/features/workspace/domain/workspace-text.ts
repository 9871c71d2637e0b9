import type { i18n as I18n } from "i18next";
import { joinDetails } from "../../../core/i18n/join-details";
import type { CaseImage } from "../../images/domain/case-image";
import { describeCalibrationStatus } from "../../images/domain/describe-calibration";
import { formatValues, type ValueContext } from "../../measurement/domain/format-value";
import type { Measurement } from "../../measurement/domain/measurement";
import { formatLevels } from "../../measurement/domain/measurement-text";
import { findGuidedPass, type Drafts } from "./draft-edits";

/** Returns the name of the tool or guided pass, or null for an empty list. */
export function getActiveTitle(
  measurements: Drafts,
  i18n: I18n,
  nameForm: "name" | "short" = "name",
): string | null {
  const [measurement] = measurements;
  if (measurement === undefined) return null;
  const passKey = measurements.length > 1 && findGuidedPass(measurements);
  return passKey
    ? i18n.t(`tools:passes.${passKey}.name`)
    : joinDetails([
        i18n.t(`tools:values.${measurement.tool}.${nameForm}`),
        formatLevels(measurement.options),
      ]);
}

/** Returns "Right · Pre-op · Calibrated". */
export function getActiveSubtitle([measurement]: Drafts, image: CaseImage, i18n: I18n): string {
  return joinDetails([
    measurement?.side && i18n.t(`sides.${measurement.side}`),
    i18n.t(`stages.${image.stage}`),
    describeCalibrationStatus(image.calibration, i18n.getFixedT(null, "common")),
  ]);
}

/** Returns "HKA 17.2° varus", which tells measurements of one tool apart in a list. */
export function describeLeadingValue(measurement: Measurement, context: ValueContext): string | undefined {
  const [value] = formatValues(measurement, context);
  return value && `${value.name} ${value.text}`;
}
