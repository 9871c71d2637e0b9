import { buildMeasurement } from "../../dev/seed/measurement-builders";
import { buildCase, buildImage } from "../../dev/seed/record-builders";
import manifest from "../../src/features/sample-case/domain/sample-manifest.generated.json";
import { CanvasDriver } from "../support/canvas-driver";
import { test } from "../support/test";
import { captureScreen } from "./capture-screen";

const { widthPx, heightPx, assetPath, landmarks, ballRimPoints, ballDiameterMm } = manifest.preop;

async function openScreen(app, pathSuffix, imageOverrides = {}) {
  const caseRecord = buildCase();
  const image = buildImage(caseRecord, { widthPx, heightPx, ...imageOverrides });
  await app.startApp({
    path: `/images/${image.id}/${pathSuffix}`,
    cases: [caseRecord],
    images: [image],
    measurements: [buildMeasurement(image, { points: landmarks })],
    getImageSource: () => `assets/${assetPath}`,
  });
  return new CanvasDriver(app.page, image);
}

test("calibration by a line or by detector spacing", async ({ app, page }) => {
  const canvas = await openScreen(app, "calibration", { detectorPxPerMm: 3.7 });
  await captureScreen(page, "calibration-start");
  await canvas.tapPoints([
    { x: 900, y: 1400 },
    { x: 900, y: 2600 },
  ]);
  await page.getByLabel("Known length").fill("3000");
  await app.tapButton("Save");
  await captureScreen(page, "calibration-error");
  await page.getByRole("radio", { name: "DICOM" }).tap();
  await captureScreen(page, "calibration-detector");
});

test("a stored ball calibration", async ({ app, page }) => {
  const calibration = { source: "ball", rimPoints: ballRimPoints, diameterMm: ballDiameterMm };
  await openScreen(app, "calibration", { pxPerMm: 4, calibration });
  await captureScreen(page, "calibration-ball");
  await app.tapButton("Remove calibration");
  await captureScreen(page, "calibration-remove");
});

test("set vertical", async ({ app, page }) => {
  const canvas = await openScreen(app, "vertical");
  await captureScreen(page, "vertical-start");
  await canvas.tapPoints([
    { x: 200, y: 900 },
    { x: 80, y: 3200 },
  ]);
  await captureScreen(page, "vertical-marked");
});
