import { createLine, getSpanningSegment } from "../../../../../core/geometry/line";
import { computeDistance, getVector } from "../../../../../core/geometry/point";
import { addShapes, buildSolidLine, constructAngle, DISTAL_COLOR, PROXIMAL_COLOR } from "../../constructions";
import { getRightwardSign } from "../../orientation";
import { defineValue, type LandmarkPair, type ToolDefinition } from "../../tool-definition";

const METATARSAL_PAIR: LandmarkPair = ["metatarsalProximal", "metatarsalDistal"];

const value = defineValue({
  key: "mearyAngle",
  unit: "deg",
  directions: { negative: "planus", positive: "cavus" },
  reference: { range: { min: -4, max: 4 }, gauge: { min: -30, max: 30, step: 10 } },
  landmarks: ["talusProximal", "talusDistal", "metatarsalProximal", "metatarsalDistal"],
  evaluate: ({ talusProximal, talusDistal, metatarsalProximal, metatarsalDistal }, { down }) => {
    const talarAxis = createLine(talusProximal, talusDistal);
    const angle = constructAngle({
      from: talarAxis,
      to: createLine(metatarsalProximal, metatarsalDistal),
      clockwiseSign: getRightwardSign(getVector(metatarsalProximal, metatarsalDistal), down),
      armLength: computeDistance(metatarsalProximal, metatarsalDistal),
    });
    const continuedAxis = getSpanningSegment(talarAxis, [talusDistal, metatarsalProximal]);
    return addShapes(angle, buildSolidLine(continuedAxis, PROXIMAL_COLOR));
  },
});

export const mearyAngle: ToolDefinition = {
  key: "mearyAngle",
  group: "trauma",
  view: "footLateral",
  landmarks: value.landmarks,
  values: [value],
  segments: [
    { ends: ["talusProximal", "talusDistal"], color: PROXIMAL_COLOR },
    { ends: METATARSAL_PAIR, color: DISTAL_COLOR },
  ],
  uprightCheck: { line: METATARSAL_PAIR, expected: "horizontal" },
};
