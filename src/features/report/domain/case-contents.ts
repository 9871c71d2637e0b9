import type { Annotation } from "../../annotation/domain/annotation";
import type { Case } from "../../cases/domain/case";
import type { Findings } from "../../cases/domain/findings";
import type { FollowUp } from "../../follow-ups/domain/follow-up";
import type { CaseImage } from "../../images/domain/case-image";
import type { Measurement } from "../../measurement/domain/measurement";
import type { OsteotomyPlan } from "../../osteotomy/domain/osteotomy-plan";

/** A case with every record under it. */
export interface CaseContents {
  caseRecord: Case;
  findings: Findings | null;
  images: CaseImage[];
  measurements: Measurement[];
  annotations: Annotation[];
  plans: OsteotomyPlan[];
  followUps: FollowUp[];
}
