import { replaceEqualDeep } from "@tanstack/react-query";
import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand";
import type { AppStorage } from "../../../core/storage/app-storage";
import { saveAnnotations } from "../../annotation/data/save-annotations";
import {
  createHistory,
  recordEdit,
  redoEdit,
  replacePresent,
  undoEdit,
  type EditPhase,
  type History,
} from "../../canvas/domain/history";
import { loadImageRecords } from "../data/load-image-records";
import type { WorkspaceSource } from "../data/workspace-source";
import { writeMeasurementPatch } from "../data/write-measurement-patch";
import type { ImageRecords } from "../domain/image-records";
import { computePatchEffects, type MeasurementPatch, type PatchEffects } from "../domain/measurement-patch";
import type { Snapshot } from "../domain/snapshot";

export type HistoryDirection = "undo" | "redo";

export interface WorkspaceActions {
  /** Records one undo step. The `move` phases of a drag join the step of its `end`. */
  editSnapshot: (changes: Partial<Snapshot>, phase?: EditPhase) => void;
  /** Records no undo step. */
  setSelection: (selection: Partial<Pick<Snapshot, "selectedId" | "selectedPointKey">>) => void;
  /** Stores `patch`, then records it and `changes` as one undo step. A failure changes nothing. */
  commitPatch: (patch: MeasurementPatch, changes?: Partial<Snapshot>) => Promise<void>;
  /** Undoes or redoes one step. A step that writes measurements needs `confirmEffects` to resolve to true. */
  stepHistory: (
    direction: HistoryDirection,
    confirmEffects: (effects: PatchEffects) => Promise<boolean>,
  ) => Promise<void>;
  /** Never rejects: a failure sets `annotationError`, and the annotations stay in the snapshot. */
  persistAnnotations: () => Promise<void>;
  /** Reads what other screens have stored. Never rejects: a failure sets `loadError`. */
  reloadRecords: () => Promise<void>;
}

export interface WorkspaceState {
  source: WorkspaceSource;
  records: ImageRecords;
  history: History<Snapshot>;
  /** Edits are ignored while a patch is written, so the step that it ends with follows the current one. */
  isWriting: boolean;
  annotationError: Error | null;
  loadError: Error | null;
  actions: WorkspaceActions;
}

export type WorkspaceStore = StoreApi<WorkspaceState>;

export function createWorkspaceStore(storage: AppStorage, source: WorkspaceSource): WorkspaceStore {
  const imageId = source.records.image.id;
  const mutex = new Mutex();
  /** The patch that reverts each applied revision, or applies an undone one again. */
  const patchesByRevision = new Map<number, MeasurementPatch>();

  return createStore<WorkspaceState>((setState, getState) => {
    /** Unchanged records keep their identity, so that their shapes are not built again. */
    function shareRecords(records: ImageRecords): ImageRecords {
      return replaceEqualDeep(getState().records, records);
    }

    function setHistory(history: History<Snapshot>): void {
      const hasNewAnnotations = history.committed.annotations !== getState().history.committed.annotations;
      setState({ history });
      if (hasNewAnnotations) void persistAnnotations();
    }

    async function runWrite(performWrite: () => Promise<void>): Promise<void> {
      setState({ isWriting: true });
      try {
        await mutex.runExclusive(performWrite);
      } finally {
        setState({ isWriting: false });
      }
    }

    async function applyPatch(
      patch: MeasurementPatch,
      revision: number,
      history: History<Snapshot>,
    ): Promise<void> {
      const obsoleteDraftId = history.committed.drafts.length === 0 ? source.draftId : undefined;
      const { records, inversePatch } = await writeMeasurementPatch(storage, {
        imageId,
        patch,
        obsoleteDraftId,
      });
      patchesByRevision.set(revision, inversePatch);
      setState({ history, records: shareRecords(records) });
    }

    function editSnapshot(changes: Partial<Snapshot>, phase?: EditPhase): void {
      const { history, isWriting } = getState();
      if (!isWriting) setHistory(recordEdit(history, { ...history.present, ...changes }, phase));
    }

    function setSelection(selection: Partial<Snapshot>): void {
      const { history } = getState();
      setHistory(replacePresent(history, { ...history.present, ...selection }));
    }

    function commitPatch(patch: MeasurementPatch, changes: Partial<Snapshot> = {}): Promise<void> {
      return runWrite(() => {
        const { history } = getState();
        const revision = history.committed.revision + 1;
        return applyPatch(
          patch,
          revision,
          recordEdit(history, { ...history.committed, ...changes, revision }),
        );
      });
    }

    const stepHistory: WorkspaceActions["stepHistory"] = async (direction, confirmEffects) => {
      const { history, isWriting } = getState();
      if (isWriting) return;
      const nextHistory = direction === "undo" ? undoEdit(history) : redoEdit(history);
      const { revision } = (direction === "undo" ? history : nextHistory).committed;
      const patch = patchesByRevision.get(revision);
      if (!patch || nextHistory.committed.revision === history.committed.revision)
        return setHistory(nextHistory);
      await runWrite(async () => {
        const isConfirmed = await confirmEffects(computePatchEffects(getState().records, patch));
        if (isConfirmed) await applyPatch(patch, revision, nextHistory);
      });
    };

    function persistAnnotations(): Promise<void> {
      return mutex
        .runExclusive(async () => {
          await saveAnnotations(storage, getState().records.image, getState().history.committed.annotations);
          const records = await loadImageRecords(storage.database, imageId);
          setState({ records: shareRecords(records), annotationError: null });
        })
        .catch((annotationError: Error) => setState({ annotationError }));
    }

    function reloadRecords(): Promise<void> {
      return mutex
        .runExclusive(async () => {
          const records = shareRecords(await loadImageRecords(storage.database, imageId));
          const { annotations } = records;
          const { history, records: previousRecords, annotationError } = getState();
          // Another workspace has annotated the image. An older snapshot would delete its annotations.
          const isHistoryOutdated = annotations !== previousRecords.annotations && annotationError === null;
          setState({
            records,
            history: isHistoryOutdated ? createHistory({ ...history.committed, annotations }) : history,
            loadError: null,
          });
        })
        .catch((loadError: Error) => setState({ loadError }));
    }

    return {
      source,
      records: source.records,
      history: createHistory<Snapshot>({
        drafts: source.drafts,
        selectedPointKey: null,
        selectedId: null,
        annotations: source.records.annotations,
        revision: 0,
      }),
      isWriting: false,
      annotationError: null,
      loadError: null,
      actions: { editSnapshot, setSelection, commitPatch, stepHistory, persistAnnotations, reloadRecords },
    };
  });
}
