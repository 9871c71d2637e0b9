import { buildMeasurement } from "../../../../../dev/seed/measurement-builders";
import { buildCase, buildImage } from "../../../../../dev/seed/record-builders";
import { findAnteriorDirection } from "../anterior-direction";
import { TOOL_KEYS } from "../tool-keys";
import { getTool } from "../tool-registry";

const image = buildImage(buildCase());

function mirrorMeasurement(measurement) {
  return { ...measurement, points: measurement.points.map((point) => ({ ...point, x: -point.x })) };
}

test.each(TOOL_KEYS.filter((tool) => getTool(tool).anteriorPair))(
  "the landmarks of %s show opposite directions on an image and its mirror image",
  (tool) => {
    const measurement = buildMeasurement(image, { tool });
    const directions = [measurement, mirrorMeasurement(measurement)].map((candidate) =>
      findAnteriorDirection([candidate], image),
    );
    expect(directions.sort()).toEqual(["left", "right"]);
  },
);

test("a frontal measurement shows no direction", () => {
  expect(findAnteriorDirection([buildMeasurement(image, { tool: "kiteAngle" })], image)).toBeNull();
});

test("the newest measurement decides", () => {
  const verticalAxis = buildMeasurement(image, { tool: "sagittalVerticalAxis", anteriorDirection: "right" });
  const slope = mirrorMeasurement(buildMeasurement(image, { tool: "sacralSlope" }));
  expect(findAnteriorDirection([verticalAxis, slope], image)).toBe("left");
});
