import { buildMeasurement } from "../../dev/seed/measurement-builders";
import { buildCase, buildImage } from "../../dev/seed/record-builders";
import manifest from "../../src/features/sample-case/domain/sample-manifest.generated.json";
import type { AppDriver } from "../support/app-driver";
import { CanvasDriver } from "../support/canvas-driver";
import { expect, test } from "../support/test";
import { WorkspaceDriver } from "../support/workspace-driver";
import { captureScreen } from "./capture-screen";

const { widthPx, heightPx, landmarks, assetPath } = manifest.preop;
const caseRecord = buildCase();
const image = buildImage(caseRecord, { widthPx, heightPx, pxPerMm: 4 });
const limb = buildMeasurement(image, { points: landmarks });
const KNEE = { x: 540, y: 2240 };

async function openImage(app: AppDriver, query = "") {
  await app.startApp({
    cases: [caseRecord],
    images: [image],
    measurements: [limb],
    path: `/images/${image.id}${query}`,
    getImageSource: () => `assets/${assetPath}`,
  });
  return new WorkspaceDriver(app, image);
}

test("canvas controls", async ({ app, page }) => {
  const { canvas } = await openImage(app, `?measurementId=${limb.id}`);
  await canvas.getImageRect();
  await captureScreen(page, "canvas-labels");

  await canvas.pinchAt(KNEE, 6);
  await canvas.tapPoint(KNEE);
  await page.getByRole("switch", { name: "Fine-tune the selected point" }).tap();
  await captureScreen(page, "canvas-nudge");

  await page.getByRole("switch", { name: "Brightness and contrast" }).tap();
  await page.getByRole("checkbox", { name: "Invert" }).tap();
  await captureScreen(page, "canvas-display");
  await app.tapButton("Reset");
  await page.getByRole("switch", { name: "Brightness and contrast" }).tap();

  await new CanvasDriver(page, image, "pen").tapPoint(KNEE);
  await canvas.tapPoint(KNEE);
  await captureScreen(page, "canvas-stylus");

  await page.evaluate((path) => window.osteaxis.services.fileStore.deletePath(path), image.filePath);
  await page.reload();
  await expect(app.getText("This image cannot be shown")).toBeVisible();
  await captureScreen(page, "canvas-missing-image");
});

test("annotations", async ({ app, page }) => {
  const workspace = await openImage(app);
  const { canvas } = workspace;
  const selectOption = (name: string) => page.getByRole("radio", { name, exact: true }).tap();
  await workspace.openGroup("annotate");
  await canvas.pinchAt(KNEE, 2.4);
  await canvas.dragPoint({ x: 850, y: 2000 }, { x: 700, y: 2230 });
  await selectOption("Circle");
  await selectOption("Pink");
  await canvas.dragPoint({ x: 370, y: 2400 }, { x: 490, y: 2400 });
  await selectOption("Text");
  await canvas.tapPoint({ x: 540, y: 2650 });
  await page.getByLabel("Text on the image").fill("Fibular head");
  await captureScreen(page, "annotation-text-sheet");

  await app.tapButton("Add text");
  await canvas.tapPoint({ x: 540, y: 2650 });
  await captureScreen(page, "annotation-selected");
});
