import { buildMeasurement } from "../../../../../dev/seed/measurement-builders";
import { buildPlan } from "../../../../../dev/seed/plan-builders";
import { buildCase, buildImage } from "../../../../../dev/seed/record-builders";
import { createTestStorage } from "../../../../../dev/testing/create-test-storage";
import { getImage } from "../../../images/data/image-repository";
import { getMeasurement } from "../../../measurement/data/measurement-repository";
import { listImagePlans } from "../../../osteotomy/data/plan-repository";
import { updateImageGeometry } from "../update-image-geometry";

const caseRecord = buildCase();
const image = buildImage(caseRecord, { pxPerMm: 2.5 });
const limb = buildMeasurement(image);
const plan = buildPlan(limb, image);
const NO_SCALE = { pxPerMm: null, calibration: null };

function buildScale(pxPerMm) {
  return { pxPerMm, calibration: buildImage(caseRecord, { pxPerMm }).calibration };
}

function createStorage(measurement, plans = []) {
  return createTestStorage({ cases: [caseRecord], images: [image], measurements: [measurement], plans });
}

test("after two calibrations, points and angles are unchanged and lengths follow the latest", async () => {
  const storage = await createStorage(limb);

  await updateImageGeometry(storage, image.id, buildScale(4));
  await updateImageGeometry(storage, image.id, buildScale(2));

  expect(await getMeasurement(storage.database, limb.id)).toMatchObject({
    points: limb.points,
    values: { hka: limb.values.hka, mpta: limb.values.mpta, limbLength: 1000 },
  });
});

test("rescales the wedge and keeps the correction", async () => {
  const storage = await createStorage(limb, [plan]);

  await updateImageGeometry(storage, image.id, buildScale(2));

  expect(await listImagePlans(storage.database, image.id)).toMatchObject([
    { correctionDeg: plan.correctionDeg, wedgeMm: expect.closeTo(plan.wedgeMm * 1.25) },
  ]);
});

test("removing the scale removes the wedge size", async () => {
  const storage = await createStorage(limb, [plan]);

  await updateImageGeometry(storage, image.id, NO_SCALE);

  expect(await listImagePlans(storage.database, image.id)).toMatchObject([{ wedgeMm: null }]);
});

test("removing the scale returns measured and typed lengths to pixels", async () => {
  const length = buildMeasurement(image, { tool: "lineLength", referenceValues: { lineLength: 82 } });
  const storage = await createStorage(length);

  await updateImageGeometry(storage, image.id, NO_SCALE);

  expect(await getMeasurement(storage.database, length.id)).toMatchObject({
    unit: "px",
    values: { lineLength: 200 },
    referenceValues: { lineLength: 205 },
  });
});

test("a new scale keeps a supervisor's typed millimeters", async () => {
  const length = buildMeasurement(image, { tool: "lineLength", referenceValues: { lineLength: 82 } });
  const storage = await createStorage(length);

  await updateImageGeometry(storage, image.id, buildScale(4));

  expect((await getMeasurement(storage.database, length.id)).referenceValues).toEqual({ lineLength: 82 });
});

test("a vertical offset moves tilt and slope, and keeps the incidence", async () => {
  const pelvis = buildMeasurement(image, { tool: "pelvicParameters" });
  const storage = await createStorage(pelvis);

  await updateImageGeometry(storage, image.id, { verticalOffsetDeg: 3, verticalLine: null });

  expect((await getMeasurement(storage.database, pelvis.id)).values).toEqual({
    pelvicIncidence: expect.closeTo(pelvis.values.pelvicIncidence),
    pelvicTilt: expect.closeTo(pelvis.values.pelvicTilt + 3),
    sacralSlope: expect.closeTo(pelvis.values.sacralSlope - 3),
  });
});

test("a failure while recomputing a plan leaves the image and its measurements unchanged", async () => {
  const storage = await createStorage(limb, [{ ...plan, hinge: plan.cutEnd }]);

  await expect(updateImageGeometry(storage, image.id, buildScale(4))).rejects.toThrow();

  expect(await getImage(storage.database, image.id)).toEqual(image);
  expect(await getMeasurement(storage.database, limb.id)).toEqual(limb);
});
