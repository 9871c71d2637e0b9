import { createPlacement, removePoint } from "../../canvas/domain/placement";
import type { Cut } from "./cut";
import {
  CUT_LANDMARKS,
  findDraftCut,
  getDraftProcedure,
  getPointKey,
  INITIAL_DRAFT,
  listBones,
  listCutPoints,
  type Level,
  type PlanDraft,
} from "./plan-draft";
import type { PlanResult, TargetMode } from "./plan-osteotomy";
import { getOppositeProcedure, getWedgeType, type Bone, type WedgeType } from "./procedure";
import { normalizeTargetValue, TARGET_RULES } from "./target-rules";

export function setWedgeType(draft: PlanDraft, bone: Bone, wedgeType: WedgeType): PlanDraft {
  return { ...draft, wedgeTypes: { ...draft.wedgeTypes, [bone]: wedgeType } };
}

/** A bone without a cut takes the wedge type on screen, or in a double level the usual one. */
export function setLevel(draft: PlanDraft, level: Level): PlanDraft {
  const currentWedgeType = draft.level === "both" || level === "both" ? null : draft.wedgeTypes[draft.level];
  const wedgeTypes = { ...draft.wedgeTypes };
  for (const bone of listBones(level)) {
    if (findDraftCut(draft, bone) === null)
      wedgeTypes[bone] = currentWedgeType ?? INITIAL_DRAFT.wedgeTypes[bone];
  }
  return { ...draft, level, wedgeTypes };
}

export function setTarget(draft: PlanDraft, targetMode: TargetMode, targetValue: number): PlanDraft {
  return { ...draft, targetMode, targetValue };
}

/** Expresses the current `result` in `targetMode`, so that changing the mode keeps the correction. */
export function setTargetMode(
  draft: PlanDraft,
  targetMode: TargetMode,
  result: PlanResult | null,
): PlanDraft {
  if (targetMode === draft.targetMode) return draft;
  const values = result?.ok ? result.values : null;
  const equivalentValue = {
    pct: values?.postWeightBearingLine,
    hka: values?.postHKA,
    angle: values?.correctionDeg,
    wedge: values?.wedgeMm,
  }[targetMode];
  return setTarget(
    draft,
    targetMode,
    normalizeTargetValue(targetMode, equivalentValue ?? TARGET_RULES[targetMode].initial),
  );
}

export function removeCut(draft: PlanDraft, bone: Bone): PlanDraft {
  const keys = CUT_LANDMARKS.map((landmark) => getPointKey(getDraftProcedure(draft, bone), landmark));
  return { ...draft, placement: keys.reduce(removePoint, draft.placement) };
}

function replaceCut(draft: PlanDraft, bone: Bone, transformCut: (cut: Cut) => Cut): PlanDraft {
  const oldCut = findDraftCut(draft, bone);
  if (oldCut === null) return draft;
  const newCut = transformCut(oldCut);
  const emptyDraft = removeCut(
    setWedgeType(removeCut(draft, bone), bone, getWedgeType(newCut.procedure)),
    bone,
  );
  return {
    ...emptyDraft,
    placement: createPlacement([...emptyDraft.placement.points, ...listCutPoints(newCut)]),
  };
}

export function swapCutPoints(draft: PlanDraft, bone: Bone): PlanDraft {
  return replaceCut(draft, bone, (cut) => ({ ...cut, hinge: cut.cutEnd, cutEnd: cut.hinge }));
}

/** Changes opening to closing or the reverse, and keeps the points. */
export function swapCutProcedure(draft: PlanDraft, bone: Bone): PlanDraft {
  return replaceCut(draft, bone, (cut) => ({ ...cut, procedure: getOppositeProcedure(cut.procedure) }));
}
