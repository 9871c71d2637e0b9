import { createUuid } from "../../../core/database/create-uuid";
import type { SqlExecutor } from "../../../core/database/sql";
import { deleteDraft, type DraftScope } from "../../../core/drafts/draft-repository";
import type { AppStorage } from "../../../core/storage/app-storage";
import { runProgressTransaction } from "../../cases/data/case-commands";
import { listCaseImages, upsertImage } from "../../images/data/image-repository";
import type { CaseImage } from "../../images/domain/case-image";
import type { FollowUp } from "../domain/follow-up";
import type { FollowUpDetails } from "../domain/follow-up-form";
import { deleteFollowUpRow, upsertFollowUp } from "./follow-up-repository";

/** `followUpId` is undefined for a new follow-up. */
interface FollowUpKey {
  caseId: string;
  followUpId?: string;
}

export function getFollowUpDraftScope({ caseId, followUpId = "new" }: FollowUpKey): DraftScope {
  return { id: `followUp:${caseId}:${followUpId}`, caseId, imageId: null };
}

/** Gives the undated follow-up images among `imageIds` the visit's date, without which trends omit them. */
async function fillImageDates(
  transaction: SqlExecutor,
  images: readonly CaseImage[],
  { date, imageIds }: FollowUpDetails,
): Promise<void> {
  const undatedImages = images.filter(
    ({ id, stage, takenAt }) => imageIds.includes(id) && stage === "followup" && takenAt === null,
  );
  for (const image of undatedImages) await upsertImage(transaction, { ...image, takenAt: date });
}

/** The same commit deletes the draft, so a restart cannot offer a duplicate. */
export function saveFollowUp(storage: AppStorage, key: FollowUpKey, details: FollowUpDetails): Promise<void> {
  const { caseId, followUpId } = key;
  return runProgressTransaction(storage, caseId, async (transaction) => {
    // A restored draft can name an image that has since been deleted.
    const images = await listCaseImages(transaction, caseId);
    const imageIds = details.imageIds.filter((imageId) => images.some((image) => image.id === imageId));
    const id = followUpId ?? (await createUuid(transaction));
    await upsertFollowUp(transaction, { ...details, id, caseId, imageIds });
    await fillImageDates(transaction, images, details);
    await deleteDraft(transaction, getFollowUpDraftScope(key).id);
  });
}

/** The follow-up's images stay in the case. */
export function deleteFollowUp(storage: AppStorage, { id, caseId }: FollowUp): Promise<void> {
  return runProgressTransaction(storage, caseId, (transaction) => deleteFollowUpRow(transaction, id));
}
