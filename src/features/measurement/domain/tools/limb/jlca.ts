import { createLine, getLineVector } from "../../../../../core/geometry/line";
import type { Point } from "../../../../../core/geometry/point";
import { constructAngle } from "../../constructions";
import { getRightwardSign } from "../../orientation";
import { LIMB_MIN_AGE } from "../../reference-range";
import { defineValue, type Construction, type Landmarks, type ToolDefinition } from "../../tool-definition";
import { CONDYLE_LINE, CONDYLE_PAIR, PLATEAU_LINE, PLATEAU_PAIR } from "./limb-segments";

const landmarks = ["condyleMedial", "condyleLateral", "plateauMedial", "plateauLateral"] as const;

/** Positive when the joint opens laterally. */
export function constructJointConvergence(
  points: Landmarks<(typeof landmarks)[number]>,
  distal: Point,
): Construction {
  const condyleLine = createLine(points.condyleMedial, points.condyleLateral);
  const plateauLine = createLine(points.plateauMedial, points.plateauLateral);
  const clockwiseSign = getRightwardSign(getLineVector(plateauLine), distal);
  return {
    ...constructAngle({ from: condyleLine, to: plateauLine, clockwiseSign }),
    labelAnchor: points.plateauLateral,
  };
}

export const jlcaValue = defineValue({
  key: "jlca",
  unit: "deg",
  directions: { negative: "opensMedially", positive: "opensLaterally" },
  reference: { range: { min: 0, max: 2 }, minAge: LIMB_MIN_AGE, gauge: { min: -4, max: 10, step: 2 } },
  landmarks,
  evaluate: (points, { down }) => constructJointConvergence(points, down),
});

export const jlca: ToolDefinition = {
  key: "jlca",
  group: "limb",
  view: "kneeFrontal",
  landmarks,
  values: [jlcaValue],
  segments: [CONDYLE_LINE, PLATEAU_LINE],
  sideCheck: { pairs: [CONDYLE_PAIR, PLATEAU_PAIR], isSwappable: true },
  uprightCheck: { line: PLATEAU_PAIR, expected: "horizontal" },
};
