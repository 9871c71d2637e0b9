import { useMemo } from "react";
import type { CaseImage } from "../../images/domain/case-image";
import type { ValueContext } from "../../measurement/domain/format-value";
import type { Measurement } from "../../measurement/domain/measurement";
import { reviewDrafts } from "../../measurement/domain/review-drafts";
import { useValueContext } from "../../measurement/hooks/use-value-context";
import type { Drafts } from "../domain/draft-edits";
import { listActiveMeasurements } from "../domain/snapshot";
import { useImageRecords, useWorkspaceState } from "./use-workspace";

interface LiveMeasurements {
  /** The drafts with their current values, or else the selected stored measurements. */
  activeMeasurements: readonly Measurement[];
  /** The input of findings: the other stored measurements, then the active ones. */
  relatedMeasurements: readonly Measurement[];
  context: ValueContext;
}

/** The canvas and the panel share one computation per move. */
const computedDrafts = new WeakMap<Drafts, { image: CaseImage; measurements: Drafts }>();

function computeDraftValues(drafts: Drafts, image: CaseImage): Drafts {
  const cachedEntry = computedDrafts.get(drafts);
  if (cachedEntry?.image === image) return cachedEntry.measurements;
  const { measurements } = reviewDrafts(drafts, image);
  computedDrafts.set(drafts, { image, measurements });
  return measurements;
}

/** Renders the caller on every frame of a drag, so only the canvas and the values use it. */
export function useLiveMeasurements(): LiveMeasurements {
  const { image, caseRecord, measurements } = useImageRecords();
  const drafts = useWorkspaceState((state) => state.history.present.drafts);
  const selectedId = useWorkspaceState((state) => state.history.present.selectedId);

  const activeMeasurements = useMemo(
    () => listActiveMeasurements({ drafts: computeDraftValues(drafts, image), selectedId }, measurements),
    [drafts, image, selectedId, measurements],
  );
  // A range or a finding that depends on a stored value would reveal that value during practice.
  const isPractice = activeMeasurements.some(({ role }) => role === "practice");
  const otherMeasurements = isPractice
    ? []
    : measurements.filter(({ id }) => !activeMeasurements.some((active) => active.id === id));
  const relatedMeasurements = [...otherMeasurements, ...activeMeasurements];
  const context = useValueContext({ image, age: caseRecord.age, measurements: relatedMeasurements });
  return { activeMeasurements, relatedMeasurements, context };
}
