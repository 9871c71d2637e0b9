import { addVectors, computeDistance, getVector, type Point } from "../../../core/geometry/point";
import { expandRect, getBoundingRect, type Rect } from "../../../core/geometry/rect";
import { overlayColors } from "../../../theme/tokens";
import { getRectCenter, listRectCorners, moveRectInside } from "../../canvas/domain/rect-queries";
import { getImageRect, type Handle, type ImageSize } from "../../canvas/domain/scene";
import type { Shape } from "../../canvas/domain/shape";
import { getTextRect } from "../../canvas/domain/text-metrics";
import type { Annotation, AnnotationKind } from "./annotation";
import { buildAnnotationShapes } from "./build-annotation-shapes";

/** The handle that moves the whole annotation. */
const MOVE_HANDLE_KEY = "move";

/** Each further handle's key, and the index in `geometry.points` of the point that it moves. */
const POINT_HANDLES: Record<AnnotationKind, Record<string, number>> = {
  freehand: {},
  line: { start: 0, end: 1 },
  arrow: { start: 0, end: 1 },
  text: {},
  circle: { rim: 1 },
};

const TEXT_FRAME_MARGIN_EM = 0.25;

function getAnnotationRect(annotation: Annotation, image: ImageSize): Rect {
  const [shape] = buildAnnotationShapes(annotation, image);
  if (shape?.kind === "text") return expandRect(getTextRect(shape), TEXT_FRAME_MARGIN_EM * shape.fontSizePx);
  if (shape?.kind === "circle") return expandRect(getBoundingRect([shape.center]), shape.radius);
  return getBoundingRect(annotation.geometry.points);
}

/** An annotation without point handles shows its selection by a frame. */
function hasFrame({ kind }: Annotation): boolean {
  return Object.keys(POINT_HANDLES[kind]).length === 0;
}

function buildMoveHandle(annotation: Annotation, image: ImageSize): Handle {
  const dragRect = getAnnotationRect(annotation, image);
  const center = getRectCenter(dragRect);
  const position = hasFrame(annotation) ? { x: center.x, y: dragRect.y } : center;
  return { key: MOVE_HANDLE_KEY, position, color: annotation.color, dragRect };
}

export function buildAnnotationHandles(annotation: Annotation, image: ImageSize): Handle[] {
  const pointHandles = Object.entries(POINT_HANDLES[annotation.kind]).flatMap(([key, index]) => {
    const position = annotation.geometry.points[index];
    return position ? [{ key, position, color: annotation.color }] : [];
  });
  return [buildMoveHandle(annotation, image), ...pointHandles];
}

export function buildSelectedShapes(annotation: Annotation, image: ImageSize): Shape[] {
  const shapes = buildAnnotationShapes(annotation, image);
  if (!hasFrame(annotation)) return shapes;
  const points = listRectCorners(getAnnotationRect(annotation, image));
  const color = overlayColors.reference;
  return [...shapes, { kind: "polygon", points, color, width: 1, isDashed: true, fillOpacity: 0 }];
}

/** Keeps the annotation's form: it stops as a whole when one of its points reaches the image's edge. */
function translateAnnotation(annotation: Annotation, offset: Point, image: ImageSize): Annotation {
  const [shape] = buildAnnotationShapes(annotation, image);
  // A text near an edge is shown away from its stored position, and moves from where it is shown.
  const points = shape?.kind === "text" ? [shape.position] : annotation.geometry.points;
  const rect = getBoundingRect(points);
  const movedRect = moveRectInside({ ...rect, ...addVectors(rect, offset) }, getImageRect(image));
  const allowedOffset = getVector(rect, movedRect);
  return { ...annotation, geometry: { points: points.map((point) => addVectors(point, allowedOffset)) } };
}

export function moveAnnotationHandle(
  annotation: Annotation,
  handleKey: string,
  position: Point,
  image: ImageSize,
): Annotation {
  const handle = buildAnnotationHandles(annotation, image).find(({ key }) => key === handleKey);
  if (!handle || computeDistance(handle.position, position) === 0) return annotation;
  if (handleKey === MOVE_HANDLE_KEY) {
    return translateAnnotation(annotation, getVector(handle.position, position), image);
  }
  const movedIndex = POINT_HANDLES[annotation.kind][handleKey];
  const points = annotation.geometry.points.map((point, index) => (index === movedIndex ? position : point));
  return { ...annotation, geometry: { points } };
}

export function replaceAnnotation(annotations: readonly Annotation[], replacement: Annotation): Annotation[] {
  return annotations.map((annotation) => (annotation.id === replacement.id ? replacement : annotation));
}
