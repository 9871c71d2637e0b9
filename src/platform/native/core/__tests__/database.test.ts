import { readFileSync, writeFileSync } from "node:fs";
import * as fileSystem from "@dr.pogodin/react-native-fs";
import { open } from "react-native-nitro-sqlite";
import { buildCase, buildImage } from "../../../../../dev/seed/record-builders";
import { createMemoryDatabase } from "../../../../../dev/stand-ins/core/memory-database";
import { createMemoryFileStore } from "../../../../../dev/stand-ins/core/memory-file-store";
import { CorruptDatabaseError, StorageFullError } from "../../../../core/errors";
import { openStorage } from "../../../../core/storage/open-storage";
import { getCase, upsertCase } from "../../../../features/cases/data/case-repository";
import { upsertImage } from "../../../../features/images/data/image-repository";
import { nativeDatabase } from "../native-database";
import { DATA_DIRECTORY, DATA_DIRECTORY_NAME } from "../sandbox-paths";

jest.mock("@dr.pogodin/react-native-fs", () =>
  jest.requireActual("../../../../../dev/testing/mock-native-file-system"),
);
jest.mock("react-native-nitro-sqlite", () =>
  jest.requireActual("../../../../../dev/testing/mock-nitro-sqlite"),
);

const DATABASE_PATH = `${DATA_DIRECTORY}/library.sqlite`;
const caseRecord = buildCase({ notes: "SENTINEL".repeat(2000), age: 54, isSample: true });

async function openDatabase(databaseService) {
  const storage = await openStorage({ database: databaseService, fileStore: createMemoryFileStore() });
  await storage.startupCleanup;
  return storage.database;
}

describe.each([
  ["native adapter", nativeDatabase],
  ["stand-in", createMemoryDatabase()],
])("contract: %s", (_name, databaseService) => {
  let database;

  beforeEach(async () => {
    database = await openDatabase(databaseService);
  });

  afterEach(async () => {
    await database.closeConnection();
    await databaseService.deleteDatabaseFile();
  });

  async function reopenDatabase() {
    await database.closeConnection();
    database = await openDatabase(databaseService);
  }

  test("finds the file that it created", async () => {
    expect(await databaseService.hasDatabaseFile()).toBe(true);
  });

  test("keeps a record across connections", async () => {
    await upsertCase(database, caseRecord);
    await reopenDatabase();

    expect(await getCase(database, caseRecord.id)).toEqual(caseRecord);
  });

  test("opens again without having been closed, as when Android re-creates the activity", async () => {
    await upsertCase(database, caseRecord);

    database = await openDatabase(databaseService);

    expect(await getCase(database, caseRecord.id)).toEqual(caseRecord);
  });

  test("enforces foreign keys on a later connection", async () => {
    await reopenDatabase();

    await expect(upsertImage(database, buildImage(caseRecord))).rejects.toThrow("FOREIGN KEY");
  });

  test("reports full storage, and not the failed rollback that follows it", async () => {
    await database.executeSql("PRAGMA max_page_count = 1");

    await expect(
      database.runTransaction((transaction) => upsertCase(transaction, caseRecord)),
    ).rejects.toThrow(StorageFullError);
  });
});

describe("native adapter", () => {
  afterEach(() => nativeDatabase.deleteDatabaseFile());

  test("excludes the data directory from iOS backups whenever it opens", async () => {
    const mkdir = jest.spyOn(fileSystem, "mkdir");

    await (await openDatabase(nativeDatabase)).closeConnection();

    expect(mkdir).toHaveBeenCalledWith(DATA_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  });

  test("replaces the connection of an earlier JavaScript runtime", async () => {
    open({ name: "library.sqlite", location: DATA_DIRECTORY_NAME });

    const database = await openDatabase(nativeDatabase);

    expect(await database.executeSql("SELECT id FROM cases")).toEqual([]);
    await database.closeConnection();
  });

  test("leaves no text of a deleted case in the file", async () => {
    const database = await openDatabase(nativeDatabase);
    await upsertCase(database, caseRecord);
    expect(readFileSync(DATABASE_PATH).includes("SENTINEL")).toBe(true);

    await database.executeSql("DELETE FROM cases");
    await database.closeConnection();

    expect(readFileSync(DATABASE_PATH).includes("SENTINEL")).toBe(false);
  });

  test("reports a corrupt file and leaves it unchanged", async () => {
    const content = "not a database".repeat(100);
    writeFileSync(DATABASE_PATH, content);

    await expect(openDatabase(nativeDatabase)).rejects.toThrow(CorruptDatabaseError);

    expect(readFileSync(DATABASE_PATH, "utf8")).toBe(content);
  });
});
