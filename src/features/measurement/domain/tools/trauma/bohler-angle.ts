import { createLine } from "../../../../../core/geometry/line";
import { computeDistance, getVector } from "../../../../../core/geometry/point";
import { constructAngle, DISTAL_COLOR, PROXIMAL_COLOR } from "../../constructions";
import { getRightwardSign } from "../../orientation";
import { defineValue, type LandmarkPair, type ToolDefinition } from "../../tool-definition";

const BASELINE_PAIR: LandmarkPair = ["anteriorProcess", "tuberosity"];

const value = defineValue({
  key: "bohlerAngle",
  unit: "deg",
  directions: { negative: "reversed" },
  reference: { range: { min: 20, max: 40 }, gauge: { min: -10, max: 50, step: 10 } },
  landmarks: ["anteriorProcess", "posteriorFacet", "tuberosity"],
  evaluate: ({ anteriorProcess, posteriorFacet, tuberosity }, { down }) =>
    constructAngle({
      from: createLine(anteriorProcess, posteriorFacet),
      to: createLine(posteriorFacet, tuberosity),
      clockwiseSign: getRightwardSign(getVector(anteriorProcess, tuberosity), down),
      armLength: computeDistance(posteriorFacet, tuberosity),
    }),
});

export const bohlerAngle: ToolDefinition = {
  key: "bohlerAngle",
  group: "trauma",
  view: "calcaneusLateral",
  landmarks: value.landmarks,
  values: [value],
  anteriorPair: ["posteriorFacet", "anteriorProcess"],
  segments: [
    { ends: ["anteriorProcess", "posteriorFacet"], color: PROXIMAL_COLOR },
    { ends: ["posteriorFacet", "tuberosity"], color: DISTAL_COLOR },
  ],
  distinctPairs: [BASELINE_PAIR],
  uprightCheck: { line: BASELINE_PAIR, expected: "horizontal" },
};
