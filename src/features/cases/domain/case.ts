import * as z from "zod";
import { freeTextSchema, idSchema, instantSchema } from "../../../core/field-schemas";

export const SEXES = ["F", "M", "other", "unknown"] as const;
export const CASE_SIDES = ["R", "L", "bilateral", "NA"] as const;
export const REGIONS = ["knee", "hip", "spine", "upperLimb", "footAnkle", "other"] as const;
export const CASE_STATUSES = ["planning", "operated", "followUp", "closed"] as const;

export const MAX_LABEL_LENGTH = 80;
export const MAX_INITIALS_LENGTH = 4;
export const MAX_AGE = 120;

export const caseSchema = z.object({
  id: idSchema,
  // SQLite counts a text's length up to its first NUL character, and rejects an empty label.
  label: z
    .string()
    .trim()
    .min(1)
    .max(MAX_LABEL_LENGTH)
    .refine((label) => !label.startsWith("\0")),
  initials: z.string().max(MAX_INITIALS_LENGTH).nullable(),
  age: z.int().min(0).max(MAX_AGE).nullable(),
  sex: z.enum(SEXES),
  side: z.enum(CASE_SIDES),
  region: z.enum(REGIONS),
  diagnosis: freeTextSchema.nullable(),
  notes: freeTextSchema.nullable(),
  status: z.enum(CASE_STATUSES),
  isSample: z.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type Case = z.infer<typeof caseSchema>;
export type CaseSide = Case["side"];
export type CaseStatus = Case["status"];
export type Region = Case["region"];
