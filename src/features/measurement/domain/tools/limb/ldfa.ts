import { createLine } from "../../../../../core/geometry/line";
import { constructAngle } from "../../constructions";
import { LIMB_MIN_AGE } from "../../reference-range";
import { defineValue, type ToolDefinition } from "../../tool-definition";
import { CONDYLE_LINE, CONDYLE_PAIR, FEMORAL_AXIS } from "./limb-segments";

export const ldfaValue = defineValue({
  key: "ldfa",
  unit: "deg",
  reference: { range: { min: 85, max: 90 }, minAge: LIMB_MIN_AGE, gauge: { min: 75, max: 100, step: 5 } },
  landmarks: ["hipCenter", "kneeCenter", "condyleMedial", "condyleLateral"],
  evaluate: ({ hipCenter, kneeCenter, condyleMedial, condyleLateral }) => ({
    ...constructAngle({
      from: createLine(kneeCenter, hipCenter),
      to: createLine(condyleMedial, condyleLateral),
    }),
    labelAnchor: condyleLateral,
  }),
});

export const ldfa: ToolDefinition = {
  key: "ldfa",
  group: "limb",
  view: "longLeg",
  landmarks: ldfaValue.landmarks,
  values: [ldfaValue],
  segments: [FEMORAL_AXIS, CONDYLE_LINE],
  sideCheck: { pairs: [CONDYLE_PAIR], axis: FEMORAL_AXIS.ends, isSwappable: true },
};
