import { buildMeasurement } from "../../../../../dev/seed/measurement-builders";
import { buildPlan } from "../../../../../dev/seed/plan-builders";
import { buildCase, buildImage } from "../../../../../dev/seed/record-builders";
import { getNextStep } from "../next-step";

const caseRecord = buildCase();
const image = buildImage(caseRecord);
const limb = buildMeasurement(image);

test.each([
  ["no image", "addImage", { images: [] }],
  ["no measurement", "measure", {}],
  ["a limb measurement", "plan", { measurements: [limb] }],
  ["a Cobb angle", "recordOperation", { measurements: [buildMeasurement(image, { tool: "cobbAngle" })] }],
  ["a plan", "recordOperation", { measurements: [limb], plans: [buildPlan(limb, image)] }],
  ["status operated", "recordFollowUp", { caseRecord: buildCase({ status: "operated" }) }],
  ["status closed", null, { caseRecord: buildCase({ status: "closed" }) }],
])("a case with %s has the next step %s", (_description, expectedStep, records) => {
  expect(getNextStep({ caseRecord, images: [image], measurements: [], plans: [], ...records })).toBe(
    expectedStep,
  );
});
