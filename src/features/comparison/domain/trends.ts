import { joinDetails } from "../../../core/i18n/join-details";
import { MAX_PAIN, type FollowUp } from "../../follow-ups/domain/follow-up";
import type { CaseImage } from "../../images/domain/case-image";
import type { ReferenceRange } from "../../measurement/domain/reference-range";
import type { ValueUnit } from "../../measurement/domain/tool-definition";
import { getValueDefinition } from "../../measurement/domain/tool-registry";
import { listImageTimeline, type ComparisonContext, type ComparisonRecords } from "./comparison-source";
import { groupItems } from "./group-items";
import {
  formatChange,
  isComparable,
  listImageValues,
  listScaleWarnings,
  type ImageValue,
} from "./image-values";
import { OUTCOME_KEYS } from "./plan-outcomes";

export interface TrendPoint {
  /** `YYYY-MM-DD`. */
  date: string;
  /** Rounded as in `text`. */
  value: number;
  /** "8.0° varus". */
  text: string;
  /** "below 85" for a value outside its reference range, and null otherwise. */
  warning: string | null;
}

/** The model of one chart, shared by Case Detail and the PDF. */
export interface Trend {
  id: string;
  /** Equal for the trends of one side or spinal curve, which share a card. */
  groupId: string;
  /** "HKA". */
  name: string;
  /** "Hip–knee–ankle angle · Right". */
  title: string;
  unit: ValueUnit | "pain";
  /** Oldest first. */
  points: TrendPoint[];
  /** The last point before the procedure when points lie on both sides of it, and the first point otherwise. */
  baseline: TrendPoint;
  lastPoint: TrendPoint;
  /** `lastPoint` minus `baseline`: "+10.6°". */
  change: string;
  range: (ReferenceRange & { text: string }) | null;
  procedureDate: string | null;
  /** For a length whose images have an estimated or a detector scale. */
  scaleWarnings: string[];
  /** A lesser value of the limb measurement. The PDF tabulates it without a chart. */
  isSecondary: boolean;
}

interface CaseTrends {
  trends: Trend[];
  /** The images that have a repeated value but no date at which to plot it. */
  undatedImages: CaseImage[];
}

/** Returns null unless `points` spans two dates. */
function findEndPoints<Item extends TrendPoint>(
  points: readonly Item[],
  procedureDate: string | null,
): { baseline: Item; lastPoint: Item } | null {
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint || firstPoint.date === lastPoint.date) return null;
  const isOperated = procedureDate !== null && lastPoint.date >= procedureDate;
  const preopPoints = isOperated ? points.filter(({ date }) => date < procedureDate) : [];
  return { baseline: preopPoints.at(-1) ?? firstPoint, lastPoint };
}

function comparePointDates(first: TrendPoint, second: TrendPoint): number {
  return Date.parse(first.date) - Date.parse(second.date);
}

function buildFollowUpTrend(
  score: "pain" | "rom",
  followUps: readonly FollowUp[],
  procedureDate: string | null,
  { i18n, formatter }: ComparisonContext,
): Trend | null {
  const isPain = score === "pain";
  const points = followUps
    .flatMap(({ date, pain, romDeg }) => {
      const value = isPain ? pain : romDeg;
      if (value === null) return [];
      return {
        date,
        value,
        text: i18n.t(`followUps:${score}Value`, { value, max: MAX_PAIN }),
        warning: null,
      };
    })
    .sort(comparePointDates);
  const endPoints = findEndPoints(points, procedureDate);
  if (endPoints === null) return null;
  const difference = endPoints.lastPoint.value - endPoints.baseline.value;
  const name = i18n.t(`followUps:fields.${score}`);
  return {
    id: score,
    groupId: score,
    name,
    title: name,
    unit: isPain ? "pain" : "deg",
    points,
    ...endPoints,
    change: (difference > 0 ? "+" : "") + formatter.formatNumber(difference, 0) + (isPain ? "" : "°"),
    range: null,
    procedureDate,
    scaleWarnings: [],
    isSecondary: false,
  };
}

function buildMeasurementTrend(
  series: readonly ImageValue[],
  procedureDate: string | null,
  context: ComparisonContext,
): Trend | null {
  const points = series
    .flatMap((source) => {
      const { image, roundedValue, text, isOutOfRange, statusText } = source;
      if (image.takenAt === null) return [];
      return {
        date: image.takenAt,
        value: roundedValue,
        text,
        warning: isOutOfRange ? statusText : null,
        source,
      };
    })
    .sort(comparePointDates);
  const endPoints = findEndPoints(points, procedureDate);
  if (endPoints === null) return null;
  const { seriesId, key, name, fullName, qualifier, gauge, rangeText } = endPoints.lastPoint.source;
  const { unit } = getValueDefinition(key);
  return {
    id: seriesId,
    groupId: `measurements:${qualifier}`,
    name,
    title: joinDetails([fullName, qualifier]),
    unit,
    points,
    ...endPoints,
    change: formatChange(endPoints.baseline.source, endPoints.lastPoint.source, context),
    range: gauge && { ...gauge.band, text: context.i18n.t("comparison:trends.range", { range: rangeText }) },
    procedureDate,
    scaleWarnings:
      unit === "mm"
        ? listScaleWarnings(
            points.map(({ source }) => source.image),
            context,
          )
        : [],
    isSecondary:
      !OUTCOME_KEYS.includes(key) && series.every(({ measurement }) => measurement.tool === "coronalLimb"),
  };
}

/** Returns the trends of pain, range of motion and every value that was measured on two dates. */
export function buildCaseTrends(records: ComparisonRecords, context: ComparisonContext): CaseTrends {
  const values = listImageTimeline(records)
    .flatMap((image) => listImageValues(image, records.measurements, context))
    .filter(isComparable);
  const repeatedSeries = groupItems(values, ({ seriesId }) => seriesId).filter(({ length }) => length > 1);
  const procedureDate = records.findings?.procedureDate ?? null;
  const trends = [
    ...repeatedSeries.map((series) => buildMeasurementTrend(series, procedureDate, context)),
    buildFollowUpTrend("pain", records.followUps, procedureDate, context),
    buildFollowUpTrend("rom", records.followUps, procedureDate, context),
  ];
  const images = new Set(repeatedSeries.flat().map(({ image }) => image));
  return {
    trends: trends.filter((trend) => trend !== null),
    undatedImages: [...images].filter(({ takenAt }) => takenAt === null),
  };
}
