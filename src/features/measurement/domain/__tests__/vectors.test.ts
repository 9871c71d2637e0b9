import vectors from "../../../../../dev/vectors/measurements.json";
import { computeMeasurement } from "../compute-measurement";

test.each(vectors)("vector $# of $input.tool agrees within 0.01", ({ input, expected }) => {
  const { values } = computeMeasurement(input);

  expect(Object.keys(values)).toEqual(Object.keys(expected));
  for (const [key, expectedValue] of Object.entries(expected)) {
    expect(Math.abs(values[key] - expectedValue)).toBeLessThan(0.01);
  }
});
