import * as z from "zod";
import { createUuid } from "../../../core/database/create-uuid";
import type { SqlExecutor } from "../../../core/database/sql";
import { findDraft } from "../../../core/drafts/draft-repository";
import { getMeasurement } from "../../measurement/data/measurement-repository";
import { measurementSchema } from "../../measurement/domain/measurement";
import { createAttemptDraft, type Drafts } from "../domain/draft-edits";
import type { ImageRecords } from "../domain/image-records";
import { loadImageRecords } from "./load-image-records";

/** The initial state of a workspace. */
export interface WorkspaceSource {
  records: ImageRecords;
  /** The id under which `drafts` are autosaved. */
  draftId: string;
  drafts: Drafts;
  /** Whether `drafts` were autosaved by an earlier process. */
  isRestored: boolean;
}

const draftsSchema = z.array(measurementSchema);

async function loadSource(
  executor: SqlExecutor,
  imageId: string,
  draftId: string,
  defaultDrafts: Drafts,
): Promise<WorkspaceSource> {
  const records = await loadImageRecords(executor, imageId);
  const restoredDrafts = await findDraft(executor, draftId, draftsSchema);
  return { records, draftId, drafts: restoredDrafts ?? defaultDrafts, isRestored: restoredDrafts !== null };
}

export function loadWorkspaceSource(executor: SqlExecutor, imageId: string): Promise<WorkspaceSource> {
  return loadSource(executor, imageId, `workspace:${imageId}`, []);
}

export async function loadPracticeSource(
  executor: SqlExecutor,
  referenceId: string,
): Promise<WorkspaceSource> {
  const reference = await getMeasurement(executor, referenceId);
  const attempt = createAttemptDraft(reference, await createUuid(executor));
  return loadSource(executor, reference.imageId, `practice:${referenceId}`, [attempt]);
}
