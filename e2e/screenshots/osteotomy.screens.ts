import { buildMeasurement } from "../../dev/seed/measurement-builders";
import { buildCut, buildPlan } from "../../dev/seed/plan-builders";
import { buildCase, buildImage } from "../../dev/seed/record-builders";
import manifest from "../../src/features/sample-case/domain/sample-manifest.generated.json";
import { CanvasDriver } from "../support/canvas-driver";
import { expect, test } from "../support/test";
import { captureScreen } from "./capture-screen";

const { widthPx, heightPx, landmarks } = manifest.preop;
const caseRecord = buildCase();
const image = buildImage(caseRecord, { widthPx, heightPx, pxPerMm: 4, takenAt: "2026-12-14" });
const measurement = buildMeasurement(image, { points: landmarks });
const plannerPath = `/cases/${caseRecord.id}/planner`;

function startPlanner(app, overrides = {}) {
  return app.startApp({
    cases: [caseRecord],
    images: [image],
    measurements: [measurement],
    getImageSource: () => "assets/sample/preop.jpg",
    path: plannerPath,
    ...overrides,
  });
}

async function expandDetails(app) {
  if (await app.getButton("Show details").isVisible()) await app.tapButton("Show details");
}

test("a new plan", async ({ app, page }) => {
  const canvas = new CanvasDriver(page, image);
  await startPlanner(app);
  await canvas.getImageRect();
  await captureScreen(page, "planner-hinge");

  await canvas.tapPoints([manifest.cut.cutEnd, manifest.cut.hinge]);
  await captureScreen(page, "planner-rejection");
  await app.tapButton("Swap hinge and cut");
  await captureScreen(page, "planner-opening-hto");

  await app.tapButton("Target %");
  await captureScreen(page, "planner-target-menu");
  await page.getByRole("radio", { name: /^Hip–knee–ankle/ }).tap();
  await page.getByRole("textbox", { name: "Target HKA" }).fill("45");
  await captureScreen(page, "planner-invalid-target");

  await page.getByRole("textbox", { name: "Target HKA" }).fill("6");
  await expandDetails(app);
  await app.getText(/^Wedge height =/).scrollIntoViewIfNeeded();
  await captureScreen(page, "planner-details");

  await app.tapButton("Save plan");
  await app.getButton("Plan actions").evaluate((button) => button.scrollIntoView({ block: "center" }));
  await captureScreen(page, "planner-saved-card");
});

test("a double level", async ({ app, page }) => {
  const plan = buildPlan(measurement, image, {
    femoralLevel: { ...buildCut(measurement, "DFO_close"), targetLdfa: 85 },
  });
  await startPlanner(app, { plans: [plan], path: `${plannerPath}?planId=${plan.id}` });
  await expect(page.getByTestId("handle-femoralHinge")).toBeVisible();
  await captureScreen(page, "planner-double-level");
});

test("an uncalibrated closing wedge", async ({ app, page }) => {
  const uncalibratedImage = { ...image, pxPerMm: null, calibration: null };
  const plan = buildPlan(measurement, uncalibratedImage, { procedure: "HTO_close" });
  await startPlanner(app, {
    images: [uncalibratedImage],
    plans: [plan],
    path: `${plannerPath}?planId=${plan.id}`,
  });
  await page.getByRole("radio", { name: "Before" }).tap();
  await captureScreen(page, "planner-uncalibrated");
});

for (const [name, overrides] of Object.entries({
  "no-image": { images: [], measurements: [] },
  "no-measurement": { measurements: [buildMeasurement(image, { tool: "hka" })] },
  "invalid-limb": { measurements: [{ ...measurement, points: landmarks.slice(1) }] },
  "several-limbs": { measurements: [measurement, buildMeasurement(image, { role: "reference" })] },
})) {
  test(name, async ({ app, page }) => {
    await startPlanner(app, overrides);
    await expect(app.getText(/Measure the limb first|Which limb|Check the landmarks/)).toBeVisible();
    await captureScreen(page, `planner-${name}`);
  });
}
