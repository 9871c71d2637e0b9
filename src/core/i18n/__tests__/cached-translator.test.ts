import { getCachedTranslator } from "../cached-translator";
import { activateLanguage, createI18n } from "../create-i18n";

test("follows a change of language", async () => {
  const i18n = await createI18n("en");
  const t = getCachedTranslator(i18n);
  t("cases:regions.knee");

  await activateLanguage(i18n, "de");

  expect(t("cases:regions.knee")).toBe("Knie");
});

test("distinguishes interpolated values", async () => {
  const t = getCachedTranslator(await createI18n("en"));

  expect([1, 2].map((caseCount) => t("cases:library.all", { caseCount }))).toEqual(["All 1", "All 2"]);
});
