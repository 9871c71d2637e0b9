import { useNavigation, usePreventRemove } from "@react-navigation/native";
import type { TFunction } from "i18next";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { cancelDialogRequest } from "../components/modals/modal-store";
import { requestConfirmation } from "../components/modals/request-choice";

interface ExitGuard {
  /** Call after a save, before navigating away: the screen then closes without the question. */
  allowExit: () => void;
}

export function requestDiscardConfirmation(t: TFunction): Promise<boolean> {
  return requestConfirmation({
    title: t("unsavedWork.title"),
    message: t("unsavedWork.message"),
    confirmLabel: t("unsavedWork.discard"),
    cancelLabel: t("unsavedWork.keepEditing"),
    isDestructive: true,
  });
}

/** Asks before the back button, Android back or the iOS swipe discards unsaved work. */
export function useExitGuard(hasUnsavedWork: boolean, onDiscard?: () => Promise<void>): ExitGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isExitAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    if (!isExitAllowedRef.current) {
      if (!(await requestDiscardConfirmation(t))) return;
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return {
    allowExit: () => {
      isExitAllowedRef.current = true;
      // The question is still open if the user pressed Back during the save.
      cancelDialogRequest();
    },
  };
}
