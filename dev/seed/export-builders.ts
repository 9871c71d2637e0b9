import type { CaseImage } from "../../src/features/images/domain/case-image";
import type { CaseContents } from "../../src/features/report/domain/case-contents";
import { buildAnnotation } from "./annotation-builders";
import type { RecordSet } from "../../src/features/archive/data/insert-records";
import { buildMeasurement } from "./measurement-builders";
import { buildPlan } from "./plan-builders";
import { buildCase, buildFollowUp, buildImage } from "./record-builders";

/** The number of times that `buildCaseWithText` uses its text. */
export const USER_TEXT_COUNT = 10;

/** A planned case of patient QZ, aged 54, with `text` in every field that the user can write. */
export function buildCaseWithText(text: string, imageOverrides: Partial<CaseImage> = {}): CaseContents {
  const caseRecord = buildCase({
    label: text,
    initials: "QZ",
    age: 54,
    sex: "F",
    diagnosis: text,
    notes: text,
  });
  const image = buildImage(caseRecord, { pxPerMm: 2.5, caption: text, ...imageOverrides });
  const measurement = buildMeasurement(image, { note: text });
  return {
    caseRecord,
    findings: { caseId: caseRecord.id, procedureDate: "2026-11-02", text, implants: text },
    images: [image],
    measurements: [measurement],
    annotations: [buildAnnotation(image, { kind: "text", geometry: { points: [{ x: 500, y: 600 }] }, text })],
    plans: [buildPlan(measurement, image)],
    followUps: [buildFollowUp(caseRecord, { intervalLabel: text, outcome: text, romDeg: 120, pain: 0 })],
  };
}

export function convertToRecordSet({ caseRecord, findings, ...records }: CaseContents): RecordSet {
  return { ...records, cases: [caseRecord], findings: findings ? [findings] : [] };
}
