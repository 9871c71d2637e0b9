import { joinDetails } from "../../../../core/i18n/join-details";
import type { CaseImage } from "../../../images/domain/case-image";
import {
  describeCalibrationSource,
  describeCalibrationWarning,
} from "../../../images/domain/describe-calibration";
import { listDerivedFindings, type DerivedFinding } from "../../../measurement/domain/derived-findings";
import { formatValues, type ValueContext } from "../../../measurement/domain/format-value";
import type { Measurement } from "../../../measurement/domain/measurement";
import { getMeasurementTitle } from "../../../measurement/domain/measurement-text";
import { buildUserTextBlocks, type ReportBlock, type ReportSection } from "../report";
import {
  getImageTitle,
  getValueContext,
  listReportedMeasurements,
  type ReportContext,
} from "../report-context";
import { buildNameCell, buildRangeCell, buildStatusCell, buildValueCell } from "./value-cells";

const NAME_COLUMN_PCT = 44;

function buildMeasurementBlocks(measurement: Measurement, valueContext: ValueContext): ReportBlock[] {
  const { i18n } = valueContext;
  const t = i18n.getFixedT(null, "report");
  const role = measurement.role === "reference" ? i18n.t("measurement:roles.reference") : null;
  const values = formatValues(measurement, valueContext);
  const hasRanges = values.some(({ rangeText }) => rangeText !== null);
  const columns = [
    { title: joinDetails([getMeasurementTitle(measurement, i18n), role]), widthPct: NAME_COLUMN_PCT },
    { title: t("measurements.value"), widthPct: 21 },
    { title: hasRanges ? t("measurements.range") : "", widthPct: 18 },
    { title: hasRanges ? t("measurements.status") : "", widthPct: 17 },
  ];
  const rows = values.map((value) => [
    buildNameCell(value),
    buildValueCell(value),
    buildRangeCell(value),
    buildStatusCell(value),
  ]);
  return [{ kind: "table", columns, rows }, ...buildUserTextBlocks(t("measurements.note"), measurement.note)];
}

function buildFindingBlocks(findings: readonly DerivedFinding[]): ReportBlock[] {
  const fields = findings
    .filter(({ isWarning }) => !isWarning)
    .map(({ name, text }) => ({ label: name, value: text }));
  const warnings = findings
    .filter(({ isWarning }) => isWarning)
    .map(({ name, text }): ReportBlock => ({ kind: "warning", text: joinDetails([name, text]) }));
  return fields.length === 0 ? warnings : [{ kind: "fields", fields }, ...warnings];
}

function buildImageBlocks(image: CaseImage, context: ReportContext): ReportBlock[] {
  const measurements = listReportedMeasurements(image, context);
  if (measurements.length === 0) return [];
  const { i18n, formatter } = context;
  const valueContext = getValueContext(image, context);
  const scaleSource = describeCalibrationSource(image.calibration, i18n.t, formatter);
  const scaleWarning = describeCalibrationWarning(image.calibration, i18n.t);
  return [
    { kind: "subheading", text: getImageTitle(image, context), details: scaleSource },
    ...(scaleWarning === null ? [] : [{ kind: "warning", text: scaleWarning } as const]),
    ...measurements.flatMap((measurement) => buildMeasurementBlocks(measurement, valueContext)),
    ...buildFindingBlocks(listDerivedFindings(measurements, valueContext)),
  ];
}

export function buildMeasurementSections(context: ReportContext): ReportSection[] {
  const t = context.i18n.getFixedT(null, "report");
  const imageBlocks = context.contents.images.flatMap((image) => buildImageBlocks(image, context));
  const note = t(imageBlocks.length === 0 ? "measurements.none" : "disclaimer");
  return [
    {
      blocks: [
        { kind: "heading", text: t("measurements.title") },
        { kind: "note", text: note },
        ...imageBlocks,
      ],
    },
  ];
}
