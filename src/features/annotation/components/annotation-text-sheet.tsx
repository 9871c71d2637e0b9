import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/button";
import { BottomSheet } from "../../../components/modals/bottom-sheet";
import { TextField } from "../../../components/text-field";
import { validateTextLength } from "../../../core/forms/validate-input";
import { requestDiscardConfirmation } from "../../../hooks/use-exit-guard";

interface AnnotationTextSheetProps {
  initialText: string;
  onSubmit: (text: string) => void;
  onClosed: () => void;
}

const MAX_ANNOTATION_LENGTH = 200;

/** Opens when it is mounted. Unmount it in `onClosed`. */
export function AnnotationTextSheet({
  initialText,
  onSubmit,
  onClosed,
}: AnnotationTextSheetProps): ReactElement {
  const { t } = useTranslation("annotation");
  const { t: translateCommon } = useTranslation();
  const [isOpen, setIsOpen] = useState(true);
  const [text, setText] = useState(initialText);
  const error = validateTextLength(text, translateCommon, MAX_ANNOTATION_LENGTH);
  const canSubmit = isOpen && text.trim() !== "" && error === undefined;
  const isNew = initialText === "";

  function submitText(): void {
    if (!canSubmit) return;
    setIsOpen(false);
    onSubmit(text.trim());
  }

  async function closeSheet(): Promise<void> {
    if (text.trim() === initialText || (await requestDiscardConfirmation(translateCommon))) setIsOpen(false);
  }

  return (
    <BottomSheet
      title={t(isNew ? "textSheet.addTitle" : "editText")}
      isOpen={isOpen}
      onClose={closeSheet}
      onClosed={onClosed}
      footer={
        <Button
          label={t(isNew ? "textSheet.add" : "textSheet.save")}
          isDisabled={!canSubmit}
          onPress={submitText}
        />
      }
    >
      <TextField
        label={t("textSheet.field")}
        value={text}
        error={error}
        autoFocus
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
    </BottomSheet>
  );
}
