import type { SqlExecutor } from "../../src/core/database/sql";
import { upsertAnnotation } from "../../src/features/annotation/data/annotation-repository";
import type { Annotation } from "../../src/features/annotation/domain/annotation";
import { upsertCase } from "../../src/features/cases/data/case-repository";
import { upsertFindings } from "../../src/features/cases/data/findings-repository";
import type { Case } from "../../src/features/cases/domain/case";
import type { Findings } from "../../src/features/cases/domain/findings";
import { upsertFollowUp } from "../../src/features/follow-ups/data/follow-up-repository";
import type { FollowUp } from "../../src/features/follow-ups/domain/follow-up";
import { upsertImage } from "../../src/features/images/data/image-repository";
import type { CaseImage } from "../../src/features/images/domain/case-image";
import { upsertMeasurement } from "../../src/features/measurement/data/measurement-repository";
import type { Measurement } from "../../src/features/measurement/domain/measurement";
import { upsertPlan } from "../../src/features/osteotomy/data/plan-repository";
import type { OsteotomyPlan } from "../../src/features/osteotomy/domain/osteotomy-plan";

export interface SeedRecords {
  cases?: Case[];
  images?: CaseImage[];
  measurements?: Measurement[];
  annotations?: Annotation[];
  plans?: OsteotomyPlan[];
  findings?: Findings[];
  followUps?: FollowUp[];
}

export async function insertRecords(executor: SqlExecutor, records: SeedRecords): Promise<void> {
  for (const caseRecord of records.cases ?? []) await upsertCase(executor, caseRecord);
  for (const image of records.images ?? []) await upsertImage(executor, image);
  for (const measurement of records.measurements ?? []) await upsertMeasurement(executor, measurement);
  for (const annotation of records.annotations ?? []) await upsertAnnotation(executor, annotation);
  for (const plan of records.plans ?? []) await upsertPlan(executor, plan);
  for (const findings of records.findings ?? []) await upsertFindings(executor, findings);
  for (const followUp of records.followUps ?? []) await upsertFollowUp(executor, followUp);
}
