import { lightFormat } from "date-fns/lightFormat";

/** Returns the `YYYY-MM-DD` day of `instant` in the device's time zone. */
export function convertToCalendarDate(instant: Date): string {
  return lightFormat(instant, "yyyy-MM-dd");
}

/** Returns local noon of a `YYYY-MM-DD` date. Noon exists on days when daylight saving skips midnight. */
export function convertToLocalNoon(calendarDate: string): Date {
  return new Date(`${calendarDate}T12:00:00`);
}
