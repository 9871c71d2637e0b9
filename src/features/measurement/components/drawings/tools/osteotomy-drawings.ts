import type { Point } from "../../../../../core/geometry/point";
import { LEG_FRONTAL } from "../anatomy/leg-frontal";
import type { Drawing } from "../drawing";
import { markLine, markPoints } from "../marks";

function createCutDrawing(hinge: Point, cutEnd: Point): Drawing {
  return {
    anatomy: LEG_FRONTAL,
    mirroredBy: "side",
    frame: { x: 0, y: hinge.y, size: 124 },
    landmarks: { hinge, cutEnd },
    marks: [markLine("cut", [hinge, cutEnd]), ...markPoints(hinge)],
  };
}

/** Each key names the osteotomy and the cortex on which its wedge has its base. */
export const OSTEOTOMY_DRAWINGS = {
  htoMedial: createCutDrawing({ x: -31, y: 19 }, { x: 26, y: 43 }),
  htoLateral: createCutDrawing({ x: 30, y: 23 }, { x: -29, y: 36 }),
  dfoMedial: createCutDrawing({ x: -29, y: -41 }, { x: 24, y: -61 }),
  dfoLateral: createCutDrawing({ x: 31, y: -44 }, { x: -28.5, y: -64 }),
} satisfies Record<string, Drawing>;
