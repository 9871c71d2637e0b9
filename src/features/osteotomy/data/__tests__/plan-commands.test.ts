import { buildMeasurement } from "../../../../../dev/seed/measurement-builders";
import { buildDoubleLevelPlan, buildPlan } from "../../../../../dev/seed/plan-builders";
import { buildCase, buildImage } from "../../../../../dev/seed/record-builders";
import { createTestStorage, TEST_INSTANT } from "../../../../../dev/testing/create-test-storage";
import { upsertDraft } from "../../../../core/drafts/draft-repository";
import { getCase } from "../../../cases/data/case-repository";
import { upsertImage } from "../../../images/data/image-repository";
import { upsertMeasurement } from "../../../measurement/data/measurement-repository";
import { loadPlannerSource } from "../load-planner-source";
import { deletePlan, duplicatePlan, getPlanDraftId, recomputeImagePlans, savePlan } from "../plan-commands";
import { getPlan, listCasePlans } from "../plan-repository";

const caseRecord = buildCase();
const caseId = caseRecord.id;
const image = buildImage(caseRecord, { pxPerMm: 2.5 });
const measurement = buildMeasurement(image);
const plan = buildPlan(measurement, image);

function openCase(records = {}) {
  return createTestStorage({
    cases: [caseRecord],
    images: [image],
    measurements: [measurement],
    plans: [plan],
    ...records,
  });
}

async function recalibratePlan(storedPlan, pxPerMm) {
  const { database } = await openCase({ plans: [storedPlan] });
  await database.runTransaction(async (transaction) => {
    await upsertImage(transaction, { ...image, pxPerMm });
    await recomputeImagePlans(transaction, image.id);
  });
  return getPlan(database, storedPlan.id);
}

describe("commands", () => {
  test("saving an edited plan replaces it and computes its results again", async () => {
    const storage = await openCase();

    await savePlan(storage, plan.id, { ...plan, targetMode: "hka", targetValue: 1 });

    expect(await listCasePlans(storage.database, caseId)).toMatchObject([
      { id: plan.id, createdAt: plan.createdAt, postHKA: expect.closeTo(1) },
    ]);
  });

  test("saving marks the case as updated", async () => {
    const storage = await openCase();

    await savePlan(storage, null, plan);

    expect((await getCase(storage.database, caseId)).updatedAt).toBe(TEST_INSTANT);
  });

  test("a duplicate differs only in id and createdAt", async () => {
    const storage = await openCase();

    await duplicatePlan(storage, plan);

    expect(await listCasePlans(storage.database, caseId)).toEqual([
      plan,
      { ...plan, id: expect.any(String), createdAt: TEST_INSTANT },
    ]);
  });

  test("deleting a plan deletes its draft", async () => {
    const storage = await openCase();
    await upsertDraft(storage.database, { id: getPlanDraftId(plan.id), caseId, imageId: image.id }, {});

    await deletePlan(storage, plan);

    expect(await storage.database.executeSql("SELECT id FROM drafts UNION SELECT id FROM plans")).toEqual([]);
  });
});

describe("recomputeImagePlans", () => {
  test("scales both wedges of a double level with the calibration", async () => {
    const storedPlan = buildDoubleLevelPlan(measurement, image);

    expect(await recalibratePlan(storedPlan, 5)).toEqual({
      ...storedPlan,
      wedgeMm: expect.closeTo(storedPlan.wedgeMm / 2),
      femoralLevel: {
        ...storedPlan.femoralLevel,
        wedgeMm: expect.closeTo(storedPlan.femoralLevel.wedgeMm / 2),
      },
    });
  });

  test("keeps the angle of a plan that was entered as a wedge", async () => {
    const storedPlan = buildPlan(measurement, image, { targetMode: "wedge", targetValue: 10 });

    expect(await recalibratePlan(storedPlan, 5)).toMatchObject({
      correctionDeg: expect.closeTo(storedPlan.correctionDeg, 6),
      wedgeMm: expect.closeTo(5),
    });
  });

  test("rolls back an edit that moves the plateau below a plan's hinge", async () => {
    const { database } = await openCase();
    const points = measurement.points.map((point) => ({ ...point, y: point.y + 60 }));

    const edit = database.runTransaction(async (transaction) => {
      await upsertMeasurement(transaction, { ...measurement, points });
      await recomputeImagePlans(transaction, image.id);
    });

    await expect(edit).rejects.toThrow(`planId=${plan.id}`);
  });
});

describe("loadPlannerSource with only a caseId", () => {
  test("ignores practice attempts", async () => {
    const attempt = buildMeasurement(image, { role: "practice", referenceId: measurement.id });
    const { database } = await openCase({ measurements: [{ ...measurement, role: "reference" }, attempt] });

    expect(await loadPlannerSource(database, { caseId })).toMatchObject({
      measurement: { id: measurement.id },
      plan: null,
    });
  });

  test("returns the candidates when the case has several limb measurements", async () => {
    const measurements = [measurement, buildMeasurement(image)];
    const { database } = await openCase({ measurements });

    expect(await loadPlannerSource(database, { caseId })).toMatchObject({
      kind: "candidates",
      limbMeasurements: measurements,
    });
  });
});
