import type { CaseImage } from "../../src/features/images/domain/case-image";
import { recomputeMeasurement } from "../../src/features/measurement/domain/compute-measurement";
import { createDraft } from "../../src/features/measurement/domain/draft";
import type { LandmarkPoint, Measurement } from "../../src/features/measurement/domain/measurement";
import { getTool } from "../../src/features/measurement/domain/tool-registry";
import { createSeedId, SEED_INSTANT } from "./record-builders";
import { TOOL_COORDINATES, type Coordinates } from "./tool-coordinates";

export function buildPoints(coordinates: Coordinates): LandmarkPoint[] {
  return Object.entries(coordinates).map(([key, [x, y]]) => ({ key, x, y }));
}

/**
 * Defaults to a varus right limb. Any other `tool` gets its points from `TOOL_COORDINATES`.
 * Values are computed from the points unless `overrides` has them.
 */
export function buildMeasurement(image: CaseImage, overrides: Partial<Measurement> = {}): Measurement {
  const { tool = "coronalLimb" } = overrides;
  const draft = createDraft(tool, {
    id: createSeedId(),
    createdAt: SEED_INSTANT,
    image,
    caseSide: "R",
    measurements: [],
  });
  const anteriorDirection = getTool(tool).needs === "anteriorDirection" ? "right" : null;
  const points = buildPoints(TOOL_COORDINATES[tool]);
  return {
    ...recomputeMeasurement({ ...draft, anteriorDirection, points, ...overrides }, image),
    ...overrides,
  };
}
