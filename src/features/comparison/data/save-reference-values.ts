import { deleteDraft } from "../../../core/drafts/draft-repository";
import type { AppStorage } from "../../../core/storage/app-storage";
import { markCaseUpdated } from "../../cases/data/case-repository";
import { getImage } from "../../images/data/image-repository";
import { getMeasurement, upsertMeasurement } from "../../measurement/data/measurement-repository";
import type { MeasurementValues } from "../../measurement/domain/measurement";

/** Lengths in `referenceValues` have the unit of the measurement's own. Null clears the values. */
export function saveReferenceValues(
  { database, clock }: AppStorage,
  measurementId: string,
  referenceValues: MeasurementValues | null,
  obsoleteDraftId?: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const measurement = await getMeasurement(transaction, measurementId);
    const { caseId } = await getImage(transaction, measurement.imageId);
    await upsertMeasurement(transaction, { ...measurement, referenceValues });
    if (obsoleteDraftId !== undefined) await deleteDraft(transaction, obsoleteDraftId);
    await markCaseUpdated(transaction, caseId, clock.getCurrentTime());
  });
}
