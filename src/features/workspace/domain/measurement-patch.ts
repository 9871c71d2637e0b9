import { convertReferenceValues } from "../../calibration/domain/convert-reference-values";
import { recomputeMeasurement } from "../../measurement/domain/compute-measurement";
import type { Measurement } from "../../measurement/domain/measurement";
import type { OsteotomyPlan } from "../../osteotomy/domain/osteotomy-plan";
import { recomputePlan } from "../../osteotomy/domain/recompute-plan";
import { listAttempts, listPlans, type ImageRecords } from "./image-records";
import { applyTablePatch, computeTablePatch, type TablePatch } from "./table-patch";

/** One undoable change to the stored measurements of an image. */
export interface MeasurementPatch extends TablePatch<Measurement> {
  /** Plans that were deleted together with one of `insertedRecords`. */
  restoredPlans: OsteotomyPlan[];
  /** The image's scale when `insertedRecords` were read. It gives the unit of their reference lengths. */
  pxPerMm: number | null;
}

/** What a patch does to the records that depend on its measurements. */
export interface PatchEffects {
  deletedPlanCount: number;
  deletedAttemptCount: number;
  updatedPlanCount: number;
  hasRejectedPlan: boolean;
}

export function createPatch(members: Partial<MeasurementPatch>): MeasurementPatch {
  return {
    insertedRecords: [],
    updatedFieldsById: {},
    deletedIds: [],
    restoredPlans: [],
    pxPerMm: null,
    ...members,
  };
}

export function createUpdatePatch(measurementId: string, fields: Partial<Measurement>): MeasurementPatch {
  return createPatch({ updatedFieldsById: { [measurementId]: fields } });
}

/** A draft of a stored measurement changes its geometry only, so a note or a role set meanwhile stays. */
export function createSavePatch(
  drafts: readonly Measurement[],
  { measurements, image }: ImageRecords,
  createdAt: string,
): MeasurementPatch {
  const patch = createPatch({ pxPerMm: image.pxPerMm });
  for (const draft of drafts) {
    const { id, points, side, anteriorDirection, options } = draft;
    if (measurements.some((measurement) => measurement.id === id)) {
      patch.updatedFieldsById[id] = { points, side, anteriorDirection, options };
    } else {
      patch.insertedRecords.push({ ...draft, createdAt });
    }
  }
  return patch;
}

/** Returns the patch that turns `source` into `target`. */
export function computeMeasurementPatch(source: ImageRecords, target: ImageRecords): MeasurementPatch {
  return {
    ...computeTablePatch(source.measurements, target.measurements),
    restoredPlans: computeTablePatch(source.plans, target.plans).insertedRecords,
    pxPerMm: target.image.pxPerMm,
  };
}

/** Returns the inserted and updated measurements. A patch may predate a recalibration, so values are recomputed. */
export function listPatchedMeasurements(
  { measurements, image }: ImageRecords,
  patch: MeasurementPatch,
): Measurement[] {
  const insertedRecords = patch.insertedRecords.map((measurement) => ({
    ...measurement,
    referenceValues: convertReferenceValues(measurement, patch.pxPerMm, image.pxPerMm),
  }));
  return applyTablePatch(measurements, { ...patch, insertedRecords })
    .filter((measurement) => !measurements.includes(measurement))
    .map((measurement) => recomputeMeasurement(measurement, image));
}

export function computePatchEffects(records: ImageRecords, patch: MeasurementPatch): PatchEffects {
  const { measurements, plans, image } = records;
  const updatedPlans = listPatchedMeasurements(records, patch)
    .filter(({ id }) => patch.updatedFieldsById[id]?.points ?? patch.updatedFieldsById[id]?.side)
    .flatMap((measurement) =>
      listPlans(plans, measurement.id).map((plan) => recomputePlan(plan, measurement, image)),
    );
  return {
    deletedPlanCount: patch.deletedIds.flatMap((id) => listPlans(plans, id)).length,
    deletedAttemptCount: patch.deletedIds.flatMap((id) => listAttempts(measurements, id)).length,
    updatedPlanCount: updatedPlans.length,
    hasRejectedPlan: updatedPlans.includes(null),
  };
}
