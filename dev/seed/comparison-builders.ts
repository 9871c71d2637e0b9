import { buildMeasurement } from "./measurement-builders";
import type { RecordSet } from "../../src/features/archive/data/insert-records";
import { buildCase, buildImage } from "./record-builders";

const VISITS = [
  { takenAt: "2024-02-12", stage: "preop", thoracicDeg: 24.2, lumbarDeg: 15.1 },
  { takenAt: "2024-09-03", stage: "preop", thoracicDeg: 29.8, lumbarDeg: 19.4 },
  { takenAt: "2025-03-18", stage: "preop", thoracicDeg: 38.5, lumbarDeg: 24 },
  { takenAt: "2025-11-25", stage: "preop", thoracicDeg: 52.3, lumbarDeg: 31.6 },
  { takenAt: "2026-02-06", stage: "postop", thoracicDeg: 16.4, lumbarDeg: 9.2 },
  { takenAt: "2026-03-20", stage: "followup", thoracicDeg: 17.1, lumbarDeg: 8.8 },
  { takenAt: "2026-12-14", stage: "followup", thoracicDeg: 17.9, lumbarDeg: 8.1 },
] as const;

/** A double curve that progresses for two years and is then fused. Values are set, not computed from points. */
export function buildScoliosisCase(): RecordSet {
  const caseRecord = buildCase({
    label: "Adolescent scoliosis",
    side: "NA",
    region: "spine",
    age: 14,
    status: "followUp",
  });
  const visits = VISITS.map(({ thoracicDeg, lumbarDeg, ...imageFields }) => {
    const image = buildImage(caseRecord, imageFields);
    const curves = [
      { options: { upperLevel: "T5", lowerLevel: "T12" }, values: { cobbAngle: thoracicDeg } },
      { options: { upperLevel: "T12", lowerLevel: "L4" }, values: { cobbAngle: lumbarDeg } },
    ] as const;
    return {
      image,
      measurements: curves.map((curve) => buildMeasurement(image, { tool: "cobbAngle", ...curve })),
    };
  });
  return {
    cases: [caseRecord],
    images: visits.map(({ image }) => image),
    measurements: visits.flatMap(({ measurements }) => measurements),
    findings: [{ caseId: caseRecord.id, procedureDate: "2026-02-02", text: "", implants: null }],
  };
}
