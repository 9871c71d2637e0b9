import type { CaseImage } from "../../images/domain/case-image";
import type { Measurement } from "../../measurement/domain/measurement";
import type { PlanRecords } from "../../osteotomy/domain/plan-presentation";
import type { CaseContents } from "../../report/domain/case-contents";

export interface MeasurementRecords {
  measurement: Measurement;
  image: CaseImage;
  /** Those of `image`, oldest first. */
  measurements: Measurement[];
  age: number | null;
}

/** Returns the newest import first. The images of one import keep the order of their review. */
export function sortByImport(images: readonly CaseImage[]): CaseImage[] {
  return [...images].sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

/** Returns each measurement with the records that its wording depends on, newest image first. */
export function listMeasurementRecords(contents: CaseContents): MeasurementRecords[] {
  const { age } = contents.caseRecord;
  return [...contents.images].reverse().flatMap((image) => {
    const measurements = contents.measurements.filter(({ imageId }) => imageId === image.id);
    return measurements.map((measurement) => ({ measurement, image, measurements, age }));
  });
}

/** Returns each plan with its source measurement and image, newest plan first. */
export function listPlanRecords({ caseRecord, images, measurements, plans }: CaseContents): PlanRecords[] {
  return [...plans].reverse().flatMap((plan) => {
    const measurement = measurements.find(({ id }) => id === plan.sourceMeasurementId);
    const image = images.find(({ id }) => id === measurement?.imageId);
    return measurement && image ? [{ plan, measurement, image, age: caseRecord.age }] : [];
  });
}
