import * as z from "zod";
import { findDraft } from "../../../src/core/drafts/draft-repository";
import { DEFAULT_PREFERENCES } from "../../../src/core/preferences/preferences";
import { getPreferences, updatePreferences } from "../../../src/core/preferences/preferences-repository";
import { backUpLibrary } from "../../../src/features/archive/data/back-up-library";
import { classifyStartupError } from "../../../src/features/recovery/domain/startup-failure";
import { buildCompleteCase } from "../../seed/complete-case";
import { buildCase } from "../../seed/record-builders";
import { createTestLibrary } from "../../testing/create-test-library";
import {
  createDamagedDatabase,
  createDatabaseFromBytes,
  deleteDatabaseFiles,
  getPage,
  PAGE_BYTE_COUNT,
  readDatabaseBytes,
} from "../database-files";
import { launchWithDatabase } from "../test-process";

const records = buildCompleteCase();

afterAll(deleteDatabaseFiles);

const clearCellCount = (page) => page.fill(0, 3, 5);
const runBackup = (app) => backUpLibrary(app, app.services, { onProgress: () => undefined });

test("whichever page is lost, no file is deleted and either recovery or a backup is possible", async () => {
  const library = await createTestLibrary(records);
  const expectedPaths = await library.fileStore.listFiles("images");
  const intactBytes = await readDatabaseBytes(library.database);

  for (let pageNumber = 1; pageNumber <= intactBytes.length / PAGE_BYTE_COUNT; pageNumber += 1) {
    const bytes = Uint8Array.from(intactBytes);
    getPage(bytes, pageNumber).fill(0);

    const outcome = await launchWithDatabase(library, createDatabaseFromBytes(bytes)).then(
      runBackup,
      classifyStartupError,
    );

    expect(["damaged", expect.objectContaining({ fileCount: 1 })]).toContainEqual(outcome);
    expect(await library.fileStore.listFiles("images")).toEqual(expectedPaths);
  }
});

test("an index that has silently lost its entries causes no image to be deleted", async () => {
  const library = await createTestLibrary(records);
  const database = await createDamagedDatabase(library.database, "sqlite_autoindex_images_2", clearCellCount);

  await launchWithDatabase(library, database);

  expect(library.files.size).toBe(2 * records.images.length);
});

test("a backup saves the cases on the intact pages of a damaged table", async () => {
  const cases = Array.from({ length: 10 }, (_value, index) =>
    buildCase({ notes: `note-${index}`.padEnd(3000) }),
  );
  const library = await createTestLibrary({ cases });
  const bytes = Buffer.from(await readDatabaseBytes(library.database));
  getPage(bytes, Math.ceil(bytes.lastIndexOf("note-5") / PAGE_BYTE_COUNT)).fill(0);

  const summary = await runBackup(await launchWithDatabase(library, createDatabaseFromBytes(bytes)));

  expect(summary).toMatchObject({ caseCount: 9, unreadableCaseCount: 1 });
});

test.each(["casesByUpdate", "settings", "drafts"])(
  "a backup is complete although %s is damaged",
  async (name) => {
    const library = await createTestLibrary(records);
    const app = await launchWithDatabase(library, await createDamagedDatabase(library.database, name));

    expect(await runBackup(app)).toMatchObject({ caseCount: 1, unreadableCaseCount: 0 });
  },
);

test("a backup counts a case that a damaged index hides as unreadable", async () => {
  const library = await createTestLibrary(records);
  const database = await createDamagedDatabase(library.database, "sqlite_autoindex_cases_1", clearCellCount);

  expect(await runBackup(await launchWithDatabase(library, database))).toMatchObject({
    unreadableCaseCount: 1,
  });
});

test("changing a preference replaces a damaged settings row", async () => {
  const { database } = await createTestLibrary();
  await database.executeSql("INSERT INTO settings VALUES (1, 1, 0, 'damaged', NULL)");

  await updatePreferences(database, { precision: 0 });

  expect(await getPreferences(database)).toMatchObject({ ...DEFAULT_PREFERENCES, precision: 0 });
});

test("a damaged draft is ignored", async () => {
  const { database } = await createTestLibrary();
  await database.executeSql("INSERT INTO drafts VALUES ('case:new', NULL, NULL, '{damaged')");

  expect(await findDraft(database, "case:new", z.object({}))).toBeNull();
});
