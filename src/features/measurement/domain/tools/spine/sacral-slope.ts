import { createLine } from "../../../../../core/geometry/line";
import { constructTilt } from "../../constructions";
import { defineValue, type ToolDefinition } from "../../tool-definition";
import { SACRAL_ENDPLATE } from "./endplates";

export const sacralSlopeValue = defineValue({
  key: "sacralSlope",
  unit: "deg",
  directions: { negative: "reversed" },
  landmarks: ["s1Posterior", "s1Anterior"],
  evaluate: ({ s1Posterior, s1Anterior }, { down }) =>
    constructTilt(createLine(s1Posterior, s1Anterior), down),
});

export const sacralSlope: ToolDefinition = {
  key: "sacralSlope",
  group: "spine",
  view: "lumbosacralLateral",
  landmarks: sacralSlopeValue.landmarks,
  values: [sacralSlopeValue],
  anteriorPair: SACRAL_ENDPLATE.ends,
  segments: [SACRAL_ENDPLATE],
};
