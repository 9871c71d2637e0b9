import { buildMeasurement, buildPoints } from "../../../../../dev/seed/measurement-builders";
import { buildCase, buildImage } from "../../../../../dev/seed/record-builders";
import { TOOL_COORDINATES } from "../../../../../dev/seed/tool-coordinates";
import { createFormatter } from "../../../../core/i18n/formatter";
import { compareValues, formatDifference, scoreAttempt } from "../score-attempt";

const image = buildImage(buildCase());

function scoreCoordinates(tool, changedCoordinates) {
  const points = buildPoints({ ...TOOL_COORDINATES[tool], ...changedCoordinates });
  return scoreAttempt(buildMeasurement(image, { tool, points }), buildMeasurement(image, { tool }));
}

test("lists the landmark with the largest distance first", () => {
  const { offsets } = scoreCoordinates("hka", { hipCenter: [523, 204], ankleCenter: [550, 2240] });

  expect(offsets.map(({ key, distancePx }) => [key, distancePx])).toEqual([
    ["ankleCenter", 50],
    ["hipCenter", 5],
    ["kneeCenter", 0],
  ]);
});

test.each(["cobbAngle", "twoLineAngle", "threePointAngle", "lineLength"])(
  "finds no distance when %s is tapped in reverse order",
  (tool) => {
    const positions = Object.values(TOOL_COORDINATES[tool]).reverse();
    const coordinates = Object.keys(TOOL_COORDINATES[tool]).map((key, index) => [key, positions[index]]);

    expect(scoreCoordinates(tool, Object.fromEntries(coordinates)).offsets[0].distancePx).toBe(0);
  },
);

test("counts exchanged medial and lateral landmarks as an error", () => {
  const { plateauMedial, plateauLateral } = TOOL_COORDINATES.mpta;

  const { offsets } = scoreCoordinates("mpta", {
    plateauMedial: plateauLateral,
    plateauLateral: plateauMedial,
  });

  expect(offsets[0].distancePx).toBeCloseTo(190, 0);
});

test("compares only the values that the reference has", () => {
  const measurement = { tool: "coronalLimb", values: { hka: -9, mpta: 84 } };

  expect(compareValues(measurement, { mpta: 86 })).toEqual([
    { key: "mpta", unit: "deg", value: 84, referenceValue: 86 },
  ]);
});

test.each([
  [-2, 2, "−4.0°"],
  [10.26, 10.14, "+0.2°"],
  [10.01, 10.04, "0.0°"],
])("the difference of %d from %d prints as %s", (value, referenceValue, expected) => {
  const context = { formatter: createFormatter("en-GB", 1), isCalibrated: true };

  expect(formatDifference({ key: "hka", unit: "deg", value, referenceValue }, context)).toBe(expected);
});
