import sharp from "sharp";
import type { SqlExecutor } from "../../src/core/database/sql";
import type { AppServices } from "../../src/core/services/app-services";
import { createUniquePath, TEMPORARY_DIRECTORY } from "../../src/core/services/file-store";
import { importArchive, type CaseOutcome } from "../../src/features/archive/data/import-archive";
import { loadCaseContents } from "../../src/features/report/data/load-case-contents";
import type { CaseContents } from "../../src/features/report/domain/case-contents";
import type { RecordSet } from "../../src/features/archive/data/insert-records";
import { createMemoryArchiver } from "../stand-ins/archive/memory-archiver";
import { createSharpImageEditor } from "../stand-ins/image/sharp-image-editor";
import { createTestStorage, type TestStorage } from "./create-test-storage";

export interface TestLibrary extends TestStorage {
  services: Pick<AppServices, "archiver" | "imageEditor" | "documentPicker">;
  /** What the document picker saved. */
  savedFiles: { name: string; bytes: Uint8Array }[];
}

const jpegsBySize = new Map<string, Uint8Array>();

async function getGrayJpeg(width: number, height: number): Promise<Uint8Array> {
  const key = `${width}x${height}`;
  const bytes =
    jpegsBySize.get(key) ??
    (await sharp({ create: { width, height, channels: 3, background: "gray" } })
      .jpeg()
      .toBuffer());
  jpegsBySize.set(key, bytes);
  return new Uint8Array(bytes);
}

/** Opens in-memory storage that holds `records` with real JPEG files, and the services that archives need. */
export async function createTestLibrary(records: RecordSet = {}): Promise<TestLibrary> {
  const storage = await createTestStorage(records);
  const { fileStore, files } = storage;
  for (const { filePath, widthPx, heightPx } of records.images ?? [])
    files.set(filePath, await getGrayJpeg(widthPx, heightPx));

  const savedFiles: TestLibrary["savedFiles"] = [];
  const services: TestLibrary["services"] = {
    archiver: createMemoryArchiver(fileStore, files),
    imageEditor: createSharpImageEditor(fileStore),
    documentPicker: {
      pickZipFile: async () => "cancelled",
      async saveZipFile(path) {
        savedFiles.push({
          name: path.slice(path.lastIndexOf("/") + 1),
          bytes: await fileStore.readFile(path),
        });
        return "saved";
      },
    },
  };
  return { ...storage, services, savedFiles };
}

export async function importZipBytes(library: TestLibrary, bytes: Uint8Array): Promise<CaseOutcome[]> {
  const archivePath = createUniquePath(TEMPORARY_DIRECTORY, ".zip");
  const outcomes: CaseOutcome[] = [];
  library.files.set(archivePath, bytes);
  try {
    await importArchive(library, library.services, archivePath, {
      onProgress: () => undefined,
      onCaseOutcome: (outcome) => outcomes.push(outcome),
    });
  } finally {
    library.files.delete(archivePath);
  }
  return outcomes;
}

export async function loadAllCases(executor: SqlExecutor): Promise<CaseContents[]> {
  const rows = await executor.executeSql("SELECT id FROM cases ORDER BY label, rowid");
  return Promise.all(rows.map((row) => loadCaseContents(executor, String(row.id))));
}

/** Returns `value` with its ids numbered in order of appearance, so that two libraries can be compared. */
export function normalizeIds<Value>(value: Value): Value {
  const ids: string[] = [];
  const json = JSON.stringify(value).replace(/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g, (id) => {
    if (!ids.includes(id)) ids.push(id);
    return `id-${ids.indexOf(id)}`;
  });
  return JSON.parse(json);
}

export async function readNormalizedCases({ database }: TestStorage): Promise<CaseContents[]> {
  return normalizeIds(await loadAllCases(database));
}
