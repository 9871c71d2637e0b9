import { buildContourPath, formatPathPoint } from "../../../../core/geometry/contour";
import { computeCrossProduct, computeDistance, getVector, type Point } from "../../../../core/geometry/point";
import { overlayColors, type Palette } from "../../../../theme/tokens";
import type { AnatomyPart } from "./anatomy/anatomy-part";
import { selectFrame, type Drawing } from "./drawing";
import type { Mark } from "./marks";

/** The attributes of one SVG path. */
interface DrawingPath {
  d: string;
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeOpacity?: number;
  strokeWidth?: number;
  strokeDasharray?: number[];
}

interface PathStyle {
  palette: Palette;
  /** Drawing units per screen point. Lines keep their width on screen at every zoom. */
  unitsPerPoint: number;
}

function buildAnatomyPath(
  { kind, contours }: AnatomyPart,
  palette: Palette,
  outlineWidth: number,
): DrawingPath {
  return {
    d: contours.map((contour) => buildContourPath(contour, kind !== "detail")).join(""),
    fill: kind === "detail" ? "none" : palette.primaryTint,
    fillOpacity: kind === "bone" ? 1 : 0.4,
    stroke: palette.textSecondary,
    strokeOpacity: kind === "bone" ? 1 : 0.5,
    strokeWidth: (kind === "bone" ? 1 : 0.8) * outlineWidth,
  };
}

function buildMarkPaths(mark: Mark, { palette, unitsPerPoint }: PathStyle): DrawingPath[] {
  if (mark.kind === "point")
    return [{ d: buildCirclePath(mark.position, 1.8 * unitsPerPoint), fill: palette.text }];
  const start = formatPathPoint(mark.start);
  const end = formatPathPoint(mark.end);
  if (mark.kind === "line") {
    const isReference = mark.role === "reference";
    return [
      {
        d: `M${start}L${end}`,
        fill: "none",
        stroke: {
          primary: palette.primary,
          secondary: palette.success,
          cut: overlayColors.cut,
          reference: palette.text,
        }[mark.role],
        strokeWidth: (isReference ? 0.9 : 1.5) * unitsPerPoint,
        strokeDasharray: isReference ? [2 * unitsPerPoint, 2.5 * unitsPerPoint] : undefined,
      },
    ];
  }
  const { vertex } = mark;
  const radius = computeDistance(vertex, mark.start).toFixed(2);
  const isClockwise = computeCrossProduct(getVector(vertex, mark.start), getVector(vertex, mark.end)) > 0;
  const arc = `M${start}A${radius} ${radius} 0 0 ${isClockwise ? 1 : 0} ${end}`;
  return [
    { d: `${arc}L${formatPathPoint(vertex)}Z`, fill: palette.primary, fillOpacity: 0.35 },
    { d: arc, fill: "none", stroke: palette.text, strokeWidth: 1.2 * unitsPerPoint },
  ];
}

function buildCirclePath({ x, y }: Point, radius: number): string {
  const arc = `A${radius.toFixed(2)} ${radius.toFixed(2)} 0 0 0 `;
  const left = formatPathPoint({ x: x - radius, y });
  return `M${left}${arc}${formatPathPoint({ x: x + radius, y })}${arc}${left}Z`;
}

function buildHighlightPaths(point: Point, { palette, unitsPerPoint }: PathStyle): DrawingPath[] {
  return [
    { d: buildCirclePath(point, 8 * unitsPerPoint), fill: palette.success, fillOpacity: 0.28 },
    {
      d: buildCirclePath(point, 3.2 * unitsPerPoint),
      fill: palette.success,
      stroke: palette.text,
      strokeWidth: 1.2 * unitsPerPoint,
    },
  ];
}

/**
 * Returns the anatomy with `activePoint` highlighted or, without one, with the tool's lines and angles.
 * `size` is the edge length on screen, in points.
 */
export function buildDrawingPaths(
  drawing: Drawing,
  activePoint: Point | undefined,
  palette: Palette,
  size: number,
): DrawingPath[] {
  const frame = selectFrame(drawing, activePoint);
  const style = { palette, unitsPerPoint: frame.size / size };
  const outlineWidth = (frame.isDense ? 0.6 : 1) * style.unitsPerPoint;
  const anatomyPaths = drawing.anatomy.map((part) => buildAnatomyPath(part, palette, outlineWidth));
  if (activePoint === undefined) {
    return [...anatomyPaths, ...drawing.marks.flatMap((mark) => buildMarkPaths(mark, style))];
  }
  const guidePaths = drawing.marks
    .filter((mark) => mark.kind === "line" && mark.role !== "reference")
    .flatMap((mark) => buildMarkPaths(mark, style))
    .map((path) => ({ ...path, strokeOpacity: 0.6, strokeWidth: style.unitsPerPoint }));
  return [...anatomyPaths, ...guidePaths, ...buildHighlightPaths(activePoint, style)];
}
