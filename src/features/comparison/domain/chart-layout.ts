import { computeDistance, type Point } from "../../../core/geometry/point";
import { expandRect, type Rect, type Size } from "../../../core/geometry/rect";
import { typography } from "../../../theme/tokens";
import {
  clipSegment,
  createCenteredRect,
  getRectCenter,
  intersectsRect,
  listSegments,
  moveRectInside,
  type Segment,
} from "../../canvas/domain/rect-queries";
import { estimateTextWidth } from "../../canvas/domain/text-metrics";
import { MAX_PAIN } from "../../follow-ups/domain/follow-up";
import type { ComparisonContext } from "./comparison-source";
import type { Trend, TrendPoint } from "./trends";

export interface ChartLabel extends Rect {
  kind: "axis" | "value" | "procedure";
  text: string;
}

type Marker = TrendPoint & Point;
type ChartContext = Pick<ComparisonContext, "i18n" | "formatter">;

export interface ChartLayout {
  plot: Rect;
  gridLineYs: number[];
  dateTickXs: number[];
  /** The reference range. */
  band: Rect | null;
  procedureX: number | null;
  markers: Marker[];
  labels: ChartLabel[];
}

const { fontSize, lineHeight } = typography.small;
const LABEL_GAP = 6;
const MARKER_SIZE = { width: 9, height: 9 };
/** Holds the procedure's label and, under it, the label of a value on the top grid line. */
const TOP_MARGIN = 2 * lineHeight + LABEL_GAP;
/** Holds the lower half of the lowest tick's label, and the dates. */
const BOTTOM_MARGIN = 1.5 * lineHeight;
/** Between the edges of the plot and its first and last date. */
const DATE_PADDING = 28;
const MAX_INTERVAL_COUNT = 4;
/** Without a minimum, a change within the measuring error would fill the chart's height. */
const MIN_SPANS: Record<Trend["unit"], number> = { deg: 8, mm: 8, pct: 8, ratio: 0.4, pain: MAX_PAIN };

/** Returns round values, in ascending order, that enclose the points and the reference range. */
function listTickValues({ unit, points, range }: Trend): number[] {
  const bounds = unit === "pain" ? [0, MAX_PAIN] : [range?.min, range?.max];
  const values = [...points.map(({ value }) => value), ...bounds.filter((bound) => bound !== undefined)];
  const [minValue, maxValue] = [Math.min(...values), Math.max(...values)];
  const span = Math.max(maxValue - minValue, MIN_SPANS[unit]);
  const centeredStart = (minValue + maxValue - span) / 2;
  const start = minValue >= 0 ? Math.max(0, centeredStart) : centeredStart;

  const minStep = span / MAX_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const firstIndex = Math.floor(start / step);
  const length = Math.ceil((start + span) / step) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * step);
}

/** Returns the linear map of the extremes of `domain` to `start` and `end`. */
function createScale(domain: readonly number[], start: number, end: number): (value: number) => number {
  const [min, max] = [Math.min(...domain), Math.max(...domain)];
  return (value) => start + ((value - min) / (max - min)) * (end - start);
}

function measureLabel(text: string): Size {
  return { width: estimateTextWidth(text, fontSize) + LABEL_GAP, height: lineHeight };
}

function createLabel(kind: ChartLabel["kind"], text: string, center: Point, bounds: Rect): ChartLabel {
  return { kind, text, ...moveRectInside(createCenteredRect(center, measureLabel(text)), bounds) };
}

/** Moves the last item to the front, so that the labels of both ends are placed before the others. */
function prioritizeEnds<Item>(items: readonly Item[]): Item[] {
  return [...items.slice(-1), ...items.slice(0, -1)];
}

function isNearestMarker(marker: Marker, markers: readonly Marker[], position: Point): boolean {
  return markers.every((other) => computeDistance(other, position) >= computeDistance(marker, position));
}

/** Labels each marker above or below, clear of `lines`. A marker without a free position gets no label. */
function placeValueLabels(markers: readonly Marker[], lines: readonly Segment[], bounds: Rect): ChartLabel[] {
  const markerRects = markers.map((marker) => createCenteredRect(marker, MARKER_SIZE));
  const labels: ChartLabel[] = [];
  const isFree = (rect: Rect): boolean =>
    ![...markerRects, ...labels].some((other) => intersectsRect(rect, other)) &&
    !lines.some((line) => clipSegment(line, rect));

  for (const marker of prioritizeEnds(markers)) {
    const { x, y, text } = marker;
    const offsetX = (measureLabel(text).width + LABEL_GAP) / 2;
    const offsetY = lineHeight / 2 + LABEL_GAP;
    const label = [y - offsetY, y + offsetY, y - offsetY - LABEL_GAP, y - 2 * offsetY]
      .flatMap((centerY) => [x, x + offsetX, x - offsetX].map((centerX) => ({ x: centerX, y: centerY })))
      .map((center) => createLabel("value", text, center, bounds))
      .find((candidate) => isFree(candidate) && isNearestMarker(marker, markers, getRectCenter(candidate)));
    if (label) labels.push(label);
  }
  return labels;
}

/** Omits each date whose label would touch that of a date before it in `ticks`. */
function selectDateTicks<Tick extends { label: Rect }>(ticks: readonly Tick[]): Tick[] {
  const selectedTicks: Tick[] = [];
  for (const tick of ticks) {
    const paddedRect = expandRect(tick.label, LABEL_GAP / 2);
    if (!selectedTicks.some(({ label }) => intersectsRect(label, paddedRect))) selectedTicks.push(tick);
  }
  return selectedTicks;
}

/** Positions everything that a chart of `size` draws. The horizontal axis is linear in time. */
export function layOutChart(trend: Trend, size: Size, { i18n, formatter }: ChartContext): ChartLayout {
  const { points, range, procedureDate, unit } = trend;
  const bounds = { x: 0, y: 0, ...size };
  const tickValues = listTickValues(trend);
  const formatTick = (value: number): string => formatter.formatNumber(value, unit === "ratio" ? 1 : 0);
  const left = Math.max(...tickValues.map((value) => measureLabel(formatTick(value)).width)) + LABEL_GAP / 2;
  const bottom = size.height - BOTTOM_MARGIN;
  const plot = { x: left, y: TOP_MARGIN, width: size.width - left, height: bottom - TOP_MARGIN };

  const dates = [
    ...prioritizeEnds(points).map(({ date }) => date),
    ...(procedureDate ? [procedureDate] : []),
  ];
  const scaleTime = createScale(dates.map(Date.parse), left + DATE_PADDING, size.width - DATE_PADDING);
  const getX = (date: string): number => scaleTime(Date.parse(date));
  const getY = createScale(tickValues, bottom, plot.y);

  const markers = points.map((point) => ({ ...point, x: getX(point.date), y: getY(point.value) }));
  const dateTicks = selectDateTicks(
    dates.map((date) => ({
      x: getX(date),
      label: createLabel("axis", formatter.formatDate(date), { x: getX(date), y: size.height }, bounds),
    })),
  );
  const axisBounds = { ...bounds, width: left - LABEL_GAP / 2 };
  const labels = [
    ...tickValues.map((value) =>
      createLabel("axis", formatTick(value), { x: left, y: getY(value) }, axisBounds),
    ),
    ...dateTicks.map(({ label }) => label),
  ];
  const procedureX = procedureDate === null ? null : getX(procedureDate);
  const lines = listSegments(markers);
  if (procedureX !== null) {
    lines.push([
      { x: procedureX, y: 0 },
      { x: procedureX, y: bottom },
    ]);
    labels.push(
      createLabel("procedure", i18n.t("comparison:trends.procedure"), { x: procedureX, y: 0 }, bounds),
    );
  }
  const valueBounds = { ...plot, y: lineHeight, height: bottom - lineHeight };
  const bandBottom = range?.min === undefined ? bottom : getY(range.min);

  return {
    plot,
    gridLineYs: tickValues.map(getY),
    dateTickXs: dateTicks.map(({ x }) => x),
    band: range && { ...plot, y: getY(range.max), height: bandBottom - getY(range.max) },
    procedureX,
    markers,
    labels: [...labels, ...placeValueLabels(markers, lines, valueBounds)],
  };
}
