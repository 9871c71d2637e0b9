import type { i18n as I18n } from "i18next";
import { roundToDecimals, type Formatter } from "../../../core/i18n/formatter";
import type { CaseImage } from "../../images/domain/case-image";
import { describeCalibrationWarning } from "../../images/domain/describe-calibration";
import {
  createValueContext,
  formatQuantity,
  formatValue,
  type FormattedValue,
  type ValueContext,
} from "../../measurement/domain/format-value";
import type { Alignment } from "./limb";
import type { OsteotomyPlan, Procedure } from "./osteotomy-plan";
import type { PlanParameters, PlanResult, PlanSolution, SolvedCut } from "./plan-osteotomy";
import type { PlanWarning } from "./plan-warnings";
import { getBone, getWedgeType, type Bone, type Cortex } from "./procedure";

const ROW_KEYS = ["hka", "mpta", "ldfa", "weightBearingLine", "mechanicalAxisDeviation"] as const;

export interface DescriptionContext extends ValueContext {
  /** Accompanies every wedge whose scale is estimated or not corrected for magnification. */
  scaleWarning: string | null;
}

export interface CutDescription {
  bone: Bone;
  /** "Medial opening HTO" */
  title: string;
  correction: string;
  /** "Medial opening wedge" */
  wedgeName: string;
  /** The height in mm, or the request to calibrate. */
  wedge: string;
  cutLength: string;
}

export interface AlignmentRow {
  key: (typeof ROW_KEYS)[number];
  name: string;
  before: FormattedValue;
  after: FormattedValue;
}

/** Every string of a plan. The screen, the PNG and the PDF share it. */
export interface PlanDescription {
  title: string;
  target: string;
  cuts: CutDescription[];
  rows: AlignmentRow[];
  limbLengthChange: { name: string; text: string };
  /** States which bone is outside its range before the correction; null at an age that has no ranges. */
  deformity: string | null;
  warnings: string[];
  formulaNote: string;
}

export function createDescriptionContext(
  image: CaseImage,
  age: number | null,
  i18n: I18n,
  formatter: Formatter,
): DescriptionContext {
  return {
    ...createValueContext({ i18n, formatter, image, age, measurements: [] }),
    scaleWarning: describeCalibrationWarning(image.calibration, i18n.t),
  };
}

export function describeProcedure(procedure: Procedure, cortex: Cortex, i18n: I18n): string {
  return i18n.t(`osteotomy:procedures.${procedure}.${cortex}`);
}

export function describeCut(cut: SolvedCut, context: DescriptionContext): CutDescription {
  const { i18n } = context;
  return {
    bone: getBone(cut.procedure),
    title: describeProcedure(cut.procedure, cut.cortex, i18n),
    correction: formatQuantity(cut.correctionDeg, "deg", context),
    wedgeName: i18n.t(`osteotomy:wedges.${getWedgeType(cut.procedure)}.${cut.cortex}`),
    wedge: cut.wedgeMm === null ? i18n.t("osteotomy:calibrate") : formatQuantity(cut.wedgeMm, "mm", context),
    cutLength: formatValue("limbLength", cut.cutLength, context).text,
  };
}

/** Returns the label of a wedge on the image: its height or, without calibration, its angle. */
export function describeWedgeLabel(cut: SolvedCut, context: DescriptionContext): string {
  const value =
    cut.wedgeMm === null
      ? formatQuantity(cut.correctionDeg, "deg", context)
      : formatQuantity(cut.wedgeMm, "mm", context);
  return getWedgeType(cut.procedure) === "closing"
    ? context.i18n.t("osteotomy:labels.remove", { value })
    : value;
}

export function describeDeformity(alignment: Alignment, context: DescriptionContext): string | null {
  const mpta = formatValue("mpta", alignment.mpta, context);
  const ldfa = formatValue("ldfa", alignment.ldfa, context);
  if (mpta.rangeText === null) return null;
  const keyForTibia = ldfa.isOutOfRange ? "both" : "tibia";
  const keyOtherwise = ldfa.isOutOfRange ? "femur" : "neither";
  return context.i18n.t(`osteotomy:deformity.${mpta.isOutOfRange ? keyForTibia : keyOtherwise}`, {
    mpta: mpta.quantity,
    ldfa: ldfa.quantity,
  });
}

export function describeWarning(
  warning: PlanWarning,
  solution: PlanSolution,
  context: DescriptionContext,
): string {
  const { hka, mpta, ldfa } = solution.after.alignment;
  const values: Partial<Record<PlanWarning, string>> = {
    implausiblePlateauWidth: formatQuantity(solution.plateauWidthMm ?? 0, "mm", context),
    mptaOutOfRange: formatQuantity(mpta, "deg", context),
    ldfaOutOfRange: formatQuantity(ldfa, "deg", context),
    residualValgus: formatQuantity(hka, "deg", context),
  };
  return context.i18n.t(`osteotomy:warnings.${warning}`, { value: values[warning] });
}

function describeTarget(
  { after }: PlanSolution,
  parameters: PlanParameters,
  context: DescriptionContext,
): string {
  const { i18n } = context;
  const { hka, ldfa, weightBearingLine } = after.alignment;
  const target =
    parameters.targetMode === "pct"
      ? i18n.t("osteotomy:targets.pct", { value: formatQuantity(weightBearingLine, "pct", context) })
      : i18n.t("osteotomy:targets.hka", { value: formatValue("hka", hka, context).text });
  return parameters.femoralLevel
    ? i18n.t("osteotomy:targets.doubleLevel", { ldfa: formatQuantity(ldfa, "deg", context), target })
    : target;
}

function describeLengthChange({ before, after }: PlanSolution, context: DescriptionContext): string {
  const change = roundToDecimals(after.alignment.limbLength - before.alignment.limbLength, 1);
  if (change === 0) return context.i18n.t("osteotomy:limbLength.unchanged");
  return context.i18n.t(`osteotomy:limbLength.${change > 0 ? "longer" : "shorter"}`, {
    value: formatQuantity(Math.abs(change), "mm", context),
  });
}

export function describePlan(
  solution: PlanSolution,
  parameters: PlanParameters,
  context: DescriptionContext,
): PlanDescription {
  const { i18n, scaleWarning } = context;
  const cuts = solution.cuts.map((cut) => describeCut(cut, context));
  const planWarnings = solution.warnings.map((warning) => describeWarning(warning, solution, context));
  return {
    title: cuts.map((cut) => cut.title).join(" + "),
    target: describeTarget(solution, parameters, context),
    cuts,
    rows: ROW_KEYS.map((key) => {
      const before = formatValue(key, solution.before.alignment[key], context);
      return {
        key,
        name: key === "weightBearingLine" ? before.fullName : before.name,
        before,
        after: formatValue(key, solution.after.alignment[key], context),
      };
    }),
    limbLengthChange: {
      name: i18n.t("osteotomy:limbLength.name"),
      text: describeLengthChange(solution, context),
    },
    deformity: describeDeformity(solution.before.alignment, context),
    warnings: scaleWarning === null ? planWarnings : [scaleWarning, ...planWarnings],
    formulaNote: i18n.t("osteotomy:formulaNote"),
  };
}

/** Returns one sentence for each cut of the stored `plan`, which compares it with `result`. */
export function describePlanUpdate(
  plan: OsteotomyPlan,
  result: PlanResult,
  context: DescriptionContext,
): string[] {
  const { i18n } = context;
  if (!result.ok)
    return [i18n.t("osteotomy:update.rejected", { title: i18n.t(`osteotomy:levels.${result.bone}`) })];

  function describeSize({ correctionDeg, wedgeMm }: Pick<SolvedCut, "correctionDeg" | "wedgeMm">): string {
    const angle = formatQuantity(correctionDeg, "deg", context);
    return wedgeMm === null ? angle : `${angle} (${formatQuantity(wedgeMm, "mm", context)})`;
  }

  return result.cuts.map((cut, index) =>
    i18n.t("osteotomy:update.change", {
      title: describeProcedure(cut.procedure, cut.cortex, i18n),
      before: describeSize(index === 0 ? (plan.femoralLevel ?? plan) : plan),
      after: describeSize(cut),
    }),
  );
}
