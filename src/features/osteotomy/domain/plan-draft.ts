import * as z from "zod";
import { createPlacement, findPoint, placementSchema } from "../../canvas/domain/placement";
import type { LandmarkPoint } from "../../measurement/domain/measurement";
import type { Cut } from "./cut";
import type { OsteotomyPlan, Procedure } from "./osteotomy-plan";
import { TARGET_MODES, type PlanParameters } from "./plan-osteotomy";
import { getBone, getProcedure, getWedgeType, WEDGE_TYPES, type Bone } from "./procedure";
import { SEGMENT_WIDTH_RATIO } from "./segment-layers";
import { TARGET_RULES } from "./target-rules";

export const LEVELS = ["tibia", "femur", "both"] as const;
export const CUT_LANDMARKS = ["hinge", "cutEnd"] as const;

export const planDraftSchema = z.object({
  level: z.enum(LEVELS),
  wedgeTypes: z.object({ femur: z.enum(WEDGE_TYPES), tibia: z.enum(WEDGE_TYPES) }),
  /** Holds the points of every procedure tried, so that returning to a procedure restores its cut. */
  placement: placementSchema,
  targetMode: z.enum(TARGET_MODES),
  targetValue: z.number(),
  targetLdfa: z.number(),
  segmentWidthRatio: z.number(),
});

/** A plan that is being edited. */
export type PlanDraft = z.infer<typeof planDraftSchema>;
export type Level = PlanDraft["level"];
export type CutLandmark = (typeof CUT_LANDMARKS)[number];

export const INITIAL_DRAFT: PlanDraft = {
  level: "tibia",
  wedgeTypes: { femur: "closing", tibia: "opening" },
  placement: createPlacement(),
  targetMode: "pct",
  targetValue: TARGET_RULES.pct.initial,
  targetLdfa: TARGET_RULES.ldfa.initial,
  segmentWidthRatio: SEGMENT_WIDTH_RATIO.initial,
};

export function getPointKey(procedure: Procedure, landmark: CutLandmark): string {
  return `${procedure}.${landmark}`;
}

export function listCutPoints(cut: Cut): LandmarkPoint[] {
  return CUT_LANDMARKS.map((landmark) => ({ key: getPointKey(cut.procedure, landmark), ...cut[landmark] }));
}

/** From proximal to distal. */
export function listBones(level: Level): Bone[] {
  return level === "both" ? ["femur", "tibia"] : [level];
}

export function getDraftProcedure(draft: PlanDraft, bone: Bone): Procedure {
  return getProcedure(bone, draft.wedgeTypes[bone]);
}

/** Returns null until both points of the cut in `bone` are placed. */
export function findDraftCut(draft: PlanDraft, bone: Bone): Cut | null {
  const procedure = getDraftProcedure(draft, bone);
  const hinge = findPoint(draft.placement, getPointKey(procedure, "hinge"));
  const cutEnd = findPoint(draft.placement, getPointKey(procedure, "cutEnd"));
  if (!hinge || !cutEnd) return null;
  return { procedure, hinge: { x: hinge.x, y: hinge.y }, cutEnd: { x: cutEnd.x, y: cutEnd.y } };
}

/** Returns null while a point remains to be placed. */
export function getDraftParameters(draft: PlanDraft): PlanParameters | null {
  const { level, targetMode, targetValue, targetLdfa } = draft;
  const cut = findDraftCut(draft, level === "both" ? "tibia" : level);
  if (cut === null) return null;
  if (level !== "both") return { ...cut, targetMode, targetValue };
  const femoralCut = findDraftCut(draft, "femur");
  return femoralCut && { ...cut, targetMode, targetValue, femoralLevel: { ...femoralCut, targetLdfa } };
}

function getEnteredTarget(plan: OsteotomyPlan): Pick<PlanDraft, "targetMode" | "targetValue"> {
  const { whatIfMode } = plan.options;
  if (whatIfMode === "angle") return { targetMode: whatIfMode, targetValue: plan.correctionDeg };
  if (whatIfMode === "wedge" && plan.wedgeMm !== null)
    return { targetMode: whatIfMode, targetValue: plan.wedgeMm };
  return { targetMode: plan.targetMode, targetValue: plan.targetValue };
}

export function createDraftFromPlan(plan: OsteotomyPlan | null): PlanDraft {
  if (plan === null) return INITIAL_DRAFT;
  const cuts: Cut[] = plan.femoralLevel ? [plan.femoralLevel, plan] : [plan];
  const wedgeTypes = { ...INITIAL_DRAFT.wedgeTypes };
  for (const { procedure } of cuts) wedgeTypes[getBone(procedure)] = getWedgeType(procedure);
  return {
    level: plan.femoralLevel ? "both" : getBone(plan.procedure),
    wedgeTypes,
    placement: createPlacement(cuts.flatMap(listCutPoints)),
    ...getEnteredTarget(plan),
    targetLdfa: plan.femoralLevel?.targetLdfa ?? INITIAL_DRAFT.targetLdfa,
    segmentWidthRatio: plan.options.segmentWidthRatio ?? INITIAL_DRAFT.segmentWidthRatio,
  };
}

/** A selection, or a choice of procedure without a point, is not work that could be lost. */
export function hasUnsavedChanges(draft: PlanDraft, savedDraft: PlanDraft): boolean {
  const serializeDraft = (content: PlanDraft): string =>
    JSON.stringify({ ...content, placement: content.placement.points });
  return draft.placement.points.length > 0 && serializeDraft(draft) !== serializeDraft(savedDraft);
}
