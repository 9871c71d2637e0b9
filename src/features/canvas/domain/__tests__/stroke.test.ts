import { appendSample, listSamples, type Stroke } from "../stroke";

const SAMPLES = Array.from({ length: 1000 }, (_, x) => ({ x, y: 0 }));
const STROKE = SAMPLES.reduce<Stroke>((stroke, sample) => appendSample(stroke, sample, 1), []);

test("a long stroke returns each of its samples once", () => {
  expect(listSamples(STROKE)).toEqual(SAMPLES);
});

test("a new sample replaces only the last section", () => {
  const extended = appendSample(STROKE, { x: 2000, y: 0 }, 1);
  expect(extended.filter((section) => !STROKE.includes(section))).toEqual([extended.at(-1)]);
});

test("a sample nearer than the minimum distance is ignored", () => {
  expect(appendSample(STROKE, { x: 999.5, y: 0 }, 1)).toBe(STROKE);
});
