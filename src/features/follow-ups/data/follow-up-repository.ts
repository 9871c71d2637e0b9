import type { SqlExecutor } from "../../../core/database/sql";
import { deleteRecord, selectRecords, upsertRecord, type Table } from "../../../core/database/table";
import { RecordNotFoundError } from "../../../core/errors";
import { followUpSchema, type FollowUp } from "../domain/follow-up";

const followUpTable: Table<Omit<FollowUp, "imageIds">> = {
  name: "followUps",
  schema: followUpSchema.omit({ imageIds: true }),
  primaryKey: "id",
};

export async function listCaseFollowUps(executor: SqlExecutor, caseId: string): Promise<FollowUp[]> {
  const rows = await selectRecords(executor, followUpTable, "WHERE caseId = ? ORDER BY date, rowid", [
    caseId,
  ]);
  const links = await executor.executeSql(
    `SELECT followUpId, imageId FROM followUpImages JOIN followUps ON followUps.id = followUpId
     WHERE caseId = ? ORDER BY position`,
    [caseId],
  );
  return rows.map((row) => ({
    ...row,
    imageIds: links.filter((link) => link.followUpId === row.id).map((link) => String(link.imageId)),
  }));
}

export async function upsertFollowUp(transaction: SqlExecutor, followUp: FollowUp): Promise<void> {
  await upsertRecord(transaction, followUpTable, followUp);
  await transaction.executeSql("DELETE FROM followUpImages WHERE followUpId = ?", [followUp.id]);
  for (const [position, imageId] of followUp.imageIds.entries()) {
    await transaction.executeSql(
      "INSERT INTO followUpImages (followUpId, imageId, position) VALUES (?, ?, ?)",
      [followUp.id, imageId, position],
    );
  }
}

export async function getFollowUp(
  executor: SqlExecutor,
  caseId: string,
  followUpId: string,
): Promise<FollowUp> {
  const followUp = (await listCaseFollowUps(executor, caseId)).find(({ id }) => id === followUpId);
  if (followUp === undefined) throw new RecordNotFoundError(followUpTable.name, followUpId);
  return followUp;
}

export function deleteFollowUpRow(executor: SqlExecutor, followUpId: string): Promise<void> {
  return deleteRecord(executor, followUpTable, followUpId);
}
