import { createLayer, PX_PER_MM, WIDTH_PX, type Layer } from "./layer";

const ITERATION_COUNT = 400;
const RELAXATION_FACTOR = 1.97;

/** Returns the indices of the left, right, upper and lower neighbor. At the image edge a pixel is its own neighbor. */
function getNeighborIndices(index: number, pixelCount: number): number[] {
  const column = index % WIDTH_PX;
  return [
    column > 0 ? index - 1 : index,
    column < WIDTH_PX - 1 ? index + 1 : index,
    index >= WIDTH_PX ? index - WIDTH_PX : index,
    index < pixelCount - WIDTH_PX ? index + WIDTH_PX : index,
  ];
}

/**
 * Returns the depth in mm of the smooth solid whose silhouette is the region where `distances` is positive.
 * The squared depth solves a Poisson equation, which turns a strip into a circular cylinder.
 * `endRoundness` weights the vertical term: 1 gives domed ends, and values near 0 give flat ends.
 */
export function inflateSilhouette(distances: Layer, endRoundness: number): Layer {
  const weights = [1, 1, endRoundness, endRoundness];
  const indices: number[] = [];
  const neighbors: number[] = [];
  const diagonal: number[] = [];
  for (let index = 0; index < distances.length; index++) {
    const distance = distances[index]!;
    if (distance <= 0) continue;
    let weightSum = 0;
    getNeighborIndices(index, distances.length).forEach((neighbor, direction) => {
      neighbors.push(neighbor);
      // A neighbor outside weighs more the nearer the boundary is, which locates it between pixels.
      weightSum += weights[direction]! * Math.max(1, 1 - distances[neighbor]! / distance);
    });
    indices.push(index);
    diagonal.push(weightSum);
  }

  const solution = createLayer();
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    for (let row = 0; row < indices.length; row++) {
      const horizontalSum = solution[neighbors[4 * row]!]! + solution[neighbors[4 * row + 1]!]!;
      const verticalSum = solution[neighbors[4 * row + 2]!]! + solution[neighbors[4 * row + 3]!]!;
      const estimate = (horizontalSum + endRoundness * verticalSum + 1) / diagonal[row]!;
      const index = indices[row]!;
      solution[index]! += RELAXATION_FACTOR * (estimate - solution[index]!);
    }
  }
  for (const index of indices) solution[index] = Math.sqrt(8 * Math.max(0, solution[index]!)) / PX_PER_MM;
  return solution;
}
