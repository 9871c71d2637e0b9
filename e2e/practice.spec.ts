import { buildAnnotation } from "../dev/seed/annotation-builders";
import { buildMeasurement } from "../dev/seed/measurement-builders";
import { buildCase, buildImage } from "../dev/seed/record-builders";
import { expect, test } from "./support/test";
import { openWorkspace } from "./support/workspace-driver";

const caseRecord = buildCase();
const image = buildImage(caseRecord, { pxPerMm: 2.5 });
const reference = buildMeasurement(image, { tool: "hka", role: "reference" });

async function startPractice(app) {
  const workspace = await openWorkspace(app, caseRecord, image, {
    measurements: [reference],
    annotations: [
      buildAnnotation(image, {
        kind: "text",
        text: "Hip is here",
        geometry: { points: [{ x: 500, y: 300 }] },
      }),
    ],
    path: `/images/${image.id}?measurementId=${reference.id}`,
  });
  await app.tapButton("Practise");
  await expect(app.getText("Tap hip centre")).toBeVisible();
  await workspace.canvas.getImageRect();
  return workspace;
}

test("practice shows no stored point, value or annotation", async ({ app }) => {
  const { canvas } = await startPractice(app);

  await expect(canvas.getElement("handle-hipCenter")).toBeHidden();
  await expect(app.getText(/9\.2°|Hip is here/)).toBeHidden();
});

test("a saved attempt is scored against the reference and kept as practice", async ({ app }) => {
  const workspace = await startPractice(app);
  const [hipCenter, kneeCenter, ankleCenter] = reference.points;

  await workspace.canvas.tapPoints([hipCenter, kneeCenter, { x: ankleCenter.x + 25, y: ankleCenter.y }]);
  await app.tapButton("Save attempt");

  await expect(app.getButton(/^Furthest off: ankle centre/)).toContainText("10.0 mm");
  await expect(
    workspace.getValueTile("HKA: you 10.7° varus, supervisor 9.2° varus, difference −1.5°"),
  ).toBeVisible();
  expect((await workspace.listMeasurements())[1]).toMatchObject({
    role: "practice",
    referenceId: reference.id,
  });
});
