import { create } from "zustand";

interface StylusState {
  isStylusDetected: boolean;
  /** The canvas toggle's value. It applies until the `stylusOnly` preference changes. */
  override: { isOn: boolean; stylusOnly: boolean } | null;
  /** Explains why a finger's tap had no effect. */
  isHintVisible: boolean;
}

const HINT_DURATION_MS = 2500;

export const useStylusStore = create<StylusState>(() => ({
  isStylusDetected: false,
  override: null,
  isHintVisible: false,
}));

export function recordStylusContact(): void {
  if (!useStylusStore.getState().isStylusDetected) useStylusStore.setState({ isStylusDetected: true });
}

export function showStylusHint(): void {
  if (useStylusStore.getState().isHintVisible) return;
  useStylusStore.setState({ isHintVisible: true });
  setTimeout(() => useStylusStore.setState({ isHintVisible: false }), HINT_DURATION_MS);
}
