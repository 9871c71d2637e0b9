import type { SqlExecutor } from "../../../core/database/sql";
import { findDraft, type DraftScope } from "../../../core/drafts/draft-repository";
import { getCase } from "../../cases/data/case-repository";
import { getImage } from "../../images/data/image-repository";
import type { CaseImage } from "../../images/domain/case-image";
import { getMeasurement } from "../../measurement/data/measurement-repository";
import type { Measurement } from "../../measurement/domain/measurement";
import { referenceFormSchema, type ReferenceFormValues } from "../domain/reference-form";

export interface ReferenceEditorSource {
  measurement: Measurement;
  image: CaseImage;
  age: number | null;
  draftScope: DraftScope;
  draftValues: ReferenceFormValues | null;
}

export async function loadReferenceEditor(
  executor: SqlExecutor,
  measurementId: string,
): Promise<ReferenceEditorSource> {
  const measurement = await getMeasurement(executor, measurementId);
  const image = await getImage(executor, measurement.imageId);
  const { age } = await getCase(executor, image.caseId);
  // The unit is part of the id, so that lengths typed in px are never restored as mm.
  const lengthUnit = image.pxPerMm === null ? "px" : "mm";
  const draftScope = {
    id: `referenceValues:${measurementId}:${lengthUnit}`,
    caseId: image.caseId,
    imageId: image.id,
  };
  const draftValues = await findDraft(executor, draftScope.id, referenceFormSchema);
  return { measurement, image, age, draftScope, draftValues };
}
