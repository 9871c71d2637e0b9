import { listResults } from "../../measurement/domain/newest-value";
import type { CaseContents } from "../../report/domain/case-contents";

export type NextStep = "addImage" | "measure" | "plan" | "recordOperation" | "recordFollowUp";

/** Returns null for a closed case. */
export function getNextStep({ caseRecord, images, measurements, plans }: CaseContents): NextStep | null {
  if (caseRecord.status === "closed") return null;
  if (caseRecord.status !== "planning") return "recordFollowUp";
  if (images.length === 0) return "addImage";
  const results = listResults(measurements);
  if (results.length === 0) return "measure";
  const hasLimbAxis = results.some(({ values }) => "hka" in values);
  return hasLimbAxis && plans.length === 0 ? "plan" : "recordOperation";
}
