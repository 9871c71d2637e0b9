import { buildCase, buildImage } from "../../../../dev/seed/record-builders";
import { createMemoryDatabase } from "../../../../dev/stand-ins/core/memory-database";
import { createTestStorage } from "../../../../dev/testing/create-test-storage";
import { MissingDatabaseError } from "../../errors";
import { openStorage } from "../open-storage";

const caseRecord = buildCase();
const image = buildImage(caseRecord);
const records = { cases: [caseRecord], images: [image] };

test.each(["images/orphan.jpg", "temporary/crop.jpg", "exports/case.zip"])(
  "removes %s at start-up",
  async (path) => {
    const { files, storageServices } = await createTestStorage(records);
    files.set(path, new Uint8Array([1]));

    await (
      await openStorage(storageServices)
    ).startupCleanup;

    expect([...files.keys()]).toEqual([image.filePath, image.thumbPath]);
  },
);

test("creates no database when images exist without one", async () => {
  const { storageServices } = await createTestStorage(records);
  const database = createMemoryDatabase();

  await expect(openStorage({ ...storageServices, database })).rejects.toThrow(MissingDatabaseError);

  expect(await database.hasDatabaseFile()).toBe(false);
});

test("deletes no image when the database file is empty", async () => {
  const { files, storageServices } = await createTestStorage(records);
  const database = createMemoryDatabase();
  await database.openConnection();

  await expect(openStorage({ ...storageServices, database })).rejects.toThrow(MissingDatabaseError);

  expect(files.size).toBe(2);
});
