import { createLine } from "../../../../../core/geometry/line";
import { constructLengthRatio, DISTAL_COLOR, PROXIMAL_COLOR } from "../../constructions";
import { defineValue, type ToolDefinition } from "../../tool-definition";

const value = defineValue({
  key: "catonDeschamps",
  unit: "ratio",
  reference: { range: { min: 0.8, max: 1.2 }, gauge: { min: 0.4, max: 1.6, step: 0.2 } },
  landmarks: ["articularSuperior", "articularInferior", "plateauAnterior"],
  evaluate: ({ articularSuperior, articularInferior, plateauAnterior }) =>
    constructLengthRatio(
      createLine(articularInferior, plateauAnterior),
      createLine(articularSuperior, articularInferior),
    ),
});

export const catonDeschamps: ToolDefinition = {
  key: "catonDeschamps",
  group: "limb",
  view: "kneeLateralFlexed",
  landmarks: value.landmarks,
  promptKeys: { plateauAnterior: "tibialCorner" },
  values: [value],
  segments: [
    { ends: ["articularSuperior", "articularInferior"], color: PROXIMAL_COLOR },
    { ends: ["articularInferior", "plateauAnterior"], color: DISTAL_COLOR },
  ],
};
