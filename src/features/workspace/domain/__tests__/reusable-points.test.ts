import { buildMeasurement } from "../../../../../dev/seed/measurement-builders";
import { buildCase, buildImage } from "../../../../../dev/seed/record-builders";
import { findReusablePoints } from "../reusable-points";

const image = buildImage(buildCase());
const inclination = buildMeasurement(image, { tool: "radialInclination" });

function buildDrafts(tool, overrides = {}) {
  return [{ ...buildMeasurement(image, { tool }), points: [], ...overrides }];
}

test("prefers the measurement that shares most landmarks", () => {
  const variance = buildMeasurement(image, { tool: "ulnarVariance" });

  expect(findReusablePoints(buildDrafts("radialHeight"), [inclination, variance])).toEqual({
    source: inclination,
    pointCount: 4,
  });
});

test.each([
  ["another view", buildDrafts("volarTilt")],
  ["the other side", buildDrafts("radialHeight", { side: "L" })],
  ["a repetition of the same tool", buildDrafts("radialInclination")],
  ["a practice attempt", buildDrafts("radialHeight", { role: "practice" })],
  ["a draft that has a point", buildDrafts("radialHeight", { points: inclination.points.slice(0, 1) })],
])("offers no points to %s", (_, drafts) => {
  expect(findReusablePoints(drafts, [inclination])).toBeUndefined();
});

test("does not offer the supervisor's points", () => {
  expect(
    findReusablePoints(buildDrafts("radialHeight"), [{ ...inclination, role: "reference" }]),
  ).toBeUndefined();
});

test("does not offer the points of a general tool", () => {
  const length = buildMeasurement(image, { tool: "lineLength" });

  expect(findReusablePoints(buildDrafts("threePointAngle"), [length])).toBeUndefined();
});
