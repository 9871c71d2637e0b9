import { rotatePoint } from "../../../../../core/geometry/angle";
import type { Point } from "../../../../../core/geometry/point";
import { transformParts } from "../anatomy/anatomy-part";
import {
  ANKLE_FRAME,
  HIP_FRAME,
  KNEE_FRAME,
  LEG_FRONTAL,
  LOWER_LEG_FRONTAL,
  THIGH_FRONTAL,
} from "../anatomy/leg-frontal";
import type { Drawing } from "../drawing";
import { markAngle, markLine, markPoints, type Segment } from "../marks";

const hipCenter = { x: 0, y: -230 };
const kneeCenter = { x: 0, y: -4 };
const condyleMedial = { x: 24, y: -0.6 };
const condyleLateral = { x: -25, y: -2.2 };
const plateauMedial = { x: 38, y: 6 };
const plateauLateral = { x: -38, y: 4 };
const trochanterTip = { x: -50, y: -230 };
const plafondMedial = { x: 13, y: 190.5 };
const plafondLateral = { x: -16, y: 190.5 };
const ankleCenter = { x: -1.5, y: 190.5 };

const femoralAxis: Segment = [kneeCenter, hipCenter];
const tibialAxis: Segment = [kneeCenter, ankleCenter];
const condyleLine: Segment = [condyleMedial, condyleLateral];
const plateauLine: Segment = [plateauLateral, plateauMedial];

const legView = {
  anatomy: LEG_FRONTAL,
  mirroredBy: "side",
  frame: { x: 0, y: -20, size: 500, isDense: true },
  detailFrames: [HIP_FRAME, KNEE_FRAME, ANKLE_FRAME],
} as const;

// A neutral leg has no visible HKA angle, so that drawing shows a varus leg.
const rotateThigh = (point: Point): Point => rotatePoint(point, { x: 10, y: 0 }, 5);
const rotateLowerLeg = (point: Point): Point => rotatePoint(point, condyleMedial, -7);
const varusHipCenter = rotateThigh(hipCenter);
const varusAnkleCenter = rotateLowerLeg(ankleCenter);

export const CORONAL_LIMB_DRAWINGS = {
  coronalLimb: {
    ...legView,
    landmarks: {
      hipCenter,
      kneeCenter,
      condyleMedial,
      condyleLateral,
      plateauMedial,
      plateauLateral,
      ankleCenter,
    },
    marks: [
      markAngle(femoralAxis, condyleLine, 75),
      markAngle(tibialAxis, plateauLine, 75),
      markLine("primary", femoralAxis),
      markLine("primary", condyleLine, [0, 2.6]),
      markLine("secondary", tibialAxis),
      markLine("secondary", plateauLine, [0, 1.85]),
      ...markPoints(hipCenter, ankleCenter),
    ],
  },
  hka: {
    ...legView,
    anatomy: [
      ...transformParts(THIGH_FRONTAL, rotateThigh),
      ...transformParts(LOWER_LEG_FRONTAL, rotateLowerLeg),
    ],
    detailFrames: [
      { ...HIP_FRAME, ...rotateThigh(HIP_FRAME) },
      KNEE_FRAME,
      { ...ANKLE_FRAME, ...rotateLowerLeg(ANKLE_FRAME) },
    ],
    landmarks: { hipCenter: varusHipCenter, kneeCenter, ankleCenter: varusAnkleCenter },
    marks: [
      markAngle([varusHipCenter, kneeCenter], [kneeCenter, varusAnkleCenter], 160),
      markLine("reference", [varusHipCenter, kneeCenter], [1, 1.95]),
      markLine("primary", [varusHipCenter, kneeCenter]),
      markLine("secondary", [kneeCenter, varusAnkleCenter]),
      ...markPoints(varusHipCenter, kneeCenter, varusAnkleCenter),
    ],
  },
  mpta: {
    ...legView,
    frame: { x: 0, y: 24, size: 140 },
    landmarks: { kneeCenter, plateauMedial, plateauLateral, ankleCenter },
    marks: [
      markAngle(tibialAxis, plateauLine, 30),
      markLine("secondary", tibialAxis),
      markLine("secondary", plateauLine, [-0.2, 1.2]),
    ],
  },
  ldfa: {
    ...legView,
    frame: { x: 0, y: -24, size: 140 },
    landmarks: { hipCenter, kneeCenter, condyleMedial, condyleLateral },
    marks: [
      markAngle(femoralAxis, condyleLine, 33),
      markLine("primary", femoralAxis),
      markLine("primary", condyleLine, [-0.6, 1.6]),
    ],
  },
  lpfa: {
    ...legView,
    frame: { x: -16, y: -204, size: 136 },
    landmarks: { hipCenter, trochanterTip, kneeCenter },
    marks: [
      markAngle([hipCenter, kneeCenter], [hipCenter, trochanterTip], 30),
      markLine("primary", femoralAxis),
      markLine("primary", [hipCenter, trochanterTip], [0, 1.45]),
      ...markPoints(hipCenter, trochanterTip),
    ],
  },
  ldta: {
    ...legView,
    frame: { x: -3, y: 176, size: 116 },
    landmarks: { kneeCenter, plafondMedial, plafondLateral },
    marks: [
      markAngle([ankleCenter, kneeCenter], [plafondMedial, plafondLateral], 26),
      markLine("secondary", tibialAxis),
      markLine("secondary", [plafondMedial, plafondLateral], [-0.9, 2.1]),
    ],
  },
  jlca: {
    ...legView,
    frame: { x: 0, y: 0, size: 112 },
    landmarks: { condyleMedial, condyleLateral, plateauMedial, plateauLateral },
    marks: [
      markLine("primary", condyleLine, [-0.55, 1.55]),
      markLine("secondary", plateauLine, [-0.18, 1.18]),
    ],
  },
} satisfies Record<string, Drawing>;
