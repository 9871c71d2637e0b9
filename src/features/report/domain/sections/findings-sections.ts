import { buildUserTextBlocks, type ReportBlock, type ReportSection } from "../report";
import type { ReportContext } from "../report-context";

export function buildFindingsSections({ contents, i18n, formatter }: ReportContext): ReportSection[] {
  if (contents.findings === null) return [];
  const { procedureDate, text, implants } = contents.findings;
  const t = i18n.getFixedT(null, "cases");
  const blocks: ReportBlock[] = [{ kind: "heading", text: t("findings.title") }];
  if (procedureDate !== null) {
    const fields = [{ label: t("findings.procedureDate"), value: formatter.formatDate(procedureDate) }];
    blocks.push({ kind: "fields", fields });
  }
  blocks.push(
    ...buildUserTextBlocks(t("findings.text"), text),
    ...buildUserTextBlocks(t("findings.implants"), implants),
  );
  return [{ blocks }];
}
