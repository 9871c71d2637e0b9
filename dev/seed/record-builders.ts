import type { Case } from "../../src/features/cases/domain/case";
import type { FollowUp } from "../../src/features/follow-ups/domain/follow-up";
import type { CaseImage } from "../../src/features/images/domain/case-image";

export const SEED_INSTANT = "2027-01-04T09:00:00.000Z";

let idCount = 0;

export function createSeedId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, "0")}`;
}

export function buildCase(overrides: Partial<Case> = {}): Case {
  return {
    id: createSeedId(),
    label: "Right knee HTO",
    initials: null,
    age: null,
    sex: "unknown",
    side: "R",
    region: "knee",
    diagnosis: null,
    notes: null,
    status: "planning",
    isSample: false,
    createdAt: SEED_INSTANT,
    updatedAt: SEED_INSTANT,
    ...overrides,
  };
}

/** An image with `pxPerMm` in `overrides` also gets the 100 mm calibration line that yields it. */
export function buildImage(caseRecord: Case, overrides: Partial<CaseImage> = {}): CaseImage {
  const id = createSeedId();
  const { pxPerMm = null } = overrides;
  const start = { x: 10, y: 10 };
  return {
    id,
    caseId: caseRecord.id,
    stage: "preop",
    filePath: `images/${id}.jpg`,
    thumbPath: `images/${id}-thumb.jpg`,
    widthPx: 1000,
    heightPx: 2400,
    pxPerMm,
    calibration:
      pxPerMm === null
        ? null
        : { source: "line", start, end: { x: start.x, y: start.y + 100 * pxPerMm }, lengthMm: 100 },
    detectorPxPerMm: null,
    verticalOffsetDeg: 0,
    verticalLine: null,
    redactions: [],
    takenAt: null,
    caption: null,
    createdAt: SEED_INSTANT,
    ...overrides,
  };
}

export function buildFollowUp(caseRecord: Case, overrides: Partial<FollowUp> = {}): FollowUp {
  return {
    id: createSeedId(),
    caseId: caseRecord.id,
    date: "2026-12-14",
    intervalLabel: null,
    outcome: null,
    romDeg: null,
    pain: null,
    imageIds: [],
    ...overrides,
  };
}
