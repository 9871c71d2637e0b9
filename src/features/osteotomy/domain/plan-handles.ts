import { rotatePoint } from "../../../core/geometry/angle";
import { computeLineFraction, createLine } from "../../../core/geometry/line";
import type { Point } from "../../../core/geometry/point";
import { overlayColors } from "../../../theme/tokens";
import { findPoint, getNextKey, movePoint, placeNextPoint, selectPoint } from "../../canvas/domain/placement";
import type { Handle } from "../../canvas/domain/scene";
import { setTarget } from "./draft-edits";
import type { Limb } from "./limb";
import type { Procedure } from "./osteotomy-plan";
import {
  CUT_LANDMARKS,
  getDraftProcedure,
  getPointKey,
  listBones,
  type CutLandmark,
  type PlanDraft,
} from "./plan-draft";
import type { PlanSolution } from "./plan-osteotomy";
import type { PlanView } from "./plan-shapes";
import type { Bone } from "./procedure";
import { getTargetPoint } from "./solve-rotation";
import { normalizeTargetValue } from "./target-rules";

export const TARGET_HANDLE_KEY = "target";

/** In a double level the plain keys belong to the tibial cut. */
export const FEMORAL_HANDLE_KEYS = { hinge: "femoralHinge", cutEnd: "femoralCutEnd" };

/** One point that the user places. */
export interface CutStep {
  bone: Bone;
  procedure: Procedure;
  landmark: CutLandmark;
  pointKey: string;
  handleKey: string;
}

/** What the canvas shows. Without a solution it shows the uncorrected image in either view. */
export interface PlanDisplay {
  limb: Limb;
  solution: PlanSolution | null;
  view: PlanView;
}

/** In tap order. */
export function listCutSteps(draft: PlanDraft): CutStep[] {
  return listBones(draft.level).flatMap((bone) => {
    const procedure = getDraftProcedure(draft, bone);
    const isFirstOfTwo = draft.level === "both" && bone === "femur";
    return CUT_LANDMARKS.map((landmark) => ({
      bone,
      procedure,
      landmark,
      pointKey: getPointKey(procedure, landmark),
      handleKey: isFirstOfTwo ? FEMORAL_HANDLE_KEYS[landmark] : landmark,
    }));
  });
}

function listPointKeys(draft: PlanDraft): string[] {
  return listCutSteps(draft).map((step) => step.pointKey);
}

export function findNextStep(draft: PlanDraft): CutStep | null {
  const nextKey = getNextKey(draft.placement, listPointKeys(draft));
  return listCutSteps(draft).find((step) => step.pointKey === nextKey) ?? null;
}

export function placeCutPoint(draft: PlanDraft, position: Point): PlanDraft {
  return { ...draft, placement: placeNextPoint(draft.placement, listPointKeys(draft), position) };
}

function getVisibleLimb({ limb, solution, view }: PlanDisplay): Limb {
  return solution?.[view].limb ?? limb;
}

/** Maps a point of `bone` from the uncorrected image to the display (`direction` 1) or back (−1). */
function mapCutPoint(point: Point, bone: Bone, { solution, view }: PlanDisplay, direction: 1 | -1): Point {
  const [femoralCut, tibialCut] = solution?.cuts ?? [];
  if (view === "before" || bone === "femur" || !femoralCut || !tibialCut) return point;
  return rotatePoint(point, femoralCut.hinge, direction * femoralCut.rotationDeg);
}

/** Returns where the planned weight-bearing line crosses the plateau, or null while that is unknown. */
function findTargetPercent(draft: PlanDraft, solution: PlanSolution | null): number | null {
  return draft.targetMode === "pct" ? draft.targetValue : (solution?.values.postWeightBearingLine ?? null);
}

export function buildHandles(draft: PlanDraft, display: PlanDisplay): Handle[] {
  const cutHandles = listCutSteps(draft).flatMap(({ pointKey, handleKey, bone }) => {
    const point = findPoint(draft.placement, pointKey);
    return point
      ? [{ key: handleKey, position: mapCutPoint(point, bone, display, 1), color: overlayColors.cut }]
      : [];
  });
  const percent = findTargetPercent(draft, display.solution);
  if (percent === null) return cutHandles;
  const position = getTargetPoint(getVisibleLimb(display), percent);
  return [...cutHandles, { key: TARGET_HANDLE_KEY, position, color: overlayColors.femur }];
}

function findHandleStep(draft: PlanDraft, handleKey: string | null): CutStep | undefined {
  return listCutSteps(draft).find((step) => step.handleKey === handleKey);
}

export function selectHandle(draft: PlanDraft, handleKey: string | null): PlanDraft {
  const pointKey = findHandleStep(draft, handleKey)?.pointKey ?? handleKey;
  return { ...draft, placement: selectPoint(draft.placement, pointKey) };
}

export function getSelectedHandleKey(draft: PlanDraft): string | null {
  const { selectedKey } = draft.placement;
  if (selectedKey === TARGET_HANDLE_KEY) return selectedKey;
  return listCutSteps(draft).find((step) => step.pointKey === selectedKey)?.handleKey ?? null;
}

/** Moves a cut point to `position`, or the target to the nearest point of the plateau. */
export function moveHandle(
  draft: PlanDraft,
  handleKey: string,
  position: Point,
  display: PlanDisplay,
): PlanDraft {
  const step = findHandleStep(draft, handleKey);
  if (step) {
    const point = mapCutPoint(position, step.bone, display, -1);
    return { ...draft, placement: movePoint(draft.placement, step.pointKey, point) };
  }
  const { plateauMedial, plateauLateral } = getVisibleLimb(display);
  const fraction = computeLineFraction(position, createLine(plateauMedial, plateauLateral));
  return setTarget(selectHandle(draft, handleKey), "pct", normalizeTargetValue("pct", 100 * fraction));
}
