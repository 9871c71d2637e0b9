import sharp from "sharp";
import {
  computeCrossProduct,
  computeDistance,
  computeDotProduct,
  getVector,
  normalizeVector,
  type Point,
} from "../../../src/core/geometry/point";
import type { Implant, Screw } from "../anatomy/implant";
import { inflateSilhouette } from "./inflate-silhouette";
import { convertToImagePoint, createLayer, PX_PER_MM, visitPixelsNear, WIDTH_PX, type Layer } from "./layer";
import { computeSignedDistances, flattenContour } from "./rasterize";

const TITANIUM_ATTENUATION_PER_MM = 0.125;
const STEEL_ATTENUATION_PER_MM = 0.22;
const LEAD_LETTER_ATTENUATION = 1.3;
const SCREW_MM = {
  coreRadius: 1.9,
  threadHeight: 0.5,
  pitch: 1.4,
  headRadius: 3,
  headLength: 3.5,
  tipLength: 2.5,
};
const FONT_PATH = "node_modules/@expo-google-fonts/lexend/600SemiBold/Lexend_600SemiBold.ttf";

/** Returns the length of the chord at `offset` from the center of a circle. */
function computeChord(radius: number, offset: number): number {
  return 2 * Math.sqrt(Math.max(0, radius ** 2 - offset ** 2));
}

function computeScrewDepth({ head, tip }: Screw, point: Point): number {
  const axis = normalizeVector(getVector(head, tip));
  const axialMm = computeDotProduct(axis, getVector(head, point));
  const radialMm = computeCrossProduct(axis, getVector(head, point));
  const tipDistanceMm = computeDistance(head, tip) - axialMm;
  if (axialMm < 0 || tipDistanceMm < 0) return 0;
  if (axialMm < SCREW_MM.headLength) return computeChord(SCREW_MM.headRadius, radialMm);

  // A helix advances by half a pitch from one side of the core to the other.
  const threadPhase = axialMm / SCREW_MM.pitch + radialMm / (4 * SCREW_MM.coreRadius);
  const threadWeight = Math.cos(Math.PI * threadPhase) ** 2;
  const taper = Math.sqrt(Math.min(1, tipDistanceMm / SCREW_MM.tipLength));
  const coreDepth = computeChord(SCREW_MM.coreRadius * taper, radialMm);
  const threadDepth = computeChord((SCREW_MM.coreRadius + SCREW_MM.threadHeight) * taper, radialMm);
  return coreDepth + (threadDepth - coreDepth) * threadWeight * 0.7;
}

export function projectImplant({ plateOutline, screws }: Implant): Layer {
  const depths = inflateSilhouette(computeSignedDistances(flattenContour(plateOutline, true), 1), 1);
  for (const screw of screws) {
    visitPixelsNear([screw.head, screw.tip], SCREW_MM.headRadius, (index, center) => {
      depths[index]! += computeScrewDepth(screw, center);
    });
  }
  return depths.map((depth) => depth * TITANIUM_ATTENUATION_PER_MM);
}

export function projectBall(ballCenter: Point, radiusMm: number): Layer {
  const layer = createLayer();
  visitPixelsNear([ballCenter], radiusMm, (index, center) => {
    layer[index] = computeChord(radiusMm, computeDistance(ballCenter, center)) * STEEL_ATTENUATION_PER_MM;
  });
  return layer;
}

export async function projectLeadText(text: string, topLeft: Point, fontSizeMm: number): Promise<Layer> {
  const { data, info } = await sharp({
    text: { text, font: `Lexend SemiBold ${fontSizeMm * PX_PER_MM}`, fontfile: FONT_PATH },
  })
    .extractChannel(0)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { x, y } = convertToImagePoint(topLeft);
  const layer = createLayer();
  data.forEach((coverage, index) => {
    const row = Math.round(y) + Math.floor(index / info.width);
    layer[row * WIDTH_PX + Math.round(x) + (index % info.width)] = (coverage / 255) * LEAD_LETTER_ATTENUATION;
  });
  return layer;
}
