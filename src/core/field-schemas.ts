import * as z from "zod";

export const MAX_TEXT_LENGTH = 20_000;

export const idSchema = z.uuid();

/** A UTC instant, as `Date.toISOString` prints it. */
export const instantSchema = z.iso.datetime();

/** `YYYY-MM-DD`, independent of the time zone. */
export const calendarDateSchema = z.iso.date();

export const freeTextSchema = z.string().max(MAX_TEXT_LENGTH);
