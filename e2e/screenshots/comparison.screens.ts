import { buildScoliosisCase } from "../../dev/seed/comparison-builders";
import { buildCase, buildImage } from "../../dev/seed/record-builders";
import { expect, test } from "../support/test";
import { captureScreen } from "./capture-screen";

async function openSampleCase(app) {
  await app.startApp();
  await app.tapButton("Try a sample case");
}

async function captureSection(page, title, name) {
  await page.getByRole("heading", { name: title }).evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, name);
}

test("outcome and trends", async ({ app, page }) => {
  await openSampleCase(app);
  await captureSection(page, "Planned against achieved", "comparison-outcome");
  await captureSection(page, "Trends", "comparison-trends");
  await app.tapButton("HKA");
  await captureScreen(page, "comparison-trend-menu");
});

test("trends of two curves", async ({ app, page }) => {
  const records = buildScoliosisCase();
  await app.startApp({ ...records, path: `/cases/${records.cases[0].id}` });
  await page.getByRole("switch", { name: "List the values" }).first().tap();
  await captureSection(page, "Trends", "comparison-trends-curves");
});

test("supervisor's values", async ({ app, page }) => {
  await openSampleCase(app);
  await app.tapButton("Measurement actions");
  await app.tapButton("Supervisor’s values");
  await page.getByLabel("Supervisor, MPTA").fill("82,5");
  await page.getByLabel("Supervisor, HKA").fill("7");
  await app.tapButton("Save values");
  await captureScreen(page, "comparison-reference-error");
  await page.getByRole("radio", { name: "varus" }).first().tap();
  await captureScreen(page, "comparison-reference");
});

test("images side by side", async ({ app, page }) => {
  await openSampleCase(app);
  await app.tapButton("Compare images");
  await expect(page.getByTestId("canvas-image")).toHaveCount(2);
  await captureScreen(page, "comparison-images");
  if (await app.getButton("Show details").isVisible()) await app.tapButton("Show details");
  await captureScreen(page, "comparison-images-details");
  await app.tapButton(/Change image$/);
  await captureScreen(page, "comparison-images-selector");
});

test("wide images without measurements", async ({ app, page }) => {
  const caseRecord = buildCase();
  const size = { widthPx: 1600, heightPx: 1200 };
  const images = [buildImage(caseRecord, size), buildImage(caseRecord, { ...size, stage: "followup" })];
  await app.startApp({ cases: [caseRecord], images, path: `/cases/${caseRecord.id}/comparison` });
  await page.getByRole("switch", { name: "Brightness and contrast, Pre-op" }).tap();
  await captureScreen(page, "comparison-images-stacked");
});

test("fewer than two images", async ({ app, page }) => {
  const caseRecord = buildCase();
  await app.startApp({ cases: [caseRecord], path: `/cases/${caseRecord.id}/comparison` });
  await expect(app.getButton("Add image")).toBeVisible();
  await captureScreen(page, "comparison-images-empty");
});
