import type { TFunction } from "i18next";
import { calendarDateSchema } from "../field-schemas";

export type FormErrors<Values> = Partial<Record<keyof Values, string>>;

// A date input yields the year 0027 for a typed "27".
const EARLIEST_DATE = "1900-01-01";

/** Returns the trimmed `text`, or null when it is blank. */
export function convertBlankToNull(text: string): string | null {
  return text.trim() || null;
}

/** Returns the message to show under a date field, or undefined when `date` is valid. */
export function validateDate(date: string, t: TFunction): string | undefined {
  const isValid = calendarDateSchema.safeParse(date).success && date >= EARLIEST_DATE;
  return isValid ? undefined : t("form.dateInvalid");
}
