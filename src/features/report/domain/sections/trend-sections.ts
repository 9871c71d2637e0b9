import { joinDetails } from "../../../../core/i18n/join-details";
import { buildCaseTrends, type Trend, type TrendPoint } from "../../../comparison/domain/trends";
import {
  FIGURE_GAP,
  PAGE_CONTENT_WIDTH,
  type ReportBlock,
  type ReportCell,
  type ReportFigure,
  type ReportSection,
} from "../report";
import type { ReportContext } from "../report-context";

const COLUMN_COUNT = 2;
const CHART_SIZE = { width: (PAGE_CONTENT_WIDTH - FIGURE_GAP) / COLUMN_COUNT, height: 160 };
const LABEL_SCALE = 0.9;

function buildChartFigure(trend: Trend): ReportFigure {
  const caption = joinDetails([trend.title, trend.range?.text]);
  return { trend, ...CHART_SIZE, overlayScale: LABEL_SCALE, caption, userTexts: [] };
}

function buildChangeTable(trends: readonly Trend[], { i18n, formatter }: ReportContext): ReportBlock {
  const t = i18n.getFixedT(null, "comparison");
  const buildPointCells = ({ text, date }: TrendPoint): ReportCell[] => [
    { text, isStrong: true },
    { text: formatter.formatDate(date), color: "textMuted" },
  ];
  const columns = [
    { title: t("trends.columns.name"), widthPct: 32 },
    { title: t("trends.columns.baseline"), widthPct: 15 },
    { title: t("trends.columns.date"), widthPct: 13 },
    { title: t("trends.columns.last"), widthPct: 15 },
    { title: t("trends.columns.date"), widthPct: 13 },
    { title: t("change"), widthPct: 12 },
  ];
  const rows = trends.map(({ title, baseline, lastPoint, change }) => [
    { text: title },
    ...buildPointCells(baseline),
    ...buildPointCells(lastPoint),
    { text: change, isStrong: true },
  ]);
  return { kind: "table", columns, rows };
}

export function buildTrendSections(context: ReportContext): ReportSection[] {
  const t = context.i18n.getFixedT(null, "comparison");
  const { trends, undatedImages } = buildCaseTrends(context.contents, { ...context, age: context.rangeAge });
  if (trends.length === 0) return [];
  const figures = trends.filter(({ isSecondary }) => !isSecondary).map(buildChartFigure);
  const blocks: ReportBlock[] = [{ kind: "heading", text: t("trends.title") }];
  for (let index = 0; index < figures.length; index += COLUMN_COUNT) {
    blocks.push({ kind: "figures", figures: figures.slice(index, index + COLUMN_COUNT) });
  }
  blocks.push({ kind: "subheading", text: t("trends.table.title"), details: t("trends.table.details") });
  blocks.push(buildChangeTable(trends, context));
  for (const text of new Set(trends.flatMap(({ scaleWarnings }) => scaleWarnings)))
    blocks.push({ kind: "warning", text });
  if (undatedImages.length > 0)
    blocks.push({ kind: "note", text: t("trends.undated", { count: undatedImages.length }) });
  return [{ blocks }];
}
