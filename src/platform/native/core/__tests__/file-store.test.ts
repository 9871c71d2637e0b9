import * as fileSystem from "@dr.pogodin/react-native-fs";
import { createMemoryFileStore } from "../../../../../dev/stand-ins/core/memory-file-store";
import { StorageFullError } from "../../../../core/errors";
import { createUniquePath } from "../../../../core/services/file-store";
import { copyBundledAsset } from "../copy-bundled-asset";
import { nativeFileStore } from "../native-file-store";
import { getAbsolutePath } from "../sandbox-paths";

jest.mock("@dr.pogodin/react-native-fs", () =>
  jest.requireActual("../../../../../dev/testing/mock-native-file-system"),
);

const BYTES = new Uint8Array([0, 1, 2, 254, 255]);
let directory;
let path;

beforeEach(() => {
  jest.restoreAllMocks();
  directory = createUniquePath("temporary");
  path = `${directory}/file.bin`;
});

describe.each([
  ["native adapter", nativeFileStore],
  ["stand-in", createMemoryFileStore()],
])("contract: %s", (_name, fileStore) => {
  beforeEach(() => fileStore.writeFile(path, BYTES));

  test("reads what was written", async () => {
    expect(await fileStore.readFile(path)).toEqual(BYTES);
  });

  test("ends a range at the end of the file", async () => {
    expect(await fileStore.readFileRange(path, 3, 10)).toEqual(BYTES.slice(3));
  });

  test("copies into a directory that does not exist", async () => {
    await fileStore.copyFile(path, `${directory}/nested/copy.bin`);

    expect(await fileStore.getFileSize(`${directory}/nested/copy.bin`)).toBe(BYTES.length);
  });

  test("lists only the files directly inside a directory", async () => {
    await fileStore.writeFile(`${directory}/nested/other.bin`, BYTES);

    expect(await fileStore.listFiles(directory)).toEqual([path]);
  });

  test("deletes a directory with its files", async () => {
    await fileStore.deletePath(directory);

    expect(await fileStore.getFileSize(path)).toBeNull();
  });

  test("ignores the deletion of a missing path", async () => {
    await expect(fileStore.deletePath(`${directory}/missing`)).resolves.toBeUndefined();
  });
});

test("transfers a file that is larger than one chunk", async () => {
  const bytes = Buffer.alloc(3 * 1024 * 1024 + 7, "1234567");
  await nativeFileStore.writeFile(path, bytes);

  expect(bytes.equals(await nativeFileStore.readFile(path))).toBe(true);
});

test("recognizes full storage behind the ENOENT of an iOS write", async () => {
  jest
    .spyOn(fileSystem, "writeFile")
    .mockRejectedValue(Object.assign(new Error("no such file"), { code: "ENOENT" }));
  jest.spyOn(fileSystem, "getFSInfo").mockResolvedValue({ freeSpace: 4096 });

  await expect(nativeFileStore.writeFile(path, BYTES)).rejects.toThrow(StorageFullError);
});

test.each([
  ["NSCocoaErrorDomain:640", "out of space"],
  ["RNFS", "write failed: ENOSPC"],
])("recognizes full storage in a copy that fails with %s", async (code, message) => {
  jest.spyOn(fileSystem, "copyFile").mockRejectedValue(Object.assign(new Error(message), { code }));

  await expect(nativeFileStore.copyFile("images/source.jpg", path)).rejects.toThrow(StorageFullError);
});

test("removes the partial file of a failed write", async () => {
  jest.spyOn(fileSystem, "appendFile").mockRejectedValue(new Error("ENOSPC"));

  await expect(nativeFileStore.writeFile(path, new Uint8Array(4 * 1024 * 1024))).rejects.toThrow();

  expect(await nativeFileStore.getFileSize(path)).toBeNull();
});

test("reports a deletion that Android ignored", async () => {
  await nativeFileStore.writeFile(path, BYTES);
  jest.spyOn(fileSystem, "unlink").mockResolvedValue();

  await expect(nativeFileStore.deletePath(path)).rejects.toThrow("Deletion failed");
});

test("keeps exports in the cache, from which Android can share", () => {
  expect(getAbsolutePath("exports/case.zip")).toContain(fileSystem.CachesDirectoryPath);
});

test("copies a bundled asset into the store", async () => {
  await fileSystem.writeFile(`${fileSystem.MainBundlePath}/asset.txt`, "abc");

  await copyBundledAsset("asset.txt", path);

  expect(await nativeFileStore.getFileSize(path)).toBe(3);
});
