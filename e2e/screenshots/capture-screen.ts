import AxeBuilder from "@axe-core/playwright";
import { expect, test, type Page } from "@playwright/test";

/** Covers image decoding and the fade of a modal. */
const SETTLING_DELAY_MS = 400;

async function writeScreenshot(page: Page, fileStem: string) {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(SETTLING_DELAY_MS);
  await page.screenshot({ path: `screenshots/${test.info().project.name}/${fileStem}.png` });
}

async function expectAccessibleScreen(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const findings = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft(findings, `axe findings on ${name}`).toEqual([]);
}

/** Imitates a phone's largest text size, which react-native-web lacks. Returns the function that undoes it. */
function doubleTextSize() {
  const elements = [...document.querySelectorAll<HTMLElement>("[dir=auto], [dir=auto] span, input")];
  const texts = elements
    .filter((element) => !element.closest("[aria-hidden=true]"))
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { style: element.style, originalCss: element.style.cssText, fontSize, lineHeight };
    });
  for (const { style, fontSize, lineHeight } of texts) {
    style.fontSize = `calc(2 * ${fontSize})`;
    style.lineHeight = `calc(2 * ${lineHeight})`;
  }
  return () => texts.forEach(({ style, originalCss }) => (style.cssText = originalCss));
}

/**
 * Writes the page to `screenshots/<project>/<name>.png`, and in German to `<name>.de.png`.
 * The phone project also writes `<name>.large.png` with doubled text, and fails on a serious axe finding.
 */
export async function captureScreen(page: Page, name: string) {
  await writeScreenshot(page, name);

  if (test.info().project.name === "phone") {
    await expectAccessibleScreen(page, name);
    const restoreTextSize = await page.evaluateHandle(doubleTextSize);
    await writeScreenshot(page, `${name}.large`);
    await restoreTextSize.evaluate((restoreSize) => restoreSize());
  }

  await page.evaluate(() => window.osteaxis.setDeviceLanguage("de-DE"));
  await writeScreenshot(page, `${name}.de`);
  await page.evaluate(() => window.osteaxis.setDeviceLanguage(navigator.language));
}
