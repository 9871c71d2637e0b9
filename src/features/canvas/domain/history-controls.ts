import { canRedo, canUndo, redoEdit, undoEdit, type History } from "./history";

export interface HistoryControls {
  canUndo: boolean;
  canRedo: boolean;
  onUndo: () => void;
  onRedo: () => void;
}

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
