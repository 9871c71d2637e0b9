import { buildMeasurement } from "../../dev/seed/measurement-builders";
import { buildPlan } from "../../dev/seed/plan-builders";
import { buildCase, buildImage } from "../../dev/seed/record-builders";
import manifest from "../../src/features/sample-case/domain/sample-manifest.generated.json";
import { startExport } from "../support/export-driver";
import { expect, test } from "../support/test";
import { captureScreen } from "./capture-screen";

const { assetPath, widthPx, heightPx, landmarks } = manifest.preop;

test("export of a planned case", async ({ app, page }) => {
  const caseRecord = buildCase({
    initials: "NO",
    age: 54,
    sex: "F",
    diagnosis: "Medial osteoarthritis",
    notes: "N.O. is a 54-year-old teacher with medial knee pain and no instability.",
  });
  const redactions = [{ x: 40, y: 40, width: 500, height: 160 }];
  const image = buildImage(caseRecord, { widthPx, heightPx, pxPerMm: 4, redactions });
  const measurement = buildMeasurement(image, { points: landmarks });
  await app.startApp({
    cases: [caseRecord],
    images: [image],
    measurements: [measurement],
    plans: [buildPlan(measurement, image)],
    path: `/cases/${caseRecord.id}/export`,
    getImageSource: () => `assets/${assetPath}`,
  });
  await expect(app.getText("Preview")).toBeVisible();
  await captureScreen(page, "export-report");

  await app.getText("Measurements").evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, "export-report-measurements");

  await app.getText("After: simulation").evaluate((caption) => caption.scrollIntoView({ block: "end" }));
  await captureScreen(page, "export-report-plan");

  await page.getByRole("radio", { name: "PNG" }).tap();
  await page.getByRole("radio", { name: "Plan 1" }).tap();
  await captureScreen(page, "export-image");

  await page.getByRole("radio", { name: "ZIP" }).tap();
  await page.getByRole("switch").tap();
  await captureScreen(page, "export-archive-not-anonymized");

  await app.setSwitches({ isExportFailing: true });
  await startExport(app, "ZIP");
  await expect(app.getButton("Try again")).toBeVisible();
  await captureScreen(page, "export-failed");

  await page.evaluate(() => {
    window.osteaxis.services.viewCapture.captureView = () => new Promise(() => undefined);
  });
  await app.tapButton("Export ZIP");
  await captureScreen(page, "export-progress");
});

test("export of an empty case", async ({ app, page }) => {
  const caseRecord = buildCase();
  await app.startApp({ cases: [caseRecord], path: `/cases/${caseRecord.id}/export` });
  await expect(app.getText("Preview")).toBeVisible();
  await captureScreen(page, "export-empty");
});
