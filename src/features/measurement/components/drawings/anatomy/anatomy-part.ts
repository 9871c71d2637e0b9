import { rotateVector } from "../../../../../core/geometry/angle";
import { parseContour, transformContour, type Contour } from "../../../../../core/geometry/contour";
import { addVectors, type Point } from "../../../../../core/geometry/point";

export interface AnatomyPart {
  /** A `contextBone` is fainter than a `bone`. A `detail` is an open line, such as a ridge. */
  kind: "bone" | "contextBone" | "detail";
  /** For a bone, the outline followed by its holes. */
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
