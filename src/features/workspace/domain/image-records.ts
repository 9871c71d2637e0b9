import type { Annotation } from "../../annotation/domain/annotation";
import type { Case } from "../../cases/domain/case";
import type { CaseImage } from "../../images/domain/case-image";
import type { Measurement } from "../../measurement/domain/measurement";
import type { OsteotomyPlan } from "../../osteotomy/domain/osteotomy-plan";

/** An image with everything that is stored on it, as of one commit. */
export interface ImageRecords {
  caseRecord: Case;
  image: CaseImage;
  measurements: readonly Measurement[];
  annotations: readonly Annotation[];
  plans: readonly OsteotomyPlan[];
}

export function listAttempts(measurements: readonly Measurement[], referenceId: string): Measurement[] {
  return measurements.filter((measurement) => measurement.referenceId === referenceId);
}

export function listPlans(plans: readonly OsteotomyPlan[], measurementId: string): OsteotomyPlan[] {
  return plans.filter((plan) => plan.sourceMeasurementId === measurementId);
}

/** Returns the measurements that share their landmarks with `measurement`, itself included. */
export function listGroupMembers(
  measurements: readonly Measurement[],
  measurement: Measurement,
): Measurement[] {
  const { groupId } = measurement;
  return groupId === null ? [measurement] : measurements.filter((member) => member.groupId === groupId);
}

/** Counts from 1 among the attempts at the same reference. */
export function getAttemptNumber(measurements: readonly Measurement[], attempt: Measurement): number {
  return measurements.filter(({ referenceId }) => referenceId === attempt.referenceId).indexOf(attempt) + 1;
}
