import { convertToCalendarDate } from "../core/i18n/calendar-date";
import { useServices } from "../core/services/services-context";

/** Returns the `YYYY-MM-DD` date at the time of rendering. */
export function useToday(): string {
  return convertToCalendarDate(useServices().clock.getCurrentTime());
}
