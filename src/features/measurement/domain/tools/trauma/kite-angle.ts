import { createLine } from "../../../../../core/geometry/line";
import { constructAngle, DISTAL_COLOR, PROXIMAL_COLOR } from "../../constructions";
import { defineValue, type ToolDefinition } from "../../tool-definition";

const value = defineValue({
  key: "kiteAngle",
  unit: "deg",
  reference: { range: { min: 15, max: 40 }, minAge: 0, gauge: { min: 0, max: 60, step: 10 } },
  landmarks: ["talusProximal", "talusDistal", "calcaneusProximal", "calcaneusDistal"],
  evaluate: ({ talusProximal, talusDistal, calcaneusProximal, calcaneusDistal }) =>
    constructAngle({
      from: createLine(talusProximal, talusDistal),
      to: createLine(calcaneusProximal, calcaneusDistal),
    }),
});

export const kiteAngle: ToolDefinition = {
  key: "kiteAngle",
  group: "trauma",
  view: "footDorsoplantar",
  landmarks: value.landmarks,
  values: [value],
  segments: [
    { ends: ["talusProximal", "talusDistal"], color: PROXIMAL_COLOR },
    { ends: ["calcaneusProximal", "calcaneusDistal"], color: DISTAL_COLOR },
  ],
};
