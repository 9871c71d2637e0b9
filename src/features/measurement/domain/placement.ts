import { isHeadLandmark, listHeadCircles, listRequiredLandmarks, listRimKeys } from "./landmarks";
import type { AnteriorDirection, LandmarkPoint, Measurement, MeasurementOptions, Side } from "./measurement";
import type { LandmarkKey, LandmarkPair } from "./tool-definition";
import type { ToolKey } from "./tool-keys";
import { getTool } from "./tool-registry";

/** One point that the user places. */
export interface PlacementStep {
  /** Unique among the steps of a list of drafts. For a single tool it equals `pointKey`. */
  key: string;
  /** The key under which the measurement stores the point. */
  pointKey: string;
  tool: ToolKey;
  landmark: LandmarkKey;
  /** 1 to 3 when the point is on the rim of the head whose center is `landmark`. */
  rimPointNumber?: number;
  /** The index of the first draft that uses the point. */
  draftIndex: number;
}

/** An answer to a question or a changed option. */
export interface DraftChange {
  /** The draft to change; every draft when omitted. */
  draftId?: string;
  side?: Side;
  anteriorDirection?: AnteriorDirection;
  options?: MeasurementOptions;
  /** Landmarks that exchange their positions. */
  swaps?: readonly LandmarkPair[];
}

function listDraftSteps(
  { tool, options }: Measurement,
  draftIndex: number,
  drafts: readonly Measurement[],
): PlacementStep[] {
  // Different tools share a landmark. A repeated tool, such as a second curve, has its own.
  const repeatCount = drafts.slice(0, draftIndex).filter((draft) => draft.tool === tool).length;
  const suffix = repeatCount === 0 ? "" : `-${repeatCount + 1}`;
  return listRequiredLandmarks(getTool(tool), options).flatMap((landmark) => {
    const createStep = (pointKey: string): PlacementStep => ({
      key: pointKey + suffix,
      pointKey,
      tool,
      landmark,
      draftIndex,
    });
    if (!options.usesHeadCircle || !isHeadLandmark(landmark)) return [createStep(landmark)];
    return listRimKeys(landmark).map((rimKey, index) => ({
      ...createStep(rimKey),
      rimPointNumber: index + 1,
    }));
  });
}

/** Returns the steps of one tool, or of the drafts of a guided pass, in tap order. */
export function listSteps(drafts: readonly Measurement[]): PlacementStep[] {
  const steps = drafts.flatMap(listDraftSteps);
  return steps.filter((step, index) => steps.findIndex(({ key }) => key === step.key) === index);
}

/** Returns the points that the user has placed, keyed by step. */
export function listPlacedPoints(drafts: readonly Measurement[]): LandmarkPoint[] {
  return listSteps(drafts).flatMap(({ key, pointKey, draftIndex }) => {
    const point = drafts[draftIndex]?.points.find((candidate) => candidate.key === pointKey);
    return point ? [{ ...point, key }] : [];
  });
}

/** Distributes `placedPoints`, keyed by step, to the drafts, and derives the centers of fitted heads. */
export function setPlacedPoints(
  drafts: readonly Measurement[],
  placedPoints: readonly LandmarkPoint[],
): Measurement[] {
  return drafts.map((draft, draftIndex) => {
    const points = listDraftSteps(draft, draftIndex, drafts).flatMap(({ key, pointKey }) => {
      const point = placedPoints.find((candidate) => candidate.key === key);
      return point ? [{ key: pointKey, x: point.x, y: point.y }] : [];
    });
    const centers = listHeadCircles(points).flatMap(({ landmark, circle }) =>
      circle ? [{ key: landmark, ...circle.center }] : [],
    );
    return { ...draft, points: [...points, ...centers] };
  });
}

function getSwappedKey(key: string, swaps: readonly LandmarkPair[]): string {
  for (const [first, second] of swaps) {
    if (key === first) return second;
    if (key === second) return first;
  }
  return key;
}

/** Points that the changed options no longer ask for are removed. */
export function applyDraftChange(
  drafts: readonly Measurement[],
  { draftId, options, swaps = [], ...fields }: DraftChange,
): Measurement[] {
  const changedDrafts = drafts.map((draft) =>
    draftId === undefined || draft.id === draftId
      ? { ...draft, ...fields, options: { ...draft.options, ...options } }
      : draft,
  );
  const points = listPlacedPoints(changedDrafts).map((point) => ({
    ...point,
    key: getSwappedKey(point.key, swaps),
  }));
  return setPlacedPoints(changedDrafts, points);
}
