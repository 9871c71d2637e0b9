import { CASE_DOCUMENT_NAME } from "../../archive/domain/case-document";
import type { TextSplitter } from "../../report/domain/anonymize-text";
import { buildReport } from "../../report/domain/build-report";
import { buildUserTextBlocks, listBlocks, listUserTexts, type ReportBlock } from "../../report/domain/report";
import type { ReportContext } from "../../report/domain/report-context";
import { REPORT_ENTRY_NAME, type ExportRequest } from "./export-request";

/** Lists the entries of the ZIP, and the text that is in `case.json` but not in the report. */
function buildArchiveBlocks({ contents, i18n }: ReportContext): ReportBlock[] {
  const t = i18n.getFixedT(null, "export");
  const entries = [
    { name: CASE_DOCUMENT_NAME, content: t("archive.caseDocument") },
    ...(contents.images.length === 0
      ? []
      : [{ name: "images/", content: t("archive.images", { count: contents.images.length }) }]),
    { name: REPORT_ENTRY_NAME, content: t("archive.report") },
  ];
  const columns = [
    { title: t("archive.file"), widthPct: 30 },
    { title: t("archive.content"), widthPct: 70 },
  ];
  const rows = entries.map(({ name, content }) => [{ text: name, isStrong: true }, { text: content }]);
  const practiceNotes = contents.measurements
    .filter(({ role }) => role === "practice")
    .flatMap(({ note }) => buildUserTextBlocks(t("archive.practiceNote"), note));
  return [{ kind: "table", columns, rows }, ...practiceNotes];
}

/** Returns the text and the pictures that `request` lets leave the device. */
export function buildPreviewBlocks(request: ExportRequest): ReportBlock[] {
  if (request.format === "png") return [{ kind: "figures", figures: [request.picture.figure] }];
  const reportBlocks = listBlocks(buildReport(request.context));
  return request.format === "pdf" ? reportBlocks : [...buildArchiveBlocks(request.context), ...reportBlocks];
}

/** Returns each distinct near match once. */
export function listNearMatches(blocks: readonly ReportBlock[], splitText: TextSplitter): string[] {
  const segments = blocks.flatMap(listUserTexts).flatMap(splitText);
  return [...new Set(segments.filter(({ isMatch }) => isMatch).map(({ text }) => text))];
}
