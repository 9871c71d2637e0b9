import { convertToLocalNoon } from "./calendar-date";

/** Prints numbers and dates in one locale. The screen, the PNG and the PDF share it. */
export interface Formatter {
  /** The user's number of decimals for angles. */
  anglePrecision: number;
  /** Uses a true minus sign and the locale's decimal separator. Never returns "−0.0". */
  formatNumber(value: number, decimalCount: number): string;
  /** "2027-01-04" becomes "4 Jan 2027". */
  formatDate(calendarDate: string): string;
  /** "2027-01-04" becomes "4 Jan". */
  formatDayAndMonth(calendarDate: string): string;
}

/** Returns the number that `formatNumber` prints. */
export function roundToDecimals(value: number, decimalCount: number): number {
  // Adding 0 turns −0 into 0.
  return Number(value.toFixed(decimalCount)) + 0;
}

export function createFormatter(localeTag: string, anglePrecision: number): Formatter {
  // Intl.NumberFormat crosses into native code on Hermes, which is too slow for values that follow a drag.
  const decimalSeparator = new Intl.NumberFormat(localeTag).format(1.5).charAt(1);
  const dayAndMonth = { day: "numeric", month: "short" } as const;
  const formatLocalDate = (calendarDate: string, options: Intl.DateTimeFormatOptions): string =>
    convertToLocalNoon(calendarDate).toLocaleDateString(localeTag, options);

  return {
    anglePrecision,
    formatNumber: (value, decimalCount) =>
      roundToDecimals(value, decimalCount)
        .toFixed(decimalCount)
        .replace("-", "−")
        .replace(".", decimalSeparator),
    formatDate: (calendarDate) => formatLocalDate(calendarDate, { ...dayAndMonth, year: "numeric" }),
    formatDayAndMonth: (calendarDate) => formatLocalDate(calendarDate, dayAndMonth),
  };
}
