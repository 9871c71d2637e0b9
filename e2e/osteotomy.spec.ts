import sharp from "sharp";
import { buildMeasurement } from "../dev/seed/measurement-builders";
import { buildCut, buildPlan } from "../dev/seed/plan-builders";
import { buildCase, buildImage } from "../dev/seed/record-builders";
import { rotatePoint } from "../src/core/geometry/angle";
import { CanvasDriver } from "./support/canvas-driver";
import { expect, test } from "./support/test";

const caseRecord = buildCase();
const image = buildImage(caseRecord, { pxPerMm: 2.5 });
const uncalibratedImage = { ...image, pxPerMm: null, calibration: null };
const measurement = buildMeasurement(image);
const plannerPath = `/cases/${caseRecord.id}/planner`;

// 150 px apart, which is 60 mm.
const hinge = { x: 366, y: 1328 };
const cutEnd = { x: 510, y: 1370 };
const plan = buildPlan(measurement, image, { hinge, cutEnd });
const savedPlanOptions = { plans: [plan], path: `${plannerPath}?planId=${plan.id}` };

async function openPlanner(app, options = {}) {
  await app.startApp({
    cases: [caseRecord],
    images: [image],
    measurements: [measurement],
    path: plannerPath,
    ...options,
  });
  return new CanvasDriver(app.page, image);
}

function getResult(page, name) {
  return page.getByRole("group", { name });
}

async function savePlan(app) {
  await app.tapButton("Save plan");
  await expect(app.getText("Plan saved")).toBeVisible();
  return app.selectRows("SELECT * FROM plans");
}

test("acceptance check 5: an uncalibrated image gives the angle and asks for calibration", async ({
  app,
  page,
}) => {
  const canvas = await openPlanner(app, { images: [uncalibratedImage] });

  await canvas.tapPoints([hinge, cutEnd]);

  await expect(getResult(page, `Correction ${plan.correctionDeg.toFixed(1)}°`)).toBeVisible();
  await expect(app.getButton("Calibrate to get wedge size")).toBeVisible();
});

test("acceptance check 6: a 60 mm cut and a 10° correction give a wedge of 10.6 mm", async ({
  app,
  page,
}) => {
  const canvas = await openPlanner(app);
  await canvas.tapPoints([hinge, cutEnd]);

  await app.tapButton("Target %");
  await page.getByRole("radio", { name: "What if: angle" }).tap();
  await page.getByRole("textbox", { name: "Angle °" }).fill("10");

  await expect(getResult(page, "Cut 60.0 mm")).toBeVisible();
  await expect(getResult(page, "Medial opening wedge 10.6 mm")).toBeVisible();
});

for (const side of ["R", "L"]) {
  const mapToSide = ({ x, y }) => ({ x: side === "R" ? x : image.widthPx - x, y });

  test(`an open image of side ${side} becomes a saved HTO plan in 12 taps`, async ({ app, page }) => {
    const canvas = await openPlanner(app, {
      cases: [{ ...caseRecord, side }],
      measurements: [],
      path: `/images/${image.id}`,
    });
    let tapCount = 0;
    await page.exposeFunction("countTap", () => (tapCount += 1));
    await page.evaluate(() => document.addEventListener("pointerdown", () => window.countTap(), true));

    await app.tapButton("Limb alignment");
    await canvas.tapPoints(measurement.points.map(mapToSide));
    await app.tapButton("Plan osteotomy");
    await expect(app.getText("Tap the tibial hinge")).toBeVisible();
    await canvas.tapPoints([hinge, cutEnd].map(mapToSide));

    expect(await savePlan(app)).toMatchObject([
      { procedure: "HTO_open", targetValue: 62.5, correctionDeg: expect.closeTo(plan.correctionDeg, 0) },
    ]);
    expect(tapCount).toBe(12);
  });
}

test("a plan in progress survives calibration and gains its wedge", async ({ app, page }) => {
  const canvas = await openPlanner(app, { images: [uncalibratedImage] });
  await canvas.tapPoints([hinge, cutEnd]);

  await app.tapButton("Calibrate to get wedge size");
  await expect(app.getButton("Save")).toBeVisible();
  await canvas.tapPoints([
    { x: 500, y: 700 },
    { x: 500, y: 1700 },
  ]);
  await page.getByLabel("Known length").fill("400");
  await app.tapButton("Save");

  await expect(getResult(page, `Medial opening wedge ${plan.wedgeMm.toFixed(1)} mm`)).toBeVisible();
});

test("an unsaved plan survives a restart", async ({ app, page }) => {
  const canvas = await openPlanner(app);
  await canvas.tapPoint(hinge);
  await expect.poll(() => app.selectRows("SELECT id FROM drafts")).toHaveLength(1);

  await page.reload();

  await expect(app.getText("Your unsaved changes were restored.")).toBeVisible();
  expect((await canvas.getHandlePosition("hinge")).x).toBeCloseTo(hinge.x, 0);
});

test("a double level is one plan with two cuts", async ({ app, page }) => {
  const canvas = await openPlanner(app);
  const femoralCut = buildCut(measurement, "DFO_close");
  await page.getByRole("radio", { name: "Both" }).tap();

  await canvas.tapPoints([femoralCut.hinge, femoralCut.cutEnd, hinge, cutEnd]);

  expect(await savePlan(app)).toMatchObject([
    {
      procedure: "HTO_open",
      femoralLevel: expect.stringContaining("DFO_close"),
      postLDFA: expect.closeTo(87),
    },
  ]);
});

test("the values follow a drag before it ends, and undo restores them", async ({ app, page }) => {
  const canvas = await openPlanner(app, savedPlanOptions);

  await canvas.holdPoint(cutEnd);
  await canvas.movePointer({ x: 486, y: 1363 });
  await expect(getResult(page, "Cut 50.0 mm")).toBeVisible();
  await canvas.releasePointer();
  await app.tapButton("Undo");

  await expect(getResult(page, "Cut 60.0 mm")).toBeVisible();
});

test("dragging the target point sets the target", async ({ app, page }) => {
  const canvas = await openPlanner(app, savedPlanOptions);

  await canvas.dragPoint(await canvas.getHandlePosition("target"), { x: 459, y: 1290.8 });

  await expect(page.getByRole("textbox", { name: "Target %" })).toHaveValue("40.0");
});

test("the simulation moves the ankle's pixels and leaves the other leg still", async ({ app, page }) => {
  const ankle = { x: 520, y: 2200 };
  const otherAnkle = { x: 720, y: 2200 };
  const discs = [ankle, otherAnkle].map(({ x, y }) => `<circle cx="${x}" cy="${y}" r="65" fill="red"/>`);
  const source = Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="2400">${discs.join("")}</svg>`,
  );
  const canvas = await openPlanner(app, { ...savedPlanOptions, getImageSource: () => source });
  await app.tapButton("Fit image");
  const imageRect = await canvas.getImageRect();

  /** Samples below `center`, clear of the axes that end there. */
  async function hasDisc(center) {
    const scale = imageRect.width / image.widthPx;
    const clip = {
      x: imageRect.x + center.x * scale,
      y: imageRect.y + (center.y + 48) * scale,
      width: 1,
      height: 1,
    };
    const [red, green] = await sharp(await page.screenshot({ clip }))
      .raw()
      .toBuffer();
    return red > 200 && green < 60;
  }

  await expect.poll(() => hasDisc(rotatePoint(ankle, hinge, plan.correctionDeg))).toBe(true);
  expect(await hasDisc(ankle)).toBe(false);
  expect(await hasDisc(otherAnkle)).toBe(true);
});

test("a tablet shows the limb before and after side by side", async ({ app, page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openPlanner(app, savedPlanOptions);

  const beforePane = await page.getByTestId("limb-pane-before").boundingBox();
  const afterPane = await page.getByTestId("limb-pane-after").boundingBox();

  expect(afterPane.y).toBe(beforePane.y);
  expect(afterPane.x).toBeGreaterThan(beforePane.x + beforePane.width);
});
