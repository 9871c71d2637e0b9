import {
  computeLineFraction,
  computeSignedDistance,
  createLine,
  intersectLines,
} from "../../../../../core/geometry/line";
import { computeDistance, getVector } from "../../../../../core/geometry/point";
import { buildReferenceLine } from "../../constructions";
import { getRightwardSign, type Sign } from "../../orientation";
import {
  defineValue,
  type LandmarkKey,
  type Landmarks,
  type ToolDefinition,
  type ValueDefinition,
  type ValueKey,
} from "../../tool-definition";
import { constructKneeDeviation, hka, hkaValue } from "./hka";
import { constructJointConvergence, jlcaValue } from "./jlca";
import { ldfaValue } from "./ldfa";
import { getLimbFocusRegion } from "./limb-focus-region";
import {
  CONDYLE_LINE,
  CONDYLE_PAIR,
  FEMORAL_AXIS,
  PLATEAU_LINE,
  PLATEAU_PAIR,
  TIBIAL_AXIS,
} from "./limb-segments";
import { mptaValue } from "./mpta";

export const LIMB_LANDMARKS = [
  "hipCenter",
  "kneeCenter",
  "condyleMedial",
  "condyleLateral",
  "plateauMedial",
  "plateauLateral",
  "ankleCenter",
] as const;

type LimbLandmarks = Landmarks<(typeof LIMB_LANDMARKS)[number]>;

/** The plateau landmarks name the medial side, so no value depends on the stored side. */
function getMedialSign({ kneeCenter, ankleCenter, plateauMedial, plateauLateral }: LimbLandmarks): Sign {
  return getRightwardSign(getVector(plateauLateral, plateauMedial), getVector(kneeCenter, ankleCenter));
}

function defineLength<Key extends LandmarkKey>(key: ValueKey, start: Key, end: Key): ValueDefinition<Key> {
  return {
    key,
    unit: "mm",
    landmarks: [start, end],
    evaluate: (points) => ({ value: computeDistance(points[start], points[end]), shapes: [] }),
  };
}

const limbHka = defineValue({
  ...hkaValue,
  landmarks: LIMB_LANDMARKS,
  evaluate: (points) => constructKneeDeviation(points, getMedialSign(points)),
});

const limbJlca = defineValue({
  ...jlcaValue,
  landmarks: LIMB_LANDMARKS,
  evaluate: (points) => constructJointConvergence(points, getVector(points.kneeCenter, points.ankleCenter)),
});

const mechanicalAxisDeviation = defineValue({
  key: "mechanicalAxisDeviation",
  unit: "mm",
  directions: { negative: "lateral", positive: "medial" },
  landmarks: LIMB_LANDMARKS,
  evaluate: (points) => {
    const mechanicalAxis = createLine(points.hipCenter, points.ankleCenter);
    return {
      value: getMedialSign(points) * computeSignedDistance(points.kneeCenter, mechanicalAxis),
      shapes: [buildReferenceLine(mechanicalAxis)],
    };
  },
});

const weightBearingLine = defineValue({
  key: "weightBearingLine",
  unit: "pct",
  landmarks: LIMB_LANDMARKS,
  evaluate: ({ hipCenter, ankleCenter, plateauMedial, plateauLateral }) => {
    const plateauLine = createLine(plateauMedial, plateauLateral);
    const intersection = intersectLines(plateauLine, createLine(hipCenter, ankleCenter));
    return { value: intersection ? 100 * computeLineFraction(intersection, plateauLine) : NaN, shapes: [] };
  },
});

const arithmeticHka = defineValue({
  key: "arithmeticHka",
  unit: "deg",
  directions: hkaValue.directions,
  landmarks: LIMB_LANDMARKS,
  evaluate: (points, orientation) => ({
    value: mptaValue.evaluate(points, orientation).value - ldfaValue.evaluate(points, orientation).value,
    shapes: [],
  }),
});

const arithmeticJlo = defineValue({
  key: "arithmeticJlo",
  unit: "deg",
  landmarks: LIMB_LANDMARKS,
  evaluate: (points, orientation) => ({
    value: mptaValue.evaluate(points, orientation).value + ldfaValue.evaluate(points, orientation).value,
    shapes: [],
  }),
});

export const coronalLimb: ToolDefinition = {
  key: "coronalLimb",
  group: "limb",
  view: "longLeg",
  landmarks: LIMB_LANDMARKS,
  values: [
    limbHka,
    mptaValue,
    ldfaValue,
    limbJlca,
    mechanicalAxisDeviation,
    weightBearingLine,
    arithmeticHka,
    arithmeticJlo,
    defineLength("femurLength", "hipCenter", "kneeCenter"),
    defineLength("tibiaLength", "kneeCenter", "ankleCenter"),
    defineLength("limbLength", "hipCenter", "ankleCenter"),
  ],
  segments: [FEMORAL_AXIS, CONDYLE_LINE, PLATEAU_LINE, TIBIAL_AXIS],
  distinctPairs: hka.distinctPairs,
  sideCheck: { pairs: [CONDYLE_PAIR, PLATEAU_PAIR], axis: FEMORAL_AXIS.ends, isSwappable: true },
  getFocusRegion: getLimbFocusRegion,
};
