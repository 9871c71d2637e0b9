import type { SqlExecutor } from "../../../core/database/sql";
import { upsertAnnotation } from "../../annotation/data/annotation-repository";
import type { Annotation } from "../../annotation/domain/annotation";
import { upsertCase } from "../../cases/data/case-repository";
import { upsertFindings } from "../../cases/data/findings-repository";
import type { Case } from "../../cases/domain/case";
import type { Findings } from "../../cases/domain/findings";
import { upsertFollowUp } from "../../follow-ups/data/follow-up-repository";
import type { FollowUp } from "../../follow-ups/domain/follow-up";
import { upsertImage } from "../../images/data/image-repository";
import type { CaseImage } from "../../images/domain/case-image";
import { upsertMeasurement } from "../../measurement/data/measurement-repository";
import type { Measurement } from "../../measurement/domain/measurement";
import { upsertPlan } from "../../osteotomy/data/plan-repository";
import type { OsteotomyPlan } from "../../osteotomy/domain/osteotomy-plan";

export interface RecordSet {
  cases?: Case[];
  images?: CaseImage[];
  measurements?: Measurement[];
  annotations?: Annotation[];
  plans?: OsteotomyPlan[];
  findings?: Findings[];
  followUps?: FollowUp[];
}

/** Writes parents before their children. */
export async function insertRecords(executor: SqlExecutor, records: RecordSet): Promise<void> {
  for (const caseRecord of records.cases ?? []) await upsertCase(executor, caseRecord);
  for (const image of records.images ?? []) await upsertImage(executor, image);
  for (const measurement of records.measurements ?? []) await upsertMeasurement(executor, measurement);
  for (const annotation of records.annotations ?? []) await upsertAnnotation(executor, annotation);
  for (const plan of records.plans ?? []) await upsertPlan(executor, plan);
  for (const findings of records.findings ?? []) await upsertFindings(executor, findings);
  for (const followUp of records.followUps ?? []) await upsertFollowUp(executor, followUp);
}
