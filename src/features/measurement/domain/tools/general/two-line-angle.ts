import { createLine, getLineVector, reverseLine, type Line } from "../../../../../core/geometry/line";
import { computeDotProduct } from "../../../../../core/geometry/point";
import { constructAngle, DISTAL_COLOR, PROXIMAL_COLOR } from "../../constructions";
import { defineValue, type Landmarks, type ToolDefinition } from "../../tool-definition";

const landmarks = ["firstLineStart", "firstLineEnd", "secondLineStart", "secondLineEnd"] as const;

/** Returns the two lines, directed so that they make at most 90°. */
function getAcuteLines(points: Landmarks<(typeof landmarks)[number]>): { from: Line; to: Line } {
  const from = createLine(points.firstLineStart, points.firstLineEnd);
  const to = createLine(points.secondLineStart, points.secondLineEnd);
  const isObtuse = computeDotProduct(getLineVector(from), getLineVector(to)) < 0;
  return { from: isObtuse ? reverseLine(from) : from, to };
}

const acuteAngle = defineValue({
  key: "acuteAngle",
  unit: "deg",
  landmarks,
  evaluate: (points) => constructAngle(getAcuteLines(points)),
});

const obtuseAngle = defineValue({
  key: "obtuseAngle",
  unit: "deg",
  landmarks,
  evaluate: (points) => {
    const { from, to } = getAcuteLines(points);
    return constructAngle({ from: reverseLine(from), to });
  },
});

export const twoLineAngle: ToolDefinition = {
  key: "twoLineAngle",
  group: "general",
  view: "any",
  landmarks,
  values: [acuteAngle, obtuseAngle],
  segments: [
    { ends: ["firstLineStart", "firstLineEnd"], color: PROXIMAL_COLOR },
    { ends: ["secondLineStart", "secondLineEnd"], color: DISTAL_COLOR },
  ],
};
