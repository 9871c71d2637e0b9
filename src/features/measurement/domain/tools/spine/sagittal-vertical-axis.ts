import { scaleVector } from "../../../../../core/geometry/point";
import { constructOffset } from "../../constructions";
import { defineValue, type LandmarkPair, type ToolDefinition } from "../../tool-definition";

const SPINE_PAIR: LandmarkPair = ["c7Center", "s1Posterior"];

const value = defineValue({
  key: "sagittalVerticalAxis",
  unit: "mm",
  directions: { negative: "posterior", positive: "anterior" },
  reference: { range: { min: -50, max: 50 }, gauge: { min: -100, max: 150, step: 50 } },
  landmarks: ["c7Center", "s1Posterior"],
  evaluate: ({ c7Center, s1Posterior }, { right, anteriorSign }) =>
    constructOffset(s1Posterior, c7Center, scaleVector(right, anteriorSign)),
});

export const sagittalVerticalAxis: ToolDefinition = {
  key: "sagittalVerticalAxis",
  group: "spine",
  view: "spineLateral",
  landmarks: value.landmarks,
  values: [value],
  segments: [],
  distinctPairs: [SPINE_PAIR],
  needs: "anteriorDirection",
  uprightCheck: { line: SPINE_PAIR, expected: "vertical" },
};
