import type { HistoryControls } from "../../canvas/components/canvas-screen";
import { canRedo, canUndo, redoEdit, undoEdit, type History } from "../../canvas/domain/history";

export function createHistoryControls<State>(
  history: History<State>,
  onChange: (history: History<State>) => void,
): HistoryControls {
  return {
    canUndo: canUndo(history),
    canRedo: canRedo(history),
    onUndo: () => onChange(undoEdit(history)),
    onRedo: () => onChange(redoEdit(history)),
  };
}
