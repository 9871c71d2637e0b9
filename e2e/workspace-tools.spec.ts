import { buildMeasurement } from "../dev/seed/measurement-builders";
import { buildCase, buildImage } from "../dev/seed/record-builders";
import { TOOL_KEYS } from "../src/features/measurement/domain/tool-keys";
import { getTool, listTools } from "../src/features/measurement/domain/tool-registry";
import { expect, test } from "./support/test";
import { openWorkspace } from "./support/workspace-driver";

const caseRecord = buildCase();
const image = buildImage(caseRecord, { pxPerMm: 2.5 });
const TOOL_GROUPS = [...new Set(TOOL_KEYS.map((key) => getTool(key).group))];

function matchValues({ tool, values }) {
  const matchers = Object.entries(values).map(([key, value]) => [key, expect.closeTo(value, 1)]);
  return { tool, values: Object.fromEntries(matchers) };
}

async function startOrientedTool(workspace, tool) {
  await workspace.startTool(tool);
  const anteriorButton = workspace.app.getButton("Faces right");
  if (await anteriorButton.isVisible()) await anteriorButton.tap();
}

/** Taps the last landmark too high, then drags it into position. */
async function placeAndCorrectPoints({ canvas }, points) {
  const lastPoint = points.at(-1);
  const misplacedPoint = { x: lastPoint.x, y: lastPoint.y - 90 };
  await canvas.tapPoints([...points.slice(0, -1), misplacedPoint]);
  await canvas.dragPoint(misplacedPoint, lastPoint);
}

async function abandonTool(workspace, { tool, points }) {
  await startOrientedTool(workspace, tool);
  await workspace.canvas.tapPoint(points[0]);
  await workspace.app.tapButton("Cancel");
}

function defineToolTest(subject, tools, device) {
  test(`${subject} is abandoned, then completed, edited and saved by ${device}`, async ({ app }) => {
    test.slow();
    const expectedMeasurements = tools.map((tool) => buildMeasurement(image, { tool }));
    const workspace = await openWorkspace(app, caseRecord, image, { device });

    for (const measurement of expectedMeasurements) {
      await test.step(measurement.tool, async () => {
        await abandonTool(workspace, measurement);
        await startOrientedTool(workspace, measurement.tool);
        await placeAndCorrectPoints(workspace, measurement.points);
        await workspace.saveDraft();
      });
    }

    expect(await workspace.listMeasurements()).toMatchObject(expectedMeasurements.map(matchValues));
  });
}

// No tool depends on the pointer type, so the stylus and the mouse repeat one tool unless ALL_INPUT_DEVICES is set.
for (const device of ["touch", "pen", "mouse"]) {
  if (device === "touch" || process.env.ALL_INPUT_DEVICES) {
    for (const group of TOOL_GROUPS) {
      const tools = listTools(group).map(({ key }) => key);
      defineToolTest(`every ${group} tool`, tools, device);
    }
  } else {
    defineToolTest("a Cobb angle", ["cobbAngle"], device);
  }
}

test("the image pans after an abandoned Cobb angle", async ({ app }) => {
  const { points } = buildMeasurement(image, { tool: "cobbAngle" });
  const workspace = await openWorkspace(app, caseRecord, image);
  await workspace.startTool("cobbAngle");
  await workspace.canvas.tapPoints(points.slice(0, 2));
  await app.tapButton("Cancel");
  const initialRect = await workspace.canvas.getImageRect();

  await workspace.canvas.dragPoint(points[0], { x: points[0].x + 200, y: points[0].y });

  expect((await workspace.canvas.getImageRect()).x).toBeGreaterThan(initialRect.x + 20);
});
