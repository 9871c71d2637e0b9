import { moveFile, unlink } from "@dr.pogodin/react-native-fs";
import { createStoreFile } from "../core/native-file-store";

/** Libraries return percent-encoded URIs, and react-native-fs does not decode them. */
export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ""));
}

/** Deletes a file or directory that a library wrote outside the store. It may already be gone. */
export function discardLibraryPath(absolutePath: string): Promise<void> {
  return unlink(absolutePath).catch(() => undefined);
}

/** The file at `fileUri` is gone afterwards, even on failure. */
export async function moveIntoStore(fileUri: string, destinationPath: string): Promise<void> {
  const sourcePath = convertUriToPath(fileUri);
  try {
    await createStoreFile(destinationPath, (absolutePath) => moveFile(sourcePath, absolutePath));
  } catch (error) {
    await discardLibraryPath(sourcePath);
    throw error;
  }
}
