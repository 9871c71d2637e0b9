import { buildMeasurement } from "../../../../../dev/seed/measurement-builders";
import { buildDoubleLevelPlan, buildPlan } from "../../../../../dev/seed/plan-builders";
import { createTestValueContext } from "../../../../../dev/testing/create-test-value-context";
import { listPlanOutcomes } from "../plan-outcomes";
import { buildCalibratedImage, buildHka, buildRecords, findings, postopImage, preopImage } from "./fixtures";

const source = buildMeasurement(preopImage);
const plan = buildPlan(source, preopImage);
const result = buildMeasurement(postopImage, {
  values: { hka: 2, mpta: 92, ldfa: 88, weightBearingLine: 58.04, mechanicalAxisDeviation: -6 },
});

async function listRows(results, overrides = {}) {
  const records = buildRecords({ measurements: [source, ...results], plans: [plan], ...overrides });
  return listPlanOutcomes(records, await createTestValueContext())
    .flatMap(({ rows }) => rows)
    .map(({ values: [preop, planned, achieved], difference }) => ({
      name: preop.name,
      planned: planned.text,
      achieved: achieved.text,
      difference,
    }));
}

test("an outcome lists HKA, MPTA, LDFA and the weight-bearing line", async () => {
  expect((await listRows([result])).map(({ name }) => name)).toEqual(["HKA", "MPTA", "LDFA", "WBL"]);
});

test("the difference is achieved minus planned", async () => {
  expect(await listRows([result])).toContainEqual({
    name: "WBL",
    planned: "62.5%",
    achieved: "58.0%",
    difference: "−4.5%",
  });
});

test("a double-level plan is compared after both cuts", async () => {
  const rows = await listRows([result], { plans: [buildDoubleLevelPlan(source, preopImage)] });

  expect(rows.slice(2).map(({ planned }) => planned)).toEqual(["87.0°", "62.5%"]);
});

test.each([
  ["the other side", { side: "L" }],
  ["a practice attempt", { role: "practice" }],
])("%s is no result", async (_description, overrides) => {
  expect(await listRows([{ ...result, ...overrides }])).toEqual([]);
});

test.each([
  ["an intra-op image", "intraop", "2026-04-20"],
  ["a follow-up image from before the procedure", "followup", "2026-04-01"],
  ["a post-op image from before the plan's image", "postop", "2020-01-01"],
])("%s is no result", async (_description, stage, takenAt) => {
  const image = buildCalibratedImage(stage, takenAt);

  expect(await listRows([buildHka(image, 2)], { images: [preopImage, image], findings })).toEqual([]);
});

test("a later follow-up does not replace the post-op result", async () => {
  const image = buildCalibratedImage("followup", "2026-12-01");

  const [hkaRow] = await listRows([result, buildHka(image, -1)], {
    images: [preopImage, postopImage, image],
  });

  expect(hkaRow.achieved).toBe("2.0° valgus");
});

test("the first follow-up is the result when no post-op image is measured", async () => {
  const lateImage = buildCalibratedImage("followup", "2026-12-01");
  const earlyImage = buildCalibratedImage("followup", "2026-07-01");

  const [hkaRow] = await listRows([buildHka(lateImage, -1), buildHka(earlyImage, 3)], {
    images: [preopImage, lateImage, earlyImage],
  });

  expect(hkaRow.achieved).toBe("3.0° valgus");
});
