import { Mutex } from "async-mutex";
import { useEffect, useRef, useState } from "react";
import { AppState } from "react-native";
import { deleteDraft, upsertDraft, type DraftScope } from "../core/drafts/draft-repository";
import { useStorage } from "../core/storage/storage-context";

const AUTOSAVE_DELAY_MS = 300;

interface DraftAutosave {
  /** Deletes the draft and ends autosaving. */
  discardDraft: () => Promise<void>;
  /**
   * Suspends autosaving during `saveWork`, and ends it when `saveWork` resolves. The transaction of `saveWork`
   * must delete the draft, so that a restart cannot offer work that is already saved.
   */
  commitDraft: <Result>(saveWork: () => Promise<Result>) => Promise<Result>;
}

/**
 * Stores `content` so that it survives the process being killed; null deletes the draft.
 * A failed write is not reported: the work is still on screen, and saving it reports its own errors.
 */
export function useDraftAutosave({ id, caseId, imageId }: DraftScope, content: object | null): DraftAutosave {
  const { database } = useStorage();
  const isDiscardedRef = useRef(false);
  const [saveMutex] = useState(() => new Mutex());

  useEffect(() => {
    async function writeDraft(): Promise<void> {
      if (saveMutex.isLocked()) await saveMutex.waitForUnlock();
      if (isDiscardedRef.current) return;
      const write =
        content === null
          ? deleteDraft(database, id)
          : upsertDraft(database, { id, caseId, imageId }, content);
      await write.catch(() => undefined);
    }
    // Without delay: the screen may close next, and would leave the outdated draft behind.
    if (content === null) return void writeDraft();

    const timeoutId = setTimeout(writeDraft, AUTOSAVE_DELAY_MS);
    // Timers stop in the background.
    const subscription = AppState.addEventListener("change", writeDraft);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [database, saveMutex, id, caseId, imageId, content]);

  async function discardDraft(): Promise<void> {
    isDiscardedRef.current = true;
    await deleteDraft(database, id).catch(() => undefined);
  }

  function commitDraft<Result>(saveWork: () => Promise<Result>): Promise<Result> {
    return saveMutex.runExclusive(async () => {
      const result = await saveWork();
      isDiscardedRef.current = true;
      return result;
    });
  }

  return { discardDraft, commitDraft };
}
