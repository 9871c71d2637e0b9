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

/** Constructing an `Intl.DateTimeFormat` is slow, so this happens once, on first use. */
function createDateFormat(localeTag: string, options: Intl.DateTimeFormatOptions): Formatter["formatDate"] {
  let dateFormat: Intl.DateTimeFormat | undefined;
  return (calendarDate) => {
    // A fixed time zone keeps the day correct after the device's zone changes.
    dateFormat ??= new Intl.DateTimeFormat(localeTag, { ...options, timeZone: "UTC" });
    const date = new Date(`${calendarDate}T12:00:00Z`);
    return Number.isNaN(date.getTime()) ? calendarDate : dateFormat.format(date);
  };
}

export function createFormatter(localeTag: string, anglePrecision: number): Formatter {
  // Intl.NumberFormat crosses into native code on Hermes, which is too slow for values that follow a drag.
  const decimalSeparator = new Intl.NumberFormat(localeTag).format(1.5).charAt(1);
  return {
    anglePrecision,
    formatNumber: (value, decimalCount) =>
      roundToDecimals(value, decimalCount)
        .toFixed(decimalCount)
        .replace("-", "−")
        .replace(".", decimalSeparator),
    formatDate: createDateFormat(localeTag, { day: "numeric", month: "short", year: "numeric" }),
    formatDayAndMonth: createDateFormat(localeTag, { day: "numeric", month: "short" }),
  };
}
