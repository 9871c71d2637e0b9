import type { AppStorage } from "../../../core/storage/app-storage";
import { markCaseUpdated } from "../../cases/data/case-repository";
import type { CaseImage } from "../../images/domain/case-image";
import type { Annotation } from "../domain/annotation";
import { deleteAnnotationRow, listImageAnnotations, upsertAnnotation } from "./annotation-repository";

/** Makes the stored annotations of `image` equal to `annotations`. */
export function saveAnnotations(
  { database, clock }: AppStorage,
  image: CaseImage,
  annotations: readonly Annotation[],
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const keptIds = new Set(annotations.map(({ id }) => id));
    for (const { id } of await listImageAnnotations(transaction, image.id)) {
      if (!keptIds.has(id)) await deleteAnnotationRow(transaction, id);
    }
    for (const annotation of annotations) await upsertAnnotation(transaction, annotation);
    await markCaseUpdated(transaction, image.caseId, clock.getCurrentTime());
  });
}
