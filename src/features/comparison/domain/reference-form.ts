import * as z from "zod";
import type { FormErrors } from "../../../core/forms/form-values";
import { parseNumberInput, type NumberRule } from "../../../core/forms/parse-number-input";
import { validateNumberInput } from "../../../core/forms/validate-input";
import { roundToDecimals } from "../../../core/i18n/formatter";
import { formatValues, type FormattedValue, type ValueContext } from "../../measurement/domain/format-value";
import type { Measurement, MeasurementValues } from "../../measurement/domain/measurement";
import { getValueDefinition } from "../../measurement/domain/tool-registry";

/** Decimal keypads have no minus key, so each value has a magnitude field and a sign field. */
export const referenceFormSchema = z.record(z.string(), z.string());

export type ReferenceFormValues = z.infer<typeof referenceFormSchema>;
export type Sign = "negative" | "positive" | "";

export interface ReferenceField {
  ownValue: FormattedValue;
  magnitudeName: string;
  signName: string;
  rule: NumberRule;
  /** Null for a value that is never negative. */
  negativeLabel: string | null;
  /** Null when a value without a direction word is positive. Otherwise the user must choose the sign. */
  positiveLabel: string | null;
}

const MAGNITUDE_RULES: Record<Measurement["unit"], NumberRule> = {
  deg: { unit: "deg", min: 0, max: 360 },
  mm: { unit: "mm", min: 0, max: 2000 },
  px: { unit: "px", min: 0, max: 10_000 },
  pct: { unit: "pct", min: 0, max: 300 },
  ratio: { unit: "none", min: 0, max: 10 },
};
/** Rejects an HKA in the convention where 180° is neutral, which would be read as 172° of varus. */
const VARUS_VALGUS_RULE: NumberRule = { unit: "deg", min: 0, max: 90 };
const MAX_DECIMAL_COUNT = 2;

function getMagnitudeRule({ key, isUncalibrated }: FormattedValue): NumberRule {
  const { unit, directions } = getValueDefinition(key);
  return directions?.negative === "varus" ? VARUS_VALGUS_RULE : MAGNITUDE_RULES[isUncalibrated ? "px" : unit];
}

export function listReferenceFields(measurement: Measurement, context: ValueContext): ReferenceField[] {
  const { t } = context.i18n;
  return formatValues(measurement, context).map((ownValue) => {
    const { key, roundedValue } = ownValue;
    const { negative, positive } = getValueDefinition(key).directions ?? {};
    const isNegative = roundedValue < 0 || (measurement.referenceValues?.[key] ?? 0) < 0;
    // In severe varus the weight-bearing line passes medial to the plateau.
    const defaultLabel =
      isNegative || key === "weightBearingLine" ? t("comparison:reference.negative") : null;
    return {
      ownValue,
      magnitudeName: key,
      signName: `${key}Sign`,
      rule: getMagnitudeRule(ownValue),
      negativeLabel: negative ? t(`tools:directions.${negative}`) : defaultLabel,
      positiveLabel: positive ? t(`tools:directions.${positive}`) : null,
    };
  });
}

/** Prints the decimals that the user typed: "8" or "8.25". */
function formatMagnitude(value: number, { formatter }: ValueContext): string {
  const magnitude = roundToDecimals(Math.abs(value), MAX_DECIMAL_COUNT);
  return formatter.formatNumber(magnitude, String(magnitude).split(".")[1]?.length ?? 0);
}

function getSign(value: number): Sign {
  if (value === 0) return "";
  return value < 0 ? "negative" : "positive";
}

export function buildReferenceFormValues(
  fields: readonly ReferenceField[],
  referenceValues: MeasurementValues | null,
  context: ValueContext,
): ReferenceFormValues {
  const formValues: ReferenceFormValues = {};
  for (const { ownValue, magnitudeName, signName } of fields) {
    const value = referenceValues?.[ownValue.key];
    formValues[magnitudeName] = value === undefined ? "" : formatMagnitude(value, context);
    formValues[signName] = getSign(value ?? 0);
  }
  return formValues;
}

/** Returns the signed value, or null while `text` is blank or invalid, or lacks its direction. */
export function parseReferenceValue(field: ReferenceField, text = "", sign = ""): number | null {
  const magnitude = parseNumberInput(text, field.rule);
  if (!magnitude.ok) return null;
  if (magnitude.value === 0) return 0;
  if (sign === "" && field.positiveLabel !== null) return null;
  return sign === "negative" ? -magnitude.value : magnitude.value;
}

function validateMagnitude(field: ReferenceField, text: string, { i18n }: ValueContext): string | undefined {
  const isNegative = parseNumberInput(text, { ...field.rule, min: -Infinity, max: -Number.MIN_VALUE }).ok;
  return isNegative && field.negativeLabel !== null
    ? i18n.t("comparison:reference.errors.signedNumber")
    : validateNumberInput(text, field.rule, i18n.t);
}

export function validateReferenceForm(
  fields: readonly ReferenceField[],
  formValues: ReferenceFormValues,
  context: ValueContext,
): FormErrors<ReferenceFormValues> {
  const errors: FormErrors<ReferenceFormValues> = {};
  for (const field of fields) {
    const { magnitudeName, signName } = field;
    const text = formValues[magnitudeName] ?? "";
    if (text.trim() === "") continue;
    const magnitudeError = validateMagnitude(field, text, context);
    if (magnitudeError !== undefined) errors[magnitudeName] = magnitudeError;
    else if (parseReferenceValue(field, text, formValues[signName]) === null)
      errors[signName] = context.i18n.t("comparison:reference.errors.noDirection");
  }
  return errors;
}

/** Returns null when every field is blank. */
export function parseReferenceForm(
  fields: readonly ReferenceField[],
  formValues: ReferenceFormValues,
): MeasurementValues | null {
  const entries = fields.flatMap((field) => {
    const value = parseReferenceValue(field, formValues[field.magnitudeName], formValues[field.signName]);
    return value === null ? [] : [[field.ownValue.key, value] as const];
  });
  return entries.length === 0 ? null : Object.fromEntries(entries);
}
