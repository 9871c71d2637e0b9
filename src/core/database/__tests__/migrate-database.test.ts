import { createTestStorage } from "../../../../dev/testing/create-test-storage";
import { NewerDatabaseError } from "../../errors";
import { getSchemaVersion, migrateDatabase, MIGRATIONS } from "../migrate-database";

test("applies only the pending migrations", async () => {
  const { database } = await createTestStorage();

  await migrateDatabase(database, [...MIGRATIONS, ["CREATE TABLE added (id TEXT)"]]);

  expect(await getSchemaVersion(database)).toBe(MIGRATIONS.length + 1);
});

test("leaves the schema unchanged when a migration fails", async () => {
  const { database } = await createTestStorage();

  await expect(
    migrateDatabase(database, [...MIGRATIONS, ["DROP TABLE findings", "INVALID"]]),
  ).rejects.toThrow();

  expect(await database.executeSql("SELECT * FROM findings")).toEqual([]);
  expect(await getSchemaVersion(database)).toBe(MIGRATIONS.length);
});

test("refuses a database from a newer release", async () => {
  const { database } = await createTestStorage();
  await database.executeSql(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

  await expect(migrateDatabase(database)).rejects.toThrow(NewerDatabaseError);
});
