import type { Rect } from "../../../core/geometry/rect";
import { overlayColors } from "../../../theme/tokens";
import type { Handle } from "../../canvas/domain/scene";
import type { Shape } from "../../canvas/domain/shape";
import { formatQuantity } from "../../measurement/domain/format-value";
import type { Cut } from "./cut";
import { getValgusSign, type MeasuredLimb } from "./limb";
import type { DescriptionContext } from "./plan-description";
import { findDraftCut, getDraftProcedure, listBones, type Level, type PlanDraft } from "./plan-draft";
import { FEMORAL_HANDLE_KEYS, findNextStep, listCutSteps, TARGET_HANDLE_KEY } from "./plan-handles";
import { buildLimbShapes, getKneeRegion } from "./plan-shapes";
import type { Bone, Cortex } from "./procedure";
import { solveWeightBearingLine } from "./solve-rotation";
import { computeZoneRadius, getUsualCortex, getUsualCut } from "./usual-zones";

const ZONE_FILL_OPACITIES = { next: 0.3, other: 0.1 };

/** Returns the change of HKA that the target needs, positive toward valgus, before any hinge is known. */
function estimateHkaChange(
  { targetMode, targetValue }: PlanDraft,
  { limb, alignment }: MeasuredLimb,
): number {
  if (targetMode === "hka") return targetValue - alignment.hka;
  if (targetMode !== "pct") return -alignment.hka;
  return getValgusSign(limb) * (solveWeightBearingLine(limb, "tibia", limb.kneeCenter, targetValue) ?? 0);
}

/** Returns the cortex on which the cut in `bone` must enter for its procedure to reach the target. */
export function getExpectedCortex(draft: PlanDraft, source: MeasuredLimb, bone: Bone): Cortex {
  const femoralChange = draft.level === "both" ? source.alignment.ldfa - draft.targetLdfa : 0;
  const isFirstOfTwo = draft.level === "both" && bone === "femur";
  const hkaChange = isFirstOfTwo ? femoralChange : estimateHkaChange(draft, source) - femoralChange;
  return getUsualCortex(getDraftProcedure(draft, bone), hkaChange >= 0);
}

function getExpectedCut(draft: PlanDraft, source: MeasuredLimb, bone: Bone): Cut {
  return getUsualCut(source.limb, getDraftProcedure(draft, bone), getExpectedCortex(draft, source, bone));
}

/** Returns the bone whose cut is being placed or, once every point is placed, the plan's level. */
export function getFocusedLevel(draft: PlanDraft): Level {
  return findNextStep(draft)?.bone ?? draft.level;
}

/** Returns the region that holds the joint line and the usual zones of the focused level. */
export function getEditorRegion(draft: PlanDraft, source: MeasuredLimb): Rect {
  const cuts = listBones(getFocusedLevel(draft)).map((bone) => getExpectedCut(draft, source, bone));
  return getKneeRegion(
    source.limb,
    cuts.flatMap((cut) => [cut.hinge, cut.cutEnd]),
  );
}

/** What the canvas shows while `draft` has no solution: the limb, the usual zones and the cuts so far. */
export function buildGuideShapes(draft: PlanDraft, source: MeasuredLimb): Shape[] {
  const color = overlayColors.cut;
  const nextKey = findNextStep(draft)?.pointKey;
  const zones = listCutSteps(draft).map(({ bone, landmark, pointKey }): Shape => ({
    kind: "circle",
    center: getExpectedCut(draft, source, bone)[landmark],
    radius: computeZoneRadius(source.limb),
    fillOpacity: pointKey === nextKey ? ZONE_FILL_OPACITIES.next : ZONE_FILL_OPACITIES.other,
    isDashed: pointKey !== nextKey,
    width: pointKey === nextKey ? 2 : 1,
    color,
  }));
  const cutLines = listBones(draft.level).flatMap((bone): Shape[] => {
    const cut = findDraftCut(draft, bone);
    return cut ? [{ kind: "line", start: cut.hinge, end: cut.cutEnd, color }] : [];
  });
  return [...buildLimbShapes(source.limb), ...zones, ...cutLines];
}

/** Names the hinges, and gives the target's position on the plateau. */
export function buildHandleLabels(
  handles: readonly Handle[],
  targetPercent: number,
  context: DescriptionContext,
): Shape[] {
  const { i18n } = context;
  const hingeText = i18n.t("osteotomy:labels.hinge");
  const texts: Record<string, string> = {
    hinge: hingeText,
    [FEMORAL_HANDLE_KEYS.hinge]: hingeText,
    [TARGET_HANDLE_KEY]: i18n.t("osteotomy:labels.target", {
      value: formatQuantity(targetPercent, "pct", context),
    }),
  };
  return handles.flatMap(({ key, position }): Shape[] => {
    const text = texts[key];
    return text === undefined
      ? []
      : [{ kind: "label", anchor: position, text, color: overlayColors.reference }];
  });
}
