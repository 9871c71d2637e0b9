import { StorageFullError } from "../../../core/errors";
import type { AppServices } from "../../../core/services/app-services";
import { createUniquePath } from "../../../core/services/file-store";
import type { PickedFile } from "../../../core/services/image-services";
import { discardFiles } from "../../../core/storage/file-transaction";
import { createHistory } from "../../canvas/domain/history";
import { MAX_IMAGE_SIZE } from "../domain/case-image";
import type { EditedImage } from "../domain/edited-image";
import { assertFileSize, ImportError } from "../domain/import-error";
import { inspectFile, type FileFormat, type RangeReader } from "../domain/inspect-file";
import { WORKING_QUALITY, type PendingImage } from "../domain/pending-image";

interface LoadContext extends Pick<AppServices, "fileStore" | "imageEditor"> {
  /** Receives the working copy. */
  outputDirectory: string;
  /** Resolves once the user has been told that decoding will take a while. */
  announceSlowDecoding: () => Promise<void>;
}

function createPendingImage(image: Omit<EditedImage, "redactions">): PendingImage {
  return {
    key: image.file.filePath,
    history: createHistory<EditedImage>({ ...image, redactions: [] }),
    takenAt: null,
    caption: "",
    frameCount: 1,
  };
}

async function loadDicom(reader: RangeReader, context: LoadContext): Promise<PendingImage> {
  const { fileStore, imageEditor, outputDirectory } = context;
  const { convertDicom } = await import("../domain/dicom/convert-dicom");
  const { bmp, size, scale, studyDate, frameCount } = await convertDicom(
    reader,
    context.announceSlowDecoding,
  );
  const sourcePath = createUniquePath(outputDirectory, ".bmp");
  const destinationPath = createUniquePath(outputDirectory, ".jpg");
  try {
    await fileStore.writeFile(sourcePath, bmp);
    const file = await imageEditor.resizeImage({
      sourcePath,
      destinationPath,
      size,
      mode: "stretch",
      quality: WORKING_QUALITY,
    });
    return { ...createPendingImage({ file, scale }), takenAt: studyDate, frameCount };
  } finally {
    await discardFiles(fileStore, [sourcePath]);
  }
}

async function loadPhotograph(
  sourcePath: string,
  format: FileFormat,
  { imageEditor, outputDirectory }: LoadContext,
): Promise<PendingImage> {
  const destinationPath = createUniquePath(outputDirectory, ".jpg");
  try {
    const file = await imageEditor.resizeImage({
      sourcePath,
      destinationPath,
      size: MAX_IMAGE_SIZE,
      mode: "contain",
      quality: WORKING_QUALITY,
    });
    return createPendingImage({ file, scale: null });
  } catch (error) {
    // Most browsers, and Android before version 9, have no HEIC decoder.
    throw format === "heic" && !(error instanceof StorageFullError)
      ? new ImportError("heicUnsupported")
      : error;
  }
}

/** Turns a picked file into an upright working copy, which is the only file that it leaves in the store. */
export async function loadPickedFile(pickedFile: PickedFile, context: LoadContext): Promise<PendingImage> {
  const { fileStore, outputDirectory } = context;
  assertFileSize(pickedFile.byteCount ?? 0);
  const sourcePath = createUniquePath(outputDirectory, ".source");
  try {
    await pickedFile.copyToStore(sourcePath);
    const reader: RangeReader = {
      byteCount: (await fileStore.getFileSize(sourcePath)) ?? 0,
      readRange: (offset, byteCount) => fileStore.readFileRange(sourcePath, offset, byteCount),
    };
    const format = await inspectFile(reader);
    return format === "dicom"
      ? await loadDicom(reader, context)
      : await loadPhotograph(sourcePath, format, context);
  } finally {
    await discardFiles(fileStore, [sourcePath]);
  }
}
