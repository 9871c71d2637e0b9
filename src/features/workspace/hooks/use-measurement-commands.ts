import { useTranslation } from "react-i18next";
import { requestConfirmation } from "../../../components/modals/request-choice";
import { useCommand } from "../../../hooks/use-command";
import type { Measurement } from "../../measurement/domain/measurement";
import { describePatchEffects } from "../domain/describe-patch-effects";
import { computePatchEffects, createPatch, createUpdatePatch } from "../domain/measurement-patch";
import { getActiveTitle } from "../domain/workspace-text";
import { useImageRecords, useWorkspaceActions } from "./use-workspace";

type MeasurementFields = Partial<Pick<Measurement, "isHidden" | "role">>;

/** Each command is one undo step. */
interface MeasurementCommands {
  updateMeasurement: (measurement: Measurement, fields: MeasurementFields) => Promise<void>;
  /** Asks first, and names the plans and practice attempts that are deleted too. */
  deleteMeasurements: (measurements: readonly Measurement[]) => Promise<void>;
}

export function useMeasurementCommands(showError?: (message: string) => void): MeasurementCommands {
  const { t, i18n } = useTranslation("workspace");
  const records = useImageRecords();
  const { commitPatch } = useWorkspaceActions();

  function updateMeasurement({ id }: Measurement, fields: MeasurementFields): Promise<void> {
    // A selected measurement is always drawn, so hiding ends the selection.
    return commitPatch(createUpdatePatch(id, fields), fields.isHidden ? { selectedId: null } : {});
  }

  async function deleteMeasurements(measurements: readonly Measurement[]): Promise<void> {
    const patch = createPatch({ deletedIds: measurements.map(({ id }) => id) });
    const isAttempt = measurements.some(({ role }) => role === "practice");
    const isConfirmed = await requestConfirmation({
      title: isAttempt
        ? t("practice.deleteTitle")
        : t("deletion.title", { name: getActiveTitle(measurements, i18n) }),
      message: [t("deletion.message"), ...describePatchEffects(computePatchEffects(records, patch), t)].join(
        " ",
      ),
      confirmLabel: i18n.t("actions.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await commitPatch(patch, { selectedId: null });
  }

  return {
    updateMeasurement: useCommand(updateMeasurement, showError).runCommand,
    deleteMeasurements: useCommand(deleteMeasurements, showError).runCommand,
  };
}
