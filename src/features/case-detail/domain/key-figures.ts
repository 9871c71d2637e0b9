import type { i18n as I18n } from "i18next";
import type { Formatter } from "../../../core/i18n/formatter";
import { joinDetails } from "../../../core/i18n/join-details";
import { describeCalibrationWarning } from "../../images/domain/describe-calibration";
import { createValueContext, formatValues, type FormattedValue } from "../../measurement/domain/format-value";
import type { Measurement } from "../../measurement/domain/measurement";
import { getMeasurementTitle } from "../../measurement/domain/measurement-text";
import { listResults } from "../../measurement/domain/newest-value";
import { getValueDefinition } from "../../measurement/domain/tool-registry";
import { presentPlan, type PlanRecords } from "../../osteotomy/domain/plan-presentation";
import type { CaseContents } from "../../report/domain/case-contents";
import { listMeasurementRecords, listPlanRecords, type MeasurementRecords } from "./case-records";

const MAX_MEASUREMENT_FIGURE_COUNT = 3;

export interface KeyFigure {
  name: string;
  /** "17.2°" or "20.1 mm". */
  quantity: string;
  isOutOfRange: boolean;
  /** The plan that yields the figure, or null when the measurement does. */
  planId: string | null;
}

export interface KeyFigures {
  /** Names the record, its side and its stage, because a case can hold several of each. */
  source: string;
  measurement: Measurement;
  figures: KeyFigure[];
  /** The plan's warnings other than `scaleWarning`. */
  warningCount: number;
  /** Shown in full, because it qualifies every length among the figures. */
  scaleWarning: string | null;
}

function buildValueFigure(value: FormattedValue, i18n: I18n): KeyFigure {
  const { name, quantity, direction, isOutOfRange, statusText, isUncalibrated } = value;
  const remark = direction ?? (isOutOfRange && statusText);
  const nameParts = [name, remark, isUncalibrated && i18n.t("measurement:uncalibrated")];
  return { name: nameParts.filter(Boolean).join(", "), quantity, isOutOfRange, planId: null };
}

function summarizeMeasurement(records: MeasurementRecords, i18n: I18n, formatter: Formatter): KeyFigures {
  const { measurement, image } = records;
  const context = createValueContext({ ...records, i18n, formatter });
  const values = formatValues(measurement, context).slice(0, MAX_MEASUREMENT_FIGURE_COUNT);
  const hasLength = values.some(({ key }) => getValueDefinition(key).unit === "mm");
  return {
    source: joinDetails([getMeasurementTitle(measurement, i18n), i18n.t(`stages.${image.stage}`)]),
    measurement,
    figures: values.map((value) => buildValueFigure(value, i18n)),
    warningCount: 0,
    scaleWarning: hasLength ? describeCalibrationWarning(image.calibration, i18n.t) : null,
  };
}

function summarizePlan(records: PlanRecords, i18n: I18n, formatter: Formatter): KeyFigures | null {
  const { plan, measurement, image } = records;
  const description = presentPlan(records, i18n, formatter)?.description;
  if (description === undefined) return null;
  const { title, rows, cuts, warnings } = description;
  const scaleWarning = describeCalibrationWarning(image.calibration, i18n.t);
  const hkaFigures = rows.filter(({ key }) => key === "hka").map((row) => buildValueFigure(row.before, i18n));
  const cutFigures = cuts.flatMap((cut) => {
    const level = cuts.length === 1 ? "single" : cut.bone;
    const keys = plan.wedgeMm === null ? (["correction"] as const) : (["correction", "wedge"] as const);
    return keys.map((key) => ({
      name: i18n.t(`caseDetail:figures.${key}.${level}`),
      quantity: cut[key],
      isOutOfRange: false,
      planId: plan.id,
    }));
  });
  return {
    source: joinDetails([
      i18n.t("caseDetail:figures.latestPlan"),
      title,
      measurement.side && i18n.t(`sides.${measurement.side}`),
      i18n.t(`stages.${image.stage}`),
    ]),
    measurement,
    figures: [...hkaFigures, ...cutFigures],
    warningCount: warnings.filter((warning) => warning !== scaleWarning).length,
    scaleWarning,
  };
}

/** Of the results on the last measured image, returns the newest of those with the most values. */
function findMainResult(measurements: readonly Measurement[]): Measurement | undefined {
  const results = listResults(measurements);
  const imageResults = results.filter(({ imageId }) => imageId === results.at(-1)?.imageId);
  const countValues = ({ values }: Measurement): number => Object.keys(values).length;
  const maxValueCount = Math.max(...imageResults.map(countValues));
  return imageResults.filter((result) => countValues(result) === maxValueCount).at(-1);
}

/** Summarizes the newest plan or, without a plan, a measurement that is not a practice attempt. */
export function getKeyFigures(contents: CaseContents, i18n: I18n, formatter: Formatter): KeyFigures | null {
  const [planRecords] = listPlanRecords(contents);
  if (planRecords !== undefined) return summarizePlan(planRecords, i18n, formatter);
  const mainResult = findMainResult(contents.measurements);
  const records = listMeasurementRecords(contents).find(({ measurement }) => measurement === mainResult);
  return records === undefined ? null : summarizeMeasurement(records, i18n, formatter);
}
