import { test, type Page } from "@playwright/test";

const IMAGE_DECODING_DELAY_MS = 400;

/** Writes the page to `screenshots/<project>/<name>.png`. */
export async function captureScreen(page: Page, name: string) {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(IMAGE_DECODING_DELAY_MS);
  await page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });
}
