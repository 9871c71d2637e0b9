import { useTranslation } from "react-i18next";
import { requestConfirmation } from "../../../components/modals/request-choice";
import { useStorage } from "../../../core/storage/storage-context";
import { useCommand } from "../../../hooks/use-command";
import { deleteImage } from "../data/image-commands";
import { countImageDependents } from "../data/image-repository";

const DEPENDENT_KINDS = ["measurements", "plans", "annotations"] as const;

/** Returns the action that says what goes with an image, asks, deletes it and then calls `onDeleted`. */
export function useDeleteImage(onDeleted?: () => void): (imageId: string) => Promise<void> {
  const { t } = useTranslation(["images", "common"]);
  const storage = useStorage();

  return useCommand(async (imageId: string) => {
    const counts = await countImageDependents(storage.database, imageId);
    const dependentLines = DEPENDENT_KINDS.filter((kind) => counts[kind] > 0).map(
      (kind) => `• ${t(`deletion.${kind}`, { count: counts[kind] })}`,
    );
    const isConfirmed = await requestConfirmation({
      title: t("deletion.title"),
      message:
        dependentLines.length === 0
          ? t("deletion.message")
          : [t("deletion.messageWithDependents"), ...dependentLines].join("\n"),
      confirmLabel: t("common:actions.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteImage(storage, imageId);
    onDeleted?.();
  }).runCommand;
}
