import * as z from "zod";
import { calendarDateSchema, freeTextSchema, idSchema } from "../../../core/field-schemas";

export const findingsSchema = z.object({
  caseId: idSchema,
  procedureDate: calendarDateSchema.nullable(),
  text: freeTextSchema,
  implants: freeTextSchema.nullable(),
});

export type Findings = z.infer<typeof findingsSchema>;

export function isFindingsEmpty({ procedureDate, text, implants }: Findings): boolean {
  return procedureDate === null && text === "" && implants === null;
}
