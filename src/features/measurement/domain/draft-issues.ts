import type measurementMessages from "../../../core/i18n/locales/en/measurement.json";
import { getLineVector } from "../../../core/geometry/line";
import { computeDotProduct, type Point } from "../../../core/geometry/point";
import { roundToDecimals } from "../../../core/i18n/formatter";
import { computeMeasurement, getMeasurementInput, type ImageGeometry } from "./compute-measurement";
import { hasSide } from "./draft";
import { findLine, hasLandmarks, indexLandmarks, listHeadCircles } from "./landmarks";
import { SIDES, SUPERIOR_DIRECTIONS, type Measurement } from "./measurement";
import {
  getNearestAxis,
  getRightwardSign,
  resolveOrientation,
  type Orientation,
  type Sign,
} from "./orientation";
import type { DraftChange } from "./placement";
import type { LandmarkPair, Landmarks, ToolDefinition } from "./tool-definition";
import { getTool } from "./tool-registry";
import { CONDYLE_PAIR } from "./tools/limb/limb-segments";
import { SACRAL_PAIR } from "./tools/spine/endplates";
import { pelvicIncidenceValue } from "./tools/spine/pelvic-incidence";
import { PELVIC_LANDMARKS } from "./tools/spine/pelvis";
import { sacralSlopeValue } from "./tools/spine/sacral-slope";

type Messages = typeof measurementMessages;

interface IssueFix {
  key: keyof Messages["fixes"];
  change: DraftChange;
}

/** Something that prevents saving. With fixes it is a question; without, the user must move a point. */
export interface DraftIssue {
  key: keyof Messages["issues"];
  fixes: readonly IssueFix[];
}

interface CheckInput {
  draft: Measurement;
  tool: ToolDefinition;
  landmarks: Landmarks;
  orientation: Orientation;
}

const CONFIRM_CORNERS: IssueFix = { key: "keepPoints", change: { options: { areCornersConfirmed: true } } };

function findRightwardSign(landmarks: Landmarks, pair: LandmarkPair, down: Point): Sign | null {
  const line = findLine(landmarks, pair);
  return line && getRightwardSign(getLineVector(line), down);
}

function checkUpright({
  draft,
  tool: { uprightCheck },
  landmarks,
  orientation,
}: CheckInput): DraftIssue | null {
  if (!uprightCheck || draft.options.superiorDirection) return null;
  const line = findLine(landmarks, uprightCheck.line);
  if (line === null) return null;
  const vector = getLineVector(line);
  const isUpsideDown =
    uprightCheck.expected === "vertical" && computeDotProduct(vector, orientation.down) < 0;
  if (getNearestAxis(vector, orientation) === uprightCheck.expected && !isUpsideDown) return null;
  return {
    key: "unknownSuperior",
    fixes: SUPERIOR_DIRECTIONS.map((superiorDirection) => ({
      key: superiorDirection,
      change: { options: { superiorDirection } },
    })),
  };
}

function checkAnteriorKnown({ draft, tool }: CheckInput): DraftIssue | null {
  if (tool.needs !== "anteriorDirection" || draft.anteriorDirection !== null) return null;
  return {
    key: "unknownAnterior",
    fixes: [
      { key: "facesLeft", change: { draftId: draft.id, anteriorDirection: "left" } },
      { key: "facesRight", change: { draftId: draft.id, anteriorDirection: "right" } },
    ],
  };
}

function checkSideKnown({ draft, tool }: CheckInput): DraftIssue | null {
  if (!hasSide(tool) || draft.side !== null) return null;
  return { key: "unknownSide", fixes: SIDES.map((side) => ({ key: `side${side}`, change: { side } })) };
}

function checkMedialSide({
  draft,
  tool: { sideCheck },
  landmarks,
  orientation,
}: CheckInput): DraftIssue | null {
  if (!sideCheck || draft.side === null) return null;
  const { pairs, axis, isSwappable } = sideCheck;
  const axisLine = axis && findLine(landmarks, axis);
  const distal = axisLine ? getLineVector(axisLine) : orientation.down;
  // A pair runs from medial to lateral, so it contradicts the side when it points medially.
  const swaps = pairs.filter((pair) => findRightwardSign(landmarks, pair, distal) === orientation.medialSign);
  if (swaps.length === 0) return null;
  if (swaps.length < pairs.length) {
    const key = swaps.includes(CONDYLE_PAIR) ? "swapCondyles" : "swapPlateau";
    return { key: "contradictoryPairs", fixes: [{ key, change: { swaps } }] };
  }

  const otherSide = draft.side === "R" ? "L" : "R";
  const isMirrored = !draft.options.isMirrored;
  const fixes: IssueFix[] = [
    { key: `changeSide${otherSide}`, change: { side: otherSide } },
    { key: isMirrored ? "confirmMirrored" : "confirmNotMirrored", change: { options: { isMirrored } } },
  ];
  if (isSwappable) fixes.unshift({ key: "swapMedialLateral", change: { swaps } });
  return { key: `contradictsSide${draft.side}`, fixes };
}

function checkEndplateDirections({
  draft,
  tool: { endplates },
  landmarks,
  orientation,
}: CheckInput): DraftIssue | null {
  if (!endplates || draft.options.areCornersConfirmed) return null;
  const { upper, lower } = endplates;
  if (
    findRightwardSign(landmarks, upper, orientation.down) ===
    findRightwardSign(landmarks, lower, orientation.down)
  )
    return null;
  return {
    key: "opposedEndplates",
    fixes: [
      { key: "swapUpperCorners", change: { swaps: [upper] } },
      { key: "swapLowerCorners", change: { swaps: [lower] } },
      CONFIRM_CORNERS,
    ],
  };
}

function checkSacralCorners({ draft, landmarks, orientation }: CheckInput): DraftIssue | null {
  if (draft.options.areCornersConfirmed || !hasLandmarks(landmarks, sacralSlopeValue.landmarks)) return null;
  // Swapped corners negate both values. Without a femoral head, the slope is the only evidence.
  const slope = sacralSlopeValue.evaluate(landmarks, orientation);
  const { value } = hasLandmarks(landmarks, PELVIC_LANDMARKS)
    ? pelvicIncidenceValue.evaluate(landmarks, orientation)
    : slope;
  if (roundToDecimals(value, 1) >= 0) return null;
  return {
    key: "swappedSacralCorners",
    fixes: [{ key: "swapSacralCorners", change: { swaps: [SACRAL_PAIR] } }, CONFIRM_CORNERS],
  };
}

/** Each check may rely on the answers to those before it. */
const CHECKS = [
  checkUpright,
  checkSideKnown,
  checkMedialSide,
  checkSacralCorners,
  checkEndplateDirections,
  checkAnteriorKnown,
];

/** Returns the first issue of `draft`. Questions wait until all of its points are placed. */
export function findDraftIssue(draft: Measurement, image: ImageGeometry): DraftIssue | null {
  if (listHeadCircles(draft.points).some(({ circle }) => circle === null))
    return { key: "invalidCircle", fixes: [] };
  const input = getMeasurementInput(draft, image);
  const result = computeMeasurement(input);
  const reason = result.ok ? null : result.reason;
  if (reason === "missingLandmarks") return null;
  if (reason === "coincidentPoints" || reason === "degenerateGeometry") return { key: reason, fixes: [] };

  const checkInput = {
    draft,
    tool: getTool(draft.tool),
    landmarks: indexLandmarks(draft.points),
    orientation: resolveOrientation(input),
  };
  return CHECKS.map((check) => check(checkInput)).find((issue) => issue !== null) ?? null;
}
