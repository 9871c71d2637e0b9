import type { TFunction } from "i18next";
import { MAX_TEXT_LENGTH } from "../field-schemas";
import { parseNumberInput, type NumberRule } from "./parse-number-input";

/** Returns the message to show under a number field, or undefined when `text` satisfies `rule`. */
export function validateNumberInput(text: string, rule: NumberRule, t: TFunction): string | undefined {
  const result = parseNumberInput(text, rule);
  if (result.ok) return undefined;
  const min = String(rule.min).replace("-", "−");
  return t(`numberErrors.${result.reason}`, { min, max: rule.max, suffix: result.suffix });
}

/** Returns the message to show under a text field, or undefined when `text` fits in `maxLength`. */
export function validateTextLength(
  text: string,
  t: TFunction,
  maxLength = MAX_TEXT_LENGTH,
): string | undefined {
  const length = text.trim().length;
  return length > maxLength ? t("textTooLong", { max: maxLength, length }) : undefined;
}
