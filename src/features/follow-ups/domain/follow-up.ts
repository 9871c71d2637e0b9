import * as z from "zod";
import { calendarDateSchema, freeTextSchema, idSchema } from "../../../core/field-schemas";

export const MAX_ROM_DEG = 180;
export const MAX_PAIN = 10;

export const followUpSchema = z.object({
  id: idSchema,
  caseId: idSchema,
  date: calendarDateSchema,
  intervalLabel: freeTextSchema.nullable(),
  outcome: freeTextSchema.nullable(),
  romDeg: z.int().min(0).max(MAX_ROM_DEG).nullable(),
  pain: z.int().min(0).max(MAX_PAIN).nullable(),
  imageIds: z.array(idSchema),
});

export type FollowUp = z.infer<typeof followUpSchema>;
