import { useMemo } from "react";
import type { ValueContext } from "../../measurement/domain/format-value";
import type { Measurement } from "../../measurement/domain/measurement";
import { reviewDrafts } from "../../measurement/domain/review-drafts";
import { useValueContext } from "../../measurement/hooks/use-value-context";
import { listActiveMeasurements } from "../domain/snapshot";
import { useImageRecords, useWorkspaceState } from "./use-workspace";

interface LiveMeasurements {
  /** The drafts with their current values, or else the selected stored measurements. */
  activeMeasurements: readonly Measurement[];
  /** The input of findings: the other stored measurements, then the active ones. */
  relatedMeasurements: readonly Measurement[];
  context: ValueContext;
}

/** Renders the caller on every frame of a drag, so only the canvas and the values use it. */
export function useLiveMeasurements(): LiveMeasurements {
  const { image, caseRecord, measurements } = useImageRecords();
  const drafts = useWorkspaceState((state) => state.history.present.drafts);
  const selectedId = useWorkspaceState((state) => state.history.present.selectedId);

  const activeMeasurements = useMemo(
    () =>
      listActiveMeasurements({ drafts: reviewDrafts(drafts, image).measurements, selectedId }, measurements),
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
