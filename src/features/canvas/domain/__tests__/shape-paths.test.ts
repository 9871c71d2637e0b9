import type { LineShape, Shape } from "../shape";
import { buildShapePaths } from "../shape-paths";

const PROJECTION = {
  transform: { scale: 8, x: 0, y: 0 },
  bounds: { x: 0, y: 0, width: 400, height: 600 },
  overlayScale: 1,
};
const LINE: LineShape = { kind: "line", start: { x: 1, y: 1 }, end: { x: 1, y: 4000 }, color: "#22D3EE" };

test("50 shapes of one style become one path", () => {
  expect(buildShapePaths(Array(50).fill(LINE), PROJECTION)).toHaveLength(1);
});

test("a line is 2 points wide at any zoom", () => {
  expect(buildShapePaths([LINE], PROJECTION)[0]?.width).toBe(2);
});

test("a zoomed line ends just outside the viewport", () => {
  expect(buildShapePaths([LINE], PROJECTION)[0]?.data).toBe("M8.00 8.00L8.00 616.00");
});

test("an arc with a positive sweep runs clockwise at its screen radius", () => {
  const arc: Shape = {
    kind: "arc",
    vertex: { x: 10, y: 10 },
    startDirection: { x: 5, y: 0 },
    sweepDeg: 90,
    screenRadius: 20,
    color: "#FFFFFF",
  };
  expect(buildShapePaths([arc], PROJECTION)[0]?.data).toBe("M100.00 80.00A20.00 20.00 0 0 1 80.00 100.00");
});

test("a shape with a non-finite coordinate is omitted", () => {
  expect(buildShapePaths([{ ...LINE, end: { x: NaN, y: 0 } }], PROJECTION)).toEqual([]);
});
