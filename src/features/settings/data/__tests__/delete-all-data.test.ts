import { buildMeasurement } from "../../../../../dev/seed/measurement-builders";
import { buildCase, buildFollowUp, buildImage } from "../../../../../dev/seed/record-builders";
import { createTestStorage } from "../../../../../dev/testing/create-test-storage";
import { upsertDraft } from "../../../../core/drafts/draft-repository";
import { updatePreferences } from "../../../../core/preferences/preferences-repository";
import { getCaseDraftScope } from "../../../cases/data/case-commands";
import { deleteAllData } from "../delete-all-data";

const caseRecord = buildCase();
const image = buildImage(caseRecord);
const records = {
  cases: [caseRecord],
  images: [image],
  measurements: [buildMeasurement(image)],
  followUps: [buildFollowUp(caseRecord, { imageIds: [image.id] })],
};

test("leaves no row in any table", async () => {
  const storage = await createTestStorage(records);
  const { database } = storage;
  await upsertDraft(database, getCaseDraftScope(null), { label: "Unsaved" });
  await updatePreferences(database, { precision: 0 });

  await deleteAllData(storage);

  const tables = await database.executeSql("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const rows = await Promise.all(tables.map(({ name }) => database.executeSql(`SELECT * FROM ${name}`)));
  expect(rows.flat()).toEqual([]);
});

test("leaves no image, export or temporary file", async () => {
  const storage = await createTestStorage(records);
  storage.files.set("exports/1/report.pdf", Uint8Array.of(1));
  storage.files.set("temporary/crop.jpg", Uint8Array.of(1));

  await deleteAllData(storage);

  expect([...storage.files.keys()]).toEqual([]);
});
