import type { i18n as I18n } from "i18next";
import type { CaseImage } from "../../images/domain/case-image";
import { describeCalibrationWarning } from "../../images/domain/describe-calibration";
import { hasSide } from "../../measurement/domain/draft";
import { createValueContext, formatValues, type FormattedValue } from "../../measurement/domain/format-value";
import type { Measurement } from "../../measurement/domain/measurement";
import { formatLevels } from "../../measurement/domain/measurement-text";
import { listResults } from "../../measurement/domain/newest-value";
import { getTool, getValueDefinition } from "../../measurement/domain/tool-registry";
import type { ComparisonContext } from "./comparison-source";
import { formatDifference } from "./score-attempt";

export interface ImageValue extends FormattedValue {
  /** Equal for the values that measure one thing: the same key, side and end vertebrae. */
  seriesId: string;
  /** "Right" or "T5–T12". */
  qualifier: string | null;
  /** The image has several such values, and no side or levels tell whether they measure one thing. */
  isAmbiguous: boolean;
  measurement: Measurement;
  image: CaseImage;
}

export interface ComparisonRow {
  /** One for each column, all with the same key. */
  values: readonly [FormattedValue, ...FormattedValue[]];
  /** "+1.2°". */
  difference: string;
}

function identifiesAnatomy({ tool: toolKey, side, options }: Measurement): boolean {
  const tool = getTool(toolKey);
  if (tool.isSpinalCurve) return formatLevels(options) !== null;
  return hasSide(tool) ? side !== null : tool.group !== "general";
}

function getQualifier({ tool, side, options }: Measurement, i18n: I18n): string | null {
  if (getTool(tool).isSpinalCurve) return formatLevels(options) ?? i18n.t("comparison:noLevels");
  return side && i18n.t(`sides.${side}`);
}

/** Returns the newest value of each series on `image`. Practice attempts are excluded. */
export function listImageValues(
  image: CaseImage,
  caseMeasurements: readonly Measurement[],
  context: ComparisonContext,
): ImageValue[] {
  const measurements = listResults(caseMeasurements).filter(({ imageId }) => imageId === image.id);
  const valueContext = createValueContext({ ...context, image, measurements });
  const valuesBySeries = new Map<string, ImageValue>();
  for (const measurement of measurements) {
    const qualifier = getQualifier(measurement, context.i18n);
    for (const value of formatValues(measurement, valueContext)) {
      const seriesId = [value.key, measurement.side, formatLevels(measurement.options)].join(":");
      const isAmbiguous = valuesBySeries.has(seriesId) && !identifiesAnatomy(measurement);
      valuesBySeries.set(seriesId, { ...value, seriesId, qualifier, isAmbiguous, measurement, image });
    }
  }
  return [...valuesBySeries.values()];
}

/** A length in pixels is comparable with nothing: the pixels of two images differ in size. */
export function isComparable({ isAmbiguous, isUncalibrated }: ImageValue): boolean {
  return !isAmbiguous && !isUncalibrated;
}

/** Returns the distinct warnings that accompany a length measured on each of `images`. */
export function listScaleWarnings(images: readonly CaseImage[], { i18n }: ComparisonContext): string[] {
  return [
    ...new Set(images.flatMap(({ calibration }) => describeCalibrationWarning(calibration, i18n.t) ?? [])),
  ];
}

/** Returns `after` minus `before`, as both are shown. Neither may be a length in pixels. */
export function formatChange(
  before: FormattedValue,
  after: FormattedValue,
  { formatter }: ComparisonContext,
): string {
  const { key, unit } = getValueDefinition(after.key);
  const comparison = { key, unit, value: after.roundedValue, referenceValue: before.roundedValue };
  return formatDifference(comparison, { formatter, isCalibrated: true });
}
