import History from "lucide-react-native/icons/history";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { BottomSheet } from "../../../components/modals/bottom-sheet";
import { TextField } from "../../../components/text-field";
import { findDraft } from "../../../core/drafts/draft-repository";
import { convertBlankToNull } from "../../../core/forms/form-values";
import { validateTextLength } from "../../../core/forms/validate-input";
import { useDatabaseQuery } from "../../../core/storage/database-query";
import { useCommand } from "../../../hooks/use-command";
import { useDraftAutosave } from "../../../hooks/use-draft-autosave";
import { requestDiscardConfirmation } from "../../../hooks/use-exit-guard";
import type { Measurement } from "../../measurement/domain/measurement";
import { getMeasurementTitle } from "../../measurement/domain/measurement-text";
import { createUpdatePatch } from "../domain/measurement-patch";
import { useImageRecords, useWorkspaceActions } from "../hooks/use-workspace";

interface NoteSheetProps {
  measurement: Measurement;
  onClosed: () => void;
}

interface NoteEditorProps extends NoteSheetProps {
  draftId: string;
  /** The text that an earlier process autosaved. */
  restoredText: string | undefined;
}

const noteDraftSchema = z.object({ text: z.string() });

function NoteEditor({ measurement, draftId, restoredText, onClosed }: NoteEditorProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { id: imageId, caseId } = useImageRecords().image;
  const { commitPatch } = useWorkspaceActions();
  const [isOpen, setIsOpen] = useState(true);
  const [initialText] = useState(restoredText ?? measurement.note ?? "");
  const [text, setText] = useState(initialText);
  const [saveError, setSaveError] = useState<string>();
  const lengthError = validateTextLength(text, t);
  const note = convertBlankToNull(text);
  const isChanged = note !== measurement.note;
  const draftContent = useMemo(() => (isChanged ? { text } : null), [isChanged, text]);
  const { discardDraft } = useDraftAutosave({ id: draftId, caseId, imageId }, draftContent);

  async function closeSheet(): Promise<void> {
    await discardDraft();
    setIsOpen(false);
  }

  const { runCommand: saveNote, isRunning } = useCommand(async () => {
    if (isChanged) await commitPatch(createUpdatePatch(measurement.id, { note }));
    await closeSheet();
  }, setSaveError);

  async function requestClose(): Promise<void> {
    if (!isChanged || (await requestDiscardConfirmation(t))) await closeSheet();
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
      {isChanged && text === initialText && (
        <Banner tone="primary" icon={History} message={t("form.draftRestored")} />
      )}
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

/** Opens when it is mounted. */
export function NoteSheet(props: NoteSheetProps): ReactElement | null {
  const draftId = `note:${props.measurement.id}`;
  const query = useDatabaseQuery([draftId], (database) => findDraft(database, draftId, noteDraftSchema));
  if (!query.isFetched) return null;
  return <NoteEditor {...props} draftId={draftId} restoredText={query.data?.text} />;
}
