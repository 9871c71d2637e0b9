import { rotatePoint } from "../../src/core/geometry/angle";
import { computeCrossProduct, getVector, normalizeVector, type Point } from "../../src/core/geometry/point";
import { CUT_END, HINGE, HIP } from "./anatomy/landmarks";
import { clampValue, getPixelCenter, sampleLayer, type Layer } from "./projection/layer";
import { easeFraction, sampleNoise } from "./projection/noise";

export interface Pose {
  /** The opening of the tibial wedge. */
  correctionDeg: number;
  /** The rotation of the limb about the hip, toward the midline. */
  adductionDeg: number;
}

/** Attenuation in the pre-operative pose, grouped by how each part moves. */
export interface AnatomyLayers {
  pelvis: Layer;
  thigh: Layer;
  tibia: Layer;
  fibulaAndFoot: Layer;
  softTissue: Layer;
}

const CUT_DIRECTION = normalizeVector(getVector(HINGE, CUT_END));
/** The cut is slightly oblique to the beam, so its edge spreads over this width. */
const CUT_EDGE_WIDTH_MM = 1.4;
/** Early callus, as a fraction of the attenuation of the adjacent bone. It forms from the hinge outward. */
const CALLUS_FRACTIONS = { hinge: 0.75, cortex: 0.22 };
const CALLUS_LENGTH_MM = 45;

/** Moves a point of the femur or of the proximal tibial fragment. */
export function poseProximalPoint(point: Point, pose: Pose): Point {
  return rotatePoint(point, HIP.origin, -pose.adductionDeg);
}

/** Moves a point that is distal to the cut. */
export function poseDistalPoint(point: Point, pose: Pose): Point {
  return poseProximalPoint(rotatePoint(point, HINGE, pose.correctionDeg), pose);
}

function computeRamp(value: number, start: number, end: number): number {
  return easeFraction(clampValue((value - start) / (end - start), 0, 1));
}

/** Returns 0 proximal to the cut and 1 distal to it. */
function getDistalWeight(point: Point): number {
  const distance = computeCrossProduct(CUT_DIRECTION, getVector(HINGE, point));
  return computeRamp(distance, -CUT_EDGE_WIDTH_MM / 2, CUT_EDGE_WIDTH_MM / 2);
}

function sampleCutTibia(tibia: Layer, proximalSource: Point, distalSource: Point): number {
  const proximalWeight = 1 - getDistalWeight(proximalSource);
  const distalWeight = Math.min(getDistalWeight(distalSource), 1 - proximalWeight);
  const gapFraction = computeRamp(proximalSource.x, HINGE.x, HINGE.x + CALLUS_LENGTH_MM);
  const callusFraction =
    CALLUS_FRACTIONS.hinge + (CALLUS_FRACTIONS.cortex - CALLUS_FRACTIONS.hinge) * gapFraction;
  const callusWeight =
    (1 - proximalWeight - distalWeight) * callusFraction * (1 + 0.2 * sampleNoise(distalSource, 2));
  return (
    proximalWeight * sampleLayer(tibia, proximalSource) +
    (distalWeight + callusWeight) * sampleLayer(tibia, distalSource)
  );
}

/** Returns the total attenuation in `pose`. Bones move rigidly; soft tissue bends around the hip and the cut. */
export function poseAnatomy(layers: AnatomyLayers, { correctionDeg, adductionDeg }: Pose): Layer {
  return layers.pelvis.map((pelvis, index) => {
    const center = getPixelCenter(index);
    const proximalSource = rotatePoint(center, HIP.origin, adductionDeg);
    const distalSource = rotatePoint(proximalSource, HINGE, -correctionDeg);
    const softTissueSource = rotatePoint(
      rotatePoint(center, HIP.origin, adductionDeg * computeRamp(center.y, HIP.origin.y, HIP.origin.y + 200)),
      HINGE,
      -correctionDeg * computeRamp(center.y, HINGE.y - 30, HINGE.y + 60),
    );
    return (
      pelvis +
      sampleLayer(layers.thigh, proximalSource) +
      sampleCutTibia(layers.tibia, proximalSource, distalSource) +
      sampleLayer(layers.fibulaAndFoot, distalSource) +
      sampleLayer(layers.softTissue, softTissueSource)
    );
  });
}
