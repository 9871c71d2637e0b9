import { StorageFullError } from "../../../core/errors";
import type { FileStore } from "../../../core/services/file-store";

function hasErrorName(error: unknown, name: string): boolean {
  return error instanceof DOMException && error.name === name;
}

/** Resolves with null when `operation` fails because its path does not exist. */
async function ignoreMissingPath<Result>(operation: Promise<Result>): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (hasErrorName(error, "NotFoundError")) return null;
    throw error;
  }
}

export async function getStoreDirectory(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of path.split("/").filter(Boolean))
    directory = await directory.getDirectoryHandle(name, { create });
  return directory;
}

async function locateEntry(
  path: string,
  create = false,
): Promise<{ directory: FileSystemDirectoryHandle; name: string }> {
  const nameIndex = path.lastIndexOf("/") + 1;
  return {
    directory: await getStoreDirectory(path.slice(0, nameIndex), create),
    name: path.slice(nameIndex),
  };
}

/** Returns the stored file without reading it into memory. */
export async function getStoreFile(path: string): Promise<File> {
  const { directory, name } = await locateEntry(path);
  return (await directory.getFileHandle(name)).getFile();
}

async function deletePath(path: string): Promise<void> {
  await ignoreMissingPath(
    locateEntry(path).then(({ directory, name }) => directory.removeEntry(name, { recursive: true })),
  );
}

/**
 * Writes `content` to the store path `path`, and leaves no partial file on failure. The browser copies
 * a `Blob` by itself, whereas the chunks of a stream stay in the page's memory until garbage collection.
 */
export async function writeStoreFile(
  path: string,
  content: Blob | ReadableStream<Uint8Array>,
): Promise<void> {
  try {
    const { directory, name } = await locateEntry(path, true);
    const handle = await directory.getFileHandle(name, { create: true });
    const writable = await handle.createWritable();
    if (content instanceof Blob) {
      await writable.write(content);
      await writable.close();
    } else {
      await content.pipeTo(writable);
    }
  } catch (error) {
    await deletePath(path);
    throw hasErrorName(error, "QuotaExceededError") ? new StorageFullError(error) : error;
  }
}

async function readBlob(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

async function listFiles(directoryPath: string): Promise<string[]> {
  const directory = await ignoreMissingPath(getStoreDirectory(directoryPath));
  const paths: string[] = [];
  for await (const entry of directory?.values() ?? []) {
    if (entry.kind === "file") paths.push(`${directoryPath}/${entry.name}`);
  }
  return paths;
}

export const desktopFileStore: FileStore = {
  readFile: async (path) => readBlob(await getStoreFile(path)),
  readFileRange: async (path, offset, byteCount) =>
    readBlob((await getStoreFile(path)).slice(offset, offset + byteCount)),
  writeFile: (path, bytes) => writeStoreFile(path, new Blob([bytes as Uint8Array<ArrayBuffer>])),
  copyFile: async (sourcePath, destinationPath) =>
    writeStoreFile(destinationPath, await getStoreFile(sourcePath)),
  getFileSize: async (path) => (await ignoreMissingPath(getStoreFile(path)))?.size ?? null,
  listFiles,
  deletePath,
  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
