import { createContext } from "react";
import { useStore } from "zustand";
import { useRequiredContext } from "../../../core/use-required-context";
import type { ValueContext } from "../../measurement/domain/format-value";
import { useValueContext } from "../../measurement/hooks/use-value-context";
import type { Drafts } from "../domain/draft-edits";
import type { ImageRecords } from "../domain/image-records";
import type { WorkspaceActions, WorkspaceState, WorkspaceStore } from "../store/workspace-store";

export const WorkspaceStoreContext = createContext<WorkspaceStore | null>(null);

export function useWorkspaceState<Selection>(selectState: (state: WorkspaceState) => Selection): Selection {
  return useStore(useRequiredContext(WorkspaceStoreContext, "WorkspaceStoreContext"), selectState);
}

export function useWorkspaceActions(): WorkspaceActions {
  return useWorkspaceState((state) => state.actions);
}

export function useImageRecords(): ImageRecords {
  return useWorkspaceState((state) => state.records);
}

/** The drafts as of the last completed action. A drag does not render the caller. */
export function useDrafts(): Drafts {
  return useWorkspaceState((state) => state.history.committed.drafts);
}

export function useStoredValueContext(): ValueContext {
  const { image, caseRecord, measurements } = useImageRecords();
  return useValueContext({ image, age: caseRecord.age, measurements });
}
