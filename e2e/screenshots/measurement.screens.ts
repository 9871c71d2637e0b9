import { buildMeasurement } from "../../dev/seed/measurement-builders";
import { buildCase, buildImage } from "../../dev/seed/record-builders";
import manifest from "../../src/features/sample-case/domain/sample-manifest.generated.json";
import { CanvasDriver } from "../support/canvas-driver";
import { test } from "../support/test";
import { captureScreen } from "./capture-screen";

const { widthPx, heightPx, assetPath, landmarks } = manifest.preop;
const caseRecord = buildCase({ side: "L" });
const image = buildImage(caseRecord, { widthPx, heightPx, pxPerMm: 4 });
const records = { cases: [caseRecord], images: [image], getImageSource: () => `assets/${assetPath}` };

test("a measurement card", async ({ app, page }) => {
  const measurements = [buildMeasurement(image, { points: landmarks })];
  await app.startApp({ ...records, measurements, path: `/cases/${caseRecord.id}` });
  await app.tapButton("Show all values");
  await app.getButton("Show fewer values").scrollIntoViewIfNeeded();
  await captureScreen(page, "measurement-card");
});

test("landmarks that contradict the side", async ({ app, page }) => {
  await app.startApp({ ...records, path: `/images/${image.id}?tool=ldfa` });
  await app.getText("Tap hip centre").waitFor();
  await new CanvasDriver(page, image).tapPoints(landmarks.slice(0, 4));
  await captureScreen(page, "measurement-question");
  await app.tapButton("Change side to right");
  await captureScreen(page, "measurement-value");
});
