import { buildMeasurement } from "../dev/seed/measurement-builders";
import { buildCase, buildImage } from "../dev/seed/record-builders";
import { rotatePoint } from "../src/core/geometry/angle";
import { expect, test } from "./support/test";
import { openWorkspace } from "./support/workspace-driver";

const caseRecord = buildCase();
const image = buildImage(caseRecord);
const hka = buildMeasurement(image, { tool: "hka" });
const [hipCenter, kneeCenter, ankleCenter] = hka.points;
const LINE_OF_200_PX = [
  { x: 300, y: 1000 },
  { x: 500, y: 1000 },
];

test("acceptance check 3: HKA is 2.9° away from 180", async ({ app }) => {
  const workspace = await openWorkspace(app, caseRecord, image);

  await workspace.addMeasurement("hka", [
    { x: 0, y: 0 },
    { x: 0, y: 1000 },
    { x: 50, y: 2000 },
  ]);

  await expect(workspace.getValueTile("HKA, 2.9° varus")).toBeVisible();
});

test("acceptance check 7: endplates at 0° and 35° give a Cobb angle of 35°", async ({ app }) => {
  const workspace = await openWorkspace(app, caseRecord, image);
  const lowerStart = { x: 300, y: 1400 };

  await workspace.addMeasurement("cobbAngle", [
    ...LINE_OF_200_PX,
    lowerStart,
    rotatePoint({ x: 600, y: 1400 }, lowerStart, 35),
  ]);

  await expect(workspace.getValueTile("Cobb, 35.0°")).toBeVisible();
});

test("acceptance check 8: PT + SS that differs from PI by 3° shows a warning", async ({ app }) => {
  const { points } = buildMeasurement(image, { tool: "pelvicIncidence" });
  const [s1Posterior, s1Anterior] = points;
  const workspace = await openWorkspace(app, caseRecord, image);
  await workspace.addMeasurement("pelvicIncidence", points);
  await workspace.addMeasurement("pelvicTilt", points);

  await workspace.startTool("sacralSlope");
  await workspace.canvas.tapPoints([s1Posterior, rotatePoint(s1Anterior, s1Posterior, 3)]);

  await expect(app.getText("PT + SS differs from PI by 3.0°")).toBeVisible();
});

test("coincident points block saving until they are dragged apart", async ({ app, page }) => {
  const [start, end] = LINE_OF_200_PX;
  const workspace = await openWorkspace(app, caseRecord, image);
  await workspace.startTool("lineLength");
  await workspace.canvas.tapPoints([start, start]);
  await expect(app.getText("Two points are on the same spot")).toBeVisible();
  await expect(app.getButton("Save")).toBeDisabled();
  await expect(page.locator("body")).not.toContainText("NaN");

  await workspace.canvas.dragPoint(start, end);

  await expect(workspace.getValueTile("Length, 200 px uncalibrated")).toBeVisible();
  await expect(app.getButton("Save")).toBeEnabled();
});

test("an uncalibrated draft leads to Calibration and returns in millimetres", async ({ app, page }) => {
  const workspace = await openWorkspace(app, caseRecord, image);
  await workspace.startTool("lineLength");
  await workspace.canvas.tapPoints(LINE_OF_200_PX);

  await app.tapButton("Calibrate to get millimetres");
  await expect(app.getText("Tap one end of a ruler")).toBeVisible();
  await workspace.canvas.tapPoints([
    { x: 500, y: 800 },
    { x: 500, y: 1200 },
  ]);
  await page.getByLabel("Known length").fill("100");
  await app.tapButton("Save");

  await expect(workspace.getValueTile("Length, 50.0 mm")).toBeVisible();
});

test("a half-placed draft continues after a restart", async ({ app, page }) => {
  const workspace = await openWorkspace(app, caseRecord, image, { path: `/images/${image.id}?tool=hka` });
  await expect(app.getText("Tap hip centre")).toBeVisible();
  await workspace.canvas.tapPoints([hipCenter, kneeCenter]);
  await expect
    .poll(() => app.selectRows("SELECT id FROM drafts WHERE content LIKE '%kneeCenter%'"))
    .toHaveLength(1);

  await page.reload();
  await expect(app.getText("Your unfinished measurement was restored.")).toBeVisible();
  await workspace.canvas.tapPoint(ankleCenter);

  await expect(workspace.getValueTile("HKA, 9.2° varus")).toBeVisible();
});

test("undo all and redo all reproduce the overlay, the panel and the stored records", async ({
  app,
  page,
}) => {
  const workspace = await openWorkspace(app, caseRecord, image);
  const readState = async () => ({
    labels: await page.getByTestId("canvas-label").allTextContents(),
    pathCount: await page.locator("[data-testid=canvas-viewport] path").count(),
    tiles: await page.getByRole("group").allTextContents(),
    measurements: await workspace.listMeasurements(),
    annotations: await app.selectRows("SELECT * FROM annotations"),
  });
  const actions = [
    () => workspace.openGroup("annotate").then(() => workspace.canvas.dragPoint(...LINE_OF_200_PX)),
    () => workspace.startTool("hka"),
    ...hka.points.map((point) => () => workspace.canvas.tapPoint(point)),
    () => workspace.saveDraft(),
    () => workspace.canvas.dragPoint(ankleCenter, { x: 700, y: 2200 }),
    () => workspace.saveDraft(),
  ];
  const initialState = await readState();
  for (const performAction of actions) await performAction();
  const finalState = await readState();

  for (let stepIndex = 0; stepIndex < actions.length; stepIndex += 1) await app.tapButton("Undo");
  await expect.poll(readState).toEqual(initialState);
  for (let stepIndex = 0; stepIndex < actions.length; stepIndex += 1) await app.tapButton("Redo");
  await expect.poll(readState).toEqual(finalState);
  expect(finalState.labels).toEqual(["HKA 20.0° varus"]);
});

test("a tap selects a saved measurement, and the Delete key deletes it", async ({ app, page }) => {
  const workspace = await openWorkspace(app, caseRecord, image, { measurements: [hka], device: "mouse" });

  await workspace.canvas.tapPoint(kneeCenter);
  await expect(workspace.getValueTile("HKA")).toBeVisible();
  await page.keyboard.press("Delete");
  await app.tapButton("Delete");

  await expect.poll(() => workspace.listMeasurements()).toEqual([]);
});

test("Escape cancels a draft", async ({ app, page }) => {
  const workspace = await openWorkspace(app, caseRecord, image, { device: "mouse" });
  await workspace.startTool("hka");
  await workspace.canvas.tapPoint(hipCenter);

  await page.keyboard.press("Escape");

  await expect(page.getByRole("tab", { name: "Limb", selected: true })).toBeVisible();
});

test("a half-typed note continues after a restart", async ({ app, page }) => {
  const path = `/images/${image.id}?measurementId=${hka.id}`;
  const workspace = await openWorkspace(app, caseRecord, image, { measurements: [hka], path });
  await workspace.tapMenuItem("Measurement actions", "Add note");
  await page.getByRole("textbox", { name: "Note" }).fill("Patella not");
  await expect.poll(() => app.selectRows("SELECT id FROM drafts")).toHaveLength(1);

  await page.goto(path);
  await workspace.tapMenuItem("Measurement actions", "Add note");

  await expect(page.getByRole("textbox", { name: "Note" })).toHaveValue("Patella not");
});

test("a held nudge button repeats, and is one undo step", async ({ app, page }) => {
  const path = `/images/${image.id}?measurementId=${hka.id}`;
  const { canvas } = await openWorkspace(app, caseRecord, image, { measurements: [hka], path });
  const getKneeX = async () => (await canvas.getHandlePosition("kneeCenter")).x;
  await canvas.tapPoint(kneeCenter);
  await page.getByRole("switch", { name: "Fine-tune the selected point" }).tap();

  await app.getButton("Move point right").hover();
  await page.mouse.down();
  await expect.poll(getKneeX).toBeGreaterThan(kneeCenter.x + 3);
  await page.mouse.up();
  await app.tapButton("Undo");

  await expect.poll(getKneeX).toBeCloseTo(kneeCenter.x, 0);
});

test("an upward swipe expands the panel", async ({ app, page }) => {
  await openWorkspace(app, caseRecord, image);
  const { x, y } = await app.getText("Show details").boundingBox();
  const session = await page.context().newCDPSession(page);

  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [{ x, y }] });
  for (const distance of [20, 40, 80]) {
    await session.send("Input.dispatchTouchEvent", {
      type: "touchMove",
      touchPoints: [{ x, y: y - distance }],
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });

  await expect(app.getButton("Hide details")).toBeVisible();
});
