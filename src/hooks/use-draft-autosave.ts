import { useEffect, useRef } from "react";
import { AppState } from "react-native";
import { deleteDraft, upsertDraft, type DraftScope } from "../core/drafts/draft-repository";
import { useStorage } from "../core/storage/storage-context";

const AUTOSAVE_DELAY_MS = 300;

interface DraftAutosave {
  /** Deletes the draft and ends autosaving. Call when the screen closes after a save or a discard. */
  discardDraft: () => Promise<void>;
}

/**
 * Stores `content` so that it survives the process being killed; null deletes the draft.
 * A failed write is not reported: the work is still on screen, and saving it reports its own errors.
 */
export function useDraftAutosave({ id, caseId, imageId }: DraftScope, content: object | null): DraftAutosave {
  const { database } = useStorage();
  const isDiscardedRef = useRef(false);

  useEffect(() => {
    function writeDraft(): void {
      if (isDiscardedRef.current) return;
      const write =
        content === null
          ? deleteDraft(database, id)
          : upsertDraft(database, { id, caseId, imageId }, content);
      write.catch(() => undefined);
    }
    // Without delay: the screen may close next, and would leave the outdated draft behind.
    if (content === null) return writeDraft();

    const timeoutId = setTimeout(writeDraft, AUTOSAVE_DELAY_MS);
    // Timers stop in the background.
    const subscription = AppState.addEventListener("change", writeDraft);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [database, id, caseId, imageId, content]);

  async function discardDraft(): Promise<void> {
    isDiscardedRef.current = true;
    await deleteDraft(database, id).catch(() => undefined);
  }

  return { discardDraft };
}
