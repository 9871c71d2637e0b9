import {
  addVectors,
  getVector,
  getMidpoint,
  normalizeVector,
  scaleVector,
  type Point,
} from "../../../core/geometry/point";
import type { Cut } from "./cut";
import { computePlateauWidth, getBoneAxis, type Limb } from "./limb";
import type { Procedure } from "./osteotomy-plan";
import { getBone, getWedgeType, type Bone, type Cortex } from "./procedure";

/** Offsets are given for a plateau of this width and scale with the limb's own, so they need no calibration. */
const REFERENCE_PLATEAU_WIDTH_MM = 75;
const ZONE_RADIUS_MM = 7;

/** From the middle of the bone's joint line: toward the base of the wedge, and along the bone's axis. */
interface JointOffset {
  transverseMm: number;
  longitudinalMm: number;
}

const DFO_OFFSETS = {
  hinge: { transverseMm: -26, longitudinalMm: 42 },
  cutEnd: { transverseMm: 20, longitudinalMm: 62 },
};

/** By the cortex that the cut enters, like the prompts that describe these positions. */
const USUAL_OFFSETS: Record<Bone, Record<Cortex, { hinge: JointOffset; cutEnd: JointOffset }>> = {
  tibia: {
    medial: {
      hinge: { transverseMm: -29, longitudinalMm: 15 },
      cutEnd: { transverseMm: 25, longitudinalMm: 38 },
    },
    lateral: {
      hinge: { transverseMm: -29, longitudinalMm: 18 },
      cutEnd: { transverseMm: 30, longitudinalMm: 25 },
    },
  },
  femur: { medial: DFO_OFFSETS, lateral: DFO_OFFSETS },
};

function getReferenceScale(limb: Limb): number {
  return computePlateauWidth(limb) / REFERENCE_PLATEAU_WIDTH_MM;
}

/** Returns the radius of a shaded zone in image pixels. */
export function computeZoneRadius(limb: Limb): number {
  return ZONE_RADIUS_MM * getReferenceScale(limb);
}

/** Returns the cortex from which `procedure` corrects toward valgus or toward varus. */
export function getUsualCortex(procedure: Procedure, isTowardValgus: boolean): Cortex {
  return (getWedgeType(procedure) === "opening") === isTowardValgus ? "medial" : "lateral";
}

/** Returns the centers of the zones in which the hinge and the cut's entry on `cortex` usually lie. */
export function getUsualCut(limb: Limb, procedure: Procedure, cortex: Cortex): Cut {
  const isFemoral = getBone(procedure) === "femur";
  const [jointMedial, jointLateral] = isFemoral
    ? [limb.condyleMedial, limb.condyleLateral]
    : [limb.plateauMedial, limb.plateauLateral];
  const medialStep = scaleVector(
    normalizeVector(getVector(jointLateral, jointMedial)),
    getReferenceScale(limb),
  );
  const distalStep = scaleVector(
    normalizeVector(getBoneAxis(limb, getBone(procedure))),
    getReferenceScale(limb),
  );

  function getPosition({ transverseMm, longitudinalMm }: JointOffset): Point {
    const offset = addVectors(
      scaleVector(medialStep, cortex === "medial" ? transverseMm : -transverseMm),
      scaleVector(distalStep, isFemoral ? -longitudinalMm : longitudinalMm),
    );
    return addVectors(getMidpoint(jointMedial, jointLateral), offset);
  }

  const { hinge, cutEnd } = USUAL_OFFSETS[getBone(procedure)][cortex];
  return { procedure, hinge: getPosition(hinge), cutEnd: getPosition(cutEnd) };
}
