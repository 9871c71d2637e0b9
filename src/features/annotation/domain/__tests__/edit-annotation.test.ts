import { buildAnnotation } from "../../../../../dev/seed/annotation-builders";
import { buildCase, buildImage } from "../../../../../dev/seed/record-builders";
import { addVectors, type Point } from "../../../../core/geometry/point";
import type { Annotation } from "../annotation";
import { buildAnnotationShapes } from "../build-annotation-shapes";
import { buildAnnotationHandles, moveAnnotationHandle } from "../edit-annotation";

const image = buildImage(buildCase());
const arrow = buildAnnotation(image);

function getMoveHandlePosition(annotation: Annotation): Point {
  return buildAnnotationHandles(annotation, image).find(({ key }) => key === "move")!.position;
}

function moveAnnotation(annotation: Annotation, offset: Point): Annotation {
  return moveAnnotationHandle(
    annotation,
    "move",
    addVectors(getMoveHandlePosition(annotation), offset),
    image,
  );
}

test("an arrow's end handle moves only its tip", () => {
  const { geometry } = moveAnnotationHandle(arrow, "end", { x: 700, y: 900 }, image);
  expect(geometry.points).toEqual([
    { x: 200, y: 400 },
    { x: 700, y: 900 },
  ]);
});

test.each(["freehand", "line", "arrow", "circle"] as const)(
  "the move handle translates a whole %s",
  (kind) => {
    const { geometry } = moveAnnotation({ ...arrow, kind }, { x: 30, y: -20 });
    expect(geometry.points).toEqual([
      { x: 230, y: 380 },
      { x: 630, y: 780 },
    ]);
  },
);

test("a moved annotation stops at the image's edge without changing its form", () => {
  const { geometry } = moveAnnotation(arrow, { x: -400, y: 0 });
  expect(geometry.points).toEqual([
    { x: 0, y: 400 },
    { x: 400, y: 800 },
  ]);
});

test("a circle's rim handle changes its radius about the same center", () => {
  const circle = moveAnnotationHandle({ ...arrow, kind: "circle" }, "rim", { x: 200, y: 450 }, image);
  expect(buildAnnotationShapes(circle, image)).toMatchObject([{ center: { x: 200, y: 400 }, radius: 50 }]);
});

test("a text that is held inside the image moves from where it is shown", () => {
  const text = buildAnnotation(image, {
    kind: "text",
    text: "Osteophyte",
    geometry: { points: [{ x: 0, y: 500 }] },
  });
  const moved = moveAnnotation(text, { x: 10, y: 0 });
  expect(getMoveHandlePosition(moved).x).toBeCloseTo(getMoveHandlePosition(text).x + 10);
});
