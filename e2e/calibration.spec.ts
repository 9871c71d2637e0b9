import { buildMeasurement } from "../dev/seed/measurement-builders";
import { buildCase, buildImage } from "../dev/seed/record-builders";
import { CanvasDriver } from "./support/canvas-driver";
import { expect, test } from "./support/test";
import { WorkspaceDriver } from "./support/workspace-driver";

const caseRecord = buildCase();

test("acceptance check 4: after a 100 px line is calibrated as 25 mm, a 200 px line measures 50.0 mm", async ({
  app,
  page,
}) => {
  const image = buildImage(caseRecord, { widthPx: 390, heightPx: 390 });
  await app.startApp({ path: `/images/${image.id}`, cases: [caseRecord], images: [image] });
  const workspace = new WorkspaceDriver(app, image);

  await workspace.tapMenuItem("Image actions", /^Calibrat/);
  await expect(page.getByLabel("Known length")).toBeVisible();
  await workspace.canvas.tapPoints([
    { x: 100, y: 200 },
    { x: 200, y: 200 },
  ]);
  await page.getByLabel("Known length").fill("25");
  await app.tapButton("Save");
  await workspace.addMeasurement("lineLength", [
    { x: 80, y: 240 },
    { x: 280, y: 240 },
  ]);

  await expect(workspace.getValueTile("Length")).toContainText("50.0 mm");
});

test("recalibrating updates a saved length and says so", async ({ app, page }) => {
  const image = buildImage(caseRecord, { pxPerMm: 4 });
  const measurements = [buildMeasurement(image, { tool: "lineLength" })];
  await app.startApp({ path: `/images/${image.id}`, cases: [caseRecord], images: [image], measurements });

  await new WorkspaceDriver(app, image).tapMenuItem("Image actions", /^Calibrat/);
  await page.getByLabel("Known length").fill("80");
  await app.tapButton("Save");

  await expect(app.getText("Every length and wedge on this image was updated.")).toBeVisible();
  await expect(app.getText("Length 40.0 mm")).toBeVisible();
});

test("a half-placed calibration survives a restart", async ({ app, page }) => {
  const image = buildImage(caseRecord);
  await app.startApp({ path: `/images/${image.id}/calibration`, cases: [caseRecord], images: [image] });
  await new CanvasDriver(page, image).tapPoint({ x: 500, y: 1200 });
  await expect.poll(() => app.selectRows("SELECT id FROM drafts")).toHaveLength(1);

  await page.reload();

  await expect(app.getText("Your unsaved changes were restored.")).toBeVisible();
  await expect(app.getText("Tap the other end")).toBeVisible();
});

test("the length field and Save fit in the space above a small phone's keyboard", async ({ app, page }) => {
  const image = buildImage(caseRecord, { pxPerMm: 4 });
  await page.setViewportSize({ width: 320, height: 330 });

  await app.startApp({ path: `/images/${image.id}/calibration`, cases: [caseRecord], images: [image] });

  await expect(page.getByLabel("Known length")).toBeInViewport({ ratio: 1 });
  await expect(app.getButton("Save")).toBeInViewport({ ratio: 1 });
});
