import { transformContour, type Contour } from "../../../src/core/geometry/contour";
import type { Point } from "../../../src/core/geometry/point";
import { poseDistalPoint, poseProximalPoint, type Pose } from "../pose";
import { PLATEAU } from "./landmarks";

export interface Screw {
  head: Point;
  tip: Point;
}

export interface Implant {
  plateOutline: Contour;
  screws: readonly Screw[];
}

const PROXIMAL_SCREWS: Screw[] = [
  { head: PLATEAU.getPoint(41.5, 12.5), tip: PLATEAU.getPoint(-24, 8) },
  { head: PLATEAU.getPoint(41, 14.5), tip: PLATEAU.getPoint(-19, 12.5) },
  { head: PLATEAU.getPoint(38, 26), tip: PLATEAU.getPoint(-9, 18.5) },
];

const DISTAL_SCREWS: Screw[] = [
  { head: PLATEAU.getPoint(29.2, 58), tip: PLATEAU.getPoint(-18.5, 62) },
  { head: PLATEAU.getPoint(28.2, 74), tip: PLATEAU.getPoint(-13.5, 77) },
  { head: PLATEAU.getPoint(28.2, 89), tip: PLATEAU.getPoint(-10, 92) },
  { head: PLATEAU.getPoint(28.8, 104), tip: PLATEAU.getPoint(-6.5, 107.5) },
];

/** Returns a medial locking plate that bridges the wedge of `pose`. */
export function buildImplant(pose: Pose): Implant {
  const moveProximal = (point: Point): Point => poseProximalPoint(point, pose);
  const moveDistal = (point: Point): Point => poseDistalPoint(point, pose);
  return {
    plateOutline: [
      ...transformContour(
        PLATEAU.parseContour("28.5,35 31.5,25 31,19 31.5,10 36,7.5 41.5,9 41.5,17 38.8,26 35.3,36"),
        moveProximal,
      ),
      ...transformContour(
        PLATEAU.parseContour(
          "31.5,45 29,62 28.2,82 29,104 28.8,113 26,116 23.2,112 22.4,102 21.6,82 22.4,62 24.8,45",
        ),
        moveDistal,
      ),
    ],
    screws: [
      ...PROXIMAL_SCREWS.map(({ head, tip }) => ({ head: moveProximal(head), tip: moveProximal(tip) })),
      ...DISTAL_SCREWS.map(({ head, tip }) => ({ head: moveDistal(head), tip: moveDistal(tip) })),
    ],
  };
}
