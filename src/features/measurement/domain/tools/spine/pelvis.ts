import { createLine, getLineVector, type Line } from "../../../../../core/geometry/line";
import { getMidpoint } from "../../../../../core/geometry/point";
import type { Shape } from "../../../../canvas/domain/shape";
import { buildReferenceLine, buildSolidLine, PROXIMAL_COLOR } from "../../constructions";
import { getRightwardSign, type Orientation, type Sign } from "../../orientation";
import type { Landmarks, ToolDefinition } from "../../tool-definition";
import { SACRAL_ENDPLATE } from "./endplates";

export const PELVIC_LANDMARKS = ["s1Posterior", "s1Anterior", "femoralHeadCenter"] as const;

interface Pelvis {
  /** From posterior to anterior. */
  endplate: Line;
  /** From the hip axis, midway between the heads where two are marked, to the middle of the endplate. */
  pelvicAxis: Line;
  anteriorSign: Sign;
  shapes: Shape[];
}

export function resolvePelvis(
  points: Landmarks<(typeof PELVIC_LANDMARKS)[number]>,
  { down }: Orientation,
): Pelvis {
  const { s1Posterior, s1Anterior, femoralHeadCenter, secondFemoralHeadCenter } = points;
  const endplate = createLine(s1Posterior, s1Anterior);
  const hipAxis = getMidpoint(femoralHeadCenter, secondFemoralHeadCenter ?? femoralHeadCenter);
  const pelvicAxis = createLine(hipAxis, getMidpoint(s1Posterior, s1Anterior));
  const shapes = [buildSolidLine(pelvicAxis, PROXIMAL_COLOR)];
  if (secondFemoralHeadCenter)
    shapes.push(buildReferenceLine(createLine(femoralHeadCenter, secondFemoralHeadCenter)));
  return { endplate, pelvicAxis, anteriorSign: getRightwardSign(getLineVector(endplate), down), shapes };
}

/** What the tools that relate the sacrum to the hips have in common. */
export const PELVIC_TOOL: Omit<ToolDefinition, "key" | "values"> = {
  group: "spine",
  view: "lumbosacralLateral",
  landmarks: [...PELVIC_LANDMARKS, "secondFemoralHeadCenter"],
  promptKeys: { femoralHeadCenter: "hipAxis" },
  anteriorPair: SACRAL_ENDPLATE.ends,
  segments: [SACRAL_ENDPLATE],
  distinctPairs: [
    ["s1Posterior", "femoralHeadCenter"],
    ["s1Anterior", "femoralHeadCenter"],
  ],
  uprightCheck: { line: ["s1Anterior", "femoralHeadCenter"], expected: "vertical" },
};
