import type { i18n as I18n } from "i18next";
import { getMidpoint } from "../../../core/geometry/point";
import type { Rect } from "../../../core/geometry/rect";
import type { Formatter } from "../../../core/i18n/formatter";
import { overlayColors } from "../../../theme/tokens";
import type { ImageLayer } from "../../canvas/domain/scene";
import type { Shape } from "../../canvas/domain/shape";
import type { CaseImage } from "../../images/domain/case-image";
import { formatValue } from "../../measurement/domain/format-value";
import type { Measurement } from "../../measurement/domain/measurement";
import type { OsteotomyPlan } from "./osteotomy-plan";
import {
  createDescriptionContext,
  describePlan,
  describeWedgeLabel,
  type DescriptionContext,
  type PlanDescription,
} from "./plan-description";
import type { PlanSolution } from "./plan-osteotomy";
import {
  buildPlanShapes,
  buildWedgeAnnotation,
  getKneeRegion,
  getLimbRegion,
  listVisibleCuts,
  type PlanView,
} from "./plan-shapes";
import { solvePlan } from "./recompute-plan";
import { buildSegmentLayers, SEGMENT_WIDTH_RATIO } from "./segment-layers";

export interface PlanRecords {
  plan: OsteotomyPlan;
  measurement: Measurement;
  image: CaseImage;
  age: number | null;
}

export interface PlanPresentation {
  description: PlanDescription;
  scenes: Record<PlanView, { layers: ImageLayer[]; shapes: Shape[] }>;
  limbRegion: Rect;
  kneeRegion: Rect;
}

/** Returns the shapes of `view`, with the size of each wedge. */
export function buildAnnotatedShapes(
  solution: PlanSolution,
  view: PlanView,
  context: DescriptionContext,
): Shape[] {
  const annotations = listVisibleCuts(solution, view).flatMap((cut) =>
    buildWedgeAnnotation(cut, view, describeWedgeLabel(cut, context)),
  );
  return [...buildPlanShapes(solution, view), ...annotations];
}

/** A static scene has no handles and no panel, so it also marks each hinge and states the HKA. */
function buildStaticShapes(solution: PlanSolution, view: PlanView, context: DescriptionContext): Shape[] {
  const { hipCenter, kneeCenter } = solution[view].limb;
  const hingeMarkers = listVisibleCuts(solution, view).map((cut): Shape => ({
    kind: "marker",
    position: cut.hinge,
    color: overlayColors.cut,
  }));
  const hka = formatValue("hka", solution[view].alignment.hka, context);
  const hkaLabel: Shape = {
    kind: "label",
    anchor: getMidpoint(hipCenter, kneeCenter),
    text: `${hka.name} ${hka.text}`,
    color: hka.isOutOfRange ? overlayColors.warning : overlayColors.reference,
  };
  return [...buildAnnotatedShapes(solution, view, context), ...hingeMarkers, hkaLabel];
}

/** Returns the text and the pictures of a stored plan, or null when the planner rejects it. */
export function presentPlan(
  { plan, measurement, image, age }: PlanRecords,
  i18n: I18n,
  formatter: Formatter,
): PlanPresentation | null {
  const solution = solvePlan(plan, measurement, image, age);
  if (!solution.ok) return null;
  const context = createDescriptionContext(image, age, i18n, formatter);
  const layers = buildSegmentLayers(solution, plan.options.segmentWidthRatio ?? SEGMENT_WIDTH_RATIO.initial);
  const cutPoints = solution.cuts.flatMap((cut) => [cut.hinge, cut.cutEnd]);
  return {
    description: describePlan(solution, plan, context),
    scenes: {
      before: { layers: [], shapes: buildStaticShapes(solution, "before", context) },
      after: { layers, shapes: buildStaticShapes(solution, "after", context) },
    },
    limbRegion: getLimbRegion(solution.before.limb, solution.after.limb),
    kneeRegion: getKneeRegion(solution.before.limb, cutPoints),
  };
}
