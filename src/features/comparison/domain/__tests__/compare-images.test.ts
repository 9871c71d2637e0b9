import { buildMeasurement } from "../../../../../dev/seed/measurement-builders";
import { buildImage } from "../../../../../dev/seed/record-builders";
import { createTestValueContext } from "../../../../../dev/testing/create-test-value-context";
import { choosePaneDirection, compareImages, findDefaultPair, replacePaneImage } from "../compare-images";
import { listImageTimeline } from "../comparison-source";
import { buildCalibratedImage, buildCurve, buildHka, caseRecord, postopImage, preopImage } from "./fixtures";

async function compareMeasurements(measurements, images = [preopImage, postopImage]) {
  const { changes, notes } = compareImages(images, measurements, await createTestValueContext());
  return { differences: changes.map(({ difference }) => difference), notes };
}

test("a change is the difference of the rounded values", async () => {
  const { differences } = await compareMeasurements([
    buildHka(preopImage, -8.04),
    buildHka(postopImage, 2.04),
  ]);

  expect(differences).toEqual(["+10.0°"]);
});

test("the HKA of a limb measurement is compared with that of the HKA tool", async () => {
  const { differences } = await compareMeasurements([buildMeasurement(preopImage), buildHka(postopImage, 2)]);

  expect(differences).toEqual(["+11.2°"]);
});

test.each([
  ["the other side", { side: "L" }],
  ["a practice attempt", { role: "practice" }],
])("%s is not compared", async (_description, overrides) => {
  const { differences } = await compareMeasurements([
    buildHka(preopImage, -8),
    buildHka(postopImage, 2, overrides),
  ]);

  expect(differences).toEqual([]);
});

test("the newest measurement of a side replaces an older one", async () => {
  const { differences } = await compareMeasurements([
    buildHka(preopImage, -8),
    buildHka(postopImage, 2),
    buildHka(postopImage, 3),
  ]);

  expect(differences).toEqual(["+11.0°"]);
});

test("Cobb curves are matched by their levels", async () => {
  const { differences } = await compareMeasurements([
    buildCurve(preopImage, 50, "T5", "T12"),
    buildCurve(preopImage, 30, "T12", "L4"),
    buildCurve(postopImage, 12, "T12", "L4"),
    buildCurve(postopImage, 20, "T4", "T12"),
  ]);

  expect(differences).toEqual(["−18.0°"]);
});

test("two curves without levels are omitted with a note", async () => {
  const result = await compareMeasurements([
    buildCurve(preopImage, 50),
    buildCurve(preopImage, 30),
    buildCurve(postopImage, 20),
  ]);

  expect(result).toEqual({ differences: [], notes: [expect.stringContaining("no side or levels")] });
});

test.each([
  ["mm", 2.5],
  ["px", null],
])("a length in px is not compared with one in %s", async (_unit, pxPerMm) => {
  const images = [buildImage(caseRecord), buildImage(caseRecord, { pxPerMm })];
  const lengths = images.map((image) => buildMeasurement(image, { tool: "lineLength" }));

  expect(await compareMeasurements(lengths, images)).toEqual({
    differences: [],
    notes: [expect.stringContaining("both images are calibrated")],
  });
});

test("a length at detector scale carries the scale warning", async () => {
  const images = [preopImage, { ...postopImage, calibration: { source: "dicomDetector" } }];
  const lengths = images.map((image) => buildMeasurement(image, { tool: "lineLength" }));

  expect((await compareMeasurements(lengths, images)).notes).toEqual([
    expect.stringMatching(/scale is the detector’s/),
  ]);
});

test("the default pair skips images without a shared value", async () => {
  const timeline = [buildImage(caseRecord), preopImage, postopImage, buildImage(caseRecord)];
  const measurements = [buildHka(preopImage, -8), buildHka(postopImage, 2)];

  expect(findDefaultPair(timeline, measurements, await createTestValueContext())).toEqual([
    preopImage,
    postopImage,
  ]);
});

test("undated images are ordered by stage", () => {
  const images = [buildCalibratedImage("postop", null), buildCalibratedImage("preop", null)];

  expect(listImageTimeline({ images, followUps: [] }).map(({ stage }) => stage)).toEqual(["preop", "postop"]);
});

test("selecting the other pane's image exchanges the panes", () => {
  expect(replacePaneImage([preopImage, postopImage], 0, postopImage)).toEqual([postopImage, preopImage]);
});

test.each([
  ["row", "long-leg films on a phone", { widthPx: 1000, heightPx: 3600 }, { width: 390, height: 640 }],
  ["column", "square films on a phone", { widthPx: 2000, heightPx: 2000 }, { width: 390, height: 640 }],
  ["row", "square films on a desktop", { widthPx: 2000, heightPx: 2000 }, { width: 1080, height: 840 }],
])("panes form a %s for %s", (expectedDirection, _description, imageSize, size) => {
  const image = buildImage(caseRecord, imageSize);

  expect(choosePaneDirection([image, image], size, 44)).toBe(expectedDirection);
});
