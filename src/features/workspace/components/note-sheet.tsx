import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/button";
import { BottomSheet } from "../../../components/modals/bottom-sheet";
import { TextField } from "../../../components/text-field";
import { convertBlankToNull } from "../../../core/forms/form-values";
import { validateTextLength } from "../../../core/forms/validate-input";
import { useCommand } from "../../../hooks/use-command";
import { requestDiscardConfirmation } from "../../../hooks/use-exit-guard";
import type { Measurement } from "../../measurement/domain/measurement";
import { getMeasurementTitle } from "../../measurement/domain/measurement-text";
import { createUpdatePatch } from "../domain/measurement-patch";
import { useWorkspaceActions } from "../hooks/use-workspace";

interface NoteSheetProps {
  measurement: Measurement;
  onClosed: () => void;
}

/** Opens when it is mounted. */
export function NoteSheet({ measurement, onClosed }: NoteSheetProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { commitPatch } = useWorkspaceActions();
  const [isOpen, setIsOpen] = useState(true);
  const [text, setText] = useState(measurement.note ?? "");
  const [saveError, setSaveError] = useState<string>();
  const lengthError = validateTextLength(text, t);
  const note = convertBlankToNull(text);
  const isChanged = note !== measurement.note;

  const { runCommand: saveNote, isRunning } = useCommand(async () => {
    if (isChanged) await commitPatch(createUpdatePatch(measurement.id, { note }));
    setIsOpen(false);
  }, setSaveError);

  async function requestClose(): Promise<void> {
    if (!isChanged || (await requestDiscardConfirmation(t))) setIsOpen(false);
  }

  return (
    <BottomSheet
      title={getMeasurementTitle(measurement, i18n)}
      isOpen={isOpen}
      onClose={requestClose}
      onClosed={onClosed}
      footer={
        <Button
          label={i18n.t("workspace:note.save")}
          isBusy={isRunning}
          isDisabled={lengthError !== undefined}
          onPress={saveNote}
        />
      }
    >
      <TextField
        autoFocus
        multiline
        label={i18n.t("workspace:note.label")}
        value={text}
        error={lengthError ?? saveError}
        onChangeText={setText}
      />
    </BottomSheet>
  );
}
