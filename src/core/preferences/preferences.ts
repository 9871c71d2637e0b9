import * as z from "zod";
import { instantSchema } from "../field-schemas";
import { LANGUAGES } from "../i18n/languages";

export const preferencesSchema = z.object({
  /** The number of decimals of an angle. */
  precision: z.literal([0, 1]),
  stylusOnly: z.boolean(),
  language: z.enum(["system", ...LANGUAGES]),
  lastBackupAt: instantSchema.nullable(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  precision: 1,
  stylusOnly: false,
  language: "system",
  lastBackupAt: null,
};
