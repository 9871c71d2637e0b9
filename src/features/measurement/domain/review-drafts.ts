import { inferAnteriorDirection } from "./anterior-direction";
import { recomputeMeasurement, type ImageGeometry } from "./compute-measurement";
import { findDraftIssue, type DraftIssue } from "./draft-issues";
import type { Measurement } from "./measurement";
import { listPlacedPoints, listSteps } from "./placement";
import { getTool } from "./tool-registry";

export interface DraftReview {
  /** The drafts with the values that may be shown so far. These are the records to save. */
  measurements: Measurement[];
  issue: DraftIssue | null;
  canSave: boolean;
}

/** Until these are resolved, a value would be wrong rather than merely unconfirmed. */
const VALUE_HIDING_ISSUES: readonly DraftIssue["key"][] = [
  "unknownSuperior",
  "contradictoryPairs",
  "opposedEndplates",
];

/** In a guided pass the S1 corners show which way the patient faces, so the user is not asked. */
function applyPassDirection(
  draft: Measurement,
  drafts: readonly Measurement[],
  image: ImageGeometry,
): Measurement {
  if (getTool(draft.tool).needs !== "anteriorDirection") return draft;
  const [anteriorDirection] = drafts.flatMap((passDraft) => inferAnteriorDirection(passDraft, image) ?? []);
  return anteriorDirection ? { ...draft, anteriorDirection } : draft;
}

/** Computes and checks the draft of one tool, or the drafts of a guided pass. */
export function reviewDrafts(drafts: readonly Measurement[], image: ImageGeometry): DraftReview {
  const reviews = drafts.map((draft) => {
    const measurement = recomputeMeasurement(applyPassDirection(draft, drafts, image), image);
    const issue = findDraftIssue(measurement, image);
    const hidesValues = issue !== null && VALUE_HIDING_ISSUES.includes(issue.key);
    return { measurement: hidesValues ? { ...measurement, values: {} } : measurement, issue };
  });
  const issue = reviews.find((review) => review.issue !== null)?.issue ?? null;
  const isComplete = listPlacedPoints(drafts).length === listSteps(drafts).length;
  return {
    measurements: reviews.map(({ measurement }) => measurement),
    issue,
    canSave: isComplete && issue === null,
  };
}
