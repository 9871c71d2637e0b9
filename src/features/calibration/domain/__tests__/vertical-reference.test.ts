import { rotateVector } from "../../../../core/geometry/angle";
import { createLineFromDirection } from "../../../../core/geometry/line";
import { computeVerticalOffset } from "../vertical-reference";

test.each([
  [3, 3],
  [93, 3],
  [183, 3],
  [273, 3],
  [-4, -4],
  [86, -4],
])("an edge drawn %d° clockwise from image up gives an offset of %d°", (angleDeg, expected) => {
  const edge = createLineFromDirection({ x: 500, y: 500 }, rotateVector({ x: 0, y: -400 }, angleDeg));

  expect(computeVerticalOffset(edge)).toBeCloseTo(expected);
});
