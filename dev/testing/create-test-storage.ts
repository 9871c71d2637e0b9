import type { CoreServices } from "../../src/core/services/core-services";
import type { AppStorage } from "../../src/core/storage/app-storage";
import { openStorage } from "../../src/core/storage/open-storage";
import { insertRecords, type RecordSet } from "../../src/features/archive/data/insert-records";
import { createMemoryDatabase } from "../stand-ins/core/memory-database";
import { createMemoryFileStore } from "../stand-ins/core/memory-file-store";

export const TEST_INSTANT = "2027-01-08T12:00:00.000Z";

export interface TestStorage extends AppStorage {
  /** The content of `fileStore`, by store path. */
  files: Map<string, Uint8Array>;
  /** Pass these to `openStorage` to simulate a restart. */
  storageServices: Pick<CoreServices, "database" | "fileStore" | "clock">;
}

/** Opens in-memory storage that holds `records`. Each image file contains its own path as text. */
export async function createTestStorage(records: RecordSet = {}): Promise<TestStorage> {
  const files = new Map<string, Uint8Array>();
  const storageServices = {
    database: createMemoryDatabase(),
    fileStore: createMemoryFileStore(files),
    clock: { getCurrentTime: () => new Date(TEST_INSTANT) },
  };
  const storage = await openStorage(storageServices);
  await storage.startupCleanup;
  await storage.database.runTransaction((transaction) => insertRecords(transaction, records));
  for (const path of (records.images ?? []).flatMap((image) => [image.filePath, image.thumbPath])) {
    files.set(path, new TextEncoder().encode(path));
  }
  return { ...storage, files, storageServices };
}
