import { showToast } from "../../../components/toast";
import { useStorage } from "../../../core/storage/storage-context";
import { useCommand } from "../../../hooks/use-command";
import { useDraftAutosave } from "../../../hooks/use-draft-autosave";
import { useExitGuard } from "../../../hooks/use-exit-guard";
import { useAppNavigation } from "../../../navigation/routes";
import type { GeometryEditorData } from "../data/load-geometry-editor";
import { updateImageGeometry, type GeometryChange } from "../data/update-image-geometry";

interface GeometrySaving {
  /** Stores `change`, shows `message` and closes the screen. A failure keeps the screen as it is. */
  saveGeometry: (change: GeometryChange, message: string) => Promise<void>;
  isSaving: boolean;
}

/** `unsavedDraft` is null while the screen shows what is stored. Otherwise it is autosaved and guarded. */
export function useGeometrySaving(
  { image, draftScope }: GeometryEditorData<unknown>,
  unsavedDraft: object | null,
): GeometrySaving {
  const storage = useStorage();
  const navigation = useAppNavigation();
  const { discardDraft, commitDraft } = useDraftAutosave(draftScope, unsavedDraft);
  const { allowExit } = useExitGuard(unsavedDraft !== null, discardDraft);
  const { runCommand, isRunning } = useCommand(async (change: GeometryChange, message: string) => {
    await commitDraft(() => updateImageGeometry(storage, image.id, change, draftScope.id));
    showToast({ tone: "success", message });
    allowExit();
    navigation.goBack();
  });
  return { saveGeometry: runCommand, isSaving: isRunning };
}
