import { rotateVector } from "../../../../core/geometry/angle";
import { computeClipFrames } from "../clip-frames";
import { containsPoint, listRectCorners } from "../rect-queries";

const TRIANGLE = [
  { x: 0, y: 0 },
  { x: 100, y: 30 },
  { x: 20, y: 100 },
];

test.each([
  [{ x: 50, y: 16 }, true],
  [{ x: 50, y: 14 }, false],
  [{ x: 59, y: 65 }, true],
  [{ x: 61, y: 65 }, false],
  [{ x: 11, y: 50 }, true],
  [{ x: 9, y: 50 }, false],
])("the frames of a triangle all contain %j: %s", (point, isInside) => {
  const frames = computeClipFrames(TRIANGLE);
  expect(frames.every(({ angleDeg, rect }) => containsPoint(rect, rotateVector(point, -angleDeg)))).toBe(
    isInside,
  );
});

test("a rotated rectangle needs one frame", () => {
  const corners = listRectCorners({ x: 10, y: 20, width: 300, height: 900 });
  expect(computeClipFrames(corners.map((corner) => rotateVector(corner, 23)))).toHaveLength(1);
});
