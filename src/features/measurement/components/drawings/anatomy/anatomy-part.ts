import { rotateVector } from "../../../../../core/geometry/angle";
import { parseContour, transformContour, type Contour } from "../../../../../core/geometry/contour";
import {
  addVectors,
  getPerpendicular,
  getVector,
  interpolatePoints,
  normalizeVector,
  scaleVector,
  type Point,
} from "../../../../../core/geometry/point";

export interface AnatomyPart {
  /** A `contextBone` is fainter than a `bone`. A `detail` is an open line, such as a ridge. */
  kind: "bone" | "contextBone" | "detail";
  /** Contours that do not overlap. For a bone, a contour inside another is a hole. */
  contours: readonly Contour[];
}

export function createBone(...sources: string[]): AnatomyPart {
  return { kind: "bone", contours: sources.map(parseContour) };
}

export function createContextBone(...sources: string[]): AnatomyPart {
  return { kind: "contextBone", contours: sources.map(parseContour) };
}

export function createDetail(...sources: string[]): AnatomyPart {
  return { kind: "detail", contours: sources.map(parseContour) };
}

export function createCircle(kind: "bone" | "contextBone", center: Point, radius: number): AnatomyPart {
  const contour = Array.from({ length: 12 }, (_, index) => ({
    ...addVectors(center, rotateVector({ x: radius, y: 0 }, index * 30)),
    isCorner: false,
  }));
  return { kind, contours: [contour] };
}

export function transformParts(
  parts: readonly AnatomyPart[],
  transformPoint: (point: Point) => Point,
): AnatomyPart[] {
  return parts.map(({ kind, contours }) => ({
    kind,
    contours: contours.map((contour) => transformContour(contour, transformPoint)),
  }));
}

/** Returns `parts` and their mirror images about x = 0. */
export function addMirrorImages(parts: readonly AnatomyPart[]): AnatomyPart[] {
  return [...parts, ...transformParts(parts, ({ x, y }) => ({ x: -x, y }))];
}

/** x is in widths of the bone, and y runs from 0 at its base to 1 at its head. */
const TUBULAR_OUTLINES = {
  metapodial: parseContour(
    "0,0 0.42,0.01 0.48,0.1 0.31,0.3 0.26,0.62 0.42,0.81 0.42,0.93 0,1 -0.42,0.93 -0.42,0.81 -0.26,0.62 -0.31,0.3 -0.48,0.1 -0.42,0.01",
  ),
  phalanx: parseContour(
    "0,0.04 0.44,0 0.48,0.16 0.29,0.45 0.28,0.7 0.37,0.88 0.26,1 0,0.99 -0.26,1 -0.37,0.88 -0.28,0.7 -0.29,0.45 -0.48,0.16 -0.44,0",
  ),
};

/** Returns a metacarpal, metatarsal or phalanx that extends from `base` to `head`. */
export function createTubularBone(
  kind: "bone" | "contextBone",
  outline: keyof typeof TUBULAR_OUTLINES,
  base: Point,
  head: Point,
  width: number,
): AnatomyPart {
  const normal = getPerpendicular(normalizeVector(getVector(base, head)));
  const contour = transformContour(TUBULAR_OUTLINES[outline], ({ x, y }) =>
    addVectors(interpolatePoints(base, head, y), scaleVector(normal, x * width)),
  );
  return { kind, contours: [contour] };
}
