import { DISTAL_TIBIA_LATERAL, FOOT_DORSOPLANTAR, FOOT_LATERAL } from "../anatomy/foot";
import type { Drawing } from "../drawing";
import { markAngle, markLine, markPoints, type Segment } from "../marks";

const anteriorProcess = { x: 23, y: 32.5 };
const posteriorFacet = { x: -12, y: 23.5 };
const tuberosity = { x: -47, y: 33 };
const sulcus = { x: 5, y: 36.5 };

// Each axis runs from proximal to distal.
const lateralTalarAxis: Segment = [
  { x: 0, y: 13 },
  { x: 28, y: 22 },
];
const lateralMetatarsalAxis: Segment = [
  { x: 91, y: 43 },
  { x: 124, y: 53.2 },
];
const talarAxis: Segment = [
  { x: -1, y: 35 },
  { x: -10, y: 4 },
];
const calcanealAxis: Segment = [
  { x: 9, y: 60 },
  { x: 13.5, y: 10 },
];
const phalanxAxis: Segment = [
  { x: -22.2, y: -127 },
  { x: -17.7, y: -143.5 },
];
const firstMetatarsalAxis: Segment = [
  { x: -15, y: -67 },
  { x: -22.4, y: -102 },
];
const secondMetatarsalAxis: Segment = [
  { x: 2.1, y: -62 },
  { x: -0.4, y: -104 },
];

const calcaneusView = {
  anatomy: [DISTAL_TIBIA_LATERAL, ...FOOT_LATERAL],
  mirroredBy: "anteriorDirection",
  frame: { x: -7, y: 30, size: 112 },
} as const;

export const FOOT_DRAWINGS = {
  bohlerAngle: {
    ...calcaneusView,
    landmarks: { anteriorProcess, posteriorFacet, tuberosity },
    marks: [
      markAngle([anteriorProcess, posteriorFacet], [posteriorFacet, tuberosity], 34),
      markLine("primary", [anteriorProcess, posteriorFacet], [0, 2.2]),
      markLine("secondary", [posteriorFacet, tuberosity], [0, 1.25]),
      ...markPoints(anteriorProcess, posteriorFacet, tuberosity),
    ],
  },
  gissaneAngle: {
    ...calcaneusView,
    landmarks: { posteriorFacet, sulcus, anteriorProcess },
    marks: [
      markAngle([sulcus, posteriorFacet], [sulcus, anteriorProcess], 17),
      markLine("primary", [sulcus, posteriorFacet], [0, 1.8]),
      markLine("secondary", [sulcus, anteriorProcess], [0, 2]),
      ...markPoints(sulcus),
    ],
  },
  mearyAngle: {
    ...calcaneusView,
    frame: { x: 52, y: 22, size: 224, isDense: true },
    detailFrames: [
      { x: 12, y: 24, size: 130 },
      { x: 100, y: 38, size: 140 },
    ],
    landmarks: {
      talusProximal: lateralTalarAxis[0],
      talusDistal: lateralTalarAxis[1],
      metatarsalProximal: lateralMetatarsalAxis[0],
      metatarsalDistal: lateralMetatarsalAxis[1],
    },
    marks: [
      markLine("primary", lateralTalarAxis, [-1.2, 2.2]),
      markLine("secondary", lateralMetatarsalAxis, [-0.9, 1.9]),
    ],
  },
  kiteAngle: {
    anatomy: FOOT_DORSOPLANTAR,
    mirroredBy: "side",
    frame: { x: 2, y: 16, size: 136 },
    landmarks: {
      talusProximal: talarAxis[0],
      talusDistal: talarAxis[1],
      calcaneusProximal: calcanealAxis[0],
      calcaneusDistal: calcanealAxis[1],
    },
    marks: [
      markAngle(talarAxis, calcanealAxis, 84),
      markLine("primary", talarAxis, [-1.05, 2.5]),
      markLine("secondary", calcanealAxis, [-0.15, 2.1]),
    ],
  },
  halluxValgus: {
    anatomy: FOOT_DORSOPLANTAR,
    mirroredBy: "side",
    frame: { x: 2, y: -110, size: 146 },
    detailFrames: [{ x: -6, y: -108, size: 124 }],
    landmarks: {
      phalanxProximal: phalanxAxis[0],
      phalanxDistal: phalanxAxis[1],
      metatarsalProximal: firstMetatarsalAxis[0],
      metatarsalDistal: firstMetatarsalAxis[1],
      secondMetatarsalProximal: secondMetatarsalAxis[0],
      secondMetatarsalDistal: secondMetatarsalAxis[1],
    },
    marks: [
      markAngle(firstMetatarsalAxis, phalanxAxis, 48),
      markLine("reference", secondMetatarsalAxis, [-0.4, 1.5]),
      markLine("secondary", firstMetatarsalAxis, [-0.4, 3]),
      markLine("primary", phalanxAxis, [-0.7, 2.8]),
    ],
  },
} satisfies Record<string, Drawing>;
