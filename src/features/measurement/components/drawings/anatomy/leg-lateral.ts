import { rotatePoint } from "../../../../../core/geometry/angle";
import { addVectors, type Point } from "../../../../../core/geometry/point";
import {
  createBone,
  createCircle,
  createContextBone,
  createDetail,
  transformParts,
  type AnatomyPart,
} from "./anatomy-part";
import { FOOT_LATERAL } from "./foot";

// A leg facing right, in mm, with the middle of the plateau at the origin. The shafts are shortened.

const FLEXION_AXIS = { x: -10, y: -25 };
export const EXTENDED_HIP_CENTER = { x: 4, y: -230 };
export const LATERAL_ANKLE_CENTER = { x: 6, y: 200 };

const HIP_BONE = createContextBone(
  `23,-16! 27,-32 24,-46 34,-66 22,-100 -20,-112 -62,-92 -70,-62 -52,-54 -34,-46 -31,-22 -39,2! -35,12
   -44,32 -38,48 -22,46 -14,20! -24,2 -18,-16 2,-24.5`,
);

const FEMUR = [
  createBone(
    `15,-220 12,-203 17,-178 21,-130 20,-80 21,-58 27,-42 29,-26 22,-11 6,-4.5 -12,-4 -27,-10 -35,-23
     -32,-37 -21,-44 -14,-55 -10,-80 -7,-130 -8,-160 -17,-174 -15,-185 -23,-203 -22,-219 -10,-222`,
  ),
  createCircle("bone", EXTENDED_HIP_CENTER, 20),
  createDetail("-19,-43 -8,-31 7,-19 16,-23 22,-38"),
];

const LOWER_LEG = [
  createContextBone("-27,15 -35,24 -34,37 -27,54 -21,110 -14,170 -11,204 0,206 -2,170 -10,110 -16,56 -14,32"),
  createBone(
    `24,-4 27.5,3 28.5,14 32,26 32.5,37 28,55 23.5,85 20,130 20,165 25,190 23,202 16,201.5 6,199 -4,202
     -12,205 -14,193 -8,168 -7,130 -8,85 -11,52 -17,30 -26,18 -29,10 -26,4 -13,2 -5,-0.6 0,-2.6 6,-1.4 15,-2.8`,
  ),
];

const PATELLA = createBone("32,-62 41,-59 46,-48 45.5,-33 38,-18 34,-23 29.5,-29 29,-43 28,-57");

export const PATELLAR_TENDON = createDetail("38,-18 34.5,4 31.7,25", "44,-28 39,6 32.5,40");

export function flexFemoralPoint(point: Point, flexionDeg: number): Point {
  return rotatePoint(point, FLEXION_AXIS, -flexionDeg);
}

export function buildLateralLeg(flexionDeg: number): AnatomyPart[] {
  const hipCenter = flexFemoralPoint(EXTENDED_HIP_CENTER, flexionDeg);
  return [
    ...transformParts([HIP_BONE], (point) => addVectors(hipCenter, point)),
    ...transformParts(FEMUR, (point) => flexFemoralPoint(point, flexionDeg)),
    PATELLA,
    ...LOWER_LEG,
    ...transformParts(FOOT_LATERAL, ({ x, y }) => ({ x: 6 + 0.8 * x, y: 202 + 0.8 * y })),
  ];
}
