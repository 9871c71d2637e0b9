import { rotatePoint } from "../../../../core/geometry/angle";
import { computeSignedDistance, createLine } from "../../../../core/geometry/line";
import { computeDistance, getMidpoint } from "../../../../core/geometry/point";
import { buildSegmentLayers, SEGMENT_WIDTH_RATIO } from "../segment-layers";
import { femoralLevel, planLimb } from "./fixtures";

function containsPoint(polygon, point) {
  const sides = polygon.map((start, index) =>
    Math.sign(computeSignedDistance(point, createLine(start, polygon[(index + 1) % polygon.length]))),
  );
  return new Set(sides).size === 1;
}

/** Returns where the simulation draws the pixel at `point`, or null when it erases it. */
function tracePixel(solution, point, widthRatio = SEGMENT_WIDTH_RATIO.initial) {
  const layer = buildSegmentLayers(solution, widthRatio).findLast(({ polygon }) =>
    containsPoint(polygon, point),
  );
  if (layer?.kind === "fill") return null;
  return (layer?.rotations ?? []).reduce(
    (position, { center, angleDeg }) => rotatePoint(position, center, angleDeg),
    point,
  );
}

describe.each([
  ["HTO_open", planLimb()],
  ["HTO_close", planLimb({ procedure: "HTO_close" })],
  ["DFO_open", planLimb({ procedure: "DFO_open" })],
  ["DFO_close", planLimb({ procedure: "DFO_close" })],
  ["a double level", planLimb({ femoralLevel })],
])("%s", (_name, solution) => {
  test("draws the pixel of each landmark at its corrected position", () => {
    for (const [key, point] of Object.entries(solution.before.limb)) {
      expect(computeDistance(tracePixel(solution, point), solution.after.limb[key])).toBeCloseTo(0, 6);
    }
  });

  test("leaves an adjacent ankle still", () => {
    const otherAnkle = { x: 680, y: 2200 };

    expect(tracePixel(solution, otherAnkle)).toEqual(otherAnkle);
  });
});

test.each(["HTO_close", "DFO_close"])("%s erases the bone inside its wedge", (procedure) => {
  const solution = planLimb({ procedure });
  const [{ hinge, cutEnd, rotationDeg }] = solution.cuts;

  expect(tracePixel(solution, rotatePoint(getMidpoint(hinge, cutEnd), hinge, -rotationDeg / 2))).toBeNull();
});

test("a wider segment carries tissue that the default leaves still", () => {
  const calfEdge = { x: 220, y: 1650 };

  expect(tracePixel(planLimb(), calfEdge)).toEqual(calfEdge);
  expect(tracePixel(planLimb(), calfEdge, 3)).not.toEqual(calfEdge);
});
