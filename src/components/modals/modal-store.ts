import { create } from "zustand";

export interface DialogChoice<Value extends string = string> {
  value: Value;
  label: string;
  variant?: "primary" | "secondary" | "danger";
}

export interface DialogRequest {
  title: string;
  message: string;
  choices: readonly DialogChoice[];
  cancelLabel?: string;
  /** Receives null when the user cancels. */
  resolveChoice: (value: string | null) => void;
}

interface ModalState {
  /** The sheets on screen, in the order of their opening. */
  sheetIds: readonly string[];
  dialogRequest: DialogRequest | null;
}

export const useModalStore = create<ModalState>(() => ({ sheetIds: [], dialogRequest: null }));

/** Returns the function that removes the sheet again. */
export function registerSheet(sheetId: string): () => void {
  useModalStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
  return () =>
    useModalStore.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
}

/** Answers the pending dialog, if there is one, as if the user had cancelled it. */
export function cancelDialogRequest(): void {
  useModalStore.getState().dialogRequest?.resolveChoice(null);
  useModalStore.setState({ dialogRequest: null });
}
