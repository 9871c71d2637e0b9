import { LIMB_MIN_AGE } from "../../reference-range";
import { defineValue, type ToolDefinition } from "../../tool-definition";
import { constructKneeDeviation, hka } from "./hka";

const value = defineValue({
  key: "sagittalKneeAngle",
  unit: "deg",
  directions: { negative: "recurvatum", positive: "flexion" },
  reference: { range: { min: -5, max: 5 }, minAge: LIMB_MIN_AGE, gauge: { min: -20, max: 30, step: 10 } },
  landmarks: ["hipCenter", "kneeCenter", "ankleCenter"],
  evaluate: (points, { anteriorSign }) => constructKneeDeviation(points, anteriorSign),
});

export const sagittalKneeAngle: ToolDefinition = {
  key: "sagittalKneeAngle",
  group: "limb",
  view: "longLegLateral",
  landmarks: value.landmarks,
  promptKeys: { kneeCenter: "sagittalKneeCenter" },
  values: [value],
  segments: hka.segments,
  distinctPairs: hka.distinctPairs,
  needs: "anteriorDirection",
};
