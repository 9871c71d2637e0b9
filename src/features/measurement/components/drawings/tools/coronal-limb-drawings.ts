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
import { createAngle, createLine, type Segment } from "../marks";

const hipCenter = { x: 0, y: -230 };
const kneeCenter = { x: 0, y: -4 };
const condyleMedial = { x: 24, y: -0.6 };
const condyleLateral = { x: -25, y: -2.2 };
const plateauMedial = { x: 38, y: 6 };
const plateauLateral = { x: -38, y: 4 };
const ankleCenter = { x: 0, y: 190 };

const femoralAxis: Segment = [kneeCenter, hipCenter];
const tibialAxis: Segment = [kneeCenter, ankleCenter];
const condyleLine: Segment = [condyleMedial, condyleLateral];
const plateauLine: Segment = [plateauLateral, plateauMedial];

const legView = {
  anatomy: LEG_FRONTAL,
  mirroredBy: "side",
  frame: { x: 0, y: -20, size: 510 },
  detailFrames: [HIP_FRAME, KNEE_FRAME, ANKLE_FRAME],
} as const;

// A neutral leg has no visible HKA angle, so that drawing shows a varus leg.
const rotateThigh = (point: Point): Point => rotatePoint(point, { x: 10, y: 0 }, 5);
const rotateLowerLeg = (point: Point): Point => rotatePoint(point, condyleMedial, -7);
const varusHipCenter = rotateThigh(hipCenter);
const varusAnkleCenter = rotateLowerLeg(ankleCenter);

export const CORONAL_LIMB_DRAWINGS: Record<string, Drawing> = {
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
      createAngle(femoralAxis, condyleLine, 75),
      createAngle(tibialAxis, plateauLine, 75),
      createLine("primary", femoralAxis),
      createLine("primary", condyleLine, [0, 2.6]),
      createLine("secondary", tibialAxis),
      createLine("secondary", plateauLine, [0, 1.85]),
    ],
  },
  hka: {
    ...legView,
    anatomy: [
      ...transformParts(THIGH_FRONTAL, rotateThigh),
      ...transformParts(LOWER_LEG_FRONTAL, rotateLowerLeg),
    ],
    landmarks: { hipCenter: varusHipCenter, kneeCenter, ankleCenter: varusAnkleCenter },
    marks: [
      createAngle([varusHipCenter, kneeCenter], [kneeCenter, varusAnkleCenter], 160),
      createLine("reference", [varusHipCenter, kneeCenter], [1, 1.95]),
      createLine("primary", [varusHipCenter, kneeCenter]),
      createLine("secondary", [kneeCenter, varusAnkleCenter]),
    ],
  },
  mpta: {
    ...legView,
    frame: { x: 0, y: 24, size: 140 },
    landmarks: { kneeCenter, plateauMedial, plateauLateral, ankleCenter },
    marks: [
      createAngle(tibialAxis, plateauLine, 30),
      createLine("secondary", tibialAxis),
      createLine("secondary", plateauLine, [-0.2, 1.2]),
    ],
  },
  ldfa: {
    ...legView,
    frame: { x: 0, y: -24, size: 140 },
    landmarks: { hipCenter, kneeCenter, condyleMedial, condyleLateral },
    marks: [
      createAngle(femoralAxis, condyleLine, 33),
      createLine("primary", femoralAxis),
      createLine("primary", condyleLine, [-0.6, 1.6]),
    ],
  },
  jlca: {
    ...legView,
    frame: { x: 0, y: 0, size: 112 },
    landmarks: { condyleMedial, condyleLateral, plateauMedial, plateauLateral },
    marks: [
      createLine("primary", condyleLine, [-0.55, 1.55]),
      createLine("secondary", plateauLine, [-0.18, 1.18]),
    ],
  },
};
