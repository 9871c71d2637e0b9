import { createI18n } from "../../src/core/i18n/create-i18n";
import { createFormatter } from "../../src/core/i18n/formatter";
import type { Language } from "../../src/core/i18n/languages";
import type { CaseContents } from "../../src/features/report/domain/case-contents";
import { createReportContext, type ReportContext } from "../../src/features/report/domain/report-context";

interface TestSettings {
  isAnonymized?: boolean;
  language?: Language;
  precision?: number;
}

export async function createTestReportContext(
  contents: CaseContents,
  { isAnonymized = true, language = "en", precision = 1 }: TestSettings = {},
): Promise<ReportContext> {
  const i18n = await createI18n(language);
  const formatter = createFormatter(language === "en" ? "en-GB" : language, precision);
  return createReportContext(contents, { i18n, formatter, isAnonymized, exportDate: "2027-01-08" });
}
