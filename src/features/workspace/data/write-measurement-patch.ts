import { deleteDraft } from "../../../core/drafts/draft-repository";
import type { AppStorage } from "../../../core/storage/app-storage";
import { markCaseUpdated } from "../../cases/data/case-repository";
import { deleteMeasurementRow, upsertMeasurement } from "../../measurement/data/measurement-repository";
import { recomputeImagePlans } from "../../osteotomy/data/plan-commands";
import { upsertPlan } from "../../osteotomy/data/plan-repository";
import type { ImageRecords } from "../domain/image-records";
import {
  computeMeasurementPatch,
  listPatchedMeasurements,
  type MeasurementPatch,
} from "../domain/measurement-patch";
import { loadImageRecords } from "./load-image-records";

interface PatchRequest {
  imageId: string;
  patch: MeasurementPatch;
  /** The autosaved draft that the patch makes obsolete. */
  obsoleteDraftId?: string;
}

interface PatchResult {
  records: ImageRecords;
  inversePatch: MeasurementPatch;
}

/** Applies `patch` and recomputes the image's plans in one transaction. */
export function writeMeasurementPatch(
  storage: AppStorage,
  { imageId, patch, obsoleteDraftId }: PatchRequest,
): Promise<PatchResult> {
  return storage.database.runTransaction(async (transaction) => {
    const previousRecords = await loadImageRecords(transaction, imageId);
    for (const id of patch.deletedIds) await deleteMeasurementRow(transaction, id);
    for (const measurement of listPatchedMeasurements(previousRecords, patch)) {
      await upsertMeasurement(transaction, measurement);
    }
    for (const plan of patch.restoredPlans) await upsertPlan(transaction, plan);
    await recomputeImagePlans(transaction, imageId);
    if (obsoleteDraftId !== undefined) await deleteDraft(transaction, obsoleteDraftId);
    await markCaseUpdated(transaction, previousRecords.image.caseId, storage.clock.getCurrentTime());
    const records = await loadImageRecords(transaction, imageId);
    return { records, inversePatch: computeMeasurementPatch(records, previousRecords) };
  });
}
