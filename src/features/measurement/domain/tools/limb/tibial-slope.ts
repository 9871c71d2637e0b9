import { createLine } from "../../../../../core/geometry/line";
import { DISTAL_COLOR } from "../../constructions";
import { LIMB_MIN_AGE } from "../../reference-range";
import { defineValue, type ToolDefinition } from "../../tool-definition";
import { constructJointTilt, SHAFT_SEGMENT } from "../shaft";

const value = defineValue({
  key: "tibialSlope",
  unit: "deg",
  directions: { negative: "anterior", positive: "posterior" },
  reference: { range: { min: 6, max: 13 }, minAge: LIMB_MIN_AGE, gauge: { min: -5, max: 25, step: 5 } },
  landmarks: ["shaftProximal", "shaftDistal", "plateauAnterior", "plateauPosterior"],
  evaluate: (points) =>
    constructJointTilt(points, createLine(points.plateauPosterior, points.plateauAnterior)),
});

export const tibialSlope: ToolDefinition = {
  key: "tibialSlope",
  group: "limb",
  view: "kneeLateral",
  landmarks: value.landmarks,
  values: [value],
  anteriorPair: ["plateauPosterior", "plateauAnterior"],
  segments: [
    { ...SHAFT_SEGMENT, color: DISTAL_COLOR },
    { ends: ["plateauAnterior", "plateauPosterior"], color: DISTAL_COLOR, overhang: 0.15 },
  ],
};
