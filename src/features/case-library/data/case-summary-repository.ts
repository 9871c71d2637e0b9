import type { SqlExecutor, SqlValue } from "../../../core/database/sql";
import { normalizeSearchText } from "../../cases/domain/search-text";
import type { CaseFilter } from "../domain/case-filter";
import { caseSummarySchema, type CaseSummary } from "../domain/case-summary";

export const PAGE_SIZE = 30;

// Keeps a pasted page of text below SQLite's limit on expression depth.
const MAX_SEARCH_WORD_COUNT = 50;
const DIAGNOSIS_PREVIEW_LENGTH = 200;

/** The last row of the previous page. */
export type PageCursor = Pick<CaseSummary, "updatedAt" | "id">;

interface Condition {
  sql: string;
  parameters: SqlValue[];
}

/** Every column here is in the index `casesByUpdate`, so only the rows of the page are read from the table. */
function buildConditions({ searchText, status, region }: CaseFilter, cursor: PageCursor | null): Condition[] {
  const words = normalizeSearchText(searchText).split(" ", MAX_SEARCH_WORD_COUNT);
  // Unlike LIKE, `instr` has no wildcard characters. It finds an empty word in every row.
  const conditions: Condition[] = words.map((word) => ({
    sql: "instr(searchText, ?) > 0",
    parameters: [word],
  }));
  if (status !== null) conditions.push({ sql: "status = ?", parameters: [status] });
  if (region !== null) conditions.push({ sql: "region = ?", parameters: [region] });
  if (cursor !== null) {
    conditions.push({
      sql: "updatedAt <= ? AND (updatedAt < ? OR id > ?)",
      parameters: [cursor.updatedAt, cursor.updatedAt, cursor.id],
    });
  }
  return conditions;
}

/** Returns one page of the matching cases, most recently updated first. */
export async function listCaseSummaries(
  executor: SqlExecutor,
  filter: CaseFilter,
  cursor: PageCursor | null = null,
): Promise<CaseSummary[]> {
  const conditions = buildConditions(filter, cursor);
  const rows = await executor.executeSql(
    `SELECT id, label, initials, side, region, status, isSample, updatedAt,
       substr(diagnosis, 1, ${DIAGNOSIS_PREVIEW_LENGTH}) AS diagnosis,
       (SELECT thumbPath FROM images WHERE caseId = cases.id ORDER BY images.createdAt LIMIT 1) AS thumbPath
     FROM cases INDEXED BY casesByUpdate
     WHERE ${conditions.map((condition) => condition.sql).join(" AND ")}
     ORDER BY updatedAt DESC, id
     LIMIT ${PAGE_SIZE}`,
    conditions.flatMap((condition) => condition.parameters),
  );
  return rows.map((row) => caseSummarySchema.parse(row));
}
