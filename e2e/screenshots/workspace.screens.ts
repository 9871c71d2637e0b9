import { buildAnnotation } from "../../dev/seed/annotation-builders";
import { buildMeasurement, buildPoints } from "../../dev/seed/measurement-builders";
import { buildPlan } from "../../dev/seed/plan-builders";
import { buildCase, buildImage } from "../../dev/seed/record-builders";
import { TOOL_COORDINATES } from "../../dev/seed/tool-coordinates";
import manifest from "../../src/features/sample-case/domain/sample-manifest.generated.json";
import { test } from "../support/test";
import { openWorkspace } from "../support/workspace-driver";
import { captureScreen } from "./capture-screen";

const { widthPx, heightPx, landmarks, assetPath } = manifest.preop;
const caseRecord = buildCase();
const image = buildImage(caseRecord, { widthPx, heightPx, pxPerMm: 4 });
const limb = buildMeasurement(image, { points: landmarks });
const getImageSource = () => `assets/${assetPath}`;

test("measuring a limb", async ({ app, page }) => {
  const workspace = await openWorkspace(app, { ...caseRecord, side: "bilateral" }, image, { getImageSource });
  await captureScreen(page, "workspace-picker");
  await workspace.expandPanel();
  await captureScreen(page, "workspace-picker-details");
  await workspace.openGroup("osteotomy");
  await captureScreen(page, "workspace-osteotomy-empty");
  await workspace.startTool("coronalLimb");
  await captureScreen(page, "workspace-side-question");
  await app.tapButton("Left");
  await workspace.canvas.tapPoints(landmarks.slice(0, 4));
  await workspace.canvas.holdPoint(landmarks[4]);
  await captureScreen(page, "workspace-placing");
  await workspace.canvas.releasePointer();
  await workspace.canvas.tapPoints(landmarks.slice(5));
  await captureScreen(page, "workspace-side-contradiction");
  await app.tapButton("Change side to right");
  await captureScreen(page, "workspace-complete");
  await workspace.expandPanel();
  await captureScreen(page, "workspace-gauges");
});

test("stored records", async ({ app, page }) => {
  const redactedImage = { ...image, redactions: [{ x: 60, y: 60, width: 400, height: 160 }] };
  const workspace = await openWorkspace(app, caseRecord, redactedImage, {
    getImageSource,
    measurements: [
      { ...limb, note: "Patella centred, full weight-bearing.", referenceValues: { hka: -7.5 } },
      buildMeasurement(image, { tool: "lineLength", isHidden: true }),
    ],
    plans: [buildPlan(limb, image)],
    annotations: [buildAnnotation(image)],
  });
  await workspace.openGroup("annotate");
  await captureScreen(page, "workspace-annotate");
  await workspace.openGroup("osteotomy");
  await captureScreen(page, "workspace-osteotomy");
  await app.tapButton("Image actions");
  await captureScreen(page, "workspace-image-menu");
  await app.tapButton("Close");
  await app.tapButton("Layers");
  await captureScreen(page, "workspace-layers");
  await app.tapButton(/^Limb alignment · Right/);
  await captureScreen(page, "workspace-selected");
  await app.tapButton("Measurement actions");
  await captureScreen(page, "workspace-measurement-menu");
  await app.tapButton("Edit note");
  await captureScreen(page, "workspace-note");
  await app.tapButton("Close");
  await workspace.tapMenuItem("Measurement actions", "Delete measurement");
  await captureScreen(page, "workspace-delete");
});

test("guided spine passes", async ({ app, page }) => {
  const {
    cobbAngle,
    coronalBalance,
    pelvicParameters,
    lumbarLordosis,
    thoracicKyphosis,
    sagittalVerticalAxis,
  } = TOOL_COORDINATES;
  const spineCase = buildCase({ label: "Adult deformity", region: "spine", side: "NA" });
  const workspace = await openWorkspace(app, spineCase, buildImage(spineCase));
  await captureScreen(page, "workspace-spine-picker");
  await workspace.startGuidedPass("coronalSpine");
  await workspace.canvas.tapPoints(buildPoints(cobbAngle));
  await captureScreen(page, "workspace-spine-curve");
  await app.tapButton("Set levels");
  await page.getByRole("dialog").getByRole("radio", { name: "T5" }).first().tap();
  await page.getByRole("dialog").getByRole("radio", { name: "T12" }).last().tap();
  await captureScreen(page, "workspace-spine-levels");
  await app.tapButton("Done");
  await workspace.canvas.tapPoints(buildPoints(coronalBalance));
  await captureScreen(page, "workspace-spine-coronal");
  await app.tapButton("Cancel");
  await workspace.startGuidedPass("sagittalSpine");
  await workspace.canvas.tapPoints(
    buildPoints({ ...pelvicParameters, ...lumbarLordosis, ...thoracicKyphosis, ...sagittalVerticalAxis }),
  );
  await captureScreen(page, "workspace-spine-sagittal");
});

test("practice", async ({ app, page }) => {
  const workspace = await openWorkspace(app, caseRecord, image, {
    getImageSource,
    measurements: [{ ...limb, role: "reference" }],
    path: `/measurements/${limb.id}/practice`,
  });
  await captureScreen(page, "practice-attempt");
  await workspace.canvas.tapPoints(
    landmarks.map(({ x, y }, index) => ({ x: x + 40 - 11 * index, y: y - 6 })),
  );
  await app.tapButton("Save attempt");
  await app.getButton("Practise again").waitFor();
  await captureScreen(page, "practice-result");
  await app.tapButton(/^Furthest off/);
  await workspace.expandPanel();
  await app.getButton("Delete Attempt 1").scrollIntoViewIfNeeded();
  await captureScreen(page, "practice-details");
});
