import { BOWEL_CONTENT_BANDS, LIMB_VOLUMES, SOFT_TISSUE_BANDS } from "../anatomy/soft-tissue";
import { getPixelCenter, PX_PER_MM, sumLayers, type Layer } from "./layer";
import { sampleFractalNoise, sampleNoise } from "./noise";
import { projectBands } from "./project-bands";
import { flattenContour, visitInteriorPixels } from "./rasterize";

const FIBER_CONTRAST = 0.028;

function projectBowelContent(): Layer {
  return projectBands(BOWEL_CONTENT_BANDS).map((amplitude, index) =>
    amplitude === 0 ? 0 : amplitude * sampleFractalNoise(getPixelCenter(index), 10),
  );
}

export function projectSoftTissue(): Layer {
  const layer = sumLayers([projectBands(SOFT_TISSUE_BANDS), projectBowelContent()]);
  for (const { outline, attenuationPerMm } of LIMB_VOLUMES) {
    visitInteriorPixels(flattenContour(outline, true, 3), (index, leftDistancePx, rightDistancePx) => {
      const chordMm = (2 * Math.sqrt(leftDistancePx * rightDistancePx)) / PX_PER_MM;
      // With x as a percentage of the span, the streaks follow the outline as muscle fibers do.
      const point = {
        x: (100 * leftDistancePx) / (leftDistancePx + rightDistancePx),
        y: getPixelCenter(index).y,
      };
      const fibers = sampleNoise(point, 7, 70) + 0.6 * sampleNoise(point, 1.7, 30);
      layer[index]! += chordMm * attenuationPerMm * (1 + FIBER_CONTRAST * fibers);
    });
  }
  return layer;
}
