import { moveFile } from "@dr.pogodin/react-native-fs";
import { Platform } from "react-native";
import { BEST_SPEED, listContents, unzip, zip } from "react-native-zip-archive";
import type { Archiver } from "../../../core/services/archive-services";
import { createUniquePath, TEMPORARY_DIRECTORY } from "../../../core/services/file-store";
import { createStoreFile, nativeFileStore } from "../core/native-file-store";
import { getAbsolutePath } from "../core/sandbox-paths";

/** Android treats a backslash in an entry name as a separator; iOS keeps it in the file name. */
function getExtractedName(entryName: string): string {
  return Platform.OS === "android" ? entryName.replaceAll("\\", "/") : entryName;
}

async function extractEntries(
  archivePath: string,
  destinationPaths: ReadonlyMap<string, string>,
): Promise<void> {
  // The library rejects an empty selection.
  if (destinationPaths.size === 0) return;
  const directory = createUniquePath(TEMPORARY_DIRECTORY);
  const entries = [...destinationPaths.keys()];
  try {
    await createStoreFile(directory, (absolutePath) =>
      unzip(getAbsolutePath(archivePath), absolutePath, { entries }),
    );
    for (const [entryName, destinationPath] of destinationPaths) {
      const extractedPath = getAbsolutePath(`${directory}/${getExtractedName(entryName)}`);
      await createStoreFile(destinationPath, (absolutePath) => moveFile(extractedPath, absolutePath));
    }
  } finally {
    await nativeFileStore.deletePath(directory);
  }
}

export const nativeArchiver: Archiver = {
  createArchive: (sourceDirectory, archivePath, signal) =>
    createStoreFile(archivePath, (absolutePath) =>
      zip(getAbsolutePath(sourceDirectory), absolutePath, { compressionLevel: BEST_SPEED, signal }),
    ),

  async openArchive(archivePath) {
    const entries = await listContents(getAbsolutePath(archivePath));
    return {
      entries: entries
        .filter((entry) => !entry.isDirectory)
        .map(({ path, size, isEncrypted }) => ({ name: path, byteCount: size, isEncrypted })),
      extractEntries: (destinationPaths) => extractEntries(archivePath, destinationPaths),
    };
  },
};
