import { screen } from "@testing-library/react-native";
import { buildMeasurement, buildPoints } from "../../../../../dev/seed/measurement-builders";
import { buildCase, buildImage } from "../../../../../dev/seed/record-builders";
import { TOOL_COORDINATES } from "../../../../../dev/seed/tool-coordinates";
import {
  openToolGroup,
  openWorkspace,
  startTool,
  tapPoints,
} from "../../../../../dev/testing/open-workspace";
import { pressButtons, pressControl } from "../../../../../dev/testing/screen-actions";

const caseRecord = buildCase();
const image = buildImage(caseRecord, { pxPerMm: 2.5 });

const getToolPoints = (tool) => buildPoints(TOOL_COORDINATES[tool]);
const createPoints = (...positions) => positions.map(([x, y]) => ({ x, y }));

function openCase(overrides = {}, measurements = []) {
  return openWorkspace(image, { cases: [{ ...caseRecord, ...overrides }], measurements });
}

async function saveDrafts(workspace) {
  await pressButtons("Save");
  await screen.findByText("Saved");
  return (await workspace.loadRecords()).measurements;
}

describe("tool picker", () => {
  test("opens on the tools of the case's region", async () => {
    await openCase({ region: "footAnkle" });

    expect(screen.getByRole("tab", { name: "Trauma" })).toBeSelected();
    expect(screen.getAllByTestId(/^tool-/)[0].props.testID).toBe("tool-bohlerAngle");
  });

  test("gives each tool's view and range in its details", async () => {
    await openCase();

    await pressButtons("Show details");

    expect(screen.getByRole("button", { name: /^Posterior tibial slope/ })).toHaveTextContent(
      /True lateral knee.*Normal: 6–13°/,
    );
  });

  test("continues a limb alignment from a three-point HKA", async () => {
    await openCase({}, [buildMeasurement(image, { tool: "hka" })]);
    await openToolGroup("Osteotomy");

    await pressButtons("Continue from HKA");

    expect(await screen.findByText("Point 4 of 7")).toBeOnTheScreen();
  });

  test("a tool reuses the landmarks of an earlier measurement", async () => {
    await openCase({}, [buildMeasurement(image, { tool: "radialInclination" })]);
    await startTool("Trauma", "Ulnar variance");

    await pressButtons("Reuse 3 points from Radial inclination");

    expect(await screen.findByText("Point 4 of 4")).toBeOnTheScreen();
  });
});

describe("questions", () => {
  test("a bilateral case asks for the side, which sets the sign", async () => {
    await openCase({ side: "bilateral" });
    await startTool("Limb", "HKA");

    await pressButtons("Left");
    await tapPoints(getToolPoints("hka"));

    expect(screen.getByLabelText(/^HKA, 9.2° valgus/)).toBeOnTheScreen();
  });

  test("SVA asks which way the patient faces", async () => {
    const workspace = await openCase();
    await startTool("Spine", "SVA");

    await pressButtons("Faces left");
    await tapPoints(getToolPoints("sagittalVerticalAxis"));

    expect(await saveDrafts(workspace)).toMatchObject([
      { anteriorDirection: "left", values: { sagittalVerticalAxis: -64 } },
    ]);
  });

  test("points that contradict the side cannot be saved until the user decides", async () => {
    const workspace = await openCase({ side: "L" });
    await startTool("Limb", "MPTA", getToolPoints("mpta"));
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();

    await pressButtons("Change side to right");

    expect(await saveDrafts(workspace)).toMatchObject([{ side: "R" }]);
  });

  test("a spine on its side has no value until the user says which way is up", async () => {
    await openCase();
    await startTool("Spine", "Coronal balance", createPoints([100, 1000], [900, 1050]));
    expect(screen.queryByLabelText(/20.0 mm/)).not.toBeOnTheScreen();

    await pressButtons("Left");

    expect(screen.getByLabelText(/20.0 mm/)).toBeOnTheScreen();
  });

  test("swapped S1 corners are corrected in one tap", async () => {
    await openCase();
    await startTool("Spine", "SS", getToolPoints("sacralSlope").reverse());

    await pressButtons("Swap the S1 corners");

    expect(screen.getByLabelText(/^SS, 38.7°/)).toBeOnTheScreen();
  });
});

describe("options", () => {
  test("a femoral head is the center of three rim points", async () => {
    await openCase();
    await startTool("Limb", "HKA");

    await pressButtons("Fit circle");
    await tapPoints([...createPoints([460, 200], [520, 140], [580, 200]), ...getToolPoints("hka").slice(1)]);

    expect(screen.getByLabelText(/^HKA, 9.2° varus/)).toBeOnTheScreen();
  });

  test("a second femoral head moves the hip axis to the midpoint", async () => {
    await openCase();
    await startTool("Spine", "PT", getToolPoints("pelvicTilt"));

    await pressButtons("Add second femoral head");
    await tapPoints(createPoints([380, 1940]));

    expect(screen.getByLabelText(/^PT, 0.0°/)).toBeOnTheScreen();
  });

  test("a Cobb angle switches to its supplement", async () => {
    await openCase();
    await startTool("Spine", "Cobb", getToolPoints("cobbAngle"));

    await pressButtons("Show details");
    await pressControl("switch", /^Use the supplement/);

    expect(screen.getByLabelText(/^Cobb, 146.7°/)).toBeOnTheScreen();
  });
});

describe("guided passes", () => {
  test("the coronal pass saves two curves and the balance as one group", async () => {
    const workspace = await openCase();
    await startTool("Spine", "Coronal spine", getToolPoints("cobbAngle"));
    await pressButtons("Add curve");
    await screen.findByText("Point 5 of 10");
    await tapPoints(createPoints([420, 1400], [580, 1440], [420, 1650], [580, 1600]));
    await tapPoints(getToolPoints("coronalBalance"));

    const measurements = await saveDrafts(workspace);

    const { groupId } = measurements[0];
    expect(groupId).not.toBeNull();
    expect(measurements).toMatchObject(
      ["cobbAngle", "cobbAngle", "coronalBalance"].map((tool) => ({ tool, groupId })),
    );
  });

  test("a curve stores its end vertebra", async () => {
    const workspace = await openCase();
    await startTool("Spine", "Coronal spine", getToolPoints("cobbAngle"));

    await pressButtons("Set levels");
    await pressControl("radio", "T12");
    await pressButtons("Done");
    await tapPoints(getToolPoints("coronalBalance"));

    expect((await saveDrafts(workspace))[0].options).toEqual({ lowerLevel: "T12" });
  });

  test("the sagittal pass gives the Schwab modifiers from ten taps", async () => {
    const { pelvicParameters, lumbarLordosis, thoracicKyphosis, sagittalVerticalAxis } = TOOL_COORDINATES;
    const points = buildPoints({
      ...pelvicParameters,
      ...lumbarLordosis,
      ...thoracicKyphosis,
      ...sagittalVerticalAxis,
    });
    await openCase();

    await startTool("Spine", "Sagittal spine", points);
    await pressButtons("Show details");

    expect(points).toHaveLength(10);
    expect(screen.getByText("SRS-Schwab modifiers")).toBeOnTheScreen();
  });
});

describe("unsaved work", () => {
  test("a failed save is reported and can be repeated", async () => {
    const workspace = await openCase();
    await startTool("Limb", "HKA", getToolPoints("hka"));
    workspace.switches.isStorageFull = true;
    await pressButtons("Save");
    expect(await screen.findByText(/not enough storage/)).toBeOnTheScreen();

    workspace.switches.isStorageFull = false;

    expect(await saveDrafts(workspace)).toHaveLength(1);
  });

  test("leaving with a placed point asks first", async () => {
    await openCase();
    await startTool("Limb", "HKA", createPoints([520, 200]));

    await pressButtons("Back");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("undo restores a cancelled draft", async () => {
    await openCase();
    await startTool("Limb", "HKA", createPoints([520, 200]));

    await pressButtons("Cancel", "Undo");

    expect(await screen.findByText("Point 2 of 3")).toBeOnTheScreen();
  });
});
