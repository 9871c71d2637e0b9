import type { TFunction } from "i18next";
import * as z from "zod";
import { convertBlankToNull, validateDate, type FormErrors } from "../../../core/forms/form-values";
import { validateTextLength } from "../../../core/forms/validate-input";
import type { Findings } from "./findings";

export const findingsFormSchema = z.object({
  procedureDate: z.string().nullable(),
  text: z.string(),
  implants: z.string(),
});

type FindingsFormValues = z.infer<typeof findingsFormSchema>;

export function buildFindingsFormValues(findings: Findings | null): FindingsFormValues {
  return {
    procedureDate: findings?.procedureDate ?? null,
    text: findings?.text ?? "",
    implants: findings?.implants ?? "",
  };
}

export function validateFindingsForm(
  { procedureDate, text, implants }: FindingsFormValues,
  t: TFunction,
): FormErrors<FindingsFormValues> {
  return {
    procedureDate: procedureDate === null ? undefined : validateDate(procedureDate, t),
    text: validateTextLength(text, t),
    implants: validateTextLength(implants, t),
  };
}

export function parseFindingsForm(caseId: string, values: FindingsFormValues): Findings {
  return {
    caseId,
    procedureDate: values.procedureDate,
    text: values.text.trim(),
    implants: convertBlankToNull(values.implants),
  };
}
