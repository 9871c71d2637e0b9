import { computeAngle } from "../../../../../core/geometry/angle";
import {
  createLine,
  getLineVector,
  getPointOnLine,
  reverseLine,
  type Line,
} from "../../../../../core/geometry/line";
import { computeDotProduct, getVector } from "../../../../../core/geometry/point";
import { getNearestAxis, type Orientation } from "../../orientation";
import { defineValue, type ToolDefinition } from "../../tool-definition";
import { constructCobbAngle, defineEndplateSegments } from "./endplates";

function directRightward(line: Line, { right }: Orientation): Line {
  return computeDotProduct(getLineVector(line), right) < 0 ? reverseLine(line) : line;
}

/** On a film on its side, "left to right" directs nearly vertical endplates against each other. */
function isFilmOnItsSide(upper: Line, lower: Line, orientation: Orientation): boolean {
  const separation = getVector(getPointOnLine(upper, 0.5), getPointOnLine(lower, 0.5));
  const isSideBySide = getNearestAxis(separation, orientation) === "horizontal";
  return isSideBySide && computeAngle(getLineVector(upper), getLineVector(lower)) > 90;
}

const value = defineValue({
  key: "cobbAngle",
  unit: "deg",
  reference: { range: { max: 10, isMaxExclusive: true }, minAge: 0, gauge: { min: 0, max: 100, step: 20 } },
  landmarks: ["upperEndplateStart", "upperEndplateEnd", "lowerEndplateStart", "lowerEndplateEnd"],
  evaluate: (points, orientation) => {
    const upper = directRightward(
      createLine(points.upperEndplateStart, points.upperEndplateEnd),
      orientation,
    );
    const lower = directRightward(
      createLine(points.lowerEndplateStart, points.lowerEndplateEnd),
      orientation,
    );
    const isSupplement = isFilmOnItsSide(upper, lower, orientation) !== orientation.usesSupplement;
    return constructCobbAngle(upper, isSupplement ? reverseLine(lower) : lower);
  },
});

export const cobbAngle: ToolDefinition = {
  key: "cobbAngle",
  group: "spine",
  view: "spineFrontal",
  landmarks: value.landmarks,
  values: [value],
  segments: defineEndplateSegments({
    upper: ["upperEndplateStart", "upperEndplateEnd"],
    lower: ["lowerEndplateStart", "lowerEndplateEnd"],
  }),
  isSpinalCurve: true,
};
