import { CachesDirectoryPath, readDir, TemporaryDirectoryPath, unlink } from "@dr.pogodin/react-native-fs";
import { PDF_OUTPUT_PREFIX, PICKER_COPY_PREFIX } from "./sandbox-paths";

/** The names of the files and directories that libraries write outside the file store. */
const LIBRARY_COPY_PATTERNS = [
  // A UUID: the resizer, the document picker, and the image picker on iOS.
  /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/i,
  // The document picker on iOS.
  /-Inbox$/,
  /^react-native-image-crop-picker$/,
  // The view capture.
  /^ReactNative/,
  new RegExp(`^(${PICKER_COPY_PREFIX}|${PDF_OUTPUT_PREFIX})`),
];

async function deleteMatchingEntries(directory: string): Promise<void> {
  const entries = await readDir(directory);
  const copies = entries.filter(({ name }) => LIBRARY_COPY_PATTERNS.some((pattern) => pattern.test(name)));
  await Promise.allSettled(copies.map(({ path }) => unlink(path)));
}

/**
 * Deletes the copies of images and reports that remain when the process ends during an import or export.
 * Never rejects, because the next launch retries.
 */
export async function deleteLibraryCopies(): Promise<void> {
  // On Android the two paths are equal.
  const directories = new Set([CachesDirectoryPath, TemporaryDirectoryPath]);
  await Promise.allSettled([...directories].map(deleteMatchingEntries));
}
