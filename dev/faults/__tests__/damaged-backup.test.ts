import { buildCompleteCase } from "../../seed/complete-case";
import { insertRecords } from "../../../src/features/archive/data/insert-records";
import { createTestLibrary, importZipBytes } from "../../testing/create-test-library";
import { createBackup } from "../user-flows";

async function createTwoCaseBackup() {
  const damagedRecords = buildCompleteCase("Damaged");
  const library = await createTestLibrary(buildCompleteCase("Intact"));
  await library.database.runTransaction((transaction) => insertRecords(transaction, damagedRecords));
  for (const [path, bytes] of (await createTestLibrary(damagedRecords)).files) library.files.set(path, bytes);
  return { backup: await createBackup(library), damagedCaseId: damagedRecords.cases[0].id };
}

/** The phone and desktop archivers reject an extraction that includes an entry with a wrong checksum. */
function failExtraction({ archiver }, damagedName: string) {
  const { openArchive } = archiver;
  jest.spyOn(archiver, "openArchive").mockImplementation(async (path) => {
    const { entries, extractEntries } = await openArchive(path);
    return {
      entries,
      extractEntries: (paths) =>
        paths.has(damagedName) ? Promise.reject(new Error("Invalid CRC-32")) : extractEntries(paths),
    };
  });
}

test.each([
  ["case.json", "invalidCase"],
  ["images/01-preop.jpg", "changedImage"],
])("a damaged %s does not keep the other cases from being restored", async (file, reason) => {
  const { backup, damagedCaseId } = await createTwoCaseBackup();
  const library = await createTestLibrary();
  failExtraction(library.services, `cases/${damagedCaseId}/${file}`);

  expect(await importZipBytes(library, backup)).toMatchObject([{ reason }, { status: "imported" }]);
});

test("an undecodable image does not keep the other cases from being restored", async () => {
  const { backup } = await createTwoCaseBackup();
  const library = await createTestLibrary();
  jest.spyOn(library.services.imageEditor, "resizeImage").mockRejectedValueOnce(new Error("Invalid JPEG"));

  expect(await importZipBytes(library, backup)).toMatchObject([
    { reason: "changedImage" },
    { status: "imported" },
  ]);
});
