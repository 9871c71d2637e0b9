import { applyDraftChange, type DraftChange } from "../../measurement/domain/placement";
import { removeDraftPoint } from "../domain/draft-edits";
import { NO_DRAFT } from "../domain/snapshot";
import { useDrafts, useWorkspaceActions, useWorkspaceState } from "./use-workspace";

/** Each call is one undo step. */
interface DraftEditor {
  changeDrafts: (change: DraftChange) => void;
  removeSelectedPoint: () => void;
  cancelDrafts: () => void;
}

export function useDraftEditor(): DraftEditor {
  const drafts = useDrafts();
  const selectedPointKey = useWorkspaceState((state) => state.history.committed.selectedPointKey);
  const { editSnapshot } = useWorkspaceActions();
  return {
    changeDrafts: (change) => editSnapshot({ drafts: applyDraftChange(drafts, change) }),
    removeSelectedPoint: () => {
      if (selectedPointKey !== null) editSnapshot(removeDraftPoint(drafts, selectedPointKey));
    },
    cancelDrafts: () => editSnapshot(NO_DRAFT),
  };
}
