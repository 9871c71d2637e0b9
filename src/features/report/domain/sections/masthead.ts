import { joinDetails } from "../../../../core/i18n/join-details";
import type { ReportBlock } from "../report";
import type { ReportContext } from "../report-context";

export function buildMasthead(title: string, context: ReportContext): ReportBlock {
  const { contents, i18n, formatter, exportDate, isAnonymized } = context;
  const details = joinDetails([
    title,
    formatter.formatDate(exportDate),
    isAnonymized ? i18n.t("report:anonymized") : null,
    contents.caseRecord.isSample ? i18n.t("cases:sample") : null,
  ]);
  return { kind: "masthead", appName: "Osteaxis", details };
}
