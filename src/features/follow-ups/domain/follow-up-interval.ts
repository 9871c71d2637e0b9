import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import type { TFunction } from "i18next";
import { convertToLocalNoon } from "../../../core/i18n/calendar-date";

interface FollowUpInterval {
  unit: "days" | "weeks" | "months" | "years";
  count: number;
}

const DAYS_PER_MONTH = 365.25 / 12;

/** Rounds to the unit that clinics use at that time: 10 days, 6 weeks, 3 months, 1 year, 18 months, 5 years. */
function roundInterval(dayCount: number): FollowUpInterval {
  const weekCount = Math.round(dayCount / 7);
  const monthCount = Math.round(dayCount / DAYS_PER_MONTH);
  if (dayCount < 14) return { unit: "days", count: dayCount };
  if (weekCount <= 12) return { unit: "weeks", count: weekCount };
  if (monthCount < 36 && monthCount % 12 !== 0) return { unit: "months", count: monthCount };
  return { unit: "years", count: Math.round(monthCount / 12) };
}

/** Returns an empty string unless both dates exist and `date` is after `procedureDate`. */
export function suggestIntervalLabel(
  procedureDate: string | null,
  date: string | null,
  t: TFunction,
): string {
  if (procedureDate === null || date === null) return "";
  const dayCount = differenceInCalendarDays(convertToLocalNoon(date), convertToLocalNoon(procedureDate));
  const { unit, count } = roundInterval(dayCount);
  return dayCount > 0 ? t(`intervals.${unit}`, { ns: "followUps", count }) : "";
}
