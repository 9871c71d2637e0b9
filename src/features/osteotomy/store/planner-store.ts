import { createStore, type StoreApi } from "zustand";
import {
  createHistory,
  recordEdit,
  redoEdit,
  replacePresent,
  undoEdit,
  type EditPhase,
  type History,
} from "../../canvas/domain/history";
import type { PlanDraft } from "../domain/plan-draft";
import { selectHandle } from "../domain/plan-handles";
import type { PlanView } from "../domain/plan-shapes";

export interface PlannerState {
  history: History<PlanDraft>;
  /** The unsaved draft that the planner opened with, if any. */
  restoredDraft: PlanDraft | null;
  view: PlanView;
  /** The number of fields whose text is not a valid value. Saving waits for 0. */
  invalidFieldCount: number;
}

export interface PlannerStore extends StoreApi<PlannerState> {
  editDraft: (updateDraft: (draft: PlanDraft) => PlanDraft, phase?: EditPhase) => void;
  /** Ends a continuous edit, which then is one undo step. */
  commitDraft: () => void;
  selectHandle: (handleKey: string | null) => void;
  undoEdit: () => void;
  redoEdit: () => void;
  setView: (view: PlanView) => void;
  /** Returns the function that withdraws the report. */
  reportInvalidField: () => () => void;
}

/** Undoing a `restoredDraft` returns to `savedDraft`. */
export function createPlannerStore(savedDraft: PlanDraft, restoredDraft: PlanDraft | null): PlannerStore {
  const store = createStore<PlannerState>(() => ({
    history: recordEdit(createHistory(savedDraft), restoredDraft ?? savedDraft),
    restoredDraft,
    view: "after",
    invalidFieldCount: 0,
  }));

  function updateHistory(update: (history: History<PlanDraft>) => History<PlanDraft>): void {
    store.setState(({ history }) => ({ history: update(history) }));
  }

  function addInvalidFields(count: number): void {
    store.setState(({ invalidFieldCount }) => ({ invalidFieldCount: invalidFieldCount + count }));
  }

  return {
    ...store,
    editDraft: (updateDraft, phase) =>
      updateHistory((history) => recordEdit(history, updateDraft(history.present), phase)),
    commitDraft: () => updateHistory((history) => recordEdit(history, history.present)),
    selectHandle: (handleKey) =>
      updateHistory((history) => replacePresent(history, selectHandle(history.present, handleKey))),
    // Text that is still being typed is the step to undo.
    undoEdit: () => updateHistory((history) => undoEdit(recordEdit(history, history.present))),
    redoEdit: () => updateHistory(redoEdit),
    setView: (view) => store.setState({ view }),
    reportInvalidField() {
      addInvalidFields(1);
      return () => addInvalidFields(-1);
    },
  };
}
