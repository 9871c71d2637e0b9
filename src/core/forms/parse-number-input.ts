export type InputUnit = "mm" | "deg" | "pct" | "px" | "years" | "none";

export interface NumberRule {
  unit: InputUnit;
  min: number;
  max: number;
  isInteger?: boolean;
}

export type NumberInputError =
  | "empty"
  | "notANumber"
  | "severalSeparators"
  | "ambiguousSeparator"
  | "unexpectedSuffix"
  | "notAnInteger"
  | "outOfRange";

export type NumberInputResult =
  { ok: true; value: number } | { ok: false; reason: NumberInputError; suffix?: string };

const UNIT_SUFFIXES: Record<InputUnit, RegExp> = {
  mm: /^mm$/i,
  // NFKC turns the ordinal indicator "º", which Spanish keyboards offer for degrees, into "o".
  deg: /^(°|o|deg|degrees?|degrés?|grad|grados?)$/i,
  pct: /^%$/,
  px: /^px$/i,
  years: /^(y|yo|yrs?|years?|ans?|j\.?|jahre?|años?)$/i,
  none: /^$/,
};

/** Parses a typed number. Accepts either decimal separator, any minus sign and the field's own unit. */
export function parseNumberInput(text: string, rule: NumberRule): NumberInputResult {
  const normalizedText = text
    .normalize("NFKC")
    .replace(/[−–—‐]/g, "-")
    .trim();
  if (normalizedText === "") return { ok: false, reason: "empty" };

  const [, sign = "", digits = "", suffix = ""] = /^([+-]?)\s*([\d.,]*)\s*(.*)$/.exec(normalizedText) ?? [];
  if (!/\d/.test(digits)) return { ok: false, reason: "notANumber" };
  if (/[.,].*[.,]/.test(digits)) return { ok: false, reason: "severalSeparators" };
  // "1,000" is one thousand or one, depending on the writer's language.
  if (/^[1-9][.,]\d{3}$/.test(digits) && (rule.unit === "mm" || rule.unit === "px")) {
    return { ok: false, reason: "ambiguousSeparator" };
  }
  if (suffix !== "" && !UNIT_SUFFIXES[rule.unit].test(suffix))
    return { ok: false, reason: "unexpectedSuffix", suffix };

  const value = Number(sign + digits.replace(",", ".")) + 0;
  if (rule.isInteger && !Number.isInteger(value)) return { ok: false, reason: "notAnInteger" };
  if (value < rule.min || value > rule.max) return { ok: false, reason: "outOfRange" };
  return { ok: true, value };
}
