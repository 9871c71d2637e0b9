import { createI18n } from "../../../../core/i18n/create-i18n";
import { buildCaseFormValues, parseCaseForm, validateCaseForm } from "../case-form";

const validValues = { ...buildCaseFormValues(null), label: "Right knee HTO" };

test.each([
  ["label", "   ", "Enter a label for this case."],
  ["label", "x".repeat(81), "Use at most 80 characters. This has 81."],
  ["initials", "ABCDE", "Use at most 4 characters. This has 5."],
  ["age", "121", "Enter a number from 0 to 120."],
  ["age", "54.5", "Enter a whole number."],
])("rejects %s=%j", async (name, text, expectedMessage) => {
  const { t } = await createI18n("en");

  expect(validateCaseForm({ ...validValues, [name]: text }, t)).toEqual({ [name]: expectedMessage });
});

test("accepts values at their limits", async () => {
  const { t } = await createI18n("en");

  expect(
    validateCaseForm({ ...validValues, label: "x".repeat(80), initials: "ABCD", age: "120" }, t),
  ).toEqual({});
});

test("parses blank fields as null", () => {
  expect(parseCaseForm({ ...validValues, initials: " ", age: " ", notes: "\n" })).toMatchObject({
    initials: null,
    age: null,
    diagnosis: null,
    notes: null,
  });
});

test("parses age 0 as a number", () => {
  expect(parseCaseForm({ ...validValues, age: "0" }).age).toBe(0);
});
