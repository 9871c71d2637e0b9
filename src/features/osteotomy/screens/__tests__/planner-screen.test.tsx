import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildMeasurement } from "../../../../../dev/seed/measurement-builders";
import { buildDoubleLevelPlan, buildPlan } from "../../../../../dev/seed/plan-builders";
import { buildCase } from "../../../../../dev/seed/record-builders";
import { layOutCanvas } from "../../../../../dev/testing/canvas-events";
import { renderApp } from "../../../../../dev/testing/render-app";
import { fillField, pressButtons, pressControl } from "../../../../../dev/testing/screen-actions";
import { listCasePlans } from "../../data/plan-repository";
import { image, valgusLimb, varusLimb } from "../../domain/__tests__/fixtures";
import { SEGMENT_WIDTH_RATIO } from "../../domain/segment-layers";

const caseRecord = buildCase({ id: image.caseId });
const plan = buildPlan(varusLimb, image);

async function openCase(records = {}) {
  const { storage, switches } = await renderApp({
    cases: [caseRecord],
    images: [image],
    measurements: [varusLimb],
    ...records,
  });
  await pressButtons(/^Right knee HTO/);
  return { switches, listPlans: () => listCasePlans(storage.database, caseRecord.id) };
}

async function openPlan(records = {}) {
  const app = await openCase({ plans: [plan], ...records });
  await pressButtons(/plateau width from medial/);
  await screen.findByRole("button", { name: "Save plan" });
  return app;
}

describe("target", () => {
  test("saves a percentage typed with a comma and its unit", async () => {
    const { listPlans } = await openPlan();

    await fillField("Target %", "57,5 %");
    await pressButtons("Save plan");

    await screen.findByText("Plan saved");
    expect(await listPlans()).toMatchObject([{ id: plan.id, targetValue: 57.5 }]);
  });

  test("blocks saving while the typed value is invalid", async () => {
    await openPlan();

    await fillField("Target %", "625");

    expect(screen.getByText("Enter a number from 0 to 100.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save plan" })).toBeDisabled();
  });

  test("a preset replaces invalid text", async () => {
    await openPlan();
    await fillField("Target %", "625");

    await pressButtons("Show details");
    await pressControl("radio", "62.5%");

    expect(screen.getByLabelText("Target %")).toHaveDisplayValue("62.5");
    expect(screen.getByRole("button", { name: "Save plan" })).toBeEnabled();
  });

  test("accepts a negative HKA without a minus key", async () => {
    await openPlan();
    await pressButtons("Target %");
    await pressControl("radio", /^Hip–knee–ankle angle/);

    await fillField("Target HKA", "2");
    await pressButtons("Switch between varus and valgus");

    expect(screen.getByLabelText(/^HKA after, 2\.0° varus/)).toBeOnTheScreen();
  });

  test("a slide is one undo step", async () => {
    await openPlan();
    const slider = screen.getByLabelText("Target % slider");
    fireEvent(slider, "valueChange", 58);
    fireEvent(slider, "valueChange", 52);
    fireEvent(slider, "slidingComplete", 52);

    await pressButtons("Undo");

    expect(screen.getByLabelText("Target %")).toHaveDisplayValue("62.5");
  });

  test("a double level follows its target LDFA", async () => {
    await openPlan({ plans: [buildDoubleLevelPlan(varusLimb, image)] });
    await pressButtons("Show details");

    await fillField("Target LDFA", "88");

    expect(screen.getByLabelText(/^LDFA after, 88\.0°/)).toBeOnTheScreen();
  });
});

describe("fixes", () => {
  test("offers closing when the target needs the opposite rotation", async () => {
    await openPlan();
    await fillField("Target %", "0");
    expect(screen.getByRole("button", { name: "Save plan" })).toBeDisabled();

    await pressButtons("Change to closing");

    expect(screen.getByText("Medial closing wedge")).toBeOnTheScreen();
  });

  test("offers 50% for a valgus limb that would stay valgus", async () => {
    await openPlan({
      measurements: [valgusLimb],
      plans: [buildPlan(valgusLimb, image, { procedure: "DFO_close" })],
    });

    await pressButtons("Aim for 50%");

    expect(screen.getByLabelText("Target %")).toHaveDisplayValue("50.0");
    expect(screen.queryByText(/valgus limb would be left/)).toBeNull();
  });
});

describe("saved plans", () => {
  test("a reopened double level has a handle for each point", async () => {
    await openPlan({ plans: [buildDoubleLevelPlan(varusLimb, image)] });

    await layOutCanvas(image);

    expect(screen.getAllByTestId(/^handle-/)).toHaveLength(5);
  });

  test("the segment width is saved and changes no number", async () => {
    const { listPlans } = await openPlan();
    await pressButtons("Show details");
    const slider = screen.getByLabelText("Width of the moving segment");
    // The native slider reports its offset from the minimum.
    fireEvent(slider, "valueChange", 3 - SEGMENT_WIDTH_RATIO.min);

    await pressButtons("Save plan");

    await screen.findByText("Plan saved");
    expect(await listPlans()).toEqual([{ ...plan, options: { segmentWidthRatio: 3 } }]);
  });

  test("a plan entered as a wedge reopens with that wedge", async () => {
    await openCase({ plans: [buildPlan(varusLimb, image, { targetMode: "wedge", targetValue: 12.5 })] });

    await pressButtons(/from “What if”/);

    expect(await screen.findByLabelText("Wedge mm")).toHaveDisplayValue("12.5");
  });

  test("leaving an edited plan asks first", async () => {
    await openPlan();
    await fillField("Target %", "55");

    await pressButtons("Back");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("a failed save keeps the edit on screen and the stored plan unchanged", async () => {
    const { switches, listPlans } = await openPlan();
    await fillField("Target %", "55");
    switches.isStorageFull = true;

    await pressButtons("Save plan");

    await screen.findByText(/not enough storage/);
    expect(screen.getByLabelText("Target %")).toHaveDisplayValue("55");
    expect(await listPlans()).toEqual([plan]);
  });

  test("the card duplicates a plan", async () => {
    const { listPlans } = await openCase({ plans: [plan] });

    await pressButtons("Plan actions");
    await pressButtons("Duplicate");

    await screen.findByText("Plan duplicated");
    expect(await listPlans()).toHaveLength(2);
  });

  test("the card deletes a plan after a confirmation", async () => {
    const { listPlans } = await openCase({ plans: [plan] });
    await pressButtons("Plan actions");
    await pressButtons("Delete plan");
    await screen.findByText("Delete this plan?");

    await pressButtons("Delete plan");

    await waitFor(async () => expect(await listPlans()).toEqual([]));
  });
});

describe("source", () => {
  test("opens the only limb measurement, ready for the hinge", async () => {
    await openCase();

    await pressButtons("New plan");

    expect(await screen.findByText("Tap the tibial hinge")).toBeOnTheScreen();
  });

  test("plans on the chosen one of several limbs", async () => {
    await openCase({ measurements: [varusLimb, valgusLimb] });
    await pressButtons("New plan");
    await screen.findByText("Which limb do you want to plan on?");

    await pressButtons(/9\.2° valgus/);

    expect(await screen.findByText(/inside the medial cortex/)).toBeOnTheScreen();
  });

  test("continues a three-point HKA in the workspace", async () => {
    await openCase({ measurements: [buildMeasurement(image, { tool: "hka" })] });
    await pressButtons("New plan");

    await pressButtons(/Continue from the HKA points/);

    expect(await screen.findByText(/^Tap medial .*condyle/)).toBeOnTheScreen();
  });

  test("leads from landmarks that describe no limb to their measurement", async () => {
    const points = varusLimb.points.map((point) => ({ ...point, x: 5, y: 5 }));
    await openCase({ measurements: [{ ...varusLimb, points }] });
    await pressButtons("New plan");
    await screen.findByText("Check the landmarks");

    await pressButtons("Edit landmarks");

    expect(await screen.findByRole("button", { name: "Measurement actions" })).toBeOnTheScreen();
  });

  test("asks for an image when the case has none", async () => {
    await openCase({ images: [], measurements: [] });

    await pressButtons("New plan");

    expect(await screen.findByText(/This case has no image yet/)).toBeOnTheScreen();
  });
});
