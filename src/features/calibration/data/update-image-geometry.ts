import { recomputeImagePlans } from "../../osteotomy/data/plan-commands";
import { deleteDraft } from "../../../core/drafts/draft-repository";
import type { AppStorage } from "../../../core/storage/app-storage";
import { markCaseUpdated } from "../../cases/data/case-repository";
import { getImage, upsertImage } from "../../images/data/image-repository";
import type { CaseImage } from "../../images/domain/case-image";
import { listImageMeasurements, upsertMeasurement } from "../../measurement/data/measurement-repository";
import { recomputeMeasurement } from "../../measurement/domain/compute-measurement";
import { convertReferenceValues } from "../domain/convert-reference-values";

export type GeometryChange =
  Pick<CaseImage, "pxPerMm" | "calibration"> | Pick<CaseImage, "verticalOffsetDeg" | "verticalLine">;

/** Changes an image's scale or vertical, and recomputes its measurements and plans in the same transaction. */
export function updateImageGeometry(
  { database, clock }: AppStorage,
  imageId: string,
  change: GeometryChange,
  obsoleteDraftId?: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const previousImage = await getImage(transaction, imageId);
    const image = { ...previousImage, ...change };
    await upsertImage(transaction, image);
    for (const measurement of await listImageMeasurements(transaction, imageId)) {
      const referenceValues = convertReferenceValues(measurement, previousImage.pxPerMm, image.pxPerMm);
      await upsertMeasurement(transaction, { ...recomputeMeasurement(measurement, image), referenceValues });
    }
    await recomputeImagePlans(transaction, imageId);
    if (obsoleteDraftId !== undefined) await deleteDraft(transaction, obsoleteDraftId);
    await markCaseUpdated(transaction, image.caseId, clock.getCurrentTime());
  });
}
