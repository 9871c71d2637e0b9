import { createLine } from "../../../../../core/geometry/line";
import { defineValue, type ToolDefinition } from "../../tool-definition";
import { constructJointOffset, SHAFT_SEGMENT } from "../shaft";
import { WRIST_TOOL } from "./wrist";

const value = defineValue({
  key: "ulnarVariance",
  unit: "mm",
  directions: { negative: "ulnaMinus", positive: "ulnaPlus" },
  reference: { range: { min: -2, max: 2 }, gauge: { min: -6, max: 6, step: 2 } },
  landmarks: ["shaftProximal", "shaftDistal", "ulnarCorner", "ulnarHead"],
  evaluate: (points) => constructJointOffset(points, createLine(points.ulnarCorner, points.ulnarHead)),
});

export const ulnarVariance: ToolDefinition = {
  ...WRIST_TOOL,
  key: "ulnarVariance",
  view: "wristFrontal",
  landmarks: value.landmarks,
  values: [value],
  segments: [SHAFT_SEGMENT],
  distinctPairs: [["ulnarCorner", "ulnarHead"]],
};
