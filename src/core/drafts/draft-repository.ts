import type * as z from "zod";
import type { SqlExecutor } from "../database/sql";
import { ignoreCorruption } from "../errors";

/** Identifies unsaved work. The draft is deleted with its case, its image and the record that it edits. */
export interface DraftScope {
  id: string;
  caseId: string | null;
  imageId: string | null;
}

function parseContent(content: string): unknown {
  try {
    return JSON.parse(content);
  } catch {
    return undefined;
  }
}

/** Returns null when there is no draft, or when its content is damaged or does not match `schema`. */
export async function findDraft<Content>(
  executor: SqlExecutor,
  draftId: string,
  schema: z.ZodType<Content>,
): Promise<Content | null> {
  const rows = await executor
    .executeSql("SELECT content FROM drafts WHERE id = ?", [draftId])
    .catch(ignoreCorruption);
  if (!rows?.[0]) return null;
  return schema.safeParse(parseContent(String(rows[0].content))).data ?? null;
}

export async function upsertDraft(executor: SqlExecutor, scope: DraftScope, content: unknown): Promise<void> {
  await executor.executeSql(
    "INSERT OR REPLACE INTO drafts (id, caseId, imageId, content) VALUES (?, ?, ?, ?)",
    [scope.id, scope.caseId, scope.imageId, JSON.stringify(content)],
  );
}

export async function deleteDraft(executor: SqlExecutor, draftId: string): Promise<void> {
  await executor.executeSql("DELETE FROM drafts WHERE id = ?", [draftId]);
}
