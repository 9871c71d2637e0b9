import fc from "fast-check";
import { computeDistance } from "../../../../core/geometry/point";
import { getLoupeRect } from "../loupe-layout";
import { computeOverlapFraction, getRectCenter } from "../rect-queries";

const FINGERTIP_RADIUS = 22;

test.each([
  [320, 220],
  [390, 560],
  [484, 333],
  [460, 1120],
  [1080, 840],
])("in a %d×%d viewport the loupe is wholly visible and never under the finger", (width, height) => {
  const property = fc.property(fc.record({ x: fc.nat(width), y: fc.nat(height) }), (finger) => {
    const rect = getLoupeRect(finger, { width, height });
    expect(computeOverlapFraction(rect, { x: 0, y: 0, width, height })).toBe(1);
    expect(computeDistance(finger, getRectCenter(rect))).toBeGreaterThan(rect.width / 2 + FINGERTIP_RADIUS);
  });
  fc.assert(property, { seed: 1 });
});
