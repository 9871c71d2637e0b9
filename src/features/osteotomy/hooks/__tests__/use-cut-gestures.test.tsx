import { renderHook } from "@testing-library/react-native";
import { buildCut } from "../../../../../dev/seed/plan-builders";
import { image, varusLimb } from "../../domain/__tests__/fixtures";
import { setWedgeType } from "../../domain/draft-edits";
import { createLimb } from "../../domain/limb";
import { getDraftParameters, INITIAL_DRAFT } from "../../domain/plan-draft";
import { getWedgeType } from "../../domain/procedure";
import { solvePlan } from "../../domain/recompute-plan";
import { createPlannerStore } from "../../store/planner-store";
import { PlannerContext } from "../planner-context";
import { useCutGestures } from "../use-cut-gestures";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function solveDraft(draft) {
  const parameters = getDraftParameters(draft);
  return parameters && solvePlan(parameters, varusLimb, image);
}

function placeCut(procedure) {
  const store = createPlannerStore(setWedgeType(INITIAL_DRAFT, "tibia", getWedgeType(procedure)), null);
  const display = { limb: createLimb(varusLimb.points), solution: null, view: "after" };
  const { result } = renderHook(() => useCutGestures(display), {
    wrapper: ({ children }) => <PlannerContext value={{ store, solveDraft }}>{children}</PlannerContext>,
  });
  const { hinge, cutEnd } = buildCut(varusLimb, procedure);
  result.current.placePoint(hinge);
  result.current.placePoint(cutEnd);
  return store;
}

test("an opening wedge opens as soon as its cut is placed", () => {
  expect(placeCut("HTO_open").getState().view).toBe("after");
});

test("a closing wedge shows the bone to remove and then closes", () => {
  const store = placeCut("HTO_close");
  expect(store.getState().view).toBe("before");

  jest.runOnlyPendingTimers();

  expect(store.getState().view).toBe("after");
});

test("a closing wedge does not close while the user adjusts it", () => {
  const store = placeCut("HTO_close");

  store.selectHandle("hinge");
  jest.runOnlyPendingTimers();

  expect(store.getState().view).toBe("before");
});
