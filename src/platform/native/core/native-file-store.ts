import * as fileSystem from "@dr.pogodin/react-native-fs";
import { fromByteArray, toByteArray } from "base64-js";
import { getErrorMessage, StorageFullError } from "../../../core/errors";
import type { FileStore } from "../../../core/services/file-store";
import { getAbsolutePath } from "./sandbox-paths";

// Contents cross the bridge as base64, so large files travel in chunks.
const CHUNK_BYTE_COUNT = 3 * 1024 * 1024;
const MIN_FREE_BYTE_COUNT = 16 * 1024 * 1024;
const IOS_DISK_FULL_CODE = "NSCocoaErrorDomain:640";

async function getFreeBytes(): Promise<number> {
  return (await fileSystem.getFSInfo()).freeSpace;
}

async function getFileSize(path: string): Promise<number | null> {
  if (!(await fileSystem.exists(getAbsolutePath(path)))) return null;
  return (await fileSystem.stat(getAbsolutePath(path))).size;
}

async function deletePath(path: string): Promise<void> {
  const absolutePath = getAbsolutePath(path);
  if (!(await fileSystem.exists(absolutePath))) return;
  await fileSystem.unlink(absolutePath);
  // Android resolves even when the deletion failed.
  if (await fileSystem.exists(absolutePath)) throw new Error(`Deletion failed: path=${path}`);
}

async function isStorageFull(error: unknown): Promise<boolean> {
  if ((error as { code?: string }).code === IOS_DISK_FULL_CODE) return true;
  // iOS reports every failure of writeFile as ENOENT, so the free space decides.
  return getErrorMessage(error).includes("ENOSPC") || (await getFreeBytes()) < MIN_FREE_BYTE_COUNT;
}

/** Lets `writeContent` create the file at the store path `path`, and leaves no partial file on failure. */
export async function createStoreFile(
  path: string,
  writeContent: (absolutePath: string) => Promise<unknown>,
): Promise<void> {
  const absolutePath = getAbsolutePath(path);
  try {
    await fileSystem.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf("/")));
    await writeContent(absolutePath);
  } catch (error) {
    const reportedError = (await isStorageFull(error)) ? new StorageFullError(error) : error;
    await deletePath(path);
    throw reportedError;
  }
}

async function readFileRange(path: string, offset: number, byteCount: number): Promise<Uint8Array> {
  const absolutePath = getAbsolutePath(path);
  const { size } = await fileSystem.stat(absolutePath);
  const bytes = new Uint8Array(Math.max(0, Math.min(byteCount, size - offset)));
  for (let index = 0; index < bytes.length; index += CHUNK_BYTE_COUNT) {
    const chunkByteCount = Math.min(CHUNK_BYTE_COUNT, bytes.length - index);
    bytes.set(
      toByteArray(await fileSystem.read(absolutePath, chunkByteCount, offset + index, "base64")),
      index,
    );
  }
  return bytes;
}

function writeFile(path: string, bytes: Uint8Array): Promise<void> {
  const encodeChunk = (index: number): string =>
    fromByteArray(bytes.subarray(index, index + CHUNK_BYTE_COUNT));
  return createStoreFile(path, async (absolutePath) => {
    await fileSystem.writeFile(absolutePath, encodeChunk(0), "base64");
    for (let index = CHUNK_BYTE_COUNT; index < bytes.length; index += CHUNK_BYTE_COUNT) {
      await fileSystem.appendFile(absolutePath, encodeChunk(index), "base64");
    }
  });
}

async function listFiles(directory: string): Promise<string[]> {
  if (!(await fileSystem.exists(getAbsolutePath(directory)))) return [];
  const entries = await fileSystem.readDir(getAbsolutePath(directory));
  return entries.filter((entry) => entry.isFile()).map((entry) => `${directory}/${entry.name}`);
}

function copyFile(sourcePath: string, destinationPath: string): Promise<void> {
  return createStoreFile(destinationPath, (absolutePath) =>
    fileSystem.copyFile(getAbsolutePath(sourcePath), absolutePath),
  );
}

export const nativeFileStore: FileStore = {
  readFile: (path) => readFileRange(path, 0, Infinity),
  readFileRange,
  writeFile,
  copyFile,
  getFileSize,
  listFiles,
  deletePath,
  getFreeBytes,
};
