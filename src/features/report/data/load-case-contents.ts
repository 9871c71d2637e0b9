import type { SqlExecutor } from "../../../core/database/sql";
import { listCaseAnnotations } from "../../annotation/data/annotation-repository";
import { getCase } from "../../cases/data/case-repository";
import { findFindings } from "../../cases/data/findings-repository";
import { listCaseFollowUps } from "../../follow-ups/data/follow-up-repository";
import { listCaseImages } from "../../images/data/image-repository";
import { listCaseMeasurements } from "../../measurement/data/measurement-repository";
import { listCasePlans } from "../../osteotomy/data/plan-repository";
import type { CaseContents } from "../domain/case-contents";

export async function loadCaseContents(executor: SqlExecutor, caseId: string): Promise<CaseContents> {
  // Queued together, so that no transaction commits between these reads.
  const [caseRecord, findings, images, measurements, annotations, plans, followUps] = await Promise.all([
    getCase(executor, caseId),
    findFindings(executor, caseId),
    listCaseImages(executor, caseId),
    listCaseMeasurements(executor, caseId),
    listCaseAnnotations(executor, caseId),
    listCasePlans(executor, caseId),
    listCaseFollowUps(executor, caseId),
  ]);
  return { caseRecord, findings, images, measurements, annotations, plans, followUps };
}
