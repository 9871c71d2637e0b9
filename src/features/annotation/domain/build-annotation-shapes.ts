import { computeDistance } from "../../../core/geometry/point";
import type { ImageSize } from "../../canvas/domain/scene";
import type { Shape } from "../../canvas/domain/shape";
import type { AnnotationContent } from "./annotation";
import { buildTextShape } from "./build-text-shape";

export function buildAnnotationShapes(annotation: AnnotationContent, image: ImageSize): Shape[] {
  const { kind, geometry, text, color, width } = annotation;
  const [start, end = start] = geometry.points;
  if (!start || !end) return [];
  switch (kind) {
    case "freehand":
      return [{ kind: "polyline", points: geometry.points, color, width }];
    case "line":
    case "arrow":
      return [{ kind, start, end, color, width }];
    case "circle":
      return [{ kind, center: start, radius: computeDistance(start, end), color, width }];
    case "text":
      return text ? [buildTextShape(text, start, annotation, image)] : [];
  }
}
