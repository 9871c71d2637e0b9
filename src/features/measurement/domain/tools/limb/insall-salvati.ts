import { createLine } from "../../../../../core/geometry/line";
import { constructLengthRatio, DISTAL_COLOR, PROXIMAL_COLOR } from "../../constructions";
import { defineValue, type ToolDefinition } from "../../tool-definition";

const value = defineValue({
  key: "insallSalvati",
  unit: "ratio",
  reference: { range: { min: 0.8, max: 1.2 }, gauge: { min: 0.4, max: 1.6, step: 0.2 } },
  landmarks: ["patellaSuperior", "patellaInferior", "tibialTuberosity"],
  evaluate: ({ patellaSuperior, patellaInferior, tibialTuberosity }) =>
    constructLengthRatio(
      createLine(patellaInferior, tibialTuberosity),
      createLine(patellaSuperior, patellaInferior),
    ),
});

export const insallSalvati: ToolDefinition = {
  key: "insallSalvati",
  group: "limb",
  view: "kneeLateralFlexed",
  landmarks: value.landmarks,
  values: [value],
  segments: [
    { ends: ["patellaSuperior", "patellaInferior"], color: PROXIMAL_COLOR },
    { ends: ["patellaInferior", "tibialTuberosity"], color: DISTAL_COLOR },
  ],
};
