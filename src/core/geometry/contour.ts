import { addVectors, computeDistance, getVector, normalizeVector, scaleVector, type Point } from "./point";

interface ContourNode extends Point {
  isCorner: boolean;
}

/** The nodes that a spline interpolates. The spline is smooth at every node that is not a corner. */
export type Contour = readonly ContourNode[];

export interface BezierSegment {
  start: Point;
  startControl: Point;
  endControl: Point;
  end: Point;
}

const NODE_PATTERN = /^(-?[\d.]+),(-?[\d.]+)(!?)$/;
/** The distance from a node to its control point, as a fraction of the segment's chord. */
const CONTROL_FRACTION = 0.35;

/** Parses whitespace-separated `x,y` nodes. A trailing `!` marks a corner. */
export function parseContour(source: string): Contour {
  return source
    .trim()
    .split(/\s+/)
    .map((token) => {
      const match = NODE_PATTERN.exec(token);
      if (match === null)
        throw new SyntaxError(`A contour node must be "x,y" or "x,y!", received "${token}"`);
      return { x: Number(match[1]), y: Number(match[2]), isCorner: match[3] === "!" };
    });
}

export function transformContour(contour: Contour, transformPoint: (point: Point) => Point): Contour {
  return contour.map((node) => ({ ...transformPoint(node), isCorner: node.isCorner }));
}

/** Returns the control point of `node` toward `target`. `opposite` is the node's other neighbor. */
function computeControlPoint(node: ContourNode, target: Point, opposite: Point | undefined): Point {
  if (node.isCorner || opposite === undefined) return node;
  const targetDistance = computeDistance(node, target);
  const distanceRatio = computeDistance(opposite, node) / targetDistance;
  // The shorter chord has the larger weight, which prevents overshoot between unevenly spaced nodes.
  const tangent = addVectors(
    scaleVector(getVector(opposite, node), 1 / distanceRatio),
    scaleVector(getVector(node, target), Math.sqrt(distanceRatio)),
  );
  return addVectors(node, scaleVector(normalizeVector(tangent), targetDistance * CONTROL_FRACTION));
}

export function buildBezierSegments(contour: Contour, isClosed: boolean): BezierSegment[] {
  const getNode = (index: number): ContourNode | undefined =>
    contour[isClosed ? (index + contour.length) % contour.length : index];

  return contour.flatMap((start, index) => {
    const end = getNode(index + 1);
    if (end === undefined) return [];
    const startControl = computeControlPoint(start, end, getNode(index - 1));
    const endControl = computeControlPoint(end, start, getNode(index + 2));
    return [{ start, startControl, endControl, end }];
  });
}

export function formatPathPoint({ x, y }: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Returns the spline as SVG path data. */
export function buildContourPath(contour: Contour, isClosed: boolean): string {
  const commands = buildBezierSegments(contour, isClosed).map((segment, index) => {
    const curve = `C${[segment.startControl, segment.endControl, segment.end].map(formatPathPoint).join(" ")}`;
    return index === 0 ? `M${formatPathPoint(segment.start)}${curve}` : curve;
  });
  return commands.join("") + (isClosed ? "Z" : "");
}
