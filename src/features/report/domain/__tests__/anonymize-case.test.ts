import fc from "fast-check";
import * as z from "zod";
import { buildCaseWithText, USER_TEXT_COUNT } from "../../../../../dev/seed/export-builders";
import { MAX_TEXT_LENGTH } from "../../../../core/field-schemas";
import { caseDocumentSchema } from "../../../archive/domain/case-document";
import { caseSchema } from "../../../cases/domain/case";
import { anonymizeCase } from "../anonymize-case";

test("removes the initials and the age from the case record", () => {
  expect(anonymizeCase(buildCaseWithText("Knee")).caseRecord).toMatchObject({ initials: null, age: null });
});

test("replaces the initials and the age in every user-written text", () => {
  const json = JSON.stringify(anonymizeCase(buildCaseWithText("QZ is 54 years old")));
  expect(json.match(/\[…\] is \[…\]/g)).toHaveLength(USER_TEXT_COUNT);
});

test("the records have no user-written text that the fixture lacks", () => {
  const schema = JSON.stringify(z.toJSONSchema(caseDocumentSchema, { unrepresentable: "any" }));
  const initialsFieldCount = 1;
  expect(schema.match(/"maxLength"/g)).toHaveLength(USER_TEXT_COUNT + initialsFieldCount);
});

test("does not change its input", () => {
  const contents = buildCaseWithText("QZ, 54F");
  const originalJson = JSON.stringify(contents);
  anonymizeCase(contents);
  expect(JSON.stringify(contents)).toBe(originalJson);
});

test("keeps all other text of a label that has the maximum length", () => {
  const { caseRecord } = anonymizeCase(buildCaseWithText(`QZ ${"x".repeat(77)}`));
  expect(caseRecord.label).toBe(`… ${"x".repeat(77)}`);
});

test("returns a case that satisfies its schema for any texts of the maximum length", () => {
  const contents = buildCaseWithText("Knee");
  const phrases = fc.array(fc.constantFrom("QZ", "Q.Z.", "54F", "54", "knee", "é"), { minLength: 1 });
  fc.assert(
    fc.property(phrases, (words) => {
      const phrase = `${words.join(" ")} `;
      const caseRecord = {
        ...contents.caseRecord,
        label: "".padEnd(80, phrase),
        notes: "".padEnd(MAX_TEXT_LENGTH, phrase),
      };
      expect(
        caseSchema.safeParse(anonymizeCase({ ...contents, caseRecord }).caseRecord).error,
      ).toBeUndefined();
    }),
    { numRuns: 30 },
  );
});
