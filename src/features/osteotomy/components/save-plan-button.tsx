import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/button";
import { showToast } from "../../../components/toast";
import { useStorage } from "../../../core/storage/storage-context";
import { useCommand } from "../../../hooks/use-command";
import { useDraftAutosave } from "../../../hooks/use-draft-autosave";
import { useExitGuard } from "../../../hooks/use-exit-guard";
import { useAppNavigation } from "../../../navigation/routes";
import { getCommittedState } from "../../canvas/domain/history";
import type { PlannerSource } from "../data/load-planner-source";
import { savePlan } from "../data/plan-commands";
import { createDraftFromPlan, getDraftParameters, hasUnsavedChanges } from "../domain/plan-draft";
import { useDraft, usePlanner, usePlannerState } from "../hooks/planner-context";

/** Saves the plan. Until then it keeps a draft, and asks before the screen closes. */
export function SavePlanButton({ source }: { source: PlannerSource }): ReactElement {
  const { image, measurement, plan, draftId } = source;
  const { caseId } = image;
  const { t } = useTranslation("osteotomy");
  const storage = useStorage();
  const navigation = useAppNavigation();
  const { store, solveDraft } = usePlanner();
  const savedDraft = useMemo(() => createDraftFromPlan(plan), [plan]);
  const isUnsaved = useDraft((draft) => hasUnsavedChanges(draft, savedDraft));
  const committedDraft = usePlannerState(({ history }) => getCommittedState(history));
  const canSave = usePlannerState(
    ({ history, invalidFieldCount }) => invalidFieldCount === 0 && solveDraft(history.present)?.ok === true,
  );
  const { discardDraft, commitDraft } = useDraftAutosave(
    { id: draftId, caseId, imageId: image.id },
    isUnsaved ? committedDraft : null,
  );
  const { allowExit } = useExitGuard(isUnsaved, discardDraft);

  const { runCommand, isRunning } = useCommand(async () => {
    const draft = store.getState().history.present;
    const parameters = getDraftParameters(draft);
    if (parameters === null) return;
    const options = { segmentWidthRatio: draft.segmentWidthRatio };
    const content = { ...parameters, caseId, sourceMeasurementId: measurement.id, options };
    await commitDraft(() => savePlan(storage, plan?.id ?? null, content, draftId));
    allowExit();
    showToast({ tone: "success", message: t("saved") });
    navigation.popTo("CaseDetail", { caseId });
  });

  return <Button label={t("save")} isDisabled={!canSave} isBusy={isRunning} onPress={runCommand} />;
}
