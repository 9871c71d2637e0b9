import { CachesDirectoryPath, readDir } from "@dr.pogodin/react-native-fs";
import { launchCamera, launchImageLibrary, type ImagePickerResponse } from "react-native-image-picker";
import {
  CameraUnavailableError,
  PermissionDeniedError,
  type ImagePicker,
  type Permission,
  type PickedFile,
} from "../../../core/services/image-services";
import { PICKER_COPY_PREFIX } from "../core/sandbox-paths";
import { convertUriToPath, discardLibraryPath, moveIntoStore } from "./library-files";
import { pickDocuments } from "./native-document-picker";

// With `includeExtra` or `saveToPhotos` the system pickers would need the photo library permission.
const PICKER_OPTIONS = {
  mediaType: "photo",
  includeExtra: false,
  saveToPhotos: false,
  assetRepresentationMode: "compatible",
} as const;
const UNLIMITED_SELECTION = 0;

/** Android leaves a second copy of a picked image in the cache, and does not report it. */
async function deleteUnreportedCopies(reportedUris: readonly string[]): Promise<void> {
  const copies = (await readDir(CachesDirectoryPath)).filter(
    ({ name }) =>
      name.startsWith(PICKER_COPY_PREFIX) && !reportedUris.some((uri) => uri.endsWith(`/${name}`)),
  );
  await Promise.all(copies.map((copy) => discardLibraryPath(copy.path)));
}

/** The library resolves on cancellation and on failure too. */
async function readResponse(
  { assets = [], errorCode }: ImagePickerResponse,
  permission: Permission,
): Promise<PickedFile[]> {
  await deleteUnreportedCopies(assets.map(({ uri = "" }) => uri));
  if (errorCode === "camera_unavailable") throw new CameraUnavailableError();
  if (errorCode === "permission") throw new PermissionDeniedError(permission);
  if (errorCode !== undefined) throw new Error(`The image picker failed: errorCode=${errorCode}`);
  return assets.map(({ uri = "", fileSize = null }) => ({
    // The pickers show no file names, and iOS reports generated ones.
    name: null,
    byteCount: fileSize,
    copyToStore: (destinationPath) => moveIntoStore(uri, destinationPath),
    releaseFile: () => discardLibraryPath(convertUriToPath(uri)),
  }));
}

export const nativeImagePicker: ImagePicker = {
  sources: ["camera", "library", "files"],
  async pickImages(source) {
    switch (source) {
      case "camera":
        return readResponse(
          await launchCamera({ ...PICKER_OPTIONS, presentationStyle: "fullScreen" }),
          "camera",
        );
      case "library":
        return readResponse(
          await launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: UNLIMITED_SELECTION }),
          "photoLibrary",
        );
      case "files":
        return pickDocuments();
    }
  },
};
