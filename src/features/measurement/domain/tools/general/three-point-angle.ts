import { constructVertexAngle, DISTAL_COLOR, PROXIMAL_COLOR } from "../../constructions";
import { defineValue, type ToolDefinition } from "../../tool-definition";

const value = defineValue({
  key: "angle",
  unit: "deg",
  landmarks: ["start", "vertex", "end"],
  evaluate: ({ start, vertex, end }) => constructVertexAngle(start, vertex, end),
});

export const threePointAngle: ToolDefinition = {
  key: "threePointAngle",
  group: "general",
  view: "any",
  landmarks: value.landmarks,
  promptKeys: { start: "firstArm", end: "secondArm" },
  values: [value],
  segments: [
    { ends: ["start", "vertex"], color: PROXIMAL_COLOR },
    { ends: ["vertex", "end"], color: DISTAL_COLOR },
  ],
};
