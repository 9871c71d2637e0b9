import { screen, waitFor } from "@testing-library/react-native";
import { buildMeasurement } from "../../../../../dev/seed/measurement-builders";
import { buildPlan } from "../../../../../dev/seed/plan-builders";
import { buildCase, buildImage, createSeedId } from "../../../../../dev/seed/record-builders";
import { dragOnCanvas, fireCanvasTouch } from "../../../../../dev/testing/canvas-events";
import { openToolGroup, openWorkspace } from "../../../../../dev/testing/open-workspace";
import { fillField, pressButtons } from "../../../../../dev/testing/screen-actions";
import * as canvasScreen from "../../../canvas/components/canvas-screen";
import * as measurementShapes from "../../../measurement/domain/measurement-shapes";

const caseRecord = buildCase();
const image = buildImage(caseRecord, { pxPerMm: 2.5 });
const limb = buildMeasurement(image);
const plan = buildPlan(limb, image);
const ANKLE = { x: 520, y: 2200 };
const MOVED_ANKLE = { x: 580, y: 2200 };

async function openSelected(layerName, records) {
  const workspace = await openWorkspace(image, { cases: [caseRecord], ...records });
  await pressButtons("Layers", layerName);
  await screen.findByText("Saved");
  return workspace;
}

function openLimb(records = {}) {
  return openSelected(/^Limb alignment · Right/, { measurements: [limb], ...records });
}

function expectRecords({ loadRecords }, expected) {
  return waitFor(async () => expect(await loadRecords()).toMatchObject(expected));
}

afterEach(() => jest.restoreAllMocks());

describe("a measurement with a plan", () => {
  test("updates the plan when the user chooses to", async () => {
    const workspace = await openLimb({ plans: [plan] });
    await dragOnCanvas(ANKLE, MOVED_ANKLE);

    await pressButtons("Save", "Update the plan");
    await screen.findByText("Saved");

    const { measurements, plans } = await workspace.loadRecords();
    expect(measurements).toHaveLength(1);
    expect(plans[0].correctionDeg).toBeGreaterThan(plan.correctionDeg);
  });

  test("leaves the measurement and the plan unchanged when the edit is saved as new", async () => {
    const workspace = await openLimb({ plans: [plan] });
    await dragOnCanvas(ANKLE, MOVED_ANKLE);

    await pressButtons("Save", "Save as new measurement");

    await expectRecords(workspace, { measurements: [limb, { tool: "coronalLimb" }], plans: [plan] });
  });

  test("says that deletion includes the plan", async () => {
    await openLimb({ plans: [plan] });

    await pressButtons("Measurement actions", "Delete measurement");

    expect(
      await screen.findByText(/osteotomy plan made from this measurement is deleted too/),
    ).toBeOnTheScreen();
  });

  test("asks before an undo changes the plan", async () => {
    await openLimb({ plans: [plan] });
    await dragOnCanvas(ANKLE, MOVED_ANKLE);
    await pressButtons("Save", "Update the plan");
    await screen.findByText("Saved");

    await pressButtons("Undo");

    expect(await screen.findByText(/wedge of its osteotomy plan are recalculated/)).toBeOnTheScreen();
  });
});

test("a note is stored", async () => {
  const workspace = await openLimb();

  await pressButtons("Measurement actions", "Add note");
  await fillField("Note", " Patella not centred ");
  await pressButtons("Save note");

  await expectRecords(workspace, { measurements: [{ note: "Patella not centred" }] });
});

test("a hidden measurement leaves the canvas", async () => {
  await openLimb();

  await pressButtons("Layers", "Hide Limb alignment · Right");

  await screen.findByRole("button", { name: "Show Limb alignment · Right" });
  expect(screen.queryAllByTestId("canvas-label", { includeHiddenElements: true })).toEqual([]);
});

test("a measurement marked as the supervisor's can be practised", async () => {
  await openLimb();

  await pressButtons("Measurement actions", "Mark as the supervisor’s");

  expect(await screen.findByRole("button", { name: "Practise" })).toBeOnTheScreen();
});

test("typed reference values show with their difference", async () => {
  await openLimb({ measurements: [{ ...limb, referenceValues: { hka: -8 } }] });

  expect(
    screen.getByLabelText("HKA: you 9.2° varus, supervisor 8.0° varus, difference −1.2°"),
  ).toBeOnTheScreen();
});

test("a length names the source of its scale", async () => {
  await openSelected(/^Length/, { measurements: [buildMeasurement(image, { tool: "lineLength" })] });

  expect(screen.getByRole("button", { name: /Calibrated on a 100 mm line/ })).toBeOnTheScreen();
});

test("Done returns from a selected measurement to the tools", async () => {
  await openSelected(/^Length/, { measurements: [buildMeasurement(image, { tool: "lineLength" })] });

  await pressButtons("Done");

  expect(screen.getByRole("button", { name: "Limb alignment" })).toBeOnTheScreen();
});

test("moving a shared landmark updates the whole guided pass", async () => {
  const groupId = createSeedId();
  const measurements = ["pelvicParameters", "lumbarLordosis"].map((tool) =>
    buildMeasurement(image, { tool, groupId }),
  );
  const workspace = await openSelected(/^Lumbar lordosis/, { measurements });

  await dragOnCanvas({ x: 500, y: 1680 }, { x: 500, y: 1720 });
  await pressButtons("Save");

  const points = expect.arrayContaining([{ key: "s1Anterior", x: 500, y: 1720 }]);
  await expectRecords(workspace, { measurements: [{ points }, { points }] });
});

test("an annotation that could not be stored is reported and stored on retry", async () => {
  const workspace = await openWorkspace(image, { cases: [caseRecord] });
  await openToolGroup("Annotate");
  workspace.switches.isStorageFull = true;
  await dragOnCanvas(ANKLE, MOVED_ANKLE);
  await screen.findByText(/annotations are not saved/);
  workspace.switches.isStorageFull = false;

  await pressButtons("Try again");

  await expectRecords(workspace, { annotations: [{ geometry: { points: [ANKLE, MOVED_ANKLE] } }] });
});

test("both legs give the leg length difference", async () => {
  const points = limb.points.map((point) => ({ ...point, x: image.widthPx - point.x, y: 0.99 * point.y }));

  await openLimb({ measurements: [limb, buildMeasurement(image, { side: "L", points })] });
  await pressButtons("Show details");

  expect(screen.getByText(/8\.0 mm/)).toBeOnTheScreen();
});

test.each([
  ["Image actions", /^Set vertical/, "Set vertical"],
  ["Image actions", /^Hide area/, "Hide area"],
  ["Image actions", "Export this image", "Export"],
  ["Measurement actions", "Supervisor’s values", "Supervisor’s values"],
])("%s > %s opens the screen %s", async (menuName, itemName, expectedTitle) => {
  await openLimb();

  await pressButtons(menuName, itemName);

  expect(await screen.findByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
});

test("deleting the image returns to the case", async () => {
  await openWorkspace(image, { cases: [caseRecord] });

  await pressButtons("Image actions", "Image details", "Delete image", /^Delete/);

  expect(await screen.findByRole("button", { name: "Add image" })).toBeOnTheScreen();
});

test("a drag among 50 measurements renders only the active shapes and the values", async () => {
  const others = Array.from({ length: 49 }, () => buildMeasurement(image, { tool: "lineLength" }));
  await openLimb({ measurements: [limb, ...others] });
  const renderScreen = jest.spyOn(canvasScreen, "CanvasScreen");
  const buildShapes = jest.spyOn(measurementShapes, "buildMeasurementShapes");

  await fireCanvasTouch("down", ANKLE);
  await fireCanvasTouch("move", MOVED_ANKLE);

  expect(await screen.findByLabelText(/^HKA, 12.9° varus/)).toBeOnTheScreen();
  expect(buildShapes.mock.calls.map(([{ id }]) => id)).toEqual([limb.id]);
  expect(renderScreen).not.toHaveBeenCalled();
});
