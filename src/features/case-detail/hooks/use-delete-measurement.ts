import { useTranslation } from "react-i18next";
import { requestConfirmation } from "../../../components/modals/request-choice";
import { useStorage } from "../../../core/storage/storage-context";
import { useCommand } from "../../../hooks/use-command";
import type { Measurement } from "../../measurement/domain/measurement";
import { getMeasurementTitle } from "../../measurement/domain/measurement-text";
import type { CaseContents } from "../../report/domain/case-contents";
import { deleteMeasurement } from "../data/delete-measurement";

/** Returns the action that lists what depends on `measurement`, asks for confirmation and deletes it. */
export function useDeleteMeasurement(measurement: Measurement, contents: CaseContents): () => Promise<void> {
  const { t, i18n } = useTranslation(["caseDetail", "cases"]);
  const storage = useStorage();

  return useCommand(async () => {
    const planCount = contents.plans.filter((plan) => plan.sourceMeasurementId === measurement.id).length;
    const attemptCount = contents.measurements.filter(
      ({ referenceId }) => referenceId === measurement.id,
    ).length;
    const sentences = [
      planCount > 0 && t("measurements.deletion.plans", { count: planCount }),
      attemptCount > 0 && t("measurements.deletion.attempts", { count: attemptCount }),
      t("measurements.deletion.message"),
    ];
    const isConfirmed = await requestConfirmation({
      title: t("cases:deletion.title", { label: getMeasurementTitle(measurement, i18n) }),
      message: sentences.filter(Boolean).join(" "),
      confirmLabel: t("measurements.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await deleteMeasurement(storage, contents.caseRecord.id, measurement.id);
  }).runCommand;
}
