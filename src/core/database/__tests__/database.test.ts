import { buildCase, buildImage } from "../../../../dev/seed/record-builders";
import { createTestStorage } from "../../../../dev/testing/create-test-storage";
import { upsertCase } from "../../../features/cases/data/case-repository";
import { StorageFullError } from "../../errors";
import { idSchema } from "../../field-schemas";
import { createUuid } from "../create-uuid";

test("rolls back a transaction whose work rejects", async () => {
  const { database } = await createTestStorage();
  const result = database.runTransaction(async (transaction) => {
    await upsertCase(transaction, buildCase());
    throw new Error("injected failure");
  });

  await expect(result).rejects.toThrow("injected failure");
  expect(await database.executeSql("SELECT id FROM cases")).toEqual([]);
});

test("reports SQLITE_FULL as StorageFullError", async () => {
  const { database } = await createTestStorage();
  await database.executeSql("PRAGMA max_page_count = 1");
  const largeCase = buildCase({ notes: "x".repeat(20_000) });

  await expect(database.runTransaction((transaction) => upsertCase(transaction, largeCase))).rejects.toThrow(
    StorageFullError,
  );
});

test("keeps a concurrent read out of an open transaction", async () => {
  const { database } = await createTestStorage();
  let concurrentRead;
  const result = database.runTransaction(async (transaction) => {
    await upsertCase(transaction, buildCase());
    concurrentRead = database.executeSql("SELECT id FROM cases");
    throw new Error("injected failure");
  });

  await expect(result).rejects.toThrow();
  expect(await concurrentRead).toEqual([]);
});

test("keeps the children of a row that is updated", async () => {
  const caseRecord = buildCase();
  const { database } = await createTestStorage({ cases: [caseRecord], images: [buildImage(caseRecord)] });

  await upsertCase(database, { ...caseRecord, label: "Renamed" });

  expect(await database.executeSql("SELECT id FROM images")).toHaveLength(1);
});

test("enforces foreign keys", async () => {
  await expect(createTestStorage({ images: [buildImage(buildCase())] })).rejects.toThrow("FOREIGN KEY");
});

test("creates valid UUIDs", async () => {
  const { database } = await createTestStorage();
  const ids = await Promise.all(Array.from({ length: 50 }, () => createUuid(database)));

  expect(ids.filter((id) => !idSchema.safeParse(id).success)).toEqual([]);
});
