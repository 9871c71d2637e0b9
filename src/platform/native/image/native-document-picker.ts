import { moveFile } from "@dr.pogodin/react-native-fs";
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
  type DocumentPickerResponse,
} from "@react-native-documents/picker";
import { Platform } from "react-native";
import type { DocumentPicker, PickedFile } from "../../../core/services/image-services";
import { createStoreFile } from "../core/native-file-store";
import { getFileUri } from "../core/sandbox-paths";
import { convertUriToPath, discardLibraryPath } from "./library-files";

// The original name can identify a patient, and would appear in error messages.
const LOCAL_COPY_NAME = "picked-file";

async function ignoreCancellation<Result>(operation: Promise<Result>): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

async function copyDocument(uri: string, absolutePath: string): Promise<void> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_COPY_NAME }],
    destination: "cachesDirectory",
  });
  // On iOS `copyError` quotes the original file name.
  if (copy.status === "error") throw new Error("keepLocalCopy returned status=error");
  const copyPath = convertUriToPath(copy.localUri);
  try {
    await moveFile(copyPath, absolutePath);
  } finally {
    // Each call of keepLocalCopy creates a directory of its own.
    await discardLibraryPath(copyPath.slice(0, copyPath.lastIndexOf("/")));
  }
}

function createPickedFile({ uri, name, size }: DocumentPickerResponse): PickedFile {
  return {
    name,
    byteCount: size,
    copyToStore: (destinationPath) =>
      createStoreFile(destinationPath, (absolutePath) => copyDocument(uri, absolutePath)),
    async releaseFile() {
      // In import mode iOS hands over a copy in tmp. On Android `uri` is the user's own document.
      if (Platform.OS === "ios") await discardLibraryPath(convertUriToPath(uri));
    },
  };
}

/** Offers files of every type, because PACS exports often have no extension. */
export async function pickDocuments(): Promise<PickedFile[]> {
  const documents = await ignoreCancellation(
    pick({ mode: "import", type: types.allFiles, allowMultiSelection: true }),
  );
  return documents?.map(createPickedFile) ?? [];
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickZipFile(destinationPath) {
    // Android providers report the type that the sender declared, and Windows declares its own.
    const androidTypes = ["application/x-zip-compressed", "application/octet-stream"];
    const type = Platform.OS === "android" ? [types.zip, ...androidTypes] : [types.zip];
    const documents = await ignoreCancellation(pick({ mode: "import", type }));
    if (documents === null) return "cancelled";
    const file = createPickedFile(documents[0]);
    await file.copyToStore(destinationPath).finally(file.releaseFile);
    return "picked";
  },

  async saveZipFile(path) {
    const results = await ignoreCancellation(
      saveDocuments({
        sourceUris: [getFileUri(path)],
        fileName: path.slice(path.lastIndexOf("/") + 1),
        mimeType: "application/zip",
        // iOS otherwise moves the source.
        copy: true,
      }),
    );
    if (results === null) return "cancelled";
    const [{ error }] = results;
    if (error) throw new Error(`saveDocuments failed: path=${path}, error=${error}`);
    return "saved";
  },
};
