import { joinDetails } from "../../../core/i18n/join-details";
import { roundToDecimals } from "../../../core/i18n/formatter";
import { formatQuantity, roundForDisplay, type ValueContext } from "./format-value";
import { SIDES, type Measurement, type Side } from "./measurement";
import { findNewestValue, listResults } from "./newest-value";
import { ADULT_MIN_AGE, hasReachedAge } from "./reference-range";
import { hasContradictedSide } from "./side-mismatch";
import type { ValueKey } from "./tool-definition";

/** A result that follows from several values. */
export interface DerivedFinding {
  /** Unique among the findings of one image. */
  key: string;
  name: string;
  text: string;
  isWarning: boolean;
  /** The newest measurement that contributes to the finding. */
  measurementId: string;
}

const MAX_PELVIC_MISMATCH_DEG = 1;
const CPAK_TYPES = {
  apexDistal: { varus: "I", neutral: "II", valgus: "III" },
  apexNeutral: { varus: "IV", neutral: "V", valgus: "VI" },
  apexProximal: { varus: "VII", neutral: "VIII", valgus: "IX" },
};
/** Each interval is the middle class, bounds included. */
const CPAK_ALIGNMENT = { min: -2, max: 2, classes: ["varus", "neutral", "valgus"] } as const;
const CPAK_OBLIQUITY = {
  min: 177,
  max: 183,
  classes: ["apexDistal", "apexNeutral", "apexProximal"],
} as const;
const SCHWAB_GRADES = ["0", "+", "++"] as const;
const SCHWAB_MISMATCH = { min: 10, max: 20, classes: SCHWAB_GRADES };
const SCHWAB_VERTICAL_AXIS = { min: 40, max: 95, classes: SCHWAB_GRADES };
const SCHWAB_PELVIC_TILT = { min: 20, max: 30, classes: SCHWAB_GRADES };

/** Compares one decimal at every precision setting, so that a display preference changes no class. */
function classifyValue<Class>(
  value: number,
  { min, max, classes }: { min: number; max: number; classes: readonly [Class, Class, Class] },
): Class {
  const roundedValue = roundToDecimals(value, 1);
  if (roundedValue < min) return classes[0];
  return roundedValue > max ? classes[2] : classes[1];
}

/** Attributes `finding` to the newest of `results` that has one of `valueKeys`. */
function attributeFinding(
  finding: Omit<DerivedFinding, "measurementId">,
  results: readonly Measurement[],
  valueKeys: readonly ValueKey[],
): DerivedFinding[] {
  const source = results.filter(({ values }) => valueKeys.some((key) => key in values)).at(-1);
  return source ? [{ ...finding, measurementId: source.id }] : [];
}

function findNewestLimb(results: readonly Measurement[], side: Side): Measurement | undefined {
  return results
    .filter((measurement) => measurement.side === side && "limbLength" in measurement.values)
    .at(-1);
}

function deriveCpakTypes(results: readonly Measurement[], context: ValueContext): DerivedFinding[] {
  const t = context.i18n.getFixedT(null, "measurement");
  return SIDES.flatMap((side) => {
    const limb = findNewestLimb(results, side);
    const { arithmeticHka, arithmeticJlo } = limb?.values ?? {};
    if (!limb || arithmeticHka === undefined || arithmeticJlo === undefined) return [];
    const alignment = classifyValue(arithmeticHka, CPAK_ALIGNMENT);
    const obliquity = classifyValue(arithmeticJlo, CPAK_OBLIQUITY);
    const text = t("findings.cpak.text", {
      type: CPAK_TYPES[obliquity][alignment],
      alignment: t(`findings.cpak.${alignment}`),
      obliquity: t(`findings.cpak.${obliquity}`),
    });
    return [
      {
        key: `cpak${side}`,
        name: t(`findings.cpak.name${side}`),
        text,
        isWarning: false,
        measurementId: limb.id,
      },
    ];
  });
}

function deriveLegLengthDifference(results: readonly Measurement[], context: ValueContext): DerivedFinding[] {
  const rightLength = findNewestLimb(results, "R")?.values.limbLength;
  const leftLength = findNewestLimb(results, "L")?.values.limbLength;
  if (rightLength === undefined || leftLength === undefined) return [];
  const t = context.i18n.getFixedT(null, "measurement");
  const difference = roundForDisplay(Math.abs(rightLength - leftLength), "mm", context);
  const shorterSide = rightLength < leftLength ? "R" : "L";
  const comparison =
    difference === 0
      ? t("findings.legLength.equal")
      : t(`findings.legLength.shorter${shorterSide}`, { length: formatQuantity(difference, "mm", context) });
  const text = context.isCalibrated ? comparison : `${comparison}, ${t("uncalibrated")}`;
  return attributeFinding(
    { key: "legLengthDifference", name: t("findings.legLength.name"), text, isWarning: false },
    results,
    ["limbLength"],
  );
}

function deriveSideMismatches(results: readonly Measurement[], { i18n }: ValueContext): DerivedFinding[] {
  return results
    .filter((measurement) => measurement.tool === "hka" && hasContradictedSide(measurement, results))
    .map(({ id }, index) => ({
      key: `sideMismatch${index}`,
      name: i18n.t("measurement:findings.sideMismatch.name"),
      text: i18n.t("measurement:findings.sideMismatch.text"),
      isWarning: true,
      measurementId: id,
    }));
}

function derivePelvicMismatch(
  results: readonly Measurement[],
  { i18n, formatter }: ValueContext,
): DerivedFinding[] {
  const incidence = findNewestValue(results, "pelvicIncidence");
  const tilt = findNewestValue(results, "pelvicTilt");
  const slope = findNewestValue(results, "sacralSlope");
  if (incidence === null || tilt === null || slope === null) return [];
  // One decimal at every precision setting: a mismatch of 1.4° must neither vanish nor read "1°".
  const mismatch = roundToDecimals(Math.abs(incidence - tilt - slope), 1);
  if (mismatch <= MAX_PELVIC_MISMATCH_DEG) return [];
  const name = i18n.t("measurement:findings.pelvicMismatch.name");
  const text = i18n.t("measurement:findings.pelvicMismatch.text", {
    mismatch: formatter.formatNumber(mismatch, 1),
  });
  return attributeFinding({ key: "pelvicMismatch", name, text, isWarning: true }, results, [
    "pelvicIncidence",
    "pelvicTilt",
    "sacralSlope",
  ]);
}

function findLordosisMismatch(results: readonly Measurement[]): number | null {
  const incidence = findNewestValue(results, "pelvicIncidence");
  const lordosis = findNewestValue(results, "lumbarLordosis");
  return incidence === null || lordosis === null ? null : incidence - lordosis;
}

function deriveLordosisMismatch(results: readonly Measurement[], context: ValueContext): DerivedFinding[] {
  const mismatch = findLordosisMismatch(results);
  if (mismatch === null) return [];
  const name = context.i18n.t("measurement:findings.lordosisMismatch");
  const text = formatQuantity(mismatch, "deg", context);
  return attributeFinding({ key: "lordosisMismatch", name, text, isWarning: false }, results, [
    "pelvicIncidence",
    "lumbarLordosis",
  ]);
}

function deriveSchwabModifiers(results: readonly Measurement[], context: ValueContext): DerivedFinding[] {
  if (!hasReachedAge(context.age, ADULT_MIN_AGE)) return [];
  const { i18n } = context;
  const verticalAxisMm = context.isCalibrated ? findNewestValue(results, "sagittalVerticalAxis") : null;
  const modifiers = [
    {
      nameKey: "measurement:findings.lordosisMismatch",
      value: findLordosisMismatch(results),
      scale: SCHWAB_MISMATCH,
    },
    {
      nameKey: "tools:values.sagittalVerticalAxis.short",
      value: verticalAxisMm,
      scale: SCHWAB_VERTICAL_AXIS,
    },
    {
      nameKey: "tools:values.pelvicTilt.short",
      value: findNewestValue(results, "pelvicTilt"),
      scale: SCHWAB_PELVIC_TILT,
    },
  ] as const;
  const grades = modifiers.flatMap(({ nameKey, value, scale }) =>
    value === null ? [] : [`${i18n.t(nameKey)} (${classifyValue(value, scale)})`],
  );
  if (grades.length === 0) return [];
  return attributeFinding(
    {
      key: "schwabModifiers",
      name: i18n.t("measurement:findings.schwab"),
      text: joinDetails(grades),
      isWarning: false,
    },
    results,
    ["pelvicIncidence", "lumbarLordosis", "sagittalVerticalAxis", "pelvicTilt"],
  );
}

const DERIVATIONS = [
  deriveSideMismatches,
  derivePelvicMismatch,
  deriveCpakTypes,
  deriveLegLengthDifference,
  deriveLordosisMismatch,
  deriveSchwabModifiers,
];

/** `measurements` are those of one image, oldest first, with any drafts last. Practice attempts are ignored. */
export function listDerivedFindings(
  measurements: readonly Measurement[],
  context: ValueContext,
): DerivedFinding[] {
  const results = listResults(measurements);
  return DERIVATIONS.flatMap((deriveFindings) => deriveFindings(results, context));
}
