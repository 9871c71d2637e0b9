import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { createUuid } from "../../../core/database/create-uuid";
import { useStorage } from "../../../core/storage/storage-context";
import { useCommand } from "../../../hooks/use-command";
import type { Measurement } from "../../measurement/domain/measurement";
import { reviewDrafts } from "../../measurement/domain/review-drafts";
import { usePlanUpdateQuestion } from "../../osteotomy/hooks/use-plan-update-question";
import { listPlans } from "../domain/image-records";
import { createSavePatch } from "../domain/measurement-patch";
import { hasUnsavedChanges, NO_DRAFT } from "../domain/snapshot";
import { useDrafts, useImageRecords, useWorkspaceActions } from "./use-workspace";

interface SaveCommand {
  canSave: boolean;
  isSaving: boolean;
  /** `onSaved` receives the id of the first measurement. It is not called after a failure or a cancellation. */
  saveDrafts: (onSaved?: (measurementId: string) => void) => Promise<void>;
}

export function useSaveDrafts(): SaveCommand {
  const { t } = useTranslation("workspace");
  const { database, clock } = useStorage();
  const records = useImageRecords();
  const drafts = useDrafts();
  const { commitPatch, editSnapshot } = useWorkspaceActions();
  const askAboutPlans = usePlanUpdateQuestion();
  const { measurements, canSave } = reviewDrafts(drafts, records.image);

  /** Returns `measurement`, a copy that leaves its plans unchanged, or null when the user cancels. */
  async function resolvePlanConflict(measurement: Measurement): Promise<Measurement | null> {
    const answer = await askAboutPlans(listPlans(records.plans, measurement.id), measurement, records.image);
    if (answer === null) return null;
    if (answer === "updatePlans") return measurement;
    // The draft's own reference lengths may predate a calibration.
    const { referenceValues } = records.measurements.find(({ id }) => id === measurement.id) ?? measurement;
    return { ...measurement, id: await createUuid(database), role: "own", isHidden: false, referenceValues };
  }

  const saveDrafts: SaveCommand["saveDrafts"] = async (onSaved) => {
    // Only a single tool can have plans, so the later drafts of a guided pass need no question.
    const [firstDraft, ...laterDrafts] = measurements;
    if (!canSave || !firstDraft) return;
    if (!hasUnsavedChanges(drafts, records.measurements)) {
      editSnapshot({ ...NO_DRAFT, selectedId: firstDraft.id });
      return onSaved?.(firstDraft.id);
    }
    const measurement = await resolvePlanConflict(firstDraft);
    if (measurement === null) return;
    const patch = createSavePatch(
      [measurement, ...laterDrafts],
      records,
      clock.getCurrentTime().toISOString(),
    );
    await commitPatch(patch, { ...NO_DRAFT, selectedId: measurement.id });
    AccessibilityInfo.announceForAccessibility(t("selection.saved"));
    onSaved?.(measurement.id);
  };

  const { runCommand, isRunning } = useCommand(saveDrafts);
  return { canSave, isSaving: isRunning, saveDrafts: runCommand };
}
