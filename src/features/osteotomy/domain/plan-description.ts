import type { i18n as I18n } from "i18next";
import type { Formatter } from "../../../core/i18n/formatter";
import type { CaseImage } from "../../images/domain/case-image";
import { describeCalibrationWarning } from "../../images/domain/describe-calibration";
import {
  createValueContext,
  formatQuantity,
  formatValue,
  roundForDisplay,
  type FormattedValue,
  type ValueContext,
} from "../../measurement/domain/format-value";
import type { Alignment } from "./limb";
import type { OsteotomyPlan, Procedure } from "./osteotomy-plan";
import type { PlanResult, PlanSolution, SolvedCut } from "./plan-osteotomy";
import { WARNING_DECIMAL_COUNT, type PlanWarning } from "./plan-warnings";
import { getBone, getWedgeType, type Bone, type Cortex } from "./procedure";

export const ANGLE_KEYS = ["hka", "mpta", "ldfa"] as const;
export const ROW_KEYS = [...ANGLE_KEYS, "weightBearingLine", "mechanicalAxisDeviation"] as const;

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

function describeProcedure(procedure: Procedure, cortex: Cortex, i18n: I18n): string {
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

export function describeWarnings(solution: PlanSolution, context: DescriptionContext): string[] {
  const { i18n, formatter, scaleWarning } = context;
  const { hka, mpta, ldfa } = solution.after.alignment;
  const formatAngle = (angleDeg: number): string =>
    `${formatter.formatNumber(angleDeg, WARNING_DECIMAL_COUNT)}°`;
  const values: Partial<Record<PlanWarning, string>> = {
    implausiblePlateauWidth: formatQuantity(solution.plateauWidthMm ?? 0, "mm", context),
    largeCorrection: formatAngle(Math.max(...solution.cuts.map((cut) => cut.correctionDeg))),
    mptaOutOfRange: formatAngle(mpta),
    ldfaOutOfRange: formatAngle(ldfa),
    residualValgus: formatAngle(hka),
    increasedVarus: formatAngle(-hka),
  };
  const messages = solution.warnings.map((warning) =>
    i18n.t(`osteotomy:warnings.${warning}`, { value: values[warning] }),
  );
  return scaleWarning === null ? messages : [scaleWarning, ...messages];
}

function describeTarget({ after }: PlanSolution, plan: OsteotomyPlan, context: DescriptionContext): string {
  const { i18n } = context;
  const { hka, ldfa, weightBearingLine } = after.alignment;
  const value =
    plan.targetMode === "pct"
      ? formatQuantity(weightBearingLine, "pct", context)
      : formatValue("hka", hka, context).text;
  const target = i18n.t(`osteotomy:targets.${plan.options.whatIfMode ? "whatIf" : plan.targetMode}`, {
    value,
  });
  return plan.femoralLevel
    ? i18n.t("osteotomy:targets.doubleLevel", { ldfa: formatQuantity(ldfa, "deg", context), target })
    : target;
}

export function describeLengthChange(
  { before, after }: PlanSolution,
  context: DescriptionContext,
): PlanDescription["limbLengthChange"] {
  const { i18n } = context;
  const change = roundForDisplay(after.alignment.limbLength - before.alignment.limbLength, "mm", context);
  const direction = change > 0 ? "longer" : "shorter";
  const value = formatQuantity(Math.abs(change), "mm", context);
  const text = i18n.t(`osteotomy:limbLength.${change === 0 ? "unchanged" : direction}`, { value });
  return {
    name: i18n.t("osteotomy:limbLength.name"),
    text: context.isCalibrated ? text : `${text}, ${i18n.t("measurement:uncalibrated")}`,
  };
}

export function describeAlignmentRow(
  key: AlignmentRow["key"],
  beforeValue: number,
  afterValue: number,
  context: DescriptionContext,
): AlignmentRow {
  const before = formatValue(key, beforeValue, context);
  const name = key === "weightBearingLine" ? before.fullName : before.name;
  return { key, name, before, after: formatValue(key, afterValue, context) };
}

/** Returns the words under a signed number: "varus, below −3". Empty when there are none. */
export function describeRemark(value: FormattedValue, { i18n }: DescriptionContext): string {
  const { direction, statusText, isOutOfRange, isUncalibrated } = value;
  const hasStatus = isOutOfRange || direction === null;
  return [direction, hasStatus && statusText, isUncalibrated && i18n.t("measurement:uncalibrated")]
    .filter(Boolean)
    .join(", ");
}

export function describePlan(
  solution: PlanSolution,
  plan: OsteotomyPlan,
  context: DescriptionContext,
): PlanDescription {
  const { before, after } = solution;
  const cuts = solution.cuts.map((cut) => describeCut(cut, context));
  return {
    title: cuts.map((cut) => cut.title).join(" + "),
    target: describeTarget(solution, plan, context),
    cuts,
    rows: ROW_KEYS.map((key) =>
      describeAlignmentRow(key, before.alignment[key], after.alignment[key], context),
    ),
    limbLengthChange: describeLengthChange(solution, context),
    deformity: describeDeformity(before.alignment, context),
    warnings: describeWarnings(solution, context),
    formulaNote: context.i18n.t("osteotomy:formulaNote"),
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

  function describeHka(hka: number): string {
    return i18n.t("osteotomy:targets.hka", { value: formatValue("hka", hka, context).text });
  }

  return result.cuts.map((cut, index) => {
    const storedCut = index === 0 ? (plan.femoralLevel ?? plan) : plan;
    const keepsCorrection = storedCut === plan && plan.options.whatIfMode !== undefined;
    return i18n.t("osteotomy:update.change", {
      title: describeProcedure(cut.procedure, cut.cortex, i18n),
      before: keepsCorrection ? describeHka(plan.postHKA) : describeSize(storedCut),
      after: keepsCorrection ? describeHka(result.values.postHKA) : describeSize(cut),
    });
  });
}
