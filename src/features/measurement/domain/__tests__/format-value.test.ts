import { buildMeasurement } from "../../../../../dev/seed/measurement-builders";
import { buildCase, buildImage } from "../../../../../dev/seed/record-builders";
import { createTestValueContext } from "../../../../../dev/testing/create-test-value-context";
import { createFormatter } from "../../../../core/i18n/formatter";
import { formatValue, formatValues } from "../format-value";
import { buildMeasurementShapes } from "../measurement-shapes";

let context;

beforeAll(async () => {
  context = await createTestValueContext();
});

test.each([
  ["hka", -17.24, "17.2° varus"],
  ["hka", -0.04, "0.0°"],
  ["volarTilt", -12, "12.0° dorsal"],
  ["bohlerAngle", -8, "−8.0° reversed"],
  ["mechanicalAxisDeviation", 57.2, "57.2 mm medial"],
  ["weightBearingLine", -28.7, "−28.7%"],
  ["insallSalvati", 1.254, "1.25"],
])("prints %s %d as %s", (key, value, expected) => {
  expect(formatValue(key, value, context).text).toBe(expected);
});

test("never prints a negative zero", () => {
  expect(formatValue("hka", -0.04, context).quantity).toBe("0.0°");
});

test.each([
  ["mpta", 84.96, "in range"],
  ["mpta", 84.94, "below 85"],
  ["mpta", 90.06, "above 90"],
  ["cobbAngle", 9.96, "10 or more"],
  ["insallSalvati", 1.21, "above 1.2"],
])("compares the rounded %s of %d with its range: %s", (key, value, expected) => {
  expect(formatValue(key, value, context)).toMatchObject({
    statusText: expected,
    isOutOfRange: expected !== "in range",
  });
});

test("compares whole degrees at a precision of 0", () => {
  const value = formatValue("mpta", 84.6, { ...context, formatter: createFormatter("en-GB", 0) });
  expect(value).toMatchObject({ quantity: "85°", isOutOfRange: false });
});

test("marks an uncalibrated length and compares it with no range", () => {
  const value = formatValue("radialHeight", 120, { ...context, isCalibrated: false });
  expect(value).toMatchObject({
    text: "120 px uncalibrated",
    isOutOfRange: false,
    rangeText: null,
    gauge: null,
  });
});

test.each([
  ["hka", 7, null],
  ["hka", 8, "−3 to 3°"],
  ["neckShaftAngle", 15, null],
  ["neckShaftAngle", 16, "120–135°"],
  ["neckShaftAngle", null, "120–135°"],
  ["cobbAngle", 0, "under 10°"],
  ["baumannAngle", 4, "64–81°"],
  ["kiteAngle", 0, "15–40°"],
  ["acetabularIndex", null, "up to 30°"],
  ["acetabularIndex", 0, "up to 30°"],
  ["acetabularIndex", 1, "up to 25°"],
  ["acetabularIndex", 2, "up to 22°"],
])("the range of %s at age %s is %s", (key, age, expected) => {
  expect(formatValue(key, 20, { ...context, age }).rangeText).toBe(expected);
});

test.each([
  [null, "40–60°"],
  [72.26, "62.3–82.3°"],
])("the range of lordosis at a pelvic incidence of %s is %s", (incidence, expected) => {
  expect(formatValue("lumbarLordosis", 50, { ...context, pelvicIncidence: incidence }).rangeText).toBe(
    expected,
  );
});

test.each([0, 1])("labels on the image carry the text of the panel at a precision of %d", (precision) => {
  const image = buildImage(buildCase());
  const measurement = buildMeasurement(image);
  const precisionContext = { ...context, formatter: createFormatter("en-GB", precision) };

  const labels = buildMeasurementShapes(measurement, image, precisionContext).filter(
    ({ kind }) => kind === "label",
  );

  const panelTexts = formatValues(measurement, precisionContext).map(({ name, text }) => `${name} ${text}`);
  expect(labels.map(({ text }) => text)).toEqual(panelTexts.slice(0, 4));
});
