import type { RecordSet } from "../../src/features/archive/data/insert-records";
import { buildMeasurement } from "./measurement-builders";
import { buildDoubleLevelPlan, buildPlan } from "./plan-builders";
import { buildCase, buildFollowUp, buildImage, createSeedId, SEED_INSTANT } from "./record-builders";

/** Returns a case with at least one record of every kind, and every kind of reference between them. */
export function buildCompleteCase(label = "Right knee HTO"): Required<RecordSet> {
  const caseRecord = buildCase({
    label,
    initials: "AB",
    age: 54,
    notes: "Médial pain\n膝",
    status: "followUp",
  });
  const image = buildImage(caseRecord, {
    pxPerMm: 2.5,
    redactions: [{ x: 0, y: 0, width: 200, height: 80 }],
  });
  const laterImage = buildImage(caseRecord, {
    stage: "followup",
    widthPx: 400,
    heightPx: 300,
    takenAt: "2026-12-14",
  });
  const reference = buildMeasurement(image, { role: "reference", groupId: createSeedId() });
  const attempt = buildMeasurement(image, { role: "practice", referenceId: reference.id });
  const annotation = {
    kind: "text" as const,
    geometry: { points: [{ x: 100, y: 400 }] },
    text: "Osteophyte",
    color: "#FFFFFF",
    width: 2,
  };
  return {
    cases: [caseRecord],
    images: [image, laterImage],
    measurements: [reference, attempt],
    annotations: [{ ...annotation, id: createSeedId(), imageId: image.id, createdAt: SEED_INSTANT }],
    plans: [buildPlan(reference, image), buildDoubleLevelPlan(reference, image)],
    findings: [
      { caseId: caseRecord.id, procedureDate: "2026-11-02", text: "Hinge intact", implants: "Locking plate" },
    ],
    followUps: [buildFollowUp(caseRecord, { pain: 3, romDeg: 120, imageIds: [laterImage.id] })],
  };
}
