/** Stored images and thumbnails. */
export const IMAGE_DIRECTORY = "images";
/** Intermediate files. Emptied at every launch. */
export const TEMPORARY_DIRECTORY = "temporary";
/** Files handed to the share sheet. Emptied at every launch. */
export const EXPORT_DIRECTORY = "exports";

/**
 * The app's private files. All services exchange store paths: relative, ASCII, separated by "/",
 * and starting with one of the directories above.
 *
 * A write creates missing parent directories, requires that its destination does not exist,
 * and rejects with `StorageFullError` when the device is full.
 */
export interface FileStore {
  readFile(path: string): Promise<Uint8Array>;
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  readFileRange(path: string, offset: number, byteCount: number): Promise<Uint8Array>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Returns the size in bytes, or null when the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Returns the paths of the files directly inside `directory`; none when it does not exist. */
  listFiles(directory: string): Promise<string[]>;
  /** Deletes a file or a whole directory. A path that does not exist is not an error. */
  deletePath(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}

let uniquePathCount = 0;

/** Returns a path that no other call returns. `suffix` is an extension such as ".jpg", or empty. */
export function createUniquePath(directory: string, suffix = ""): string {
  uniquePathCount += 1;
  return `${directory}/${Date.now()}-${uniquePathCount}${suffix}`;
}
