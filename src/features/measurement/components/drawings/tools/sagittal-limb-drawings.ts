import {
  buildLateralLeg,
  EXTENDED_HIP_CENTER,
  flexFemoralPoint,
  LATERAL_ANKLE_CENTER,
  PATELLAR_TENDON,
} from "../anatomy/leg-lateral";
import type { Drawing } from "../drawing";
import { createSegment, markAngle, markLine, markPoints, type Segment } from "../marks";

const PATELLAR_VIEW_FLEXION_DEG = 30;
const FLEXION_CONTRACTURE_DEG = 19;

const hipCenter = flexFemoralPoint(EXTENDED_HIP_CENTER, FLEXION_CONTRACTURE_DEG);
const kneeCenter = { x: 0, y: -4 };
const ankleCenter = LATERAL_ANKLE_CENTER;
const shaftProximal = { x: 8.5, y: 55 };
const shaftDistal = { x: 6.5, y: 135 };
const plateauAnterior = { x: 24, y: -4 };
const plateauPosterior = { x: -26, y: 4 };
const patellaSuperior = { x: 32, y: -62 };
const patellaInferior = { x: 38, y: -18 };
const tibialTuberosity = { x: 31.7, y: 25 };
const articularSuperior = { x: 28, y: -57 };
const articularInferior = { x: 29.5, y: -29 };

const plateauLine: Segment = [plateauAnterior, plateauPosterior];
const shaftPerpendicular = createSegment(plateauAnterior, -80, -2);

const kneeView = {
  anatomy: [...buildLateralLeg(PATELLAR_VIEW_FLEXION_DEG), PATELLAR_TENDON],
  mirroredBy: "anteriorDirection",
  frame: { x: 4, y: -16, size: 136 },
} as const;

export const SAGITTAL_LIMB_DRAWINGS = {
  tibialSlope: {
    ...kneeView,
    frame: { x: -4, y: 10, size: 136 },
    detailFrames: [
      { x: 0, y: -6, size: 116 },
      { x: 4, y: 62, size: 210 },
    ],
    landmarks: { shaftProximal, shaftDistal, plateauAnterior, plateauPosterior },
    marks: [
      markAngle(shaftPerpendicular, plateauLine, 74),
      markLine("reference", shaftPerpendicular),
      markLine("secondary", [shaftDistal, shaftProximal], [0, 1.74]),
      markLine("primary", plateauLine, [-0.2, 1.62]),
    ],
  },
  sagittalKneeAngle: {
    anatomy: buildLateralLeg(FLEXION_CONTRACTURE_DEG),
    mirroredBy: "anteriorDirection",
    frame: { x: 10, y: 8, size: 550, isDense: true },
    detailFrames: [
      { x: hipCenter.x + 4, y: hipCenter.y + 22, size: 130 },
      { ...kneeCenter, size: 140 },
      { x: ankleCenter.x + 14, y: ankleCenter.y + 12, size: 124 },
    ],
    landmarks: { hipCenter, kneeCenter, ankleCenter },
    marks: [
      markAngle([hipCenter, kneeCenter], [kneeCenter, ankleCenter], 170),
      markLine("reference", [hipCenter, kneeCenter], [1, 1.92]),
      markLine("primary", [hipCenter, kneeCenter]),
      markLine("secondary", [kneeCenter, ankleCenter]),
      ...markPoints(hipCenter, kneeCenter, ankleCenter),
    ],
  },
  insallSalvati: {
    ...kneeView,
    landmarks: { patellaSuperior, patellaInferior, tibialTuberosity },
    marks: [
      markLine("primary", [patellaSuperior, patellaInferior]),
      markLine("secondary", [patellaInferior, tibialTuberosity]),
      ...markPoints(patellaSuperior, patellaInferior, tibialTuberosity),
    ],
  },
  catonDeschamps: {
    ...kneeView,
    frame: { x: 6, y: -22, size: 112 },
    landmarks: { articularSuperior, articularInferior, plateauAnterior },
    marks: [
      markLine("primary", [articularSuperior, articularInferior]),
      markLine("secondary", [articularInferior, plateauAnterior]),
      ...markPoints(articularSuperior, articularInferior, plateauAnterior),
    ],
  },
} satisfies Record<string, Drawing>;
