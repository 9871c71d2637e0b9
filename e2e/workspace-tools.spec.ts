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

for (const group of TOOL_GROUPS) {
  test(`every ${group} tool is completed, edited and saved by touch`, async ({ app }) => {
    test.slow();
    const expectedMeasurements = listTools(group).map(({ key }) => buildMeasurement(image, { tool: key }));
    const workspace = await openWorkspace(app, caseRecord, image);

    for (const { tool, points } of expectedMeasurements) {
      await test.step(tool, async () => {
        await startOrientedTool(workspace, tool);
        await placeAndCorrectPoints(workspace, points);
        await workspace.saveDraft();
      });
    }

    expect(await workspace.listMeasurements()).toMatchObject(expectedMeasurements.map(matchValues));
  });
}

for (const device of ["touch", "pen", "mouse"] as const) {
  test(`a Cobb angle is completed and edited by ${device} after an abandoned tool`, async ({ app }) => {
    const cobbAngle = buildMeasurement(image, { tool: "cobbAngle" });
    const workspace = await openWorkspace(app, caseRecord, image, { device });
    await workspace.startTool("coronalLimb");
    await workspace.canvas.tapPoints(buildMeasurement(image).points.slice(0, 3));
    await app.tapButton("Cancel");

    await workspace.startTool("cobbAngle");
    await placeAndCorrectPoints(workspace, cobbAngle.points);
    await workspace.saveDraft();

    expect(await workspace.listMeasurements()).toMatchObject([matchValues(cobbAngle)]);
  });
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
