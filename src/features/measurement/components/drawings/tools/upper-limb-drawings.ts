import { CHILD_ELBOW, SHOULDER, WRIST_FRONTAL, WRIST_LATERAL } from "../anatomy/upper-limb";
import type { Drawing } from "../drawing";
import { createSegment, markAngle, markLine, markPoints, type Segment } from "../marks";

const radialShaft = { shaftProximal: { x: -2, y: 46 }, shaftDistal: { x: -2, y: 24 } };
const styloidTip = { x: -12.5, y: -11.7 };
const ulnarCorner = { x: 14.5, y: 0 };
const ulnarHead = { x: 23, y: 0.5 };
const dorsalRim = { x: -10, y: -2.2 };
const volarRim = { x: 11, y: 2 };
const humeralShaft = { shaftProximal: { x: 0, y: -62 }, shaftDistal: { x: 0, y: -34 } };
const physisMedial = { x: -3.5, y: 8.7 };
const physisLateral = { x: -21, y: 3.2 };
const glenoidSuperior = { x: 22, y: -19 };
const glenoidInferior = { x: 26, y: 15 };
const acromionLateral = { x: -11.5, y: -30 };

const radialAxisLine = markLine("secondary", [radialShaft.shaftProximal, radialShaft.shaftDistal], [-1, 2.1]);
const ulnarCornerLevel = createSegment(ulnarCorner, -40, 0);
const dorsalRimLevel = createSegment(dorsalRim, 42, 0);
const humeralAxis: Segment = [humeralShaft.shaftDistal, humeralShaft.shaftProximal];

const wristView = {
  anatomy: WRIST_FRONTAL,
  mirroredBy: "side",
  frame: { x: 4, y: -4, size: 76 },
  detailFrames: [
    { x: 8, y: -10, size: 66 },
    { x: 8, y: 16, size: 92 },
  ],
} as const;

export const UPPER_LIMB_DRAWINGS = {
  radialInclination: {
    ...wristView,
    landmarks: { ...radialShaft, styloidTip, ulnarCorner },
    marks: [
      markAngle(ulnarCornerLevel, [ulnarCorner, styloidTip], 36),
      markLine("reference", ulnarCornerLevel),
      radialAxisLine,
      markLine("primary", [ulnarCorner, styloidTip], [0, 1.4]),
    ],
  },
  radialHeight: {
    ...wristView,
    landmarks: { ...radialShaft, styloidTip, ulnarCorner },
    marks: [
      markLine("reference", ulnarCornerLevel),
      markLine("reference", createSegment(styloidTip, -13, 0)),
      radialAxisLine,
      markLine("primary", createSegment({ x: -23, y: 0 }, 0, styloidTip.y)),
      ...markPoints(styloidTip, ulnarCorner),
    ],
  },
  ulnarVariance: {
    ...wristView,
    frame: { x: 12, y: 0, size: 62 },
    landmarks: { ...radialShaft, ulnarCorner, ulnarHead },
    marks: [
      radialAxisLine,
      markLine("reference", createSegment(ulnarCorner, -28, 0)),
      markLine("primary", createSegment(ulnarHead, 16, 0), [-0.3, 1]),
      ...markPoints(ulnarCorner, ulnarHead),
    ],
  },
  volarTilt: {
    anatomy: WRIST_LATERAL,
    mirroredBy: "anteriorDirection",
    frame: { x: 6, y: -5, size: 76 },
    detailFrames: [
      { x: 4, y: -11, size: 68 },
      { x: 2, y: 16, size: 92 },
    ],
    landmarks: { ...radialShaft, dorsalRim, volarRim },
    marks: [
      markAngle(dorsalRimLevel, [dorsalRim, volarRim], 38),
      markLine("reference", dorsalRimLevel),
      radialAxisLine,
      markLine("primary", [dorsalRim, volarRim], [-0.4, 2]),
    ],
  },
  baumannAngle: {
    anatomy: CHILD_ELBOW,
    mirroredBy: "side",
    frame: { x: 0, y: -6, size: 100 },
    detailFrames: [
      { x: 2, y: 6, size: 78 },
      { x: 2, y: -22, size: 120 },
    ],
    landmarks: { ...humeralShaft, physisMedial, physisLateral },
    marks: [
      markAngle(humeralAxis, [physisMedial, physisLateral], 29),
      markLine("secondary", humeralAxis, [-1.9, 2]),
      markLine("primary", [physisMedial, physisLateral], [-0.7, 2]),
    ],
  },
  criticalShoulderAngle: {
    anatomy: SHOULDER,
    mirroredBy: "side",
    frame: { x: 13, y: -6, size: 104 },
    landmarks: { glenoidSuperior, glenoidInferior, acromionLateral },
    marks: [
      markAngle([glenoidInferior, glenoidSuperior], [glenoidInferior, acromionLateral], 28),
      markLine("secondary", [glenoidInferior, glenoidSuperior], [0, 1.75]),
      markLine("primary", [glenoidInferior, acromionLateral], [0, 1.15]),
    ],
  },
} satisfies Record<string, Drawing>;
