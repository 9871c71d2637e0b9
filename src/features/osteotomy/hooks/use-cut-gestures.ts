import { useEffect, useRef } from "react";
import type { Point } from "../../../core/geometry/point";
import type { EditPhase } from "../../canvas/domain/history";
import { moveHandle, placeCutPoint, type PlanDisplay } from "../domain/plan-handles";
import { getWedgeType } from "../domain/procedure";
import { usePlanner } from "./planner-context";

const RESECTION_PREVIEW_MS = 1200;

interface CutGestures {
  placePoint: (position: Point) => void;
  dragHandle: (handleKey: string, position: Point, phase: EditPhase) => void;
}

export function useCutGestures(display: PlanDisplay): CutGestures {
  const { store, solveDraft } = usePlanner();
  const dragDisplayRef = useRef<PlanDisplay | null>(null);
  const previewTimeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(previewTimeoutRef.current), []);

  /** Shows the bone to remove, and then closes the wedge unless the user has acted since. */
  function previewResection(): void {
    store.setView("before");
    const previewState = store.getState();
    previewTimeoutRef.current = setTimeout(() => {
      if (store.getState() === previewState) store.setView("after");
    }, RESECTION_PREVIEW_MS);
  }

  function placePoint(position: Point): void {
    store.editDraft((draft) => placeCutPoint(draft, position));
    const result = solveDraft(store.getState().history.present);
    if (result?.ok && result.cuts.some((cut) => getWedgeType(cut.procedure) === "closing"))
      previewResection();
    else store.setView("after");
  }

  function dragHandle(handleKey: string, position: Point, phase: EditPhase): void {
    // The drag moves the simulated limb, so its positions are read against the display at its start.
    const dragDisplay = dragDisplayRef.current ?? display;
    dragDisplayRef.current = phase === "move" ? dragDisplay : null;
    store.editDraft((draft) => moveHandle(draft, handleKey, position, dragDisplay), phase);
  }

  return { placePoint, dragHandle };
}
