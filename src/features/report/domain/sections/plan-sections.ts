import { joinDetails } from "../../../../core/i18n/join-details";
import { describeCalibrationSource } from "../../../images/domain/describe-calibration";
import type { FormattedValue } from "../../../measurement/domain/format-value";
import type { CutDescription } from "../../../osteotomy/domain/plan-description";
import {
  FIGURE_GAP,
  PAGE_CONTENT_WIDTH,
  type ReportBlock,
  type ReportCell,
  type ReportSection,
} from "../report";
import { findPresentedPlan, getImageTitle, type PresentedPlan, type ReportContext } from "../report-context";
import { buildPlanScene } from "../scenes";
import { buildMasthead } from "./masthead";
import { buildNameCell, buildValueCell } from "./value-cells";

const LIMB_FIGURE_WIDTH = 120;
const KNEE_FIGURE_WIDTH = (PAGE_CONTENT_WIDTH - 3 * FIGURE_GAP) / 2 - LIMB_FIGURE_WIDTH;
const OVERLAY_SCALE = 0.7;
// The pictures give up the height that cuts and warnings need, so that a plan always fits one page.
const SHARED_HEIGHT = 460;
const CUT_HEIGHT = 80;
const WARNING_HEIGHT = 32;
const MIN_FIGURE_HEIGHT = 180;

function buildBanner(
  { measurement, description }: PresentedPlan,
  { contents, i18n }: ReportContext,
): ReportBlock {
  const { label, initials } = contents.caseRecord;
  return {
    kind: "banner",
    // The side is the measured limb's: a case can be bilateral.
    headline: i18n.t(`report:plan.sides.${measurement.side ?? "unknown"}`),
    text: description.title,
    userText: joinDetails([label, initials]),
  };
}

function buildCutFields(cut: CutDescription, { image }: PresentedPlan, { i18n }: ReportContext): ReportBlock {
  const isCalibrated = image.pxPerMm !== null;
  const level = i18n.t(`osteotomy:levels.${cut.bone}`);
  const fields = [
    { label: joinDetails([i18n.t("osteotomy:correction"), level]), value: cut.correction, isLarge: true },
    { label: cut.wedgeName, value: cut.wedge, isLarge: isCalibrated },
    { label: i18n.t("report:plan.cutLength"), value: cut.cutLength, isLarge: isCalibrated },
  ];
  return { kind: "fields", fields };
}

function buildSourceFields(
  { description, image }: PresentedPlan,
  { i18n, formatter }: ReportContext,
): ReportBlock {
  const fields = [
    { label: i18n.t("report:plan.target"), value: description.target },
    {
      label: i18n.t("report:plan.scale"),
      value: describeCalibrationSource(image.calibration, i18n.t, formatter),
    },
    { label: description.limbLengthChange.name, value: description.limbLengthChange.text },
  ];
  return { kind: "fields", fields };
}

function buildFigures(plan: PresentedPlan, context: ReportContext): ReportBlock {
  const { cuts, warnings } = plan.description;
  const freeHeight = SHARED_HEIGHT - cuts.length * CUT_HEIGHT - warnings.length * WARNING_HEIGHT;
  const frames = [
    { key: "limb", region: plan.limbRegion, width: LIMB_FIGURE_WIDTH },
    { key: "knee", region: plan.kneeRegion, width: KNEE_FIGURE_WIDTH },
  ] as const;
  const figures = (["before", "after"] as const).flatMap((view) =>
    frames.map(({ key, region, width }) => ({
      scene: { ...buildPlanScene(plan, view, context), region },
      width,
      height: Math.max(freeHeight, MIN_FIGURE_HEIGHT),
      overlayScale: OVERLAY_SCALE,
      caption: context.i18n.t(`report:plan.figures.${view}.${key}`),
      userTexts: [],
    })),
  );
  return { kind: "figures", figures };
}

/** Adds the status in words, because theater pages are often printed without color. */
function buildAlignmentCell(value: FormattedValue): ReportCell {
  return {
    ...buildValueCell(value),
    text: value.isOutOfRange ? `${value.text} (${value.statusText})` : value.text,
  };
}

function buildAlignmentTable({ description }: PresentedPlan, { i18n }: ReportContext): ReportBlock {
  const columns = [
    { title: i18n.t("osteotomy:alignment"), widthPct: 44 },
    { title: i18n.t("osteotomy:views.before"), widthPct: 28 },
    { title: i18n.t("osteotomy:views.after"), widthPct: 28 },
  ];
  const rows = description.rows.map(({ before, after }) => [
    buildNameCell(before),
    buildAlignmentCell(before),
    buildAlignmentCell(after),
  ]);
  return { kind: "table", columns, rows };
}

function buildTheaterBlocks(plan: PresentedPlan, context: ReportContext): ReportBlock[] {
  const { cuts, warnings, deformity, formulaNote } = plan.description;
  return [
    buildBanner(plan, context),
    ...cuts.map((cut) => buildCutFields(cut, plan, context)),
    buildSourceFields(plan, context),
    { kind: "note", text: formulaNote },
    ...warnings.map((text): ReportBlock => ({ kind: "warning", text })),
    buildFigures(plan, context),
    buildAlignmentTable(plan, context),
    { kind: "note", text: joinDetails([getImageTitle(plan.image, context), deformity]) },
    { kind: "note", text: context.i18n.t("report:disclaimer") },
  ];
}

/** Returns one page per plan, complete enough to be taken into theater on its own. */
export function buildPlanSections(context: ReportContext): ReportSection[] {
  const { plans } = context.contents;
  const t = context.i18n.getFixedT(null, "report");
  return plans.map((storedPlan, index) => {
    const plan = findPresentedPlan(storedPlan, context);
    const masthead = buildMasthead(t("plan.title", { number: index + 1, planCount: plans.length }), context);
    const blocks: ReportBlock[] = plan
      ? buildTheaterBlocks(plan, context)
      : [{ kind: "warning", text: t("plan.invalid") }];
    return { blocks: [masthead, ...blocks], hasOwnPage: true };
  });
}
