import type * as z from "zod";
import type { SqlExecutor } from "../../../core/database/sql";
import { findDraft, type DraftScope } from "../../../core/drafts/draft-repository";
import { getImage } from "../../images/data/image-repository";
import type { CaseImage } from "../../images/domain/case-image";
import { listImageMeasurements } from "../../measurement/data/measurement-repository";

export interface GeometryEditorData<Draft> {
  image: CaseImage;
  hasMeasurements: boolean;
  draftScope: DraftScope;
  /** Unsaved work from an earlier run of the app. */
  restoredDraft: Draft | null;
}

export async function loadGeometryEditor<Draft>(
  executor: SqlExecutor,
  imageId: string,
  editor: "calibration" | "vertical",
  draftSchema: z.ZodType<Draft>,
): Promise<GeometryEditorData<Draft>> {
  const image = await getImage(executor, imageId);
  const measurements = await listImageMeasurements(executor, imageId);
  const draftScope = { id: `${editor}:${imageId}`, caseId: image.caseId, imageId };
  const restoredDraft = await findDraft(executor, draftScope.id, draftSchema);
  return { image, hasMeasurements: measurements.length > 0, draftScope, restoredDraft };
}
