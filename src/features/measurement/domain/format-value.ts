import type { i18n as I18n } from "i18next";
import { getCachedTranslator } from "../../../core/i18n/cached-translator";
import { roundToDecimals, type Formatter } from "../../../core/i18n/formatter";
import type { CaseImage } from "../../images/domain/case-image";
import type { Measurement } from "./measurement";
import { findNewestValue } from "./newest-value";
import { getRangeStatus, resolveRange, type PatientFactors, type ReferenceRange } from "./reference-range";
import type { ValueDefinition, ValueKey, ValueUnit } from "./tool-definition";
import { getTool, getValueDefinition } from "./tool-registry";

/** What the wording of a value depends on, besides the value. */
export interface ValueContext extends PatientFactors {
  i18n: I18n;
  formatter: Formatter;
  isCalibrated: boolean;
}

interface RangeComparison {
  isOutOfRange: boolean;
  /** "below 85" or "in range". Null, like the next two, when no range applies. */
  statusText: string | null;
  /** "85–90°". */
  rangeText: string | null;
  gauge: { scale: { min: number; max: number; tickLabels: string[] }; band: ReferenceRange } | null;
}

export interface FormattedValue extends RangeComparison {
  key: ValueKey;
  /** "HKA". */
  name: string;
  /** "Hip–knee–ankle angle". */
  fullName: string;
  roundedValue: number;
  /** "−17.2". */
  number: string;
  /** "°" or " mm", with its leading space. */
  unitSuffix: string;
  /** "−17.2°". */
  quantity: string;
  /** "varus". */
  direction: string | null;
  /** Complete without the other members: "17.2° varus" or "200 px uncalibrated". */
  text: string;
  isUncalibrated: boolean;
}

type DisplayUnit = Measurement["unit"];
type UnitContext = Pick<ValueContext, "formatter" | "isCalibrated">;

const UNIT_SUFFIXES: Record<DisplayUnit, string> = { deg: "°", mm: " mm", px: " px", pct: "%", ratio: "" };
const FIXED_DECIMAL_COUNTS = { mm: 1, px: 0, pct: 1, ratio: 2 };
const NO_COMPARISON: RangeComparison = {
  isOutOfRange: false,
  statusText: null,
  rangeText: null,
  gauge: null,
};

export interface ValueContextSource {
  image: Pick<CaseImage, "pxPerMm">;
  age: number | null;
  /** Those of `image`, oldest first. Their newest pelvic incidence sets the range of lumbar lordosis. */
  measurements: readonly Measurement[];
}

export function createValueContext({
  i18n,
  formatter,
  image,
  age,
  measurements,
}: ValueContextSource & Pick<ValueContext, "i18n" | "formatter">): ValueContext {
  return {
    i18n,
    formatter,
    age,
    isCalibrated: image.pxPerMm !== null,
    pelvicIncidence: findNewestValue(measurements, "pelvicIncidence"),
  };
}

function getDisplayUnit(unit: ValueUnit, { isCalibrated }: UnitContext): DisplayUnit {
  return unit === "mm" && !isCalibrated ? "px" : unit;
}

function getDecimalCount(unit: ValueUnit, context: UnitContext): number {
  const displayUnit = getDisplayUnit(unit, context);
  return displayUnit === "deg" ? context.formatter.anglePrecision : FIXED_DECIMAL_COUNTS[displayUnit];
}

/** Returns the number that the user sees for `value`. */
export function roundForDisplay(value: number, unit: ValueUnit, context: UnitContext): number {
  return roundToDecimals(value, getDecimalCount(unit, context));
}

/** Prints a signed number with its unit: "−17.2°", "50.0 mm" or "200 px". */
export function formatQuantity(value: number, unit: ValueUnit, context: UnitContext): string {
  return (
    context.formatter.formatNumber(value, getDecimalCount(unit, context)) +
    UNIT_SUFFIXES[getDisplayUnit(unit, context)]
  );
}

function formatBound(bound: number, { formatter }: ValueContext): string {
  return formatter.formatNumber(bound, Number.isInteger(roundToDecimals(bound, 1)) ? 0 : 1);
}

/** Returns the range with its bounds rounded as the value is, so that the comparison matches the screen. */
function findDisplayRange(
  { reference, unit }: ValueDefinition,
  context: ValueContext,
): ReferenceRange | null {
  const range = reference && resolveRange(reference, context);
  if (!range || getDisplayUnit(unit, context) === "px") return null;
  const min = range.min === undefined ? undefined : roundForDisplay(range.min, unit, context);
  return { ...range, min, max: roundForDisplay(range.max, unit, context) };
}

/** Returns "85–90°", or null when no range applies to this patient and image. */
export function formatRange(definition: ValueDefinition, context: ValueContext): string | null {
  const range = findDisplayRange(definition, context);
  if (range === null) return null;
  const t = getCachedTranslator(context.i18n);
  const max = formatBound(range.max, context) + UNIT_SUFFIXES[definition.unit];
  if (range.min === undefined)
    return t(range.isMaxExclusive ? "measurement:range.under" : "measurement:range.upTo", { max });
  const min = formatBound(range.min, context);
  // A dash is hard to read next to a minus sign.
  return range.min < 0 ? t("measurement:range.fromTo", { min, max }) : `${min}–${max}`;
}

function compareWithRange(
  definition: ValueDefinition,
  roundedValue: number,
  context: ValueContext,
): RangeComparison {
  const range = findDisplayRange(definition, context);
  if (range === null || !definition.reference) return NO_COMPARISON;
  const t = getCachedTranslator(context.i18n);
  const status = getRangeStatus(roundedValue, range);
  const bound = status === "below" && range.min !== undefined ? range.min : range.max;
  const { min, max, step } = definition.reference.gauge;
  const tickCount = Math.round((max - min) / step) + 1;
  const tickLabels = Array.from({ length: tickCount }, (_, index) =>
    formatBound(min + index * step, context),
  );
  return {
    isOutOfRange: status !== "within",
    statusText: t(`measurement:status.${status}`, { bound: formatBound(bound, context) }),
    rangeText: formatRange(definition, context),
    gauge: { scale: { min, max, tickLabels }, band: range },
  };
}

function findDirection({ directions }: ValueDefinition, roundedValue: number, i18n: I18n): string | null {
  if (roundedValue === 0) return null;
  const directionKey = roundedValue < 0 ? directions?.negative : directions?.positive;
  return directionKey ? getCachedTranslator(i18n)(`tools:directions.${directionKey}`) : null;
}

/** The one wording of a value, shared by the screen, the PNG and the PDF. */
export function formatValue(key: ValueKey, value: number, context: ValueContext): FormattedValue {
  const { i18n, formatter } = context;
  const t = getCachedTranslator(i18n);
  const definition = getValueDefinition(key);
  const { unit } = definition;
  const displayUnit = getDisplayUnit(unit, context);
  const isUncalibrated = displayUnit === "px";
  const roundedValue = roundForDisplay(value, unit, context);
  const direction = findDirection(definition, roundedValue, i18n);
  // Where each sign has its word, the word replaces the sign: "−17° varus" could be read as valgus.
  const textValue = definition.directions?.positive ? Math.abs(roundedValue) : roundedValue;
  const textParts = [
    formatQuantity(textValue, unit, context),
    direction,
    isUncalibrated && t("measurement:uncalibrated"),
  ];
  return {
    key,
    name: t(`tools:values.${key}.short`),
    fullName: t(`tools:values.${key}.name`),
    roundedValue,
    number: formatter.formatNumber(value, getDecimalCount(unit, context)),
    unitSuffix: UNIT_SUFFIXES[displayUnit],
    quantity: formatQuantity(value, unit, context),
    direction,
    text: textParts.filter(Boolean).join(" "),
    isUncalibrated,
    ...compareWithRange(definition, roundedValue, context),
  };
}

/** Formats the values that `measurement` has, in the order of its tool. */
export function formatValues(
  { tool, values }: Pick<Measurement, "tool" | "values">,
  context: ValueContext,
): FormattedValue[] {
  return getTool(tool).values.flatMap(({ key }) => {
    const value = values[key];
    return value === undefined ? [] : [formatValue(key, value, context)];
  });
}
