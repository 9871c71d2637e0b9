import { buildMeasurement } from "../dev/seed/measurement-builders";
import { buildCase, buildImage } from "../dev/seed/record-builders";
import { rotatePoint } from "../src/core/geometry/angle";
import { interpolatePoints } from "../src/core/geometry/point";
import { chooseZipFile } from "./support/archive-driver";
import { CanvasDriver } from "./support/canvas-driver";
import { exportFile, findPixels, listPdfImages, readPdf } from "./support/export-driver";
import { expect, test } from "./support/test";
import { openWorkspace, WorkspaceDriver } from "./support/workspace-driver";

const caseRecord = buildCase();
const preopImage = buildImage(caseRecord, { pxPerMm: 2.5, takenAt: "2026-03-02" });
const postopImage = buildImage(caseRecord, { pxPerMm: 2.5, takenAt: "2026-06-01", stage: "postop" });

test("a teaching case goes from export through import to a scored attempt", async ({ app, page }) => {
  test.slow();
  const measurement = buildMeasurement(preopImage, { tool: "hka" });
  const [hipCenter, kneeCenter, ankleCenter] = measurement.points;
  const workspace = await openWorkspace(app, caseRecord, preopImage, {
    measurements: [measurement],
    path: `/images/${preopImage.id}?measurementId=${measurement.id}`,
  });
  await workspace.tapMenuItem("Measurement actions", /^Mark as/);
  await expect(app.getButton("Practise")).toBeVisible();
  await workspace.tapMenuItem("Image actions", "Export this image");
  const { bytes } = await exportFile(app, "ZIP");

  await app.selectRows("DELETE FROM cases");
  await page.goto("/import");
  await chooseZipFile(app, bytes);
  await app.tapButton("Practise");
  await expect(app.getText("Tap hip centre")).toBeVisible();
  await workspace.canvas.tapPoints([hipCenter, kneeCenter, { x: ankleCenter.x + 25, y: ankleCenter.y }]);
  await app.tapButton("Save attempt");

  await expect(workspace.getValueTile("HKA: you")).toHaveAccessibleName(
    /supervisor 9.2° varus, difference −1.5°$/,
  );
  await expect(app.getButton(/^Furthest off: ankle centre/)).toBeVisible();
});

test("a case goes from its plan to the achieved result in the PDF", async ({ app, page }) => {
  test.slow();
  const measurement = buildMeasurement(preopImage);
  const [hipCenter, kneeCenter] = measurement.points;
  // The femoral axis, continued past the knee and turned into 2° of valgus.
  const postopAnkle = rotatePoint(interpolatePoints(hipCenter, kneeCenter, 1.8), kneeCenter, 2);
  const postopPoints = [...measurement.points.slice(0, -1), postopAnkle];
  const workspace = new WorkspaceDriver(app, preopImage);
  await app.startApp({
    cases: [caseRecord],
    images: [preopImage, postopImage],
    measurements: [measurement],
    findings: [{ caseId: caseRecord.id, procedureDate: "2026-04-20", text: "", implants: null }],
    path: `/cases/${caseRecord.id}`,
  });
  await app.tapButton("New plan");
  await workspace.canvas.tapPoints([
    { x: 366, y: 1328 },
    { x: 510, y: 1370 },
  ]);
  await app.tapButton("Save plan");
  await app.tapButton("Post-op image 1");
  await workspace.addMeasurement("coronalLimb", postopPoints);
  await app.tapButton("Back");
  await expect(page.getByLabel(/^HKA: Pre-op/)).toHaveAccessibleName(
    /Planned 2.6° valgus, Achieved 2.0° valgus, Difference −0.6°$/,
  );

  await app.tapButton("Export");
  const { bytes } = await exportFile(app, "PDF");

  expect((await readPdf(bytes)).text).toContain("(HKA) 9.2° varus 2.6° valgus 2.0° valgus −0.6°");
  const isProcedureColor = (red, green, blue) => blue > red + 80 && blue > green + 80;
  expect(await findPixels(listPdfImages(bytes).at(-1), isProcedureColor)).not.toHaveLength(0);
});

test.describe("image comparison", () => {
  const squareImage = { ...preopImage, widthPx: 800, heightPx: 800 };
  const imageCenter = { x: 500, y: 1200 };
  let secondCanvas: CanvasDriver;
  let fittedWidths: number[];

  function readImageWidths(page): Promise<number[]> {
    return page
      .getByTestId("canvas-image")
      .evaluateAll((images) => images.map((image) => image.getBoundingClientRect().width));
  }

  function expectZoomFactors(page, factors: number[]) {
    return expect
      .poll(async () => (await readImageWidths(page)).map((width, index) => width / fittedWidths[index]))
      .toEqual(factors.map((factor) => expect.closeTo(factor, 1)));
  }

  test.beforeEach(async ({ app, page }) => {
    await app.startApp({
      cases: [caseRecord],
      images: [squareImage, postopImage],
      path: `/cases/${caseRecord.id}/comparison`,
    });
    await expect(page.getByTestId("canvas-image")).toHaveCount(2);
    secondCanvas = new CanvasDriver(page, postopImage);
    await secondCanvas.getImageRect();
    fittedWidths = await readImageWidths(page);
  });

  test("a pinch zooms both images", async ({ page }) => {
    await secondCanvas.pinchAt(imageCenter, 2);

    await expectZoomFactors(page, [2, 2]);
  });

  test("a pinch zooms one image while the zoom is unlinked", async ({ page }) => {
    await page.getByRole("switch", { name: "Link zoom" }).tap();

    await secondCanvas.pinchAt(imageCenter, 2);

    await expectZoomFactors(page, [1, 2]);
  });

  test("fitting resets two linked images that were zoomed separately", async ({ app, page }) => {
    await page.getByRole("switch", { name: "Link zoom" }).tap();
    await secondCanvas.pinchAt(imageCenter, 2);
    await page.getByRole("switch", { name: "Link zoom" }).tap();

    await app.tapButton("Fit both images");

    await expectZoomFactors(page, [1, 1]);
  });
});
