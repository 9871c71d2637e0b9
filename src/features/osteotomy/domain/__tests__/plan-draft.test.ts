import { buildDoubleLevelPlan, buildPlan } from "../../../../../dev/seed/plan-builders";
import { computeDistance } from "../../../../core/geometry/point";
import {
  removeCut,
  setLevel,
  setTargetMode,
  setWedgeType,
  swapCutPoints,
  swapCutProcedure,
} from "../draft-edits";
import { getExpectedCortex } from "../editor-shapes";
import { createMeasuredLimb } from "../limb";
import {
  createDraftFromPlan,
  findDraftCut,
  getDraftParameters,
  hasUnsavedChanges,
  INITIAL_DRAFT,
} from "../plan-draft";
import { buildHandles, findNextStep, moveHandle, selectHandle } from "../plan-handles";
import { solvePlan } from "../recompute-plan";
import { image, valgusLimb, varusLimb } from "./fixtures";

const plan = buildPlan(varusLimb, image);
const draft = createDraftFromPlan(plan);
const doubleLevelDraft = createDraftFromPlan(buildDoubleLevelPlan(varusLimb, image));

const solveDraft = (planDraft) => solvePlan(getDraftParameters(planDraft), varusLimb, image);

function getDisplay(planDraft) {
  const solution = solveDraft(planDraft);
  return { limb: solution.before.limb, solution, view: "after" };
}

describe("procedures", () => {
  test("another wedge type asks for its own hinge", () => {
    expect(findNextStep(setWedgeType(draft, "tibia", "closing"))).toMatchObject({
      procedure: "HTO_close",
      landmark: "hinge",
    });
  });

  test("returning to a procedure restores its cut", () => {
    expect(getDraftParameters(setLevel(setLevel(draft, "femur"), "tibia"))).toEqual(
      getDraftParameters(draft),
    );
  });

  test("a change of bone keeps the wedge type on screen", () => {
    expect(findNextStep(setLevel(draft, "femur")).procedure).toBe("DFO_open");
  });

  test("a double level starts with a closing DFO", () => {
    expect(findNextStep(setLevel(draft, "both"))).toMatchObject({
      procedure: "DFO_close",
      handleKey: "femoralHinge",
    });
  });

  test("removing one cut of a double level keeps the other", () => {
    expect(findNextStep(removeCut(doubleLevelDraft, "tibia"))).toMatchObject({
      bone: "tibia",
      landmark: "hinge",
    });
  });

  test.each([swapCutPoints, swapCutProcedure])("%p resolves a wedge type mismatch", (applyFix) => {
    const mismatchedDraft = swapCutPoints(draft, "tibia");

    expect(solveDraft(mismatchedDraft).reason).toBe("wedgeTypeMismatch");
    expect(solveDraft(applyFix(mismatchedDraft, "tibia")).ok).toBe(true);
  });
});

describe("usual zones", () => {
  test.each([
    ["varus", varusLimb, {}, "medial"],
    ["valgus", valgusLimb, {}, "lateral"],
    ["varus with a target in more varus", varusLimb, { targetMode: "hka", targetValue: -12 }, "lateral"],
    ["varus that the DFO overcorrects", varusLimb, { level: "both", targetLdfa: 76 }, "lateral"],
  ])("an opening HTO for %s", (_name, { points }, overrides, expectedCortex) => {
    const sourceLimb = createMeasuredLimb(points, null);

    expect(getExpectedCortex({ ...INITIAL_DRAFT, ...overrides }, sourceLimb, "tibia")).toBe(expectedCortex);
  });
});

describe("target", () => {
  test.each(["hka", "angle", "wedge"])(
    "changing to mode %s keeps the correction within 0.1°",
    (targetMode) => {
      const { values } = solveDraft(setTargetMode(draft, targetMode, solveDraft(draft)));

      expect(Math.abs(values.correctionDeg - plan.correctionDeg)).toBeLessThan(0.1);
    },
  );

  test.each([
    [{ x: 440, y: 1290 }, 50],
    [{ x: 100, y: 1290 }, 100],
    [{ x: 900, y: 1290 }, 0],
  ])("dragging the target to %j sets %d percent", (position, expectedPercent) => {
    expect(moveHandle(draft, "target", position, getDisplay(draft)).targetValue).toBe(expectedPercent);
  });
});

describe("the tibial hinge of a corrected double level", () => {
  const display = getDisplay(doubleLevelDraft);
  const { position } = buildHandles(doubleLevelDraft, display).find(({ key }) => key === "hinge");

  test("moves with the femoral segment", () => {
    const expectedDistance = computeDistance(plan.hinge, display.limb.plateauMedial);

    expect(computeDistance(position, display.solution.after.limb.plateauMedial)).toBeCloseTo(
      expectedDistance,
      6,
    );
  });

  test("is stored on the uncorrected image", () => {
    const { hinge } = findDraftCut(moveHandle(doubleLevelDraft, "hinge", position, display), "tibia");

    expect(computeDistance(hinge, plan.hinge)).toBeCloseTo(0, 6);
  });
});

test("selecting a handle is not an unsaved change", () => {
  expect(hasUnsavedChanges(selectHandle(draft, "hinge"), draft)).toBe(false);
});
