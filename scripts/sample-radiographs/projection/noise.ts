import type { Point } from "../../../src/core/geometry/point";

const SEED = 20_250;

/** Maps an integer to [0, 1) with the MurmurHash3 finalizer. */
function hashInteger(value: number): number {
  let hash = value + SEED;
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Returns a generator of uniform values in [0, 1). Equal `streamId`s give equal sequences. */
export function createRandomGenerator(streamId: number): () => number {
  let counter = Math.imul(streamId, 0x9e3779b1);
  return () => hashInteger(counter++);
}

/** The cubic smoothstep of `fraction`, which must be between 0 and 1. */
export function easeFraction(fraction: number): number {
  return fraction * fraction * (3 - 2 * fraction);
}

/** Returns value noise between −1 and 1, on a lattice with cells of the given size in mm. */
export function sampleNoise({ x, y }: Point, cellWidthMm: number, cellHeightMm = cellWidthMm): number {
  const column = Math.floor(x / cellWidthMm);
  const row = Math.floor(y / cellHeightMm);
  const columnWeight = easeFraction(x / cellWidthMm - column);
  const rowWeight = easeFraction(y / cellHeightMm - row);
  const top = row * 7919 + column;
  const bottom = top + 7919;
  const topValue = hashInteger(top) * (1 - columnWeight) + hashInteger(top + 1) * columnWeight;
  const bottomValue = hashInteger(bottom) * (1 - columnWeight) + hashInteger(bottom + 1) * columnWeight;
  return 2 * (topValue * (1 - rowWeight) + bottomValue * rowWeight) - 1;
}

/** Sums three octaves of value noise. Each is rotated, which hides the lattice. */
export function sampleFractalNoise({ x, y }: Point, cellSizeMm: number): number {
  return (
    sampleNoise({ x: 0.8 * x + 0.6 * y, y: 0.8 * y - 0.6 * x }, cellSizeMm) +
    0.7 * sampleNoise({ x: 0.96 * x - 0.28 * y, y: 0.96 * y + 0.28 * x }, cellSizeMm / 2.5) +
    0.5 * sampleNoise({ x, y }, cellSizeMm / 6)
  );
}
