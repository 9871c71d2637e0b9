import { buildMeasurement } from "../../../../../dev/seed/measurement-builders";
import { buildCase, buildImage } from "../../../../../dev/seed/record-builders";

export const caseRecord = buildCase();

export function buildCalibratedImage(stage, takenAt) {
  return buildImage(caseRecord, { stage, takenAt, pxPerMm: 2.5 });
}

export const preopImage = buildCalibratedImage("preop", "2026-03-02");
export const postopImage = buildCalibratedImage("postop", "2026-06-01");
export const findings = { caseId: caseRecord.id, procedureDate: "2026-04-20", text: "", implants: null };

export function buildHka(image, hka, overrides = {}) {
  return buildMeasurement(image, { tool: "hka", values: { hka }, ...overrides });
}

export function buildCurve(image, cobbAngle, upperLevel?, lowerLevel?) {
  return buildMeasurement(image, {
    tool: "cobbAngle",
    values: { cobbAngle },
    options: { upperLevel, lowerLevel },
  });
}

export function buildRecords(overrides) {
  return {
    findings: null,
    images: [preopImage, postopImage],
    measurements: [],
    plans: [],
    followUps: [],
    ...overrides,
  };
}
