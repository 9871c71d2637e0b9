import { getMidpoint } from "../../../../../core/geometry/point";
import { transformParts } from "../anatomy/anatomy-part";
import { ADULT_PELVIS } from "../anatomy/pelvis";
import {
  CORNERS,
  FEMORAL_HEAD_CENTERS,
  RIBS_FRONTAL,
  RIBS_LATERAL,
  SACRUM_AND_HIPS_LATERAL,
  SCOLIOTIC_CURVE,
  SPINE_FRONTAL,
  SPINE_LATERAL,
} from "../anatomy/spine";
import type { Drawing } from "../drawing";
import { createSegment, markAngle, markLine, markPoints, type Segment } from "../marks";

const upperEndplateStart = SCOLIOTIC_CURVE.getPoint("T7", CORNERS.upperLeft);
const upperEndplateEnd = SCOLIOTIC_CURVE.getPoint("T7", CORNERS.upperRight);
const lowerEndplateStart = SCOLIOTIC_CURVE.getPoint("T11", CORNERS.lowerLeft);
const lowerEndplateEnd = SCOLIOTIC_CURVE.getPoint("T11", CORNERS.lowerRight);
const frontalC7Center = SPINE_FRONTAL.getPoint("C7");

const c7Center = SPINE_LATERAL.getPoint("C7");
const t1Center = SPINE_LATERAL.getPoint("T1");
const t4Posterior = SPINE_LATERAL.getPoint("T4", CORNERS.upperLeft);
const t4Anterior = SPINE_LATERAL.getPoint("T4", CORNERS.upperRight);
const t12Posterior = SPINE_LATERAL.getPoint("T12", CORNERS.lowerLeft);
const t12Anterior = SPINE_LATERAL.getPoint("T12", CORNERS.lowerRight);
const l1Posterior = SPINE_LATERAL.getPoint("L1", CORNERS.upperLeft);
const l1Anterior = SPINE_LATERAL.getPoint("L1", CORNERS.upperRight);
const s1Center = { x: 0, y: 0 };
const s1Posterior = { x: -16.5, y: -13 };
const s1Anterior = { x: 16.5, y: 13 };
const femoralHeadCenter = getMidpoint(FEMORAL_HEAD_CENTERS.near, FEMORAL_HEAD_CENTERS.far);

const sacralEndplate: Segment = [s1Posterior, s1Anterior];
const endplateNormal = createSegment(s1Center, -52, 66);
const pelvicRadius: Segment = [s1Center, femoralHeadCenter];
const hipToSacrum: Segment = [femoralHeadCenter, s1Center];
const hipVertical = createSegment(femoralHeadCenter, 0, -100);
const sacralHorizontal = createSegment(s1Posterior, 78, 0);

const endplateLine = markLine("secondary", sacralEndplate, [-0.3, 1.3]);
const radiusMarks = [markLine("primary", pelvicRadius), ...markPoints(s1Center, femoralHeadCenter)];
const incidenceMarks = [markAngle(endplateNormal, pelvicRadius, 46), markLine("reference", endplateNormal)];
const tiltMarks = [markAngle(hipVertical, hipToSacrum, 66), markLine("reference", hipVertical)];
const slopeMarks = [
  markAngle(sacralHorizontal, sacralEndplate, 62),
  markLine("reference", sacralHorizontal),
  markLine("secondary", sacralEndplate, [0, 1.85]),
];

const PELVIS_FRAME = { x: -2, y: 48, size: 188 };
const SACRUM_FRAME = { x: 0, y: 2, size: 140 };

const pelvisView = {
  anatomy: [RIBS_LATERAL, ...SPINE_LATERAL.anatomy, ...SACRUM_AND_HIPS_LATERAL],
  mirroredBy: "anteriorDirection",
  frame: PELVIS_FRAME,
  detailFrames: [
    SACRUM_FRAME,
    { x: 4, y: 66, size: 180 },
    { ...getMidpoint(c7Center, t1Center), size: 110 },
    { ...t4Anterior, size: 130 },
    { ...l1Posterior, size: 150 },
  ],
  landmarks: {
    s1Posterior,
    s1Anterior,
    femoralHeadCenter,
    secondFemoralHeadCenter: FEMORAL_HEAD_CENTERS.far,
  },
} as const;

export const SPINE_DRAWINGS = {
  cobbAngle: {
    anatomy: SCOLIOTIC_CURVE.anatomy,
    mirroredBy: null,
    frame: { x: -12, y: -175, size: 230, isDense: true },
    detailFrames: [
      { ...SCOLIOTIC_CURVE.getPoint("T7"), size: 130 },
      { ...SCOLIOTIC_CURVE.getPoint("T11"), size: 140 },
    ],
    landmarks: { upperEndplateStart, upperEndplateEnd, lowerEndplateStart, lowerEndplateEnd },
    marks: [
      markAngle([upperEndplateStart, upperEndplateEnd], [lowerEndplateStart, lowerEndplateEnd], 52),
      markLine("primary", [upperEndplateStart, upperEndplateEnd], [-4.2, 1.5]),
      markLine("secondary", [lowerEndplateStart, lowerEndplateEnd], [-3.6, 1.5]),
    ],
  },
  coronalBalance: {
    anatomy: [
      ...transformParts(ADULT_PELVIS, ({ x, y }) => ({ x: 0.85 * x, y: 0.85 * (y + 122) })),
      RIBS_FRONTAL,
      ...SPINE_FRONTAL.anatomy,
    ],
    mirroredBy: null,
    frame: { x: 10, y: -205, size: 640, isDense: true },
    detailFrames: [
      { x: frontalC7Center.x, y: frontalC7Center.y + 26, size: 150 },
      { x: 0, y: 20, size: 230, isDense: true },
    ],
    landmarks: { c7Center: frontalC7Center, s1Center },
    marks: [
      markLine("reference", createSegment(s1Center, 0, frontalC7Center.y)),
      markLine("primary", createSegment(frontalC7Center, 0, -frontalC7Center.y)),
      markLine("secondary", createSegment(s1Center, frontalC7Center.x, 0)),
      ...markPoints(frontalC7Center, s1Center),
    ],
  },
  sagittalVerticalAxis: {
    ...pelvisView,
    frame: { x: 0, y: -205, size: 640, isDense: true },
    landmarks: { c7Center, s1Posterior },
    marks: [
      markLine("primary", [c7Center, { x: c7Center.x, y: s1Posterior.y }]),
      markLine("secondary", [s1Posterior, { x: c7Center.x, y: s1Posterior.y }]),
      ...markPoints(c7Center, s1Posterior),
    ],
  },
  pelvicParameters: {
    ...pelvisView,
    marks: [...incidenceMarks, ...tiltMarks, ...slopeMarks, ...radiusMarks],
  },
  pelvicIncidence: { ...pelvisView, marks: [...incidenceMarks, endplateLine, ...radiusMarks] },
  pelvicTilt: { ...pelvisView, marks: [...tiltMarks, endplateLine, ...radiusMarks] },
  sacralSlope: {
    ...pelvisView,
    frame: SACRUM_FRAME,
    landmarks: { s1Posterior, s1Anterior },
    marks: slopeMarks,
  },
  thoracicKyphosis: {
    ...pelvisView,
    frame: { x: 120, y: -285, size: 390, isDense: true },
    landmarks: { t4Posterior, t4Anterior, t12Posterior, t12Anterior },
    marks: [
      markAngle([t4Anterior, t4Posterior], [t12Anterior, t12Posterior], 110),
      markLine("primary", [t4Posterior, t4Anterior], [0, 12.2]),
      markLine("secondary", [t12Posterior, t12Anterior], [0, 9.5]),
    ],
  },
  lumbarLordosis: {
    ...pelvisView,
    frame: { x: -62, y: -80, size: 260, isDense: true },
    landmarks: { l1Posterior, l1Anterior, s1Posterior, s1Anterior },
    marks: [
      markAngle([l1Posterior, l1Anterior], sacralEndplate, 58),
      markLine("primary", [l1Posterior, l1Anterior], [-4.2, 1.4]),
      markLine("secondary", sacralEndplate, [-4.5, 1.4]),
    ],
  },
  t1PelvicAngle: {
    ...pelvisView,
    frame: { x: 0, y: -180, size: 660, isDense: true },
    landmarks: { t1Center, ...pelvisView.landmarks },
    marks: [
      markAngle([femoralHeadCenter, t1Center], hipToSacrum, 330),
      markLine("primary", [femoralHeadCenter, t1Center]),
      markLine("secondary", hipToSacrum, [0, 3.6]),
      ...markPoints(t1Center, s1Center, femoralHeadCenter),
    ],
  },
} satisfies Record<string, Drawing>;
