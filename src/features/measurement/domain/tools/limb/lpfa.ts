import { constructVertexAngle, PROXIMAL_COLOR } from "../../constructions";
import { LIMB_MIN_AGE } from "../../reference-range";
import { defineValue, type ToolDefinition } from "../../tool-definition";
import { FEMORAL_AXIS } from "./limb-segments";

const value = defineValue({
  key: "lpfa",
  unit: "deg",
  reference: { range: { min: 85, max: 95 }, minAge: LIMB_MIN_AGE, gauge: { min: 70, max: 110, step: 10 } },
  landmarks: ["hipCenter", "trochanterTip", "kneeCenter"],
  evaluate: ({ hipCenter, trochanterTip, kneeCenter }) =>
    constructVertexAngle(trochanterTip, hipCenter, kneeCenter),
});

export const lpfa: ToolDefinition = {
  key: "lpfa",
  group: "limb",
  view: "longLeg",
  landmarks: value.landmarks,
  values: [value],
  segments: [{ ends: ["hipCenter", "trochanterTip"], color: PROXIMAL_COLOR, overhang: 0.15 }, FEMORAL_AXIS],
  sideCheck: { pairs: [["hipCenter", "trochanterTip"]], axis: FEMORAL_AXIS.ends, isSwappable: false },
};
