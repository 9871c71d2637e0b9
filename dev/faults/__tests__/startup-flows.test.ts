import { migrateDatabase, MIGRATIONS } from "../../../src/core/database/migrate-database";
import { eraseLibrary } from "../../../src/features/recovery/data/recovery-commands";
import { classifyStartupError } from "../../../src/features/recovery/domain/startup-failure";
import { buildCompleteCase } from "../../seed/complete-case";
import { createTestLibrary } from "../../testing/create-test-library";
import { FAULT_KINDS, sweepFaults } from "../fault-injector";
import { readSnapshot } from "../library-snapshot";
import { injectFaults, launchProcess } from "../test-process";

const records = buildCompleteCase();

/** SQLite's procedure for a change that ALTER TABLE cannot make, on the table from which all others cascade. */
const LATER_MIGRATIONS = [
  ...MIGRATIONS,
  [
    MIGRATIONS[0][0].replace("CREATE TABLE cases", "CREATE TABLE newCases"),
    "INSERT INTO newCases SELECT * FROM cases",
    "DROP TABLE cases",
    "ALTER TABLE newCases RENAME TO cases",
  ],
];

test("a migration that rebuilds a table keeps the rows of every table", async () => {
  const library = await createTestLibrary(records);
  const { schema, version, ...expectedRows } = (await readSnapshot(library)).rowsByTable;

  await migrateDatabase(library.database, LATER_MIGRATIONS);

  expect((await readSnapshot(library)).rowsByTable).toMatchObject(expectedRows);
});

describe.each(FAULT_KINDS)("with a %s fault at each storage call", (kind) => {
  test("the launch after a failed first launch creates the whole schema", async () => {
    const expectedSnapshot = await readSnapshot(await createTestLibrary());
    const library = await createTestLibrary();

    await sweepFaults(kind, async (injector) => {
      await library.storageServices.database.deleteDatabaseFile();
      injector.startCounting();
      await Promise.allSettled([launchProcess(library, injector)]);

      expect(await readSnapshot(await launchProcess(library))).toEqual(expectedSnapshot);
    });
  });

  test("the start-up cleanup removes only unreferenced files", async () => {
    const library = await createTestLibrary(records);
    const expectedSnapshot = await readSnapshot(library);

    await sweepFaults(kind, async (injector) => {
      for (const path of ["images/orphan.jpg", "temporary/orphan.jpg"])
        library.files.set(path, Uint8Array.of(1));
      injector.startCounting();
      await Promise.allSettled([launchProcess(library, injector)]);

      expect(await readSnapshot(await launchProcess(library))).toEqual(expectedSnapshot);
    });
  });

  test("a migration that rebuilds a table is atomic", async () => {
    const referenceLibrary = await createTestLibrary(records);
    const initialSnapshot = await readSnapshot(referenceLibrary);
    await migrateDatabase(referenceLibrary.database, LATER_MIGRATIONS);
    const finalSnapshot = await readSnapshot(referenceLibrary);

    await sweepFaults(kind, async (injector) => {
      const library = await createTestLibrary(records);
      const { database } = await launchProcess(library, injector);
      injector.startCounting();
      await Promise.allSettled([migrateDatabase(database, LATER_MIGRATIONS)]);
      await library.storageServices.database.openConnection();

      expect([initialSnapshot, finalSnapshot]).toContainEqual(await readSnapshot(library));
    });
  });

  test("an erasure deletes nothing, deletes everything or leads back to the recovery screen", async () => {
    const initialSnapshot = await readSnapshot(await createTestLibrary(records));
    const emptySnapshot = await readSnapshot(await createTestLibrary());

    await sweepFaults(kind, async (injector) => {
      const library = await createTestLibrary(records);
      injector.startCounting();
      await Promise.allSettled([eraseLibrary(injectFaults(library.storageServices, injector))]);

      const outcome = await launchProcess(library).then(readSnapshot, classifyStartupError);
      expect([initialSnapshot, emptySnapshot, "damaged"]).toContainEqual(outcome);
    });
  });
});
