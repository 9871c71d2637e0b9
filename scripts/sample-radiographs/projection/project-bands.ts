import { computeDistance, getMidpoint } from "../../../src/core/geometry/point";
import type { DensityBand } from "../anatomy/model";
import { createLayer, visitPixelsNear, type Layer } from "./layer";
import { sampleNoise } from "./noise";
import { flattenContour } from "./rasterize";

const IRREGULARITY = 0.3;

/** Returns the attenuation of `bands`. Each is a sum of Gaussian kernels that fades toward both ends. */
export function projectBands(bands: readonly DensityBand[]): Layer {
  const layer = createLayer();
  for (const { path, sigmaMm, attenuation } of bands) {
    const edges = flattenContour(path, false, sigmaMm);
    edges.forEach((edge, edgeIndex) => {
      const midpoint = getMidpoint(...edge);
      const taper = Math.sin((Math.PI * (edgeIndex + 0.5)) / edges.length) ** 0.7;
      const kernelWeight = computeDistance(...edge) / (sigmaMm * Math.sqrt(2 * Math.PI));
      const peak = attenuation * taper * kernelWeight * (1 + IRREGULARITY * sampleNoise(midpoint, 3));
      visitPixelsNear([midpoint], 3.5 * sigmaMm, (index, { x, y }) => {
        const squaredDistance = (x - midpoint.x) ** 2 + (y - midpoint.y) ** 2;
        layer[index]! += peak * Math.exp(-squaredDistance / (2 * sigmaMm ** 2));
      });
    });
  }
  return layer;
}
