import type { SqlExecutor } from "../../../core/database/sql";
import { listImageAnnotations } from "../../annotation/data/annotation-repository";
import { getCase } from "../../cases/data/case-repository";
import { getImage } from "../../images/data/image-repository";
import { listImageMeasurements } from "../../measurement/data/measurement-repository";
import { listImagePlans } from "../../osteotomy/data/plan-repository";
import type { ImageRecords } from "../domain/image-records";

export async function loadImageRecords(executor: SqlExecutor, imageId: string): Promise<ImageRecords> {
  const image = await getImage(executor, imageId);
  return {
    image,
    caseRecord: await getCase(executor, image.caseId),
    measurements: await listImageMeasurements(executor, imageId),
    annotations: await listImageAnnotations(executor, imageId),
    plans: await listImagePlans(executor, imageId),
  };
}
