import { createUuid } from "../../../core/database/create-uuid";
import type { AppStorage } from "../../../core/storage/app-storage";
import { createDraft } from "../../measurement/domain/draft";
import type { Measurement } from "../../measurement/domain/measurement";
import type { ToolKey } from "../../measurement/domain/tool-keys";
import type { ImageRecords } from "../domain/image-records";

export async function createToolDraft(
  { database, clock }: AppStorage,
  { image, caseRecord, measurements }: ImageRecords,
  tool: ToolKey,
  groupId: string | null = null,
): Promise<Measurement> {
  const id = await createUuid(database);
  const createdAt = clock.getCurrentTime().toISOString();
  return createDraft(tool, { id, createdAt, groupId, image, caseSide: caseRecord.side, measurements });
}
