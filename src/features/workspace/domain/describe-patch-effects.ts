import type { TFunction } from "i18next";
import type { PatchEffects } from "./measurement-patch";

const COUNT_KEYS = ["deletedPlanCount", "deletedAttemptCount", "updatedPlanCount"] as const;

/** Returns one sentence per kind of affected record, and none for a patch without side effects. */
export function describePatchEffects(effects: PatchEffects, t: TFunction<"workspace">): string[] {
  return COUNT_KEYS.filter((key) => effects[key] > 0).map((key) =>
    t(`effects.${key}`, { count: effects[key] }),
  );
}
