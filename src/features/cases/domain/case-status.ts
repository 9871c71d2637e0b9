import { CASE_STATUSES, type CaseStatus } from "./case";

/** The records that move a case's status. */
export interface CaseProgress {
  hasProcedureDate: boolean;
  hasFollowUp: boolean;
}

export const REOPENED_STATUS: CaseStatus = "followUp";

function getProgressStatus({ hasProcedureDate, hasFollowUp }: CaseProgress): CaseStatus {
  if (!hasProcedureDate) return "planning";
  return hasFollowUp ? "followUp" : "operated";
}

function isEarlierStatus(status: CaseStatus, otherStatus: CaseStatus): boolean {
  return CASE_STATUSES.indexOf(status) < CASE_STATUSES.indexOf(otherStatus);
}

/**
 * Returns the status after findings or follow-ups change from `before` to `after`.
 * A reopened case can be ahead of its records, so only a removal moves a status back.
 */
export function getNextStatus(status: CaseStatus, before: CaseProgress, after: CaseProgress): CaseStatus {
  if (status === "closed") return status;
  const progressStatus = getProgressStatus(after);
  const isRemoval = isEarlierStatus(progressStatus, getProgressStatus(before));
  return isRemoval || isEarlierStatus(status, progressStatus) ? progressStatus : status;
}
