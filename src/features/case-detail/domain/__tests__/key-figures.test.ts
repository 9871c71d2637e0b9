import { buildMeasurement } from "../../../../../dev/seed/measurement-builders";
import { buildDoubleLevelPlan, buildPlan } from "../../../../../dev/seed/plan-builders";
import { buildCase, buildImage } from "../../../../../dev/seed/record-builders";
import { createI18n } from "../../../../core/i18n/create-i18n";
import { createFormatter } from "../../../../core/i18n/formatter";
import { getKeyFigures } from "../key-figures";

const caseRecord = buildCase();
const image = buildImage(caseRecord, { pxPerMm: 2.5 });
const measurement = buildMeasurement(image);

async function summarizeCase(records) {
  const contents = { caseRecord, images: [image], measurements: [measurement], plans: [], ...records };
  return getKeyFigures(contents, await createI18n("en"), createFormatter("en-GB", 1));
}

test("shows the correction and wedge of the newest plan", async () => {
  const plan = buildPlan(measurement, image, { targetValue: 50 });

  const { figures } = await summarizeCase({ plans: [buildPlan(measurement, image), plan] });

  expect(figures).toMatchObject([
    { name: "HKA, varus", quantity: "−9.2°", isOutOfRange: true },
    { name: "Correction", quantity: `${plan.correctionDeg.toFixed(1)}°` },
    { name: "Wedge", quantity: `${plan.wedgeMm.toFixed(1)} mm` },
  ]);
});

test("takes HKA from the plan's source measurement, not from a later one", async () => {
  const laterMeasurement = buildMeasurement(image, { values: { hka: 3 } });

  const { figures } = await summarizeCase({
    measurements: [measurement, laterMeasurement],
    plans: [buildPlan(measurement, image)],
  });

  expect(figures[0].quantity).toBe("−9.2°");
});

test("names the bone of each figure of a double-level plan", async () => {
  const { figures } = await summarizeCase({ plans: [buildDoubleLevelPlan(measurement, image)] });

  expect(figures.map(({ name }) => name)).toEqual([
    "HKA, varus",
    "Correction, femur",
    "Wedge, femur",
    "Correction, tibia",
    "Wedge, tibia",
  ]);
});

test("has no wedge on an uncalibrated image", async () => {
  const uncalibratedImage = { ...image, pxPerMm: null, calibration: null };

  const { figures } = await summarizeCase({
    images: [uncalibratedImage],
    plans: [buildPlan(measurement, uncalibratedImage)],
  });

  expect(figures.map(({ name }) => name)).toEqual(["HKA, varus", "Correction"]);
});

test("qualifies a wedge that rests on detector spacing", async () => {
  const images = [{ ...image, calibration: { source: "dicomDetector" } }];

  const { scaleWarning } = await summarizeCase({ images, plans: [buildPlan(measurement, image)] });

  expect(scaleWarning).toMatch(/detector/);
});

test("a later single value does not displace the limb alignment of its image", async () => {
  const length = buildMeasurement(image, { tool: "lineLength" });

  expect((await summarizeCase({ measurements: [measurement, length] })).measurement).toBe(measurement);
});

test("ignores a practice attempt", async () => {
  const attempt = buildMeasurement(image, { role: "practice", referenceId: measurement.id });

  expect((await summarizeCase({ measurements: [measurement, attempt] })).measurement).toBe(measurement);
});
