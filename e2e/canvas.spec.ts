import type { Locator } from "@playwright/test";
import sharp from "sharp";
import { buildMeasurement, buildPoints } from "../dev/seed/measurement-builders";
import { buildCase, buildImage } from "../dev/seed/record-builders";
import type { Point } from "../src/core/geometry/point";
import { expandRect, type Rect } from "../src/core/geometry/rect";
import {
  computeOverlapFraction,
  containsPoint,
  getRectCenter,
  intersectsRect,
} from "../src/features/canvas/domain/rect-queries";
import type { Measurement } from "../src/features/measurement/domain/measurement";
import type { AppDriver } from "./support/app-driver";
import { CanvasDriver, type InputDevice } from "./support/canvas-driver";
import { expect, test } from "./support/test";
import { WorkspaceDriver } from "./support/workspace-driver";

const caseRecord = buildCase();
const image = buildImage(caseRecord, { pxPerMm: 2.5 });
const HIP = { x: 400, y: 1000 };
const ANKLE = { x: 600, y: 1800 };
/** The plain image's gray, from 0 to 255. */
const IMAGE_GRAY = 0x55;

async function openWorkspace(app: AppDriver, query: string, measurements: Measurement[] = []) {
  await app.startApp({
    cases: [caseRecord],
    images: [image],
    measurements,
    path: `/images/${image.id}${query}`,
  });
}

async function placeHip(app: AppDriver, device?: InputDevice) {
  await openWorkspace(app, "?tool=hka");
  const canvas = new CanvasDriver(app.page, image, device);
  await expect(app.getText("Point 1 of 3")).toBeVisible();
  await canvas.tapPoint(HIP);
  await expect(app.getText("Point 2 of 3")).toBeVisible();
  return canvas;
}

async function expectHandleAt(canvas: CanvasDriver, key: string, { x, y }: Point) {
  await expect
    .poll(() => canvas.getHandlePosition(key))
    .toEqual({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) });
}

function listRects(locator: Locator): Promise<Rect[]> {
  return locator.evaluateAll((elements) =>
    elements.map((element) => element.getBoundingClientRect().toJSON()),
  );
}

async function readCenterGray(locator: Locator) {
  const center = getRectCenter((await locator.boundingBox())!);
  const screenshot = await locator.page().screenshot({ clip: { ...center, width: 1, height: 1 } });
  return (await sharp(screenshot).raw().toBuffer())[0];
}

for (const device of ["touch", "pen", "mouse"] as const) {
  test(`${device}: a drag near a handle moves it by the pointer's travel`, async ({ app }) => {
    const canvas = await placeHip(app, device);
    await canvas.dragPoint({ x: 450, y: 1000 }, { x: 650, y: 1300 });
    await expectHandleAt(canvas, "hipCenter", { x: 600, y: 1300 });
  });
}

test("a hold shows the loupe, and places the point where the finger lifts", async ({ app }) => {
  const canvas = await placeHip(app);
  await canvas.holdPoint({ x: 500, y: 1700 });
  await canvas.movePointer(ANKLE);
  await canvas.releasePointer();
  await expectHandleAt(canvas, "kneeCenter", ANKLE);
});

test("a pan and a pinch keep the half-placed draft and add no point", async ({ app }) => {
  const canvas = await placeHip(app);
  const fitScale = await canvas.getScale();
  await canvas.dragPoint(ANKLE, { x: 700, y: 1900 });
  await canvas.pinchAt(HIP, 3);
  expect(await canvas.getScale()).toBeCloseTo(3 * fitScale, 2);
  await expectHandleAt(canvas, "hipCenter", HIP);
  await expect(app.getText("Point 2 of 3")).toBeVisible();
});

test("a cancelled touch restores the dragged point", async ({ app }) => {
  const canvas = await placeHip(app);
  await canvas.tapPoints([{ x: 450, y: 1400 }, ANKLE]);
  await canvas.holdPoint(HIP);
  await canvas.movePointer({ x: 700, y: 1000 });
  await canvas.cancelTouch();
  await expectHandleAt(canvas, "hipCenter", HIP);
});

test("once a stylus is seen, a finger on a handle pans the image", async ({ app, page }) => {
  await placeHip(app, "pen");
  const finger = new CanvasDriver(page, image);
  const { x } = await finger.getImageRect();
  await finger.dragPoint(HIP, { ...HIP, x: 600 });
  expect((await finger.getImageRect()).x).toBeCloseTo(x + 200 * (await finger.getScale()), 0);
  await expectHandleAt(finger, "hipCenter", HIP);
});

test("the wheel zooms about the cursor, up to 8 points per image pixel", async ({ app, page }) => {
  const canvas = await placeHip(app, "mouse");
  await canvas.getImageRect();
  const handle = canvas.getElement("handle-hipCenter");
  const { x, y } = getRectCenter((await handle.boundingBox())!);
  const cursor = { x: Math.round(x), y: Math.round(y) };
  await page.mouse.move(cursor.x, cursor.y);
  for (let stepIndex = 0; stepIndex < 9; stepIndex++) await page.mouse.wheel(0, -300);
  await expect.poll(() => canvas.getScale()).toBeCloseTo(8);
  expect(containsPoint((await handle.boundingBox())!, cursor)).toBe(true);
});

test("an arrow key nudges by one image pixel, which the undo and redo keys follow", async ({ app, page }) => {
  const canvas = await placeHip(app, "mouse");
  await page.keyboard.press("ArrowRight");
  await expectHandleAt(canvas, "hipCenter", { ...HIP, x: 401 });
  await page.keyboard.press("Control+z");
  await expectHandleAt(canvas, "hipCenter", HIP);
  await page.keyboard.press("Control+Shift+z");
  await expectHandleAt(canvas, "hipCenter", { ...HIP, x: 401 });
});

test("keys do not reach the canvas under a sheet", async ({ app, page }) => {
  const canvas = await placeHip(app, "mouse");
  await app.tapButton("Image actions");
  await expect(page.getByRole("dialog")).toBeVisible();
  for (const key of ["ArrowRight", "Delete", "Control+z", "Escape"]) await page.keyboard.press(key);
  await expect(page.getByRole("dialog")).toBeHidden();
  await expectHandleAt(canvas, "hipCenter", HIP);
});

test("keys do not reach a canvas under another screen", async ({ app, page }) => {
  const canvas = await placeHip(app, "mouse");
  await new WorkspaceDriver(app, image).tapMenuItem("Image actions", "Set vertical");
  await expect(app.getText("Point 1 of 2")).toBeVisible();
  for (const key of ["ArrowRight", "Delete"]) await page.keyboard.press(key);
  await app.tapButton("Back");
  await expectHandleAt(canvas, "hipCenter", HIP);
});

test("keys typed in a field do not reach the canvas", async ({ app, page }) => {
  await openWorkspace(app, "");
  const workspace = new WorkspaceDriver(app, image);
  await workspace.tapMenuItem("Image actions", /calibrat/i);
  await expect(page.getByLabel("Known length")).toBeVisible();
  const lineEnd = await workspace.canvas.getHandlePosition("end");
  await workspace.canvas.tapPoint(lineEnd);
  for (const key of ["ArrowRight", "Backspace"]) await page.getByLabel("Known length").press(key);
  await expectHandleAt(workspace.canvas, "end", lineEnd);
});

test("inverting applies to the radiograph and to the loupe", async ({ app, page }) => {
  const canvas = await placeHip(app);
  await page.getByRole("switch", { name: "Brightness and contrast" }).tap();
  await page.getByRole("checkbox", { name: "Invert" }).tap();
  await canvas.holdPoint({ x: 800, y: 1000 });
  for (const testId of ["canvas-image", "canvas-loupe"]) {
    expect(await readCenterGray(canvas.getElement(testId))).toBe(255 - IMAGE_GRAY);
  }
});

test("the labels of both knees lie in the viewport, clear of each other, handles and buttons", async ({
  app,
  page,
}) => {
  const measurements = (["R", "L"] as const).map((side) => {
    const getX = (x: number) => (side === "R" ? x : image.widthPx - x);
    const points = buildPoints({
      hipCenter: [getX(330), 150],
      kneeCenter: [getX(260), 1250],
      condyleMedial: [getX(330), 1258],
      condyleLateral: [getX(190), 1252],
      plateauMedial: [getX(355), 1272],
      plateauLateral: [getX(165), 1268],
      ankleCenter: [getX(350), 2250],
    });
    return buildMeasurement(image, { side, points });
  });
  await openWorkspace(app, `?measurementId=${measurements[0]!.id}`, measurements);
  await expect(page.getByTestId(/^handle-/)).toHaveCount(7);
  await new CanvasDriver(page, image).getImageRect();
  const labels = page.getByTestId("canvas-label");
  await expect(labels.filter({ hasText: /HKA|MPTA|LDFA|JLCA/ })).toHaveCount(8);

  const viewport = page.getByTestId("canvas-viewport");
  const viewportRect = (await viewport.boundingBox())!;
  const labelRects = await listRects(labels);
  const ringRects = (await listRects(page.getByTestId(/^handle-/))).map((rect) => expandRect(rect, -12));
  const buttonRects = await listRects(viewport.getByRole("button").or(viewport.getByRole("switch")));
  for (const rect of labelRects) {
    expect(computeOverlapFraction(rect, viewportRect)).toBeCloseTo(1);
    expect(
      [...labelRects, ...ringRects, ...buttonRects].filter((other) => intersectsRect(rect, other)),
    ).toEqual([rect]);
  }
});

test("a stylus stroke is stored with each of its samples", async ({ app, page }) => {
  await openWorkspace(app, "");
  const workspace = new WorkspaceDriver(app, image, "pen");
  await workspace.openGroup("annotate");
  await page.getByRole("radio", { name: "Freehand" }).tap();
  const samples = [HIP, { x: 500, y: 1100 }, { x: 400, y: 1400 }, ANKLE];
  await workspace.canvas.dragPath(samples);
  const listStrokes = async () =>
    (await app.selectRows("SELECT geometry FROM annotations")).map((row) => JSON.parse(row.geometry).points);
  await expect
    .poll(listStrokes)
    .toEqual([samples.map(({ x, y }) => ({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) }))]);
});
