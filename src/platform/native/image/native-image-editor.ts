import ImageResizer from "@bam.tech/react-native-image-resizer";
import { TemporaryDirectoryPath } from "@dr.pogodin/react-native-fs";
import { Platform } from "react-native";
import ImageCropPicker, { type Image as CroppedImage } from "react-native-image-crop-picker";
import { StorageFullError } from "../../../core/errors";
import {
  PermissionDeniedError,
  type CropRequest,
  type CropResult,
  type ImageEditor,
  type ImageFile,
  type ResizeRequest,
} from "../../../core/services/image-services";
import { palettes } from "../../../theme/tokens";
import { nativeFileStore } from "../core/native-file-store";
import { getFileUri } from "../core/sandbox-paths";
import { discardLibraryPath, moveIntoStore } from "./library-files";

/** Exceeds the size of a 4096 × 4096 JPEG at quality 100. */
const REQUIRED_FREE_BYTE_COUNT = 32 * 1024 * 1024;

// iOS fits the crop into `width` × `height`, which default to 200. Android stretches the crop to
// exactly that size, which changes angles, and writes compressed copies to external storage.
const IOS_CROP_OPTIONS = { width: 4096, height: 4096, compressImageQuality: 1 };

// The library's `clean()` empties this directory too, but asks again for a refused permission.
const CROPPER_DIRECTORY = `${TemporaryDirectoryPath}/react-native-image-crop-picker`;

const CROPPER_COLORS = {
  cropperToolbarColor: palettes.dark.bar,
  cropperToolbarWidgetColor: palettes.dark.text,
  cropperActiveWidgetColor: palettes.dark.primary,
  cropperStatusBarLight: false,
  cropperChooseColor: palettes.dark.primary,
  cropperCancelColor: palettes.dark.text,
};

/** Neither library identifies a full disk in its errors. */
async function assertFreeStorage(): Promise<void> {
  if ((await nativeFileStore.getFreeBytes()) < REQUIRED_FREE_BYTE_COUNT) throw new StorageFullError();
}

async function resizeUri(
  sourceUri: string,
  { destinationPath, size, mode, quality, rotationDeg = 0 }: Omit<ResizeRequest, "sourcePath">,
): Promise<ImageFile> {
  await assertFreeStorage();
  // iOS puts any other output directory under Documents, which is backed up.
  const outputDirectory = null;
  const keepsMetadata = false;
  const { uri, width, height } = await ImageResizer.createResizedImage(
    sourceUri,
    size.width,
    size.height,
    "JPEG",
    quality,
    rotationDeg,
    outputDirectory,
    keepsMetadata,
    { mode, onlyScaleDown: mode === "contain" },
  );
  await moveIntoStore(uri, destinationPath);
  return { filePath: destinationPath, widthPx: width, heightPx: height };
}

function resizeImage({ sourcePath, ...request }: ResizeRequest): Promise<ImageFile> {
  return resizeUri(getFileUri(sourcePath), request);
}

async function openCropper({ image, isRotationAllowed, labels }: CropRequest): Promise<CroppedImage | null> {
  try {
    return await ImageCropPicker.openCropper({
      path: getFileUri(image.filePath),
      mediaType: "photo",
      freeStyleCropEnabled: true,
      cropperRotateButtonsHidden: !isRotationAllowed,
      hideBottomControls: !isRotationAllowed,
      cropperToolbarTitle: labels.title,
      cropperChooseText: labels.confirm,
      cropperCancelText: labels.cancel,
      ...CROPPER_COLORS,
      ...(Platform.OS === "ios" && IOS_CROP_OPTIONS),
    });
  } catch (error) {
    const { code } = error as { code?: string };
    if (code === "E_PICKER_CANCELLED") return null;
    // Android 10 and earlier ask for the storage permission even to crop a private file.
    throw code === "E_NO_LIBRARY_PERMISSION" ? new PermissionDeniedError("photoLibrary") : error;
  }
}

async function cropImage(request: CropRequest): Promise<CropResult | null> {
  await assertFreeStorage();
  try {
    const croppedImage = await openCropper(request);
    if (croppedImage === null) return null;
    const { path, cropRect } = croppedImage;
    if (!cropRect || cropRect.width <= 0) throw new Error("openCropper returned no cropRect");
    // Undoes the enlargement on iOS, and drops the EXIF block that uCrop writes on Android.
    const edgePx = Math.round(Math.max(cropRect.width, cropRect.height));
    const image = await resizeUri(path.startsWith("file://") ? path : `file://${path}`, {
      destinationPath: request.destinationPath,
      size: { width: edgePx, height: edgePx },
      mode: "contain",
      quality: 100,
    });
    return { image, cropRect };
  } finally {
    await discardLibraryPath(CROPPER_DIRECTORY);
  }
}

export const nativeImageEditor: ImageEditor = { resizeImage, cropImage };
