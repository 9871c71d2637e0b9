import type { TFunction } from "i18next";
import * as z from "zod";
import { convertBlankToNull, type FormErrors } from "../../../core/forms/form-values";
import { parseNumberInput, type NumberRule } from "../../../core/forms/parse-number-input";
import { validateNumberInput, validateTextLength } from "../../../core/forms/validate-input";
import { caseSchema, MAX_AGE, MAX_INITIALS_LENGTH, MAX_LABEL_LENGTH, type Case } from "./case";

export const caseFormSchema = caseSchema.pick({ sex: true, side: true, region: true }).extend({
  label: z.string(),
  initials: z.string(),
  age: z.string(),
  diagnosis: z.string(),
  notes: z.string(),
});

export type CaseFormValues = z.infer<typeof caseFormSchema>;

/** The fields of a case that the user edits. */
export type CaseDetails = Pick<Case, keyof CaseFormValues>;

const AGE_RULE: NumberRule = { unit: "years", min: 0, max: MAX_AGE, isInteger: true };

/** A new case has no side, because an overlooked default would name the wrong limb. */
export function buildCaseFormValues(caseRecord: Case | null): CaseFormValues {
  return {
    label: caseRecord?.label ?? "",
    initials: caseRecord?.initials ?? "",
    age: String(caseRecord?.age ?? ""),
    sex: caseRecord?.sex ?? "unknown",
    side: caseRecord?.side ?? "NA",
    region: caseRecord?.region ?? "knee",
    diagnosis: caseRecord?.diagnosis ?? "",
    notes: caseRecord?.notes ?? "",
  };
}

export function validateCaseForm(values: CaseFormValues, t: TFunction): FormErrors<CaseFormValues> {
  return {
    label:
      values.label.trim() === ""
        ? t("editor.labelRequired", { ns: "cases" })
        : validateTextLength(values.label, t, MAX_LABEL_LENGTH),
    initials: validateTextLength(values.initials, t, MAX_INITIALS_LENGTH),
    age: values.age.trim() === "" ? undefined : validateNumberInput(values.age, AGE_RULE, t),
    diagnosis: validateTextLength(values.diagnosis, t),
    notes: validateTextLength(values.notes, t),
  };
}

/** `values` must have passed `validateCaseForm`. */
export function parseCaseForm(values: CaseFormValues): CaseDetails {
  const age = parseNumberInput(values.age, AGE_RULE);
  return {
    ...values,
    label: values.label.trim(),
    initials: convertBlankToNull(values.initials),
    age: age.ok ? age.value : null,
    diagnosis: convertBlankToNull(values.diagnosis),
    notes: convertBlankToNull(values.notes),
  };
}
