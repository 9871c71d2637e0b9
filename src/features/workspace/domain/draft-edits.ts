import type { Point } from "../../../core/geometry/point";
import type { Rect } from "../../../core/geometry/rect";
import {
  createPlacement,
  getNextKey,
  movePoint,
  placeNextPoint,
  removePoint,
  type Placement,
} from "../../canvas/domain/placement";
import type { Handle } from "../../canvas/domain/scene";
import { GUIDED_PASS_KEYS, GUIDED_PASSES, type GuidedPassKey } from "../../measurement/domain/guided-passes";
import { hasSide } from "../../measurement/domain/draft";
import { isHeadLandmark } from "../../measurement/domain/landmarks";
import type { Measurement } from "../../measurement/domain/measurement";
import { getLandmarkColor } from "../../measurement/domain/measurement-shapes";
import {
  listPlacedPoints,
  listSteps,
  setPlacedPoints,
  type PlacementStep,
} from "../../measurement/domain/placement";
import { getTool } from "../../measurement/domain/tool-registry";

/** The draft of one tool, or the drafts of a guided pass. */
export type Drafts = readonly Measurement[];

export interface DraftEdit {
  drafts: Drafts;
  selectedPointKey: string | null;
}

function listStepKeys(drafts: Drafts): string[] {
  return listSteps(drafts).map((step) => step.key);
}

function editPlacement(drafts: Drafts, updatePlacement: (placement: Placement) => Placement): DraftEdit {
  const { points, selectedKey } = updatePlacement(createPlacement(listPlacedPoints(drafts)));
  return { drafts: setPlacedPoints(drafts, points), selectedPointKey: selectedKey };
}

export function placeDraftPoint(drafts: Drafts, position: Point): DraftEdit {
  return editPlacement(drafts, (placement) => placeNextPoint(placement, listStepKeys(drafts), position));
}

export function moveDraftPoint(drafts: Drafts, key: string, position: Point): DraftEdit {
  return editPlacement(drafts, (placement) => movePoint(placement, key, position));
}

export function removeDraftPoint(drafts: Drafts, key: string): DraftEdit {
  return editPlacement(drafts, (placement) => removePoint(placement, key));
}

export function findNextStep(drafts: Drafts): PlacementStep | undefined {
  const nextKey = getNextKey(createPlacement(listPlacedPoints(drafts)), listStepKeys(drafts));
  return listSteps(drafts).find((step) => step.key === nextKey);
}

/** Returns the draft whose next point belongs to a femoral head. */
export function findHeadDraft(drafts: Drafts): Measurement | undefined {
  const step = findMissingOrientation(drafts) ? undefined : findNextStep(drafts);
  return step && isHeadLandmark(step.landmark) ? drafts[step.draftIndex] : undefined;
}

/** Returns the tool's latest focus region up to the next step, and the number of points that define it. */
export function findFocusRegion(drafts: Drafts): { region: Rect; pointCount: number } | null {
  const [draft] = drafts;
  const getFocusRegion = draft && getTool(draft.tool).getFocusRegion;
  if (!getFocusRegion) return null;
  const points = listPlacedPoints(drafts);
  const nextStep = findNextStep(drafts);
  const leadingCount = nextStep ? listStepKeys(drafts).indexOf(nextStep.key) : points.length;
  for (let pointCount = leadingCount; pointCount > 0; pointCount -= 1) {
    const partialDrafts = setPlacedPoints(drafts, points.slice(0, pointCount));
    const region = getFocusRegion(partialDrafts.flatMap((partialDraft) => partialDraft.points));
    if (region) return { region, pointCount };
  }
  return null;
}

export function buildHandles(drafts: Drafts): Handle[] {
  const points = listPlacedPoints(drafts);
  return listSteps(drafts).flatMap(({ key, tool, landmark }) => {
    const position = points.find((point) => point.key === key);
    return position ? [{ key, position, color: getLandmarkColor(tool, landmark) }] : [];
  });
}

export function findGuidedPass([draft]: Drafts): GuidedPassKey | undefined {
  if (!draft?.groupId) return undefined;
  return GUIDED_PASS_KEYS.find((key) => GUIDED_PASSES[key].tools.includes(draft.tool));
}

/** Returns what the user must state before the first point, because the guide drawing is mirrored by it. */
export function findMissingOrientation([draft]: Drafts): "side" | "anteriorDirection" | null {
  if (draft === undefined || draft.points.length > 0) return null;
  const tool = getTool(draft.tool);
  if (hasSide(tool) && draft.side === null) return "side";
  return tool.needs === "anteriorDirection" && draft.anteriorDirection === null ? "anteriorDirection" : null;
}

/** Gives `drafts` the side and options of `source`, and those of its points that they also ask for. */
export function copySharedPoints(drafts: Drafts, { points, side, options }: Measurement): Drafts {
  return setPlacedPoints(
    drafts.map((draft) => ({ ...draft, side, options })),
    points,
  );
}

/** Inserts `draft` after the last draft of the same tool. */
export function insertRepeatedDraft(drafts: Drafts, draft: Measurement): Drafts {
  const index = drafts.map(({ tool }) => tool).lastIndexOf(draft.tool) + 1;
  return [...drafts.slice(0, index), draft, ...drafts.slice(index)];
}

/** Returns a draft without points that repeats `reference`. It keeps what defines the task: side and levels. */
export function createAttemptDraft(reference: Measurement, id: string): Measurement {
  const { areCornersConfirmed, usesSupplement, ...options } = reference.options;
  return {
    ...reference,
    id,
    points: [],
    values: {},
    options,
    groupId: null,
    role: "practice",
    referenceId: reference.id,
    referenceValues: null,
    isHidden: false,
    note: null,
  };
}
