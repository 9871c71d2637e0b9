import { useTranslation } from "react-i18next";
import { requestChoice, requestConfirmation } from "../../../components/modals/request-choice";
import { useCommand } from "../../../hooks/use-command";
import type { HistoryControls } from "../../canvas/domain/history-controls";
import { canRedo, canUndo } from "../../canvas/domain/history";
import { describePatchEffects } from "../domain/describe-patch-effects";
import type { PatchEffects } from "../domain/measurement-patch";
import type { HistoryDirection } from "../store/workspace-store";
import { useWorkspaceActions, useWorkspaceState } from "./use-workspace";

/** A step that would change or delete a plan or a practice attempt asks first. */
export function useHistoryControls(): HistoryControls {
  const { t } = useTranslation("workspace");
  const { stepHistory } = useWorkspaceActions();

  async function confirmEffects(direction: HistoryDirection, effects: PatchEffects): Promise<boolean> {
    if (effects.hasRejectedPlan) {
      await requestChoice({
        title: t("history.rejectedTitle"),
        message: t("history.rejectedMessage"),
        cancelLabel: t("history.keep"),
        choices: [],
      });
      return false;
    }
    const sentences = describePatchEffects(effects, t);
    if (sentences.length === 0) return true;
    return requestConfirmation({
      title: t(`history.${direction}Title`),
      message: sentences.join(" "),
      confirmLabel: t(`history.${direction}Confirm`),
      cancelLabel: t("history.keep"),
      isDestructive: true,
    });
  }

  const { runCommand } = useCommand((direction: HistoryDirection) =>
    stepHistory(direction, (effects) => confirmEffects(direction, effects)),
  );

  return {
    canUndo: useWorkspaceState(({ history, isWriting }) => canUndo(history) && !isWriting),
    canRedo: useWorkspaceState(({ history, isWriting }) => canRedo(history) && !isWriting),
    onUndo: () => runCommand("undo"),
    onRedo: () => runCommand("redo"),
  };
}
