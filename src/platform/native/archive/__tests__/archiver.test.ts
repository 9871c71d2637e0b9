import { zipSync } from "fflate";
import { createMemoryArchiver } from "../../../../../dev/stand-ins/archive/memory-archiver";
import { createMemoryFileStore } from "../../../../../dev/stand-ins/core/memory-file-store";
import { createUniquePath } from "../../../../core/services/file-store";
import { nativeFileStore } from "../../core/native-file-store";
import { nativeArchiver } from "../native-archiver";

jest.mock("@dr.pogodin/react-native-fs", () =>
  jest.requireActual("../../../../../dev/testing/mock-native-file-system"),
);
jest.mock("react-native-zip-archive", () =>
  jest.requireActual("../../../../../dev/testing/mock-zip-archive"),
);

const BYTES = new Uint8Array([1, 2, 3]);
const files = new Map();
const memoryFileStore = createMemoryFileStore(files);

describe.each([
  ["native adapter", nativeArchiver, nativeFileStore],
  ["stand-in", createMemoryArchiver(memoryFileStore, files), memoryFileStore],
])("contract: %s", (_name, archiver, fileStore) => {
  let directory;
  let archivePath;

  beforeEach(async () => {
    directory = createUniquePath("temporary");
    archivePath = createUniquePath("exports", ".zip");
    await fileStore.writeFile(`${directory}/images/a.jpg`, BYTES);
  });

  test("lists the files of a directory relative to that directory", async () => {
    await archiver.createArchive(directory, archivePath);

    expect((await archiver.openArchive(archivePath)).entries).toEqual([
      { name: "images/a.jpg", byteCount: 3, isEncrypted: false },
    ]);
  });

  test.each(["images/a.jpg", "Fall März/images/a.jpg", "images\\a.jpg"])(
    "extracts the entry %s",
    async (entryName) => {
      await fileStore.writeFile(archivePath, zipSync({ [entryName]: BYTES }));
      const reader = await archiver.openArchive(archivePath);

      await reader.extractEntries(new Map([[entryName, `${directory}/extracted.jpg`]]));

      expect(await fileStore.readFile(`${directory}/extracted.jpg`)).toEqual(BYTES);
    },
  );

  test("accepts an empty selection of entries", async () => {
    await archiver.createArchive(directory, archivePath);

    await expect(
      (await archiver.openArchive(archivePath)).extractEntries(new Map()),
    ).resolves.toBeUndefined();
  });

  test("rejects a file that is not a ZIP", async () => {
    await expect(archiver.openArchive(`${directory}/images/a.jpg`)).rejects.toThrow();
  });

  test("leaves no file when it is cancelled", async () => {
    await expect(archiver.createArchive(directory, archivePath, AbortSignal.abort())).rejects.toBeDefined();

    expect(await fileStore.getFileSize(archivePath)).toBeNull();
  });
});
