import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../../core/preferences/preferences-provider";
import type { PlannerSource } from "../data/load-planner-source";
import { createMeasuredLimb } from "../domain/limb";
import { createDescriptionContext } from "../domain/plan-description";
import { createDraftFromPlan, getDraftParameters, type PlanDraft } from "../domain/plan-draft";
import type { PlanResult } from "../domain/plan-osteotomy";
import { solvePlan } from "../domain/recompute-plan";
import { createPlannerStore } from "../store/planner-store";
import type { Planner } from "./planner-context";

/** The store outlives a reload of `source`, so calibrating keeps the plan. Returns null for an invalid limb. */
export function useCreatePlanner(source: PlannerSource): Planner | null {
  const { image, measurement, plan, storedDraft } = source;
  const { age } = source.caseRecord;
  const { i18n } = useTranslation();
  const formatter = useFormatter();
  const [store] = useState(() => createPlannerStore(createDraftFromPlan(plan), storedDraft));

  return useMemo(() => {
    const sourceLimb = createMeasuredLimb(measurement.points, image.pxPerMm);
    if (sourceLimb === null) return null;
    const resultCache = new WeakMap<PlanDraft, PlanResult | null>();

    function solveDraft(draft: PlanDraft): PlanResult | null {
      if (!resultCache.has(draft)) {
        const parameters = getDraftParameters(draft);
        resultCache.set(draft, parameters && solvePlan(parameters, measurement, image, age));
      }
      return resultCache.get(draft) ?? null;
    }

    const descriptionContext = createDescriptionContext(image, age, i18n, formatter);
    return { store, image, sourceLimb, descriptionContext, solveDraft };
  }, [store, image, measurement, age, i18n, formatter]);
}
