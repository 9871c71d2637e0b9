import type { Report, ReportSection } from "./report";
import type { ReportContext } from "./report-context";
import { buildFindingsSections } from "./sections/findings-sections";
import { buildFollowUpSections } from "./sections/follow-up-sections";
import { buildImageSections } from "./sections/image-sections";
import { buildMeasurementSections } from "./sections/measurement-sections";
import { buildOutcomeSections } from "./sections/outcome-sections";
import { buildPatientSections } from "./sections/patient-sections";
import { buildPlanSections } from "./sections/plan-sections";
import { buildTrendSections } from "./sections/trend-sections";

/** In page order. */
const SECTION_BUILDERS: readonly ((context: ReportContext) => ReportSection[])[] = [
  buildPatientSections,
  buildFindingsSections,
  buildMeasurementSections,
  buildPlanSections,
  buildOutcomeSections,
  buildImageSections,
  buildFollowUpSections,
  buildTrendSections,
];

export function buildReport(context: ReportContext): Report {
  return {
    title: context.i18n.t("report:title"),
    language: context.i18n.language,
    sections: SECTION_BUILDERS.flatMap((buildSections) => buildSections(context)),
  };
}
