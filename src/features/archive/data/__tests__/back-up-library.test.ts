import { unzipSync } from "fflate";
import { buildCompleteCase } from "../../../../../dev/seed/complete-case";
import { buildCase } from "../../../../../dev/seed/record-builders";
import {
  createTestLibrary,
  importZipBytes,
  readNormalizedCases,
} from "../../../../../dev/testing/create-test-library";
import { TEST_INSTANT } from "../../../../../dev/testing/create-test-storage";
import { getPreferences } from "../../../../core/preferences/preferences-repository";
import { backUpLibrary } from "../back-up-library";

const completeCase = buildCompleteCase();
const records = { ...completeCase, cases: [...completeCase.cases, buildCase({ label: "Empty case" })] };

function runBackup(library, options = {}) {
  return backUpLibrary(library, library.services, { onProgress: () => undefined, ...options });
}

async function createBackup() {
  const library = await createTestLibrary(records);
  await runBackup(library);
  return { library, backup: library.savedFiles[0] };
}

test("restores every record into an empty library", async () => {
  const { library, backup } = await createBackup();
  const emptyLibrary = await createTestLibrary();

  await importZipBytes(emptyLibrary, backup.bytes);

  expect(await readNormalizedCases(emptyLibrary)).toEqual(await readNormalizedCases(library));
});

test("neither overwrites nor duplicates an existing case", async () => {
  const { library, backup } = await createBackup();
  await library.database.executeSql("UPDATE cases SET notes = 'Edited after the backup'");
  const expected = await readNormalizedCases(library);

  await importZipBytes(library, backup.bytes);

  expect(await readNormalizedCases(library)).toEqual(expected);
});

test("adds nothing when a backup is restored a second time", async () => {
  const { backup } = await createBackup();
  const library = await createTestLibrary();
  await importZipBytes(library, backup.bytes);

  expect(await importZipBytes(library, backup.bytes)).toEqual([
    { status: "alreadyPresent" },
    { status: "alreadyPresent" },
  ]);
});

test("holds only case data and stored images", async () => {
  const { backup } = await createBackup();

  const fileNames = Object.keys(unzipSync(backup.bytes)).map((name) => name.split("/").at(-1));

  expect(fileNames.sort()).toEqual([
    "01-preop.jpg",
    "02-followup.jpg",
    "backup.json",
    "case.json",
    "case.json",
  ]);
});

test("records the date of a saved backup", async () => {
  const { library } = await createBackup();

  expect((await getPreferences(library.database)).lastBackupAt).toBe(TEST_INSTANT);
});

test("leaves no date and no file when the user cancels saving", async () => {
  const library = await createTestLibrary(records);
  const expectedPaths = [...library.files.keys()];
  jest.spyOn(library.services.documentPicker, "saveZipFile").mockResolvedValue("cancelled");

  await runBackup(library);

  expect((await getPreferences(library.database)).lastBackupAt).toBeNull();
  expect([...library.files.keys()]).toEqual(expectedPaths);
});

test("splits a library that exceeds the part limits", async () => {
  const library = await createTestLibrary(records);

  await runBackup(library, { partLimits: { byteCount: Infinity, entryCount: 1 } });

  expect(library.savedFiles.map((file) => file.name)).toEqual([
    "osteaxis-backup-2027-01-08-part-1.zip",
    "osteaxis-backup-2027-01-08-part-2.zip",
  ]);
});

test("saves a restorable case without an image whose file is missing", async () => {
  const library = await createTestLibrary(completeCase);
  library.files.delete(completeCase.images[0].filePath);

  expect(await runBackup(library)).toMatchObject({ caseCount: 1, missingImageCount: 1 });
  expect(await importZipBytes(await createTestLibrary(), library.savedFiles[0].bytes)).toMatchObject([
    { status: "imported" },
  ]);
});

test("saves the other cases when one is damaged", async () => {
  const library = await createTestLibrary(records);
  await library.database.executeSql("UPDATE measurements SET points = '[{'");

  expect(await runBackup(library)).toMatchObject({ caseCount: 1, unreadableCaseCount: 1 });
});
