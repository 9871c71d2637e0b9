import { createUuid } from "../../../core/database/create-uuid";
import { useStorage } from "../../../core/storage/storage-context";
import { useCommand } from "../../../hooks/use-command";
import type { Measurement } from "../../measurement/domain/measurement";
import type { ToolKey } from "../../measurement/domain/tool-keys";
import { createToolDraft } from "../data/create-tool-draft";
import { copySharedPoints } from "../domain/draft-edits";
import { useImageRecords, useWorkspaceActions } from "./use-workspace";

/** Several `tools` form a guided pass. The drafts start with the points that they share with `source`. */
type StartDrafts = (tools: readonly ToolKey[], source?: Measurement) => Promise<void>;

export function useStartDrafts(): StartDrafts {
  const storage = useStorage();
  const records = useImageRecords();
  const { editSnapshot } = useWorkspaceActions();

  const startDrafts: StartDrafts = async (tools, source) => {
    const groupId = tools.length > 1 ? await createUuid(storage.database) : null;
    const drafts = await Promise.all(tools.map((tool) => createToolDraft(storage, records, tool, groupId)));
    editSnapshot({
      drafts: source ? copySharedPoints(drafts, source) : drafts,
      selectedPointKey: null,
      selectedId: null,
    });
  };

  return useCommand(startDrafts).runCommand;
}
