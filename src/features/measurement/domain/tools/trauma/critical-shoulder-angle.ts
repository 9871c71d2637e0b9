import { constructVertexAngle, DISTAL_COLOR, PROXIMAL_COLOR } from "../../constructions";
import { defineValue, type ToolDefinition } from "../../tool-definition";

const value = defineValue({
  key: "criticalShoulderAngle",
  unit: "deg",
  reference: { range: { min: 30, max: 35 }, gauge: { min: 20, max: 45, step: 5 } },
  landmarks: ["glenoidSuperior", "glenoidInferior", "acromionLateral"],
  evaluate: ({ glenoidSuperior, glenoidInferior, acromionLateral }) =>
    constructVertexAngle(glenoidSuperior, glenoidInferior, acromionLateral),
});

export const criticalShoulderAngle: ToolDefinition = {
  key: "criticalShoulderAngle",
  group: "trauma",
  view: "shoulderFrontal",
  landmarks: value.landmarks,
  values: [value],
  segments: [
    { ends: ["glenoidSuperior", "glenoidInferior"], color: PROXIMAL_COLOR },
    { ends: ["glenoidInferior", "acromionLateral"], color: DISTAL_COLOR },
  ],
};
