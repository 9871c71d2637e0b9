import { ADULT_PELVIS, CHILD_PELVIS } from "../anatomy/pelvis";
import type { Drawing } from "../drawing";
import { createSegment, markAngle, markLine, markPoints, type Segment } from "../marks";

const femoralHeadCenter = { x: -90, y: 0 };
const contralateralHeadCenter = { x: 90, y: 0 };
const neckCenter = { x: -108.5, y: 15 };
const shaftProximal = { x: -132.7, y: 94 };
const shaftDistal = { x: -132.4, y: 140 };
const adultAcetabularEdge = { x: -106, y: -25 };

const triradiate = { x: -32, y: 0 };
const contralateralTriradiate = { x: 32, y: 0 };
const acetabularEdge = { x: -51, y: -6.5 };
const headMedial = { x: -39.5, y: 8 };
const headLateral = { x: -54, y: 5.5 };

const headVertical = createSegment(femoralHeadCenter, 0, -62);
const hilgenreinerLine: Segment = [contralateralTriradiate, triradiate];

const ADULT_HIP_FRAME = { x: -100, y: 0, size: 140 };
const CHILD_HIP_FRAME = { x: -42, y: 2, size: 72 };

const childView = {
  anatomy: CHILD_PELVIS,
  mirroredBy: "side",
  frame: CHILD_HIP_FRAME,
  detailFrames: [CHILD_HIP_FRAME, { x: 0, y: -4, size: 150, isDense: true }],
} as const;

export const HIP_DRAWINGS = {
  neckShaftAngle: {
    anatomy: ADULT_PELVIS,
    mirroredBy: "side",
    frame: { x: -108, y: 36, size: 156 },
    detailFrames: [ADULT_HIP_FRAME, { x: -116, y: 70, size: 210 }],
    landmarks: { femoralHeadCenter, neckCenter, shaftProximal, shaftDistal },
    marks: [
      markAngle([neckCenter, femoralHeadCenter], [shaftProximal, shaftDistal], 24),
      markLine("secondary", [shaftProximal, shaftDistal], [-1.28, 1.6]),
      markLine("primary", [neckCenter, femoralHeadCenter], [-1.33, 1]),
      ...markPoints(femoralHeadCenter),
    ],
  },
  lateralCenterEdgeAngle: {
    anatomy: ADULT_PELVIS,
    mirroredBy: "side",
    frame: { x: -96, y: -8, size: 140 },
    detailFrames: [ADULT_HIP_FRAME, { x: 0, y: -30, size: 340, isDense: true }],
    landmarks: { contralateralHeadCenter, femoralHeadCenter, acetabularEdge: adultAcetabularEdge },
    marks: [
      markAngle(headVertical, [femoralHeadCenter, adultAcetabularEdge], 48),
      markLine("reference", [femoralHeadCenter, contralateralHeadCenter]),
      markLine("secondary", headVertical),
      markLine("primary", [femoralHeadCenter, adultAcetabularEdge], [0, 2.1]),
      ...markPoints(femoralHeadCenter),
    ],
  },
  acetabularIndex: {
    ...childView,
    landmarks: { contralateralTriradiate, triradiate, acetabularEdge },
    marks: [
      markAngle(hilgenreinerLine, [triradiate, acetabularEdge], 35),
      markLine("secondary", hilgenreinerLine, [-0.64, 1.64]),
      markLine("primary", [triradiate, acetabularEdge], [0, 2.1]),
    ],
  },
  migrationPercentage: {
    ...childView,
    frame: { x: -45, y: 4, size: 54 },
    landmarks: { contralateralTriradiate, triradiate, acetabularEdge, headMedial, headLateral },
    marks: [
      markLine("reference", createSegment(headLateral, 0, 14), [-0.4, 1.2]),
      markLine("reference", createSegment(headMedial, 0, 14), [-0.55, 1]),
      markLine("secondary", hilgenreinerLine, [-0.56, 1.56]),
      markLine("primary", createSegment(acetabularEdge, 0, 30), [-0.35, 1]),
    ],
  },
} satisfies Record<string, Drawing>;
