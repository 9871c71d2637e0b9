import { computePxPerMm } from "../../calibration/domain/calibration-scale";
import { computeVerticalOffset } from "../../calibration/domain/vertical-reference";
import { getImagePaths, type CaseImage } from "../../images/domain/case-image";
import {
  computeMeasurement,
  getMeasurementInput,
  recomputeMeasurement,
} from "../../measurement/domain/compute-measurement";
import type { Measurement } from "../../measurement/domain/measurement";
import type { OsteotomyPlan } from "../../osteotomy/domain/osteotomy-plan";
import { recomputePlan } from "../../osteotomy/domain/recompute-plan";
import type { CaseContents } from "../../report/domain/case-contents";
import { ArchiveError } from "./archive-error";
import type { ArchivedImage, CaseDocument } from "./case-document";

/** Far below any scale that the app stores. A length divided by a scale near 0 overflows. */
const MIN_PX_PER_MM = 1e-9;

/** Returns a function that finds one of `records` by id, and refuses the case when there is none. */
function createResolver<Entity extends { id: string }>(records: readonly Entity[]): (id: string) => Entity {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  return (id) => {
    const record = recordsById.get(id);
    if (record === undefined) throw new ArchiveError("invalidCase", `reference to unknown id=${id}`);
    return record;
  };
}

function rebuildScale({ id, calibration, pxPerMm }: ArchivedImage): number | null {
  if (calibration === null) return null;
  const isMarked = calibration.source === "line" || calibration.source === "ball";
  const scale = isMarked ? computePxPerMm(calibration) : pxPerMm;
  if (scale === null || !Number.isFinite(scale) || scale < MIN_PX_PER_MM) {
    throw new ArchiveError("invalidCase", `invalid calibration, imageId=${id}`);
  }
  return scale;
}

function rebuildImage(archivedImage: ArchivedImage): CaseImage {
  const { file, byteCount, ...image } = archivedImage;
  return {
    ...image,
    ...getImagePaths(image.id),
    pxPerMm: rebuildScale(archivedImage),
    verticalOffsetDeg: image.verticalLine === null ? 0 : computeVerticalOffset(image.verticalLine),
  };
}

function rebuildMeasurement(measurement: Measurement, image: CaseImage): Measurement {
  const result = computeMeasurement(getMeasurementInput(measurement, image));
  if (!result.ok) throw new ArchiveError("invalidCase", `${result.reason}, measurementId=${measurement.id}`);
  return recomputeMeasurement(measurement, image);
}

function rebuildPlan(plan: OsteotomyPlan, measurement: Measurement, image: CaseImage): OsteotomyPlan {
  const rebuiltPlan = recomputePlan(plan, measurement, image);
  if (rebuiltPlan === null) throw new ArchiveError("invalidCase", `rejected plan, planId=${plan.id}`);
  return rebuiltPlan;
}

/** Checks every reference of `caseDocument`, and computes its scales, values and plans from their points. */
export function rebuildCase(caseDocument: CaseDocument): CaseContents {
  const { case: caseRecord, findings, annotations, followUps } = caseDocument;
  const resolveCase = createResolver([caseRecord]);

  const images = caseDocument.images.map(rebuildImage);
  const resolveImage = createResolver(images);

  const measurements = caseDocument.measurements.map((measurement) =>
    rebuildMeasurement(measurement, resolveImage(measurement.imageId)),
  );
  const resolveMeasurement = createResolver(measurements);

  const plans = caseDocument.plans.map((plan) => {
    const measurement = resolveMeasurement(plan.sourceMeasurementId);
    return rebuildPlan(plan, measurement, resolveImage(measurement.imageId));
  });

  for (const record of [findings, ...images, ...plans, ...followUps])
    if (record !== null) resolveCase(record.caseId);
  for (const { imageId } of annotations) resolveImage(imageId);
  for (const { referenceId } of measurements) if (referenceId !== null) resolveMeasurement(referenceId);
  for (const { imageIds } of followUps) imageIds.forEach(resolveImage);

  return { caseRecord, findings, images, measurements, annotations, plans, followUps };
}
