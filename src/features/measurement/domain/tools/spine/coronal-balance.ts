import { createLineFromDirection, getSpanningSegment } from "../../../../../core/geometry/line";
import { addShapes, buildSolidLine, constructOffset, PROXIMAL_COLOR } from "../../constructions";
import { defineValue, type LandmarkPair, type ToolDefinition } from "../../tool-definition";

const SPINE_PAIR: LandmarkPair = ["c7Center", "s1Center"];

const value = defineValue({
  key: "coronalBalance",
  unit: "mm",
  directions: { negative: "imageLeft", positive: "imageRight" },
  reference: { range: { min: -20, max: 20 }, gauge: { min: -60, max: 60, step: 20 } },
  landmarks: ["c7Center", "s1Center"],
  evaluate: ({ c7Center, s1Center }, { down, right }) => {
    const centralSacralLine = getSpanningSegment(createLineFromDirection(s1Center, down), [
      s1Center,
      c7Center,
    ]);
    return addShapes(
      constructOffset(s1Center, c7Center, right),
      buildSolidLine(centralSacralLine, PROXIMAL_COLOR),
    );
  },
});

export const coronalBalance: ToolDefinition = {
  key: "coronalBalance",
  group: "spine",
  view: "spineFrontal",
  landmarks: value.landmarks,
  values: [value],
  segments: [],
  distinctPairs: [SPINE_PAIR],
  uprightCheck: { line: SPINE_PAIR, expected: "vertical" },
};
