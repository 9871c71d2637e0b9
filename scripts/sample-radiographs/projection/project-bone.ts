import type { Point } from "../../../src/core/geometry/point";
import type { Bone } from "../anatomy/model";
import { inflateSilhouette } from "./inflate-silhouette";
import { getPixelCenter, type Layer } from "./layer";
import { sampleFractalNoise, sampleNoise } from "./noise";
import { projectBands } from "./project-bands";
import { projectTrabeculae } from "./project-trabeculae";
import { computeSignedDistances, flattenContour } from "./rasterize";

const CORTICAL_ATTENUATION_PER_MM = 0.03;
const CANCELLOUS_ATTENUATION_PER_MM = 0.008;
const TRABECULAR_CONTRAST = 0.0098;
const BAND_TEXTURE_CONTRAST = 0.15;
const MOTTLE_CONTRAST = 0.055;
const SURFACE_ROUGHNESS_MM = 0.11;
/** Bands fade out where the bone is thinner than this, so that they end at its silhouette. */
const BAND_FADE_DEPTH_MM = 8;

function getCortexThickness(profile: Bone["cortexProfile"], point: Point): number {
  const [startY, startThickness] = profile.findLast(([y]) => y <= point.y) ?? profile[0]!;
  const [endY, endThickness] = profile.find(([y]) => y > point.y) ?? profile.at(-1)!;
  const fraction = startY === endY ? 0 : (point.y - startY) / (endY - startY);
  const endostealRelief = 1 + 0.09 * sampleNoise(point, 14, 45) + 0.06 * sampleNoise(point, 1.5, 12);
  return (startThickness + (endThickness - startThickness) * fraction) * endostealRelief;
}

/** Returns the attenuation along anteroposterior rays through a cortical shell and its cancellous core. */
export function projectBone(bone: Bone): Layer {
  const edges = bone.outlines.flatMap((outline) => flattenContour(outline, true));
  const maxDistanceMm =
    (bone.edgeFadeMm ?? 1) + 1.2 * Math.max(...bone.cortexProfile.map(([, thicknessMm]) => thicknessMm));
  // Pixels at the distance limit are far from the surface, and need no roughness.
  const outerDistances = computeSignedDistances(edges, maxDistanceMm).map((distance, index) =>
    Math.abs(distance) < maxDistanceMm - 0.1
      ? distance + SURFACE_ROUGHNESS_MM * sampleFractalNoise(getPixelCenter(index), 7)
      : distance,
  );
  const coreDistances = outerDistances.map((distance, index) =>
    distance > 0 ? distance - getCortexThickness(bone.cortexProfile, getPixelCenter(index)) : distance,
  );
  const coreDepths = inflateSilhouette(coreDistances, bone.endRoundness);
  const trabeculae = projectTrabeculae(coreDepths, bone.trajectories);
  const bands = projectBands(bone.bands);

  return inflateSilhouette(outerDistances, bone.endRoundness).map((depth, index) => {
    if (depth === 0) return 0;
    const center = getPixelCenter(index);
    const coreDepth = coreDepths[index]! * bone.depthRatio;
    const corticalDepth = depth * bone.depthRatio - coreDepth;
    const mottle = sampleFractalNoise(center, 8);
    const edgeFade = bone.edgeFadeMm ? Math.min(1, outerDistances[index]! / bone.edgeFadeMm) ** 0.5 : 1;
    return (
      edgeFade *
      (corticalDepth * CORTICAL_ATTENUATION_PER_MM +
        coreDepth * CANCELLOUS_ATTENUATION_PER_MM * (1 + MOTTLE_CONTRAST * mottle) +
        Math.sqrt(coreDepth) * TRABECULAR_CONTRAST * trabeculae[index]! +
        bands[index]! *
          (1 + BAND_TEXTURE_CONTRAST * trabeculae[index]!) *
          Math.min(1, depth / BAND_FADE_DEPTH_MM))
    );
  });
}
