import { createLine } from "../../../../../core/geometry/line";
import { DISTAL_COLOR } from "../../constructions";
import { defineValue, type ToolDefinition } from "../../tool-definition";
import { constructJointTilt, SHAFT_SEGMENT } from "../shaft";
import { WRIST_TOOL } from "./wrist";

const value = defineValue({
  key: "radialInclination",
  unit: "deg",
  directions: { negative: "reversed" },
  reference: { range: { min: 21, max: 25 }, gauge: { min: 5, max: 35, step: 5 } },
  landmarks: ["shaftProximal", "shaftDistal", "styloidTip", "ulnarCorner"],
  evaluate: (points) => constructJointTilt(points, createLine(points.ulnarCorner, points.styloidTip)),
});

export const radialInclination: ToolDefinition = {
  ...WRIST_TOOL,
  key: "radialInclination",
  view: "wristFrontal",
  landmarks: value.landmarks,
  values: [value],
  segments: [SHAFT_SEGMENT, { ends: ["styloidTip", "ulnarCorner"], color: DISTAL_COLOR, overhang: 0.15 }],
};
