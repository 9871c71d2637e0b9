import { buildScoliosisCase } from "../../../../../dev/seed/comparison-builders";
import { buildMeasurement } from "../../../../../dev/seed/measurement-builders";
import { buildFollowUp, buildImage } from "../../../../../dev/seed/record-builders";
import { createTestValueContext } from "../../../../../dev/testing/create-test-value-context";
import { buildCaseTrends } from "../trends";
import {
  buildCalibratedImage,
  buildHka,
  buildRecords,
  caseRecord,
  postopImage,
  preopImage,
} from "./fixtures";

const limbs = [buildMeasurement(preopImage), buildMeasurement(postopImage)];
const undatedImage = buildCalibratedImage("followup", null);
const undatedRecords = {
  images: [preopImage, undatedImage],
  measurements: [buildHka(preopImage, -8), buildHka(undatedImage, 2)],
};

async function buildTrends(overrides) {
  return buildCaseTrends(buildRecords(overrides), await createTestValueContext());
}

function buildScoliosisTrends() {
  const { images, measurements, findings } = buildScoliosisCase();
  return buildTrends({ images, measurements, findings: findings[0] });
}

test("pain keeps a score of 0 and skips a visit without a score", async () => {
  const followUps = [
    buildFollowUp(caseRecord, { date: "2026-06-01", pain: 5 }),
    buildFollowUp(caseRecord, { date: "2026-08-01" }),
    buildFollowUp(caseRecord, { date: "2026-12-01", pain: 0 }),
  ];

  expect((await buildTrends({ followUps })).trends).toMatchObject([
    { title: "Pain", points: [{ text: "5/10" }, { text: "0/10" }], change: "−5" },
  ]);
});

test("values of a single date form no trend", async () => {
  const followUps = [buildFollowUp(caseRecord, { romDeg: 90 }), buildFollowUp(caseRecord, { romDeg: 100 })];

  expect((await buildTrends({ followUps })).trends).toEqual([]);
});

test("each Cobb curve has its own trend", async () => {
  const { trends } = await buildScoliosisTrends();

  expect(trends.map(({ title }) => title)).toEqual(["Cobb angle · T5–T12", "Cobb angle · T12–L4"]);
});

test("the change of an operated case starts at the last value before the procedure", async () => {
  const { trends } = await buildScoliosisTrends();

  expect(trends[0]).toMatchObject({
    baseline: { text: "52.3°" },
    lastPoint: { text: "17.9°" },
    change: "−34.4°",
  });
});

test("the values of a limb share one group", async () => {
  const { trends } = await buildTrends({ measurements: limbs });

  expect(new Set(trends.map(({ groupId }) => groupId)).size).toBe(1);
});

test("a limb has four primary trends", async () => {
  const { trends } = await buildTrends({ measurements: limbs });

  expect(trends.filter(({ isSecondary }) => !isSecondary).map(({ name }) => name)).toEqual([
    "HKA",
    "MPTA",
    "LDFA",
    "WBL",
  ]);
});

test("a practice attempt adds no point", async () => {
  const measurements = [buildHka(preopImage, -8), buildHka(postopImage, 2, { role: "practice" })];

  expect((await buildTrends({ measurements })).trends).toEqual([]);
});

test("a length in px adds no point", async () => {
  const images = [preopImage, buildImage(caseRecord, { takenAt: "2026-05-01" }), postopImage];
  const measurements = images.map((image) => buildMeasurement(image, { tool: "lineLength" }));

  const { trends } = await buildTrends({ images, measurements });

  expect(trends[0].points.map(({ date }) => date)).toEqual([preopImage.takenAt, postopImage.takenAt]);
});

test("an undated image is reported instead of plotted", async () => {
  expect(await buildTrends(undatedRecords)).toEqual({ trends: [], undatedImages: [undatedImage] });
});

test("an undated image takes the date of its follow-up", async () => {
  const followUp = buildFollowUp(caseRecord, { imageIds: [undatedImage.id] });

  const { trends } = await buildTrends({ ...undatedRecords, followUps: [followUp] });

  expect(trends[0].lastPoint.date).toBe(followUp.date);
});
