import { computeDistance, getMidpoint } from "../../../../../core/geometry/point";
import { PROXIMAL_COLOR } from "../../constructions";
import { defineValue, type ToolDefinition } from "../../tool-definition";

const value = defineValue({
  key: "lineLength",
  unit: "mm",
  landmarks: ["start", "end"],
  evaluate: ({ start, end }) => ({
    value: computeDistance(start, end),
    labelAnchor: getMidpoint(start, end),
    shapes: [],
  }),
});

export const lineLength: ToolDefinition = {
  key: "lineLength",
  group: "general",
  view: "any",
  landmarks: value.landmarks,
  values: [value],
  segments: [{ ends: ["start", "end"], color: PROXIMAL_COLOR }],
};
