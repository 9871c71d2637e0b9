import {
  computeLineLength,
  computeSignedDistance,
  reverseLine,
  type Line,
} from "../../../../../core/geometry/line";
import { getMidpoint } from "../../../../../core/geometry/point";
import { constructAngle, DISTAL_COLOR, PROXIMAL_COLOR } from "../../constructions";
import { getSign, type Sign } from "../../orientation";
import { defineValue, type Landmarks, type ToolDefinition } from "../../tool-definition";
import { getAxisTowardJoint } from "../shaft";

const landmarks = [
  "phalanxProximal",
  "phalanxDistal",
  "metatarsalProximal",
  "metatarsalDistal",
  "secondMetatarsalProximal",
  "secondMetatarsalDistal",
] as const;

/** Each axis runs from proximal to distal. */
interface Forefoot {
  phalanx: Line;
  firstMetatarsal: Line;
  secondMetatarsal: Line;
  /** 1 when a clockwise rotation of the first ray is lateral, toward the second metatarsal. */
  clockwiseSign: Sign;
}

function resolveForefoot(points: Landmarks<(typeof landmarks)[number]>): Forefoot {
  const phalanxCenter = getMidpoint(points.phalanxProximal, points.phalanxDistal);
  const firstMetatarsal = getAxisTowardJoint(
    points.metatarsalProximal,
    points.metatarsalDistal,
    phalanxCenter,
  );
  const secondMetatarsal = getAxisTowardJoint(
    points.secondMetatarsalProximal,
    points.secondMetatarsalDistal,
    phalanxCenter,
  );
  const phalanx = reverseLine(
    getAxisTowardJoint(points.phalanxProximal, points.phalanxDistal, firstMetatarsal.end),
  );
  const clockwiseSign = getSign(computeSignedDistance(secondMetatarsal.end, firstMetatarsal));
  return { phalanx, firstMetatarsal, secondMetatarsal, clockwiseSign };
}

const halluxValgusAngle = defineValue({
  key: "halluxValgusAngle",
  unit: "deg",
  directions: { negative: "varus", positive: "valgus" },
  reference: { range: { min: 0, max: 15 }, gauge: { min: -10, max: 50, step: 10 } },
  landmarks,
  evaluate: (points) => {
    const { firstMetatarsal, phalanx, clockwiseSign } = resolveForefoot(points);
    return constructAngle({
      from: firstMetatarsal,
      to: phalanx,
      clockwiseSign,
      armLength: computeLineLength(firstMetatarsal),
    });
  },
});

const intermetatarsalAngle = defineValue({
  key: "intermetatarsalAngle",
  unit: "deg",
  directions: { negative: "reversed" },
  reference: { range: { max: 9, isMaxExclusive: true }, gauge: { min: 0, max: 25, step: 5 } },
  landmarks,
  evaluate: (points) => {
    const { firstMetatarsal, secondMetatarsal, clockwiseSign } = resolveForefoot(points);
    return constructAngle({
      from: firstMetatarsal,
      to: secondMetatarsal,
      clockwiseSign,
      armLength: computeLineLength(secondMetatarsal),
    });
  },
});

export const halluxValgus: ToolDefinition = {
  key: "halluxValgus",
  group: "trauma",
  view: "footDorsoplantar",
  landmarks,
  values: [halluxValgusAngle, intermetatarsalAngle],
  segments: [
    { ends: ["phalanxProximal", "phalanxDistal"], color: DISTAL_COLOR },
    { ends: ["metatarsalProximal", "metatarsalDistal"], color: PROXIMAL_COLOR },
    { ends: ["secondMetatarsalProximal", "secondMetatarsalDistal"], color: PROXIMAL_COLOR },
  ],
};
