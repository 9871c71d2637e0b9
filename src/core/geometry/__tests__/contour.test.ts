import { computeAngle } from "../angle";
import { buildBezierSegments, buildContourPath, parseContour } from "../contour";
import { getVector } from "../point";

test("parses smooth nodes and corners across lines", () => {
  expect(parseContour(" 1,-2.5\n 3,4! ")).toEqual([
    { x: 1, y: -2.5, isCorner: false },
    { x: 3, y: 4, isCorner: true },
  ]);
});

test("rejects a malformed node", () => {
  expect(() => parseContour("1,2 3")).toThrow('received "3"');
});

test("keeps the tangent continuous at a smooth node", () => {
  const [first, second] = buildBezierSegments(parseContour("0,0 10,8 40,0"), false);
  const incoming = getVector(first!.endControl, first!.end);
  const outgoing = getVector(second!.start, second!.startControl);
  expect(computeAngle(incoming, outgoing)).toBeCloseTo(0);
});

test("joins the last node of a closed contour to the first", () => {
  expect(buildBezierSegments(parseContour("1,2 10,8 40,0"), true).at(-1)?.end).toMatchObject({ x: 1, y: 2 });
});

test("joins two corners with a straight segment", () => {
  expect(buildContourPath(parseContour("0,0! 4,2!"), false)).toBe("M0.00 0.00C0.00 0.00 4.00 2.00 4.00 2.00");
});
