import { createI18n } from "../../../../core/i18n/create-i18n";
import { suggestIntervalLabel } from "../follow-up-interval";

test.each([
  ["2026-03-01", ""],
  ["2026-03-02", ""],
  ["2026-03-03", "1 day"],
  ["2026-03-12", "10 days"],
  ["2026-03-16", "2 weeks"],
  ["2026-04-15", "6 weeks"],
  ["2026-05-25", "12 weeks"],
  ["2026-06-02", "3 months"],
  ["2027-02-22", "1 year"],
  ["2027-09-02", "18 months"],
  ["2031-05-02", "5 years"],
  [null, ""],
])("for a procedure on 2026-03-02, date=%s gives %j", async (date, expectedLabel) => {
  const { t } = await createI18n("en");

  expect(suggestIntervalLabel("2026-03-02", date, t)).toBe(expectedLabel);
});
