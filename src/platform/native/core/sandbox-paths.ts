import { CachesDirectoryPath, DocumentDirectoryPath, mkdir } from "@dr.pogodin/react-native-fs";
import { IMAGE_DIRECTORY } from "../../../core/services/file-store";

/** Holds the database and the images. nitro-sqlite resolves this name against the document directory. */
export const DATA_DIRECTORY_NAME = "osteaxis";
export const DATA_DIRECTORY = `${DocumentDirectoryPath}/${DATA_DIRECTORY_NAME}`;
// Android shares files from the internal cache only.
const CACHE_DIRECTORY = `${CachesDirectoryPath}/osteaxis`;

/** Starts the name of each copy that the Android image picker writes to the cache. */
export const PICKER_COPY_PREFIX = "rn_image_picker_lib_temp_";
/** Starts the name of each file that the PDF library writes to the temporary directory. */
export const PDF_OUTPUT_PREFIX = "osteaxis-pdf-";

export function getAbsolutePath(storePath: string): string {
  const rootDirectory = storePath.startsWith(IMAGE_DIRECTORY) ? DATA_DIRECTORY : CACHE_DIRECTORY;
  return `${rootDirectory}/${storePath}`;
}

export function getFileUri(storePath: string): string {
  return `file://${getAbsolutePath(storePath)}`;
}

/** Runs at every launch, because iOS can reset the backup exclusion. */
export function createDataDirectory(): Promise<void> {
  return mkdir(DATA_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
}
