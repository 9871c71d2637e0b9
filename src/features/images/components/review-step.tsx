import Crop from "lucide-react-native/icons/crop";
import EyeOff from "lucide-react-native/icons/eye-off";
import ImagePlus from "lucide-react-native/icons/image-plus";
import RotateCw from "lucide-react-native/icons/rotate-cw-square";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/button";
import { DateInput } from "../../../components/date-input";
import { IconButton } from "../../../components/icon-button";
import { requestConfirmation } from "../../../components/modals/request-choice";
import { TextField } from "../../../components/text-field";
import { PermissionDeniedError } from "../../../core/services/image-services";
import { useServices } from "../../../core/services/services-context";
import { useCommand } from "../../../hooks/use-command";
import { useIsKeyboardShown } from "../../../hooks/use-is-keyboard-shown";
import { CanvasScreen } from "../../canvas/components/canvas-screen";
import { canUndo } from "../../canvas/domain/history";
import { createHistoryControls } from "../../canvas/domain/history-controls";
import { validateImageDetails } from "../domain/image-details";
import type { PendingImage } from "../domain/pending-image";
import type { ImportSession } from "../store/import-session";
import { DicomNotes } from "./dicom-notes";
import { RefusalBanner } from "./refusal-messages";
import { ReviewToolbar, ThumbnailStrip } from "./review-controls";
import { ReviewPreview } from "./review-preview";

interface ReviewStepProps {
  session: ImportSession;
  pendingImage: PendingImage;
  stageControl: ReactNode;
  isSaving: boolean;
  onAddMore: () => void;
  onHideArea: () => void;
  onSave: () => void;
}

export function ReviewStep({
  session,
  pendingImage,
  stageControl,
  isSaving,
  onAddMore,
  onHideArea,
  onSave,
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation(["common", "images"]);
  const { permissions } = useServices();
  const isKeyboardShown = useIsKeyboardShown();
  const { pendingImages, refusals } = session;
  const { key, history, takenAt, caption } = pendingImage;
  const { widthPx, heightPx } = history.present.file;
  const errors = validateImageDetails(pendingImage, t);
  const editCommand = useCommand((performEdit: () => Promise<void>) => performEdit());
  const isBusy = editCommand.isRunning || isSaving;

  async function cropImage(): Promise<void> {
    try {
      await session.cropImage(pendingImage, {
        title: t("images:crop.title"),
        confirm: t("actions.done"),
        cancel: t("actions.cancel"),
      });
    } catch (error) {
      if (!(error instanceof PermissionDeniedError)) throw error;
      const isConfirmed = await requestConfirmation({
        title: t("images:access.photoLibrary.title"),
        message: t("images:crop.denied"),
        confirmLabel: t("images:access.openSettings"),
      });
      if (isConfirmed) await permissions.openSettings?.();
    }
  }

  async function removeImage(): Promise<void> {
    const hasChanges = canUndo(history) || caption.trim() !== "";
    const question = {
      title: t("images:review.removal.title"),
      message: t("images:review.removal.message"),
      confirmLabel: t("images:review.remove"),
      isDestructive: true,
    };
    if (!hasChanges || (await requestConfirmation(question))) session.removeImage(key);
  }

  const tools = [
    { icon: Crop, label: t("images:review.crop"), onPress: () => editCommand.runCommand(cropImage) },
    {
      icon: RotateCw,
      label: t("images:review.rotate"),
      onPress: () => editCommand.runCommand(() => session.rotateImage(pendingImage)),
    },
    { icon: EyeOff, label: t("images:review.hideArea"), onPress: onHideArea },
    { icon: Trash, label: t("images:review.remove"), onPress: removeImage },
  ];

  const controls = (
    <>
      {refusals.length > 0 && <RefusalBanner refusals={refusals} onDismiss={session.dismissRefusals} />}
      {pendingImages.length > 1 && (
        <ThumbnailStrip pendingImages={pendingImages} selectedKey={key} onSelect={session.selectImage} />
      )}
      <ReviewToolbar tools={tools} isDisabled={isBusy} />
      <DicomNotes pendingImage={pendingImage} />
      {stageControl}
      <DateInput
        label={t("images:fields.takenAt")}
        value={takenAt}
        error={errors.takenAt}
        onChange={(value) => session.updateImage(key, { takenAt: value })}
      />
    </>
  );
  const panel = (
    <>
      {/* Above the keyboard there is room for the caption only. */}
      {!isKeyboardShown && controls}
      <TextField
        label={t("images:fields.caption")}
        placeholder={t("images:fields.captionPlaceholder")}
        returnKeyType="done"
        value={caption}
        error={errors.caption}
        onChangeText={(value) => session.updateImage(key, { caption: value })}
      />
    </>
  );

  const position = { position: pendingImages.indexOf(pendingImage) + 1, total: pendingImages.length };
  return (
    <CanvasScreen
      title={pendingImages.length > 1 ? t("images:review.position", position) : t("images:review.title")}
      subtitle={t("images:pixelSize", { width: widthPx, height: heightPx })}
      history={createHistoryControls(history, (nextHistory) =>
        session.updateImage(key, { history: nextHistory }),
      )}
      headerActions={
        <IconButton
          icon={ImagePlus}
          label={t("images:review.addMore")}
          isDisabled={isBusy}
          onPress={onAddMore}
        />
      }
      panel={panel}
      footer={
        <Button
          label={t("images:review.save", { count: pendingImages.length })}
          isDisabled={editCommand.isRunning}
          isBusy={isSaving}
          onPress={onSave}
        />
      }
    >
      <ReviewPreview image={history.present} isBusy={editCommand.isRunning} />
    </CanvasScreen>
  );
}
