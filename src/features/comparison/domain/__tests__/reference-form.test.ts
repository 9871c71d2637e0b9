import { buildMeasurement } from "../../../../../dev/seed/measurement-builders";
import { createTestValueContext } from "../../../../../dev/testing/create-test-value-context";
import { TOOL_KEYS } from "../../../measurement/domain/tool-keys";
import {
  buildReferenceFormValues,
  listReferenceFields,
  parseReferenceForm,
  validateReferenceForm,
} from "../reference-form";
import { preopImage } from "./fixtures";

async function submitForm(formValues, contextOverrides = {}) {
  const context = { ...(await createTestValueContext()), ...contextOverrides };
  const fields = listReferenceFields(buildMeasurement(preopImage), context);
  return {
    errors: validateReferenceForm(fields, formValues, context),
    values: parseReferenceForm(fields, formValues),
  };
}

test("the direction gives a magnitude its sign", async () => {
  expect(await submitForm({ hka: "7,5", hkaSign: "negative" })).toEqual({
    errors: {},
    values: { hka: -7.5 },
  });
});

test("a magnitude without its direction is invalid", async () => {
  expect((await submitForm({ hka: "7" })).errors).toEqual({ hkaSign: "Choose the direction of this value." });
});

test("zero needs no direction", async () => {
  expect(await submitForm({ hka: "0" })).toEqual({ errors: {}, values: { hka: 0 } });
});

test("a minus sign beside a direction is invalid", async () => {
  expect((await submitForm({ hka: "-7", hkaSign: "negative" })).errors.hka).toMatch(/Leave out the minus/);
});

test("an HKA measured from 180° is invalid", async () => {
  expect((await submitForm({ hka: "172", hkaSign: "negative" })).errors.hka).toMatch(/from 0 to 90/);
});

test("a joint line obliquity above 180° is valid", async () => {
  expect((await submitForm({ arithmeticJlo: "184" })).errors).toEqual({});
});

test("the weight-bearing line can be negative", async () => {
  const { values } = await submitForm({ weightBearingLine: "12", weightBearingLineSign: "negative" });

  expect(values).toEqual({ weightBearingLine: -12 });
});

test("a length typed in mm is invalid on an uncalibrated image", async () => {
  const { errors } = await submitForm({ femurLength: "430 mm" }, { isCalibrated: false });

  expect(errors.femurLength).toMatch(/not this field’s unit/);
});

test("blank fields clear the values", async () => {
  expect(await submitForm({ hka: " ", hkaSign: "negative" })).toEqual({ errors: {}, values: null });
});

test.each(TOOL_KEYS)("the values of %s survive a round trip through the form", async (tool) => {
  const context = await createTestValueContext();
  const measurement = buildMeasurement(preopImage, { tool });
  const fields = listReferenceFields(measurement, context);

  const values = parseReferenceForm(fields, buildReferenceFormValues(fields, measurement.values, context));

  for (const [key, value] of Object.entries(measurement.values)) expect(values[key]).toBeCloseTo(value, 1);
});
