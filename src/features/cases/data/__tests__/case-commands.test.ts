import { buildCase, buildFollowUp, buildImage } from "../../../../../dev/seed/record-builders";
import { buildMeasurement } from "../../../../../dev/seed/measurement-builders";
import { createTestStorage, TEST_INSTANT } from "../../../../../dev/testing/create-test-storage";
import { upsertDraft } from "../../../../core/drafts/draft-repository";
import { buildCaseFormValues, parseCaseForm } from "../../domain/case-form";
import { createCase, deleteCase, getCaseDraftScope, updateCase } from "../case-commands";
import { countCaseRecords, getCase } from "../case-repository";

const caseRecord = buildCase({ status: "operated" });
const otherCase = buildCase();
const image = buildImage(caseRecord);
const otherImage = buildImage(otherCase);
const otherMeasurement = buildMeasurement(otherImage);
const records = {
  cases: [caseRecord, otherCase],
  images: [image, otherImage],
  measurements: [buildMeasurement(image), otherMeasurement],
  followUps: [buildFollowUp(caseRecord, { imageIds: [image.id] })],
};
const details = parseCaseForm({ ...buildCaseFormValues(null), label: "Left knee DFO" });

test("createCase deletes the draft of the new case", async () => {
  const storage = await createTestStorage();
  await upsertDraft(storage.database, getCaseDraftScope(null), {});

  await createCase(storage, details);

  expect(await storage.database.executeSql("SELECT id FROM drafts")).toEqual([]);
});

test("updateCase changes the details and updatedAt, and nothing else", async () => {
  const storage = await createTestStorage(records);

  await updateCase(storage, caseRecord.id, details);

  expect(await getCase(storage.database, caseRecord.id)).toEqual({
    ...caseRecord,
    ...details,
    updatedAt: TEST_INSTANT,
  });
});

test("countCaseRecords counts the records of one case", async () => {
  const { database } = await createTestStorage(records);

  expect(await countCaseRecords(database, caseRecord.id)).toEqual({
    images: 1,
    measurements: 1,
    annotations: 0,
    plans: 0,
    findings: 0,
    followUps: 1,
  });
});

test("deleteCase leaves only the measurements of other cases", async () => {
  const storage = await createTestStorage(records);

  await deleteCase(storage, caseRecord.id);

  expect(await storage.database.executeSql("SELECT id FROM measurements")).toEqual([
    { id: otherMeasurement.id },
  ]);
});

test("deleteCase leaves only the image files of other cases", async () => {
  const storage = await createTestStorage(records);
  storage.files.set("exports/report.pdf", Uint8Array.of(1));

  await deleteCase(storage, caseRecord.id);

  expect([...storage.files.keys()]).toEqual([otherImage.filePath, otherImage.thumbPath]);
});

test("deleteCase keeps the files when the transaction fails", async () => {
  const storage = await createTestStorage(records);
  await storage.database.executeSql("PRAGMA query_only = ON");

  await expect(deleteCase(storage, caseRecord.id)).rejects.toThrow("readonly");

  expect(storage.files.has(image.filePath)).toBe(true);
});
