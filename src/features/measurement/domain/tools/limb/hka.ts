import { computeLineLength, createLine, getPointOnLine } from "../../../../../core/geometry/line";
import { constructAngle } from "../../constructions";
import type { Sign } from "../../orientation";
import { LIMB_MIN_AGE } from "../../reference-range";
import { defineValue, type Construction, type Landmarks, type ToolDefinition } from "../../tool-definition";
import { FEMORAL_AXIS, TIBIAL_AXIS } from "./limb-segments";

const landmarks = ["hipCenter", "kneeCenter", "ankleCenter"] as const;

/** The deviation of the tibial axis from the continued femoral axis. */
export function constructKneeDeviation(
  { hipCenter, kneeCenter, ankleCenter }: Landmarks<(typeof landmarks)[number]>,
  clockwiseSign: Sign,
): Construction {
  const femoralAxis = createLine(hipCenter, kneeCenter);
  const tibialAxis = createLine(kneeCenter, ankleCenter);
  return {
    ...constructAngle({
      from: femoralAxis,
      to: tibialAxis,
      clockwiseSign,
      armLength: 0.4 * computeLineLength(tibialAxis),
    }),
    labelAnchor: getPointOnLine(femoralAxis, 0.65),
  };
}

export const hkaValue = defineValue({
  key: "hka",
  unit: "deg",
  directions: { negative: "varus", positive: "valgus" },
  reference: { range: { min: -3, max: 3 }, minAge: LIMB_MIN_AGE, gauge: { min: -20, max: 20, step: 10 } },
  landmarks,
  evaluate: (points, { medialSign }) => constructKneeDeviation(points, medialSign),
});

export const hka: ToolDefinition = {
  key: "hka",
  group: "limb",
  view: "longLeg",
  landmarks,
  values: [hkaValue],
  segments: [FEMORAL_AXIS, TIBIAL_AXIS],
  distinctPairs: [["hipCenter", "ankleCenter"]],
  needs: "side",
};
