import type { CaseSide } from "../../cases/domain/case";
import type { CaseImage } from "../../images/domain/case-image";
import { findAnteriorDirection } from "./anterior-direction";
import { recomputeMeasurement, type ImageGeometry } from "./compute-measurement";
import type { Measurement, MeasurementOptions, Side } from "./measurement";
import { listResults } from "./newest-value";
import type { ToolDefinition } from "./tool-definition";
import type { ToolKey } from "./tool-keys";
import { getTool } from "./tool-registry";

interface DraftSource extends Pick<Measurement, "id" | "createdAt"> {
  groupId?: string | null;
  image: ImageGeometry & Pick<CaseImage, "id">;
  caseSide: CaseSide;
  /** Those of `image`, oldest first. */
  measurements: readonly Measurement[];
}

/** Whether the measurements of `tool` belong to the right or the left limb. */
export function hasSide(tool: ToolDefinition): boolean {
  return tool.group === "limb" || tool.group === "trauma";
}

/** Returns the side that the limb looks like: on a mirrored image, the opposite of its own. */
export function getApparentSide({ side, options }: Measurement): Side | null {
  if (side === null || !options.isMirrored) return side;
  return side === "R" ? "L" : "R";
}

/** Returns a measurement without points. It inherits what the user has already said about the image. */
export function createDraft(
  toolKey: ToolKey,
  { id, createdAt, groupId = null, image, caseSide, measurements }: DraftSource,
): Measurement {
  const tool = getTool(toolKey);
  const options: MeasurementOptions = {};
  const results = listResults(measurements);
  for (const measurement of results) {
    const { isMirrored, superiorDirection } = measurement.options;
    if (isMirrored !== undefined) options.isMirrored = isMirrored;
    if (superiorDirection !== undefined) options.superiorDirection = superiorDirection;
  }
  const draft: Measurement = {
    id,
    imageId: image.id,
    tool: toolKey,
    points: [],
    values: {},
    unit: tool.values[0].unit,
    side: hasSide(tool) && (caseSide === "R" || caseSide === "L") ? caseSide : null,
    anteriorDirection: tool.needs === "anteriorDirection" ? findAnteriorDirection(results, image) : null,
    options,
    groupId,
    role: "own",
    referenceId: null,
    referenceValues: null,
    isHidden: false,
    note: null,
    createdAt,
  };
  return recomputeMeasurement(draft, image);
}
