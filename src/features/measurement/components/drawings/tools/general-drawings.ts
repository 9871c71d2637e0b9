import { rotateVector } from "../../../../../core/geometry/angle";
import { createBone, createCircle, createDetail } from "../anatomy/anatomy-part";
import type { Drawing } from "../drawing";
import { markAngle, markLine, markPoints, type Segment } from "../marks";

const abstractView = { anatomy: [], mirroredBy: null, frame: { x: 0, y: 0, size: 100 } } as const;

const start = { x: 12, y: -30 };
const vertex = { x: -30, y: 26 };
const end = { x: 34, y: 26 };
const firstLine: Segment = [
  { x: -4, y: -8 },
  { x: 32, y: -30 },
];
const secondLine: Segment = [
  { x: 0, y: 20 },
  { x: 34, y: 27 },
];
const diagonal: Segment = [
  { x: -28, y: 24 },
  { x: 28, y: -24 },
];

export const GENERAL_DRAWINGS = {
  threePointAngle: {
    ...abstractView,
    landmarks: { start, vertex, end },
    marks: [
      markAngle([vertex, start], [vertex, end], 32),
      markLine("primary", [vertex, start]),
      markLine("primary", [vertex, end]),
      ...markPoints(start, vertex, end),
    ],
  },
  twoLineAngle: {
    ...abstractView,
    landmarks: {
      firstLineStart: firstLine[0],
      firstLineEnd: firstLine[1],
      secondLineStart: secondLine[0],
      secondLineEnd: secondLine[1],
    },
    marks: [
      markAngle(firstLine, secondLine, 26),
      markLine("reference", firstLine, [-0.92, 0]),
      markLine("reference", secondLine, [-1.09, 0]),
      markLine("primary", firstLine),
      markLine("secondary", secondLine),
      ...markPoints(...firstLine, ...secondLine),
    ],
  },
  lineLength: {
    ...abstractView,
    anatomy: [
      createDetail("-35,16 -21,32", "21,-32 35,-16", "-17,8.5 -11,15.5", "-4,-4.7 4,4.7", "11,-15.5 17,-8.5"),
    ],
    landmarks: { start: diagonal[0], end: diagonal[1] },
    marks: [markLine("primary", diagonal), ...markPoints(...diagonal)],
  },
} satisfies Record<string, Drawing>;

const BALL_RADIUS = 28;
const rim1 = { x: 0, y: -BALL_RADIUS };
const rim2 = rotateVector(rim1, 120);
const rim3 = rotateVector(rim1, 240);
const rulerSpan: Segment = [
  { x: -30, y: -10 },
  { x: 30, y: -10 },
];
const plumbLine: Segment = [
  { x: 0, y: -32 },
  { x: 0, y: 10 },
];

export const CALIBRATION_DRAWINGS = {
  calibrationLine: {
    ...abstractView,
    anatomy: [
      createBone("-42,-10! 42,-10! 42,16! -42,16!"),
      createDetail(...[-30, -20, -10, 0, 10, 20, 30].map((x) => `${x},-10 ${x},${x % 30 === 0 ? 6 : -1}`)),
    ],
    landmarks: { start: rulerSpan[0], end: rulerSpan[1] },
    marks: [markLine("primary", rulerSpan), ...markPoints(...rulerSpan)],
  },
  calibrationBall: {
    ...abstractView,
    anatomy: [createCircle("bone", { x: 0, y: 0 }, BALL_RADIUS), createDetail("-20,-4 -15,-14 -5,-20")],
    landmarks: { rim1, rim2, rim3 },
    marks: markPoints(rim1, rim2, rim3),
  },
  verticalReference: {
    ...abstractView,
    anatomy: [createDetail("0,-50 0,20"), createBone("-3,20! 3,20! 8,27! 0,42! -8,27!")],
    landmarks: { start: plumbLine[0], end: plumbLine[1] },
    marks: [markLine("primary", plumbLine), ...markPoints(...plumbLine)],
  },
} satisfies Record<string, Drawing>;
