import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { createTestStorage, type TestStorage } from "../../../../../dev/testing/create-test-storage";
import { StorageFullError } from "../../../../core/errors";
import { createI18n } from "../../../../core/i18n/create-i18n";
import { LANGUAGES, type Language } from "../../../../core/i18n/languages";
import { solvePlan } from "../../../osteotomy/domain/recompute-plan";
import { loadCaseContents } from "../../../report/data/load-case-contents";
import { storeSampleCase } from "../store-sample-case";

async function addSample(storage: TestStorage, language: Language = "en", maxFileCount = Infinity) {
  const i18n = await createI18n(language);
  async function copyBundledAsset(assetPath: string, destinationPath: string) {
    if (storage.files.size >= maxFileCount) throw new StorageFullError();
    await storage.fileStore.writeFile(destinationPath, await readFile(`assets/${assetPath}`));
  }
  const caseId = await storeSampleCase(storage, { copyBundledAsset }, i18n.getFixedT(null, "sample"));
  return loadCaseContents(storage.database, caseId);
}

let storage: TestStorage;
beforeEach(async () => {
  storage = await createTestStorage();
});

test("marks the case as a sample and identifies no person", async () => {
  const { caseRecord } = await addSample(storage);
  expect(caseRecord).toMatchObject({ isSample: true, initials: null, age: null, sex: "unknown" });
});

test("calibrates both images at the 4 px/mm at which they are rendered", async () => {
  const { images } = await addSample(storage);
  expect(images.map((image) => image.pxPerMm)).toEqual([expect.closeTo(4), expect.closeTo(4)]);
});

test("records the dimensions of each image file", async () => {
  const { images } = await addSample(storage);
  for (const { filePath, widthPx, heightPx } of images) {
    const metadata = await sharp(storage.files.get(filePath)).metadata();
    expect(metadata).toMatchObject({ width: widthPx, height: heightPx });
  }
});

test("has a reference measurement of 8° varus of tibial origin", async () => {
  const { measurements } = await addSample(storage);
  expect(measurements[0]).toMatchObject({
    role: "reference",
    values: { hka: expect.closeTo(-8, 0), mpta: expect.closeTo(82.5, 0), ldfa: expect.closeTo(88.5, 0) },
  });
});

test("has a plan without warnings", async () => {
  const { plans, measurements, images } = await addSample(storage);
  expect(solvePlan(plans[0]!, measurements[0]!, images[0]!)).toMatchObject({ ok: true, warnings: [] });
});

test("achieves an HKA about 1° short of the plan", async () => {
  const { plans, measurements } = await addSample(storage);
  expect(plans[0]!.postHKA - measurements[1]!.values.hka!).toBeCloseTo(1, 0);
});

test("dates the procedure and the follow-ups relative to the clock", async () => {
  const { findings, followUps } = await addSample(storage);
  expect(findings?.procedureDate).toBe("2026-07-03");
  expect(followUps.map((followUp) => followUp.date)).toEqual(["2026-08-14", "2027-01-03"]);
});

test("writes its text in the given language", async () => {
  const labels = new Set<string>();
  for (const language of LANGUAGES) labels.add((await addSample(storage, language)).caseRecord.label);
  expect(labels.size).toBe(LANGUAGES.length);
});

test("leaves no file and no case when the last copy fails", async () => {
  await expect(addSample(storage, "en", 3)).rejects.toThrow(StorageFullError);
  expect(storage.files.size).toBe(0);
  expect(await storage.database.executeSql("SELECT id FROM cases")).toEqual([]);
});
