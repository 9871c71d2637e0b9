import type { Archiver } from "../../../src/core/services/archive-services";
import type { FileStore } from "../../../src/core/services/file-store";
import { unzipSync, zipSync, type UnzipFileInfo } from "fflate";

/** Reads and writes real ZIP files in `fileStore`, whose content is `files`. */
export function createMemoryArchiver(fileStore: FileStore, files: ReadonlyMap<string, Uint8Array>): Archiver {
  return {
    async createArchive(sourceDirectory, archivePath, signal) {
      signal?.throwIfAborted();
      const prefix = `${sourceDirectory}/`;
      const entries = [...files]
        .filter(([path]) => path.startsWith(prefix))
        .map(([path, bytes]) => [path.slice(prefix.length), bytes]);
      await fileStore.writeFile(archivePath, zipSync(Object.fromEntries(entries), { level: 0 }));
    },

    async openArchive(archivePath) {
      const archive = await fileStore.readFile(archivePath);
      const headers: UnzipFileInfo[] = [];
      unzipSync(archive, {
        filter(header) {
          headers.push(header);
          return false;
        },
      });
      return {
        entries: headers
          .filter(({ name }) => !name.endsWith("/"))
          .map(({ name, originalSize }) => ({ name, byteCount: originalSize, isEncrypted: false })),
        async extractEntries(destinationPaths) {
          const contents = unzipSync(archive, { filter: ({ name }) => destinationPaths.has(name) });
          for (const [name, path] of destinationPaths)
            await fileStore.writeFile(path, contents[name] as Uint8Array);
        },
      };
    },
  };
}
