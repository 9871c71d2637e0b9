import { createLine } from "../../../../../core/geometry/line";
import { constructAngle } from "../../constructions";
import { LIMB_MIN_AGE } from "../../reference-range";
import { defineValue, type ToolDefinition } from "../../tool-definition";
import { PLATEAU_LINE, PLATEAU_PAIR, TIBIAL_AXIS } from "./limb-segments";

export const mptaValue = defineValue({
  key: "mpta",
  unit: "deg",
  reference: { range: { min: 85, max: 90 }, minAge: LIMB_MIN_AGE, gauge: { min: 75, max: 100, step: 5 } },
  landmarks: ["kneeCenter", "plateauMedial", "plateauLateral", "ankleCenter"],
  evaluate: ({ kneeCenter, plateauMedial, plateauLateral, ankleCenter }) => ({
    ...constructAngle({
      from: createLine(kneeCenter, ankleCenter),
      to: createLine(plateauLateral, plateauMedial),
    }),
    labelAnchor: plateauMedial,
  }),
});

export const mpta: ToolDefinition = {
  key: "mpta",
  group: "limb",
  view: "longLeg",
  landmarks: mptaValue.landmarks,
  values: [mptaValue],
  segments: [PLATEAU_LINE, TIBIAL_AXIS],
  sideCheck: { pairs: [PLATEAU_PAIR], axis: TIBIAL_AXIS.ends, isSwappable: true },
};
