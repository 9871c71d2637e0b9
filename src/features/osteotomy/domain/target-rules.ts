import type { NumberRule } from "../../../core/forms/parse-number-input";
import { roundToDecimals } from "../../../core/i18n/formatter";
import { MAX_CORRECTION_DEG, type TargetMode } from "./plan-osteotomy";

export const TARGET_PRESETS_PCT = [50, 55, 62.5] as const;
export const NEUTRAL_TARGET_PCT = 50;

export type TargetRuleKey = TargetMode | "ldfa";

interface TargetRule extends NumberRule {
  initial: number;
  /** The slider covers the usual values; the field accepts `min` to `max`. */
  slider: { min: number; max: number };
}

export const TARGET_RULES: Record<TargetRuleKey, TargetRule> = {
  pct: { unit: "pct", min: 0, max: 100, initial: 62.5, slider: { min: 0, max: 100 } },
  hka: { unit: "deg", min: -30, max: 30, initial: 0, slider: { min: -10, max: 10 } },
  angle: { unit: "deg", min: 0, max: MAX_CORRECTION_DEG, initial: 10, slider: { min: 0, max: 25 } },
  wedge: { unit: "mm", min: 0, max: 60, initial: 10, slider: { min: 0, max: 25 } },
  ldfa: { unit: "deg", min: 75, max: 100, initial: 87, slider: { min: 82, max: 94 } },
};

/** Returns the nearest value with one decimal that `mode` accepts. */
export function normalizeTargetValue(mode: TargetMode, value: number): number {
  const { min, max } = TARGET_RULES[mode];
  return roundToDecimals(Math.min(max, Math.max(min, value)), 1);
}
