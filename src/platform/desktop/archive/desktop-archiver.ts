import type { Archiver } from "../../../core/services/archive-services";
import { getStoreDirectory, getStoreFile, writeStoreFile } from "../core/desktop-file-store";

async function* iterateFiles(
  directory: FileSystemDirectoryHandle,
  prefix = "",
): AsyncIterable<[string, Blob]> {
  for await (const [name, handle] of directory.entries()) {
    if (handle instanceof FileSystemFileHandle) yield [prefix + name, await handle.getFile()];
    if (handle instanceof FileSystemDirectoryHandle) yield* iterateFiles(handle, `${prefix}${name}/`);
  }
}

export const desktopArchiver: Archiver = {
  async createArchive(sourceDirectory, archivePath, signal) {
    const { createZipStream } = await import("./zip-stream");
    const files = iterateFiles(await getStoreDirectory(sourceDirectory));
    await writeStoreFile(archivePath, createZipStream(files, signal));
  },
  async openArchive(archivePath) {
    const { openZipBlob } = await import("./zip-stream");
    return openZipBlob(await getStoreFile(archivePath), writeStoreFile);
  },
};
