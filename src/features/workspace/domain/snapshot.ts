import type { Annotation } from "../../annotation/domain/annotation";
import type { Measurement } from "../../measurement/domain/measurement";
import type { DraftEdit, Drafts } from "./draft-edits";
import { listGroupMembers } from "./image-records";
import { isEqualJson } from "./table-patch";

/** One entry of the undo history. */
export interface Snapshot extends DraftEdit {
  /** The selected stored measurement. */
  selectedId: string | null;
  annotations: readonly Annotation[];
  /** Identifies the last write to the stored measurements that this snapshot includes. */
  revision: number;
}

export const NO_DRAFT: DraftEdit = { drafts: [], selectedPointKey: null };

/** Returns the measurements that have handles: the drafts, or else the selected measurement with its group. */
export function listActiveMeasurements(
  { drafts, selectedId }: Pick<Snapshot, "drafts" | "selectedId">,
  measurements: readonly Measurement[],
): Drafts {
  if (drafts.length > 0) return drafts;
  const selectedMeasurement = measurements.find(({ id }) => id === selectedId);
  return selectedMeasurement ? listGroupMembers(measurements, selectedMeasurement) : drafts;
}

/** Whether discarding `drafts` would lose a placed point or a change to a stored measurement. */
export function hasUnsavedChanges(drafts: Drafts, measurements: readonly Measurement[]): boolean {
  return drafts.some((draft) => {
    const storedMeasurement = measurements.find(({ id }) => id === draft.id);
    return storedMeasurement
      ? !isEqualJson(getGeometry(draft), getGeometry(storedMeasurement))
      : draft.points.length > 0;
  });
}

function getGeometry({ points, side, anteriorDirection, options }: Measurement): unknown {
  return [points.map(({ key, x, y }) => [key, x, y]), side, anteriorDirection, options];
}
