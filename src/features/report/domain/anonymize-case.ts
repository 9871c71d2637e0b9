import { MAX_TEXT_LENGTH } from "../../../core/field-schemas";
import { MAX_LABEL_LENGTH } from "../../cases/domain/case";
import { createTextAnonymizer, PLACEHOLDER, type PatientIdentifiers, type TextKind } from "./anonymize-text";
import type { CaseContents } from "./case-contents";

/** `PLACEHOLDER` can be longer than what it replaces. A bare ellipsis cannot, so no text is cut off. */
function fitLength(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : text.replaceAll(PLACEHOLDER, "…");
}

function createFieldAnonymizer(
  identifiers: PatientIdentifiers,
  textKind: TextKind,
): <Text extends string | null>(text: Text) => Text | string {
  const anonymizeText = createTextAnonymizer(identifiers, textKind);
  return (text) => text && fitLength(anonymizeText(text), MAX_TEXT_LENGTH);
}

/** Returns a copy of `contents` without the initials and the age, in their fields or in any text. */
export function anonymizeCase(contents: CaseContents): CaseContents {
  const { caseRecord, findings, images, measurements, annotations, plans, followUps } = contents;
  const anonymizeLabel = createTextAnonymizer(caseRecord, "label");
  const anonymizeProse = createFieldAnonymizer(caseRecord, "prose");
  const anonymizeInterval = createFieldAnonymizer(caseRecord, "interval");
  return {
    caseRecord: {
      ...caseRecord,
      label: fitLength(anonymizeLabel(caseRecord.label), MAX_LABEL_LENGTH),
      initials: null,
      age: null,
      diagnosis: anonymizeProse(caseRecord.diagnosis),
      notes: anonymizeProse(caseRecord.notes),
    },
    findings: findings && {
      ...findings,
      text: anonymizeProse(findings.text),
      implants: anonymizeProse(findings.implants),
    },
    images: images.map((image) => ({ ...image, caption: anonymizeProse(image.caption) })),
    measurements: measurements.map((measurement) => ({
      ...measurement,
      note: anonymizeProse(measurement.note),
    })),
    annotations: annotations.map((annotation) => ({ ...annotation, text: anonymizeProse(annotation.text) })),
    plans,
    followUps: followUps.map((followUp) => ({
      ...followUp,
      intervalLabel: anonymizeInterval(followUp.intervalLabel),
      outcome: anonymizeProse(followUp.outcome),
    })),
  };
}
