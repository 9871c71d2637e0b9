import { useIsFocused } from "@react-navigation/native";
import { useModalStore } from "../../../components/modals/modal-store";
import type { KeyCommand, KeyCommandHandler } from "../../../core/services/canvas-services";
import { useStableCallback } from "./use-stable-callback";

/** Returns a handler that runs `actions` while the screen is focused and no sheet or dialog is open. */
export function useKeyCommands(actions: Partial<Record<KeyCommand, () => void>>): KeyCommandHandler {
  const isFocused = useIsFocused();
  return useStableCallback((command) => {
    const { sheetIds, dialogRequest } = useModalStore.getState();
    const action = actions[command];
    if (!action || !isFocused || sheetIds.length > 0 || dialogRequest !== null) return false;
    action();
    return true;
  });
}
