import { createLine } from "../../../../../core/geometry/line";
import { defineValue, type ToolDefinition } from "../../tool-definition";
import { constructJointOffset, SHAFT_SEGMENT } from "../shaft";
import { WRIST_TOOL } from "./wrist";

const value = defineValue({
  key: "radialHeight",
  unit: "mm",
  directions: { negative: "reversed" },
  reference: { range: { min: 10, max: 13 }, gauge: { min: 0, max: 20, step: 5 } },
  landmarks: ["shaftProximal", "shaftDistal", "styloidTip", "ulnarCorner"],
  evaluate: (points) => constructJointOffset(points, createLine(points.ulnarCorner, points.styloidTip)),
});

export const radialHeight: ToolDefinition = {
  ...WRIST_TOOL,
  key: "radialHeight",
  view: "wristFrontal",
  landmarks: value.landmarks,
  values: [value],
  segments: [SHAFT_SEGMENT],
  distinctPairs: [["styloidTip", "ulnarCorner"]],
};
