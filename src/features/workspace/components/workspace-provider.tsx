import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useId, type ReactElement, type ReactNode } from "react";
import { QueryStateScreen } from "../../../components/query-state";
import type { SqlExecutor } from "../../../core/database/sql";
import { RecordNotFoundError } from "../../../core/errors";
import { useStorage } from "../../../core/storage/storage-context";
import { useDraftAutosave } from "../../../hooks/use-draft-autosave";
import { useExitGuard } from "../../../hooks/use-exit-guard";
import { useAppNavigation } from "../../../navigation/routes";
import type { WorkspaceSource } from "../data/workspace-source";
import { hasUnsavedChanges } from "../domain/snapshot";
import {
  useDrafts,
  useImageRecords,
  useWorkspaceActions,
  useWorkspaceState,
  WorkspaceStoreContext,
} from "../hooks/use-workspace";
import { createWorkspaceStore } from "../store/workspace-store";

interface WorkspaceProviderProps {
  /** Called once per mount. */
  loadSource: (executor: SqlExecutor) => Promise<WorkspaceSource>;
  children: ReactNode;
}

/** Closes the screen when the user returns to it after deleting its image. Other failures can be retried. */
function ReloadFailure({ error }: { error: Error }): ReactElement {
  const navigation = useAppNavigation();
  const { reloadRecords } = useWorkspaceActions();
  const shouldClose = useIsFocused() && error instanceof RecordNotFoundError;
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);
  return <QueryStateScreen query={{ error, refetch: reloadRecords }} />;
}

/** Follows other screens' commits, autosaves the drafts and asks before unsaved work is discarded. */
function StorageSync({ children }: { children: ReactNode }): ReactNode {
  const { database } = useStorage();
  const { image, measurements } = useImageRecords();
  const drafts = useDrafts();
  const { reloadRecords } = useWorkspaceActions();
  const draftId = useWorkspaceState((state) => state.source.draftId);
  const loadError = useWorkspaceState((state) => state.loadError);
  const hasUnsavedAnnotations = useWorkspaceState((state) => state.annotationError !== null);
  const hasUnsavedDrafts = hasUnsavedChanges(drafts, measurements);
  const scope = { id: draftId, caseId: image.caseId, imageId: image.id };
  const { discardDraft } = useDraftAutosave(scope, hasUnsavedDrafts ? drafts : null);
  useExitGuard(loadError === null && (hasUnsavedDrafts || hasUnsavedAnnotations), discardDraft);
  useEffect(() => database.subscribeToCommits(reloadRecords), [database, reloadRecords]);

  return loadError ? <ReloadFailure error={loadError} /> : children;
}

export function WorkspaceProvider({ loadSource, children }: WorkspaceProviderProps): ReactElement {
  const storage = useStorage();
  // Not a database query: the store reloads its records itself, in order with its own writes.
  const query = useQuery({
    queryKey: ["workspaceStore", useId()],
    queryFn: async () => createWorkspaceStore(storage, await loadSource(storage.database)),
  });
  if (query.data === undefined) return <QueryStateScreen query={query} />;
  return (
    <WorkspaceStoreContext value={query.data}>
      <StorageSync>{children}</StorageSync>
    </WorkspaceStoreContext>
  );
}
