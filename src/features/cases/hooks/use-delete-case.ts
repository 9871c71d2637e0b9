import { useTranslation } from "react-i18next";
import { requestConfirmation } from "../../../components/modals/request-choice";
import { showToast } from "../../../components/toast";
import { useStorage } from "../../../core/storage/storage-context";
import { useCommand } from "../../../hooks/use-command";
import { deleteCase } from "../data/case-commands";
import { CASE_RECORD_KINDS, countCaseRecords } from "../data/case-repository";
import type { Case } from "../domain/case";

/** Returns the action that lists what the case holds, asks for confirmation and deletes it. */
export function useDeleteCase(
  { id, label }: Pick<Case, "id" | "label">,
  onDeleted?: () => void,
): () => Promise<void> {
  const { t } = useTranslation("cases");
  const storage = useStorage();

  return useCommand(async () => {
    const counts = await countCaseRecords(storage.database, id);
    const records = CASE_RECORD_KINDS.filter((kind) => counts[kind] > 0)
      .map((kind) => "• " + t(`deletion.records.${kind}`, { count: counts[kind] }))
      .join("\n");
    const isConfirmed = await requestConfirmation({
      title: t("deletion.title", { label }),
      message: records === "" ? t("deletion.emptyMessage") : t("deletion.message", { records }),
      confirmLabel: t("deletion.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteCase(storage, id);
    onDeleted?.();
    showToast({ tone: "success", message: t("deletion.done") });
  }).runCommand;
}
