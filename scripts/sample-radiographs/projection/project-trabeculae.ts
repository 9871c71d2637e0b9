import { rotateVector } from "../../../src/core/geometry/angle";
import type { Contour } from "../../../src/core/geometry/contour";
import {
  addVectors,
  computeDistance,
  getVector,
  scaleVector,
  type Point,
} from "../../../src/core/geometry/point";
import { createLayer, getPixelCenter, PX_PER_MM, WIDTH_PX, type Layer } from "./layer";
import { createRandomGenerator } from "./noise";
import { flattenContour, type Edge } from "./rasterize";

const STRUTS_PER_PIXEL = 0.14;
const TRANSVERSE_FRACTION = 0.5;
const LONGITUDINAL_STRUT = { meanLengthMm: 4, angleDeg: 0, spreadDeg: 34 };
const TRANSVERSE_STRUT = { meanLengthMm: 1.6, angleDeg: 90, spreadDeg: 120 };

/** Returns the unit mean direction of `edges`, weighted by proximity. Doubled angles make it independent of their sense. */
function interpolateDirection(edges: readonly Edge[], point: Point): Point {
  let cosineSum = 0;
  let sineSum = 0;
  for (const edge of edges) {
    const { x, y } = getVector(...edge);
    const weight = 1 / (1 + computeDistance(edge[0], point)) ** 4;
    cosineSum += weight * (x * x - y * y);
    sineSum += weight * 2 * x * y;
  }
  const angleRad = Math.atan2(sineSum, cosineSum) / 2;
  return { x: Math.cos(angleRad), y: Math.sin(angleRad) };
}

/** Distributes `value` over the four pixels around `offsetPx` from the pixel at `index`. */
function addSample(layer: Layer, index: number, offsetPx: Point, value: number): void {
  for (const row of [Math.floor(offsetPx.y), Math.floor(offsetPx.y) + 1]) {
    for (const column of [Math.floor(offsetPx.x), Math.floor(offsetPx.x) + 1]) {
      const weight = (1 - Math.abs(offsetPx.x - column)) * (1 - Math.abs(offsetPx.y - row));
      layer[index + row * WIDTH_PX + column]! += weight * value;
    }
  }
}

/** Returns a zero-mean texture of struts along and across `trajectories`, where `depths` is positive. */
export function projectTrabeculae(depths: Layer, trajectories: readonly Contour[]): Layer {
  const edges = trajectories.flatMap((trajectory) => flattenContour(trajectory, false, 10));
  const getRandom = createRandomGenerator(edges.length);
  const texture = createLayer();
  for (let index = 0; index < depths.length; index++) {
    if (depths[index] === 0 || getRandom() > STRUTS_PER_PIXEL) continue;
    const { meanLengthMm, angleDeg, spreadDeg } =
      getRandom() < TRANSVERSE_FRACTION ? TRANSVERSE_STRUT : LONGITUDINAL_STRUT;
    const direction = rotateVector(
      interpolateDirection(edges, getPixelCenter(index)),
      angleDeg + (getRandom() - 0.5) * spreadDeg,
    );
    const lengthPx = meanLengthMm * PX_PER_MM * (0.5 + getRandom());
    const amplitude = 2 * getRandom() - 1;
    const jitter = { x: getRandom(), y: getRandom() };
    for (let step = -lengthPx / 2; step < lengthPx / 2; step++) {
      const offsetPx = addVectors(jitter, scaleVector(direction, step));
      addSample(texture, index, offsetPx, amplitude * Math.cos((Math.PI * step) / lengthPx));
    }
  }
  return texture;
}
