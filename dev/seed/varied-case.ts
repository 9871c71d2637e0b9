import { ANNOTATION_KINDS } from "../../src/features/annotation/domain/annotation";
import { computePxPerMm } from "../../src/features/calibration/domain/calibration-scale";
import { computeVerticalOffset } from "../../src/features/calibration/domain/vertical-reference";
import type { Case } from "../../src/features/cases/domain/case";
import type { Calibration } from "../../src/features/images/domain/image-calibration";
import { buildAnnotation } from "./annotation-builders";
import { buildCompleteCase } from "./complete-case";
import type { RecordSet } from "../../src/features/archive/data/insert-records";
import { buildMeasurement } from "./measurement-builders";
import { buildImage } from "./record-builders";

const BALL_CALIBRATION: Calibration = {
  source: "ball",
  rimPoints: [
    { x: 100, y: 50 },
    { x: 150, y: 100 },
    { x: 50, y: 100 },
  ],
  diameterMm: 25,
};
const VERTICAL_LINE = { start: { x: 100, y: 100 }, end: { x: 130, y: 900 } };

/**
 * A complete case that also has every form of calibration and annotation, a vertical and reference values.
 * The files in dev/fixtures hold this case, and their tests compare them with it.
 */
export function buildVariedCase(): Required<RecordSet> {
  const records = buildCompleteCase();
  const caseRecord = records.cases[0] as Case;
  const ballImage = buildImage(caseRecord, {
    stage: "postop",
    takenAt: "2026-11-03",
    caption: "Standing",
    calibration: BALL_CALIBRATION,
    pxPerMm: computePxPerMm(BALL_CALIBRATION),
    verticalLine: VERTICAL_LINE,
    verticalOffsetDeg: computeVerticalOffset(VERTICAL_LINE),
  });
  const dicomImage = buildImage(caseRecord, {
    calibration: { source: "dicomDetector" },
    pxPerMm: 5,
    detectorPxPerMm: 5,
  });
  return {
    ...records,
    images: [...records.images, ballImage, dicomImage],
    measurements: [
      ...records.measurements,
      buildMeasurement(ballImage, { referenceValues: { hka: -8 }, note: "Checked" }),
      buildMeasurement(dicomImage, { tool: "sagittalVerticalAxis" }),
    ],
    annotations: [
      ...records.annotations,
      ...ANNOTATION_KINDS.filter((kind) => kind !== "text").map((kind) =>
        buildAnnotation(ballImage, { kind }),
      ),
    ],
  };
}
