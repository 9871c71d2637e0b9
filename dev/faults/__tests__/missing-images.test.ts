import { buildCompleteCase } from "../../seed/complete-case";
import { createTestLibrary, importZipBytes } from "../../testing/create-test-library";
import { FAULT_KINDS, sweepFaults } from "../fault-injector";
import { assertInvariants } from "../invariants";
import { launchProcess } from "../test-process";
import { createBackup } from "../user-flows";

const records = buildCompleteCase();
const [{ filePath }] = records.images;

async function createBackedUpLibrary() {
  const library = await launchProcess(await createTestLibrary(records));
  return { library, backup: await createBackup(library), expectedBytes: library.files.get(filePath) };
}

test("a restore puts back a missing image file", async () => {
  const { library, backup, expectedBytes } = await createBackedUpLibrary();
  library.files.delete(filePath);

  expect(await importZipBytes(library, backup)).toEqual([{ status: "imagesRestored", imageCount: 1 }]);
  expect(library.files.get(filePath)).toEqual(expectedBytes);
});

test("a restore puts back a missing image file of a case that was itself restored", async () => {
  const { backup } = await createBackedUpLibrary();
  const library = await createTestLibrary();
  await importZipBytes(library, backup);
  library.files.clear();

  expect(await importZipBytes(library, backup)).toEqual([{ status: "imagesRestored", imageCount: 2 }]);
});

test("a restore does not overwrite an image file with other content", async () => {
  const { library, backup } = await createBackedUpLibrary();
  library.files.set(filePath, Uint8Array.of(1, 2, 3));

  await importZipBytes(library, backup);

  expect(library.files.get(filePath)).toEqual(Uint8Array.of(1, 2, 3));
});

test.each(FAULT_KINDS)("a second restore completes an image file after a %s fault", async (kind) => {
  const { library, backup, expectedBytes } = await createBackedUpLibrary();

  await sweepFaults(kind, async (injector) => {
    library.files.delete(filePath);
    const app = await launchProcess(library, injector);
    injector.startCounting();
    await Promise.allSettled([importZipBytes(app, backup)]);

    await importZipBytes(await launchProcess(library), backup);

    expect(library.files.get(filePath)).toHaveLength(expectedBytes.length);
    await assertInvariants(library);
  });
});
