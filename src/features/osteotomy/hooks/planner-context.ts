import { createContext } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useRequiredContext } from "../../../core/use-required-context";
import type { CaseImage } from "../../images/domain/case-image";
import type { MeasuredLimb } from "../domain/limb";
import type { DescriptionContext } from "../domain/plan-description";
import type { PlanDraft } from "../domain/plan-draft";
import type { PlanResult, PlanSolution } from "../domain/plan-osteotomy";
import type { PlannerState, PlannerStore } from "../store/planner-store";

/** What the parts of the planner share. Its identity changes with the stored records, never with an edit. */
export interface Planner {
  store: PlannerStore;
  image: CaseImage;
  sourceLimb: MeasuredLimb;
  descriptionContext: DescriptionContext;
  /** Solves each draft once. Returns null while a point remains to be placed. */
  solveDraft: (draft: PlanDraft) => PlanResult | null;
}

export const PlannerContext = createContext<Planner | null>(null);

export function usePlanner(): Planner {
  return useRequiredContext(PlannerContext, "PlannerContext");
}

/** Renders the caller only when the selected value, or one of its members, changes. */
export function usePlannerState<Value>(selectValue: (state: PlannerState) => Value): Value {
  return useStore(usePlanner().store, useShallow(selectValue));
}

export function useDraft<Value>(selectValue: (draft: PlanDraft) => Value): Value {
  return usePlannerState(({ history }) => selectValue(history.present));
}

/** Follows a drag. */
export function usePlanSolution(): PlanSolution | null {
  const result = useDraft(usePlanner().solveDraft);
  return result?.ok ? result : null;
}
