import { createLine } from "../../../../../core/geometry/line";
import { DISTAL_COLOR } from "../../constructions";
import { defineValue, type ToolDefinition } from "../../tool-definition";
import { constructJointTilt, SHAFT_SEGMENT } from "../shaft";
import { WRIST_TOOL } from "./wrist";

const value = defineValue({
  key: "volarTilt",
  unit: "deg",
  directions: { negative: "dorsal", positive: "volar" },
  reference: { range: { min: 2, max: 20 }, gauge: { min: -30, max: 30, step: 10 } },
  landmarks: ["shaftProximal", "shaftDistal", "dorsalRim", "volarRim"],
  evaluate: (points) => constructJointTilt(points, createLine(points.volarRim, points.dorsalRim)),
});

export const volarTilt: ToolDefinition = {
  ...WRIST_TOOL,
  key: "volarTilt",
  view: "wristLateral",
  landmarks: value.landmarks,
  values: [value],
  anteriorPair: ["dorsalRim", "volarRim"],
  segments: [SHAFT_SEGMENT, { ends: ["dorsalRim", "volarRim"], color: DISTAL_COLOR, overhang: 0.15 }],
};
