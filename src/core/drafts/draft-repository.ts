import type * as z from "zod";
import type { SqlExecutor } from "../database/sql";

/** Identifies unsaved work. The draft is deleted with the case or image that it names. */
export interface DraftScope {
  id: string;
  caseId: string | null;
  imageId: string | null;
}

/** Returns null when there is no draft, or when its content does not match `schema`. */
export async function findDraft<Content>(
  executor: SqlExecutor,
  draftId: string,
  schema: z.ZodType<Content>,
): Promise<Content | null> {
  const [row] = await executor.executeSql("SELECT content FROM drafts WHERE id = ?", [draftId]);
  if (row === undefined) return null;
  return schema.safeParse(JSON.parse(String(row.content))).data ?? null;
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
