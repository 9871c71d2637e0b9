import { createLine } from "../../../../../core/geometry/line";
import { getMidpoint } from "../../../../../core/geometry/point";
import { addShapes, buildSolidLine, constructVertexAngle, DISTAL_COLOR } from "../../constructions";
import { LIMB_MIN_AGE } from "../../reference-range";
import { defineValue, type LandmarkPair, type ToolDefinition } from "../../tool-definition";

const PLAFOND_PAIR: LandmarkPair = ["plafondMedial", "plafondLateral"];

const value = defineValue({
  key: "ldta",
  unit: "deg",
  reference: { range: { min: 86, max: 92 }, minAge: LIMB_MIN_AGE, gauge: { min: 75, max: 105, step: 5 } },
  landmarks: ["kneeCenter", "plafondMedial", "plafondLateral"],
  evaluate: ({ kneeCenter, plafondMedial, plafondLateral }) => {
    const ankleCenter = getMidpoint(plafondMedial, plafondLateral);
    return addShapes(
      constructVertexAngle(kneeCenter, ankleCenter, plafondLateral),
      buildSolidLine(createLine(kneeCenter, ankleCenter), DISTAL_COLOR),
    );
  },
});

export const ldta: ToolDefinition = {
  key: "ldta",
  group: "limb",
  view: "longLeg",
  landmarks: value.landmarks,
  values: [value],
  segments: [{ ends: PLAFOND_PAIR, color: DISTAL_COLOR, overhang: 0.5 }],
  distinctPairs: [
    ["kneeCenter", "plafondMedial"],
    ["kneeCenter", "plafondLateral"],
  ],
  sideCheck: { pairs: [PLAFOND_PAIR], axis: ["kneeCenter", "plafondMedial"], isSwappable: true },
};
