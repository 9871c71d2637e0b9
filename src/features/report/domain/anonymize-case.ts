import { MAX_TEXT_LENGTH } from "../../../core/field-schemas";
import { MAX_LABEL_LENGTH } from "../../cases/domain/case";
import { createTextAnonymizer, PLACEHOLDER } from "./anonymize-text";
import type { CaseContents } from "./case-contents";

/** `PLACEHOLDER` can be longer than what it replaces. A bare ellipsis cannot, so no text is cut off. */
function fitLength(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : text.replaceAll(PLACEHOLDER, "…");
}

/** Returns a copy of `contents` without the initials and the age, in their fields or in any text. */
export function anonymizeCase(contents: CaseContents): CaseContents {
  const { caseRecord, findings } = contents;
  const anonymizeLabel = createTextAnonymizer(caseRecord, "label");
  const anonymizeProse = createTextAnonymizer(caseRecord, "prose");

  function anonymizeFields<Key extends string, Fields extends Record<Key, string | null>>(
    record: Fields,
    ...keys: Key[]
  ): Fields {
    const entries = keys.map((key) => {
      const text: string | null = record[key];
      return [key, text && fitLength(anonymizeProse(text), MAX_TEXT_LENGTH)];
    });
    return { ...record, ...Object.fromEntries(entries) };
  }

  return {
    caseRecord: {
      ...anonymizeFields(caseRecord, "diagnosis", "notes"),
      label: fitLength(anonymizeLabel(caseRecord.label), MAX_LABEL_LENGTH),
      initials: null,
      age: null,
    },
    findings: findings && anonymizeFields(findings, "text", "implants"),
    images: contents.images.map((image) => anonymizeFields(image, "caption")),
    measurements: contents.measurements.map((measurement) => anonymizeFields(measurement, "note")),
    annotations: contents.annotations.map((annotation) => anonymizeFields(annotation, "text")),
    plans: contents.plans,
    followUps: contents.followUps.map((followUp) => anonymizeFields(followUp, "intervalLabel", "outcome")),
  };
}
