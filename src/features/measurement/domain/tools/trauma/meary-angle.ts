import {
  computeLineLength,
  getLineVector,
  getSpanningSegment,
  reverseLine,
} from "../../../../../core/geometry/line";
import { getMidpoint } from "../../../../../core/geometry/point";
import { addShapes, buildSolidLine, constructAngle, DISTAL_COLOR, PROXIMAL_COLOR } from "../../constructions";
import { getRightwardSign } from "../../orientation";
import { defineValue, type LandmarkPair, type ToolDefinition } from "../../tool-definition";
import { getAxisTowardJoint } from "../shaft";

const METATARSAL_PAIR: LandmarkPair = ["metatarsalProximal", "metatarsalDistal"];

const value = defineValue({
  key: "mearyAngle",
  unit: "deg",
  directions: { negative: "planus", positive: "cavus" },
  reference: { range: { min: -4, max: 4 }, gauge: { min: -30, max: 30, step: 10 } },
  landmarks: ["talusProximal", "talusDistal", "metatarsalProximal", "metatarsalDistal"],
  evaluate: ({ talusProximal, talusDistal, metatarsalProximal, metatarsalDistal }, { down }) => {
    // Each bone directs the other: with both pairs tapped from the toe, cavus would otherwise read as planus.
    const talarAxis = getAxisTowardJoint(
      talusProximal,
      talusDistal,
      getMidpoint(metatarsalProximal, metatarsalDistal),
    );
    const metatarsalAxis = reverseLine(
      getAxisTowardJoint(metatarsalDistal, metatarsalProximal, talarAxis.start),
    );
    const angle = constructAngle({
      from: talarAxis,
      to: metatarsalAxis,
      clockwiseSign: getRightwardSign(getLineVector(metatarsalAxis), down),
      armLength: computeLineLength(metatarsalAxis),
    });
    const continuedAxis = getSpanningSegment(talarAxis, [talarAxis.end, metatarsalAxis.start]);
    return addShapes(angle, buildSolidLine(continuedAxis, PROXIMAL_COLOR));
  },
});

export const mearyAngle: ToolDefinition = {
  key: "mearyAngle",
  group: "trauma",
  view: "footLateral",
  landmarks: value.landmarks,
  values: [value],
  anteriorPair: ["talusProximal", "talusDistal"],
  segments: [
    { ends: ["talusProximal", "talusDistal"], color: PROXIMAL_COLOR },
    { ends: METATARSAL_PAIR, color: DISTAL_COLOR },
  ],
  uprightCheck: { line: METATARSAL_PAIR, expected: "horizontal" },
};
