import type { FileStore } from "../../../src/core/services/file-store";

const FREE_BYTE_COUNT = 64 * 1024 ** 3;

/** A file store over `files`, which maps store paths to contents. */
export function createMemoryFileStore(files = new Map<string, Uint8Array>()): FileStore {
  async function readFile(path: string): Promise<Uint8Array> {
    const bytes = files.get(path);
    if (bytes === undefined) throw new Error(`File does not exist: path=${path}`);
    return new Uint8Array(bytes);
  }

  async function writeFile(path: string, bytes: Uint8Array): Promise<void> {
    if (files.has(path)) throw new Error(`File already exists: path=${path}`);
    files.set(path, new Uint8Array(bytes));
  }

  function listDescendants(directory: string): string[] {
    return [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    readFile,
    readFileRange: async (path, offset, byteCount) =>
      (await readFile(path)).slice(offset, offset + byteCount),
    writeFile,
    copyFile: async (sourcePath, destinationPath) => writeFile(destinationPath, await readFile(sourcePath)),
    getFileSize: async (path) => files.get(path)?.length ?? null,
    listFiles: async (directory) =>
      listDescendants(directory).filter((path) => path.lastIndexOf("/") === directory.length),
    deletePath: async (path) =>
      [path, ...listDescendants(path)].forEach((filePath) => files.delete(filePath)),
    getFreeBytes: async () => FREE_BYTE_COUNT,
  };
}
