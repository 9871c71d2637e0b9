import type { Measurement } from "../../measurement/domain/measurement";
import { listPlacedPoints } from "../../measurement/domain/placement";
import { getTool } from "../../measurement/domain/tool-registry";
import { copySharedPoints, type Drafts } from "./draft-edits";

interface ReusablePoints {
  source: Measurement;
  pointCount: number;
}

/** A landmark key names the same anatomy only within one view and side. One image can hold two views. */
function hasSameAnatomy(draft: Measurement, source: Measurement): boolean {
  const { view } = getTool(draft.tool);
  return view !== "any" && getTool(source.tool).view === view && source.side === draft.side;
}

/**
 * Returns the user's own measurement of another tool that has most of the landmarks of an empty draft.
 * The newest one wins a tie. A guided pass and a practice attempt get none.
 */
export function findReusablePoints(
  drafts: Drafts,
  measurements: readonly Measurement[],
): ReusablePoints | undefined {
  const [draft] = drafts;
  if (drafts.length > 1 || draft?.role !== "own" || draft.points.length > 0) return undefined;
  const candidates = measurements
    .filter((source) => source.role === "own" && source.tool !== draft.tool && hasSameAnatomy(draft, source))
    .map((source) => ({ source, pointCount: listPlacedPoints(copySharedPoints(drafts, source)).length }));
  const maxPointCount = Math.max(1, ...candidates.map(({ pointCount }) => pointCount));
  return candidates.filter(({ pointCount }) => pointCount === maxPointCount).at(-1);
}
