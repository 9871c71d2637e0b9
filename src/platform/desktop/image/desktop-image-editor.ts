import { fitSizeWithin } from "../../../core/geometry/fit-size";
import type { Size } from "../../../core/geometry/rect";
import type { ImageEditor, ImageFile, ResizeRequest } from "../../../core/services/image-services";
import { getStoreFile, writeStoreFile } from "../core/desktop-file-store";
import { requestCropRect } from "./crop-store";

function rotateSize({ width, height }: Size, rotationDeg: number): Size {
  return rotationDeg === 90 ? { width: height, height: width } : { width, height };
}

/** Encodes `bitmap` and releases it. A canvas carries no metadata, and is black under transparency. */
async function writeJpeg(
  bitmap: ImageBitmap,
  { destinationPath, size, mode, quality, rotationDeg = 0 }: Omit<ResizeRequest, "sourcePath">,
): Promise<ImageFile> {
  const { width, height } = mode === "stretch" ? size : fitSizeWithin(rotateSize(bitmap, rotationDeg), size);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d", { alpha: false });
  if (context === null) throw new Error(`Canvas allocation failed: width=${width}, height=${height}`);

  const drawnSize = rotateSize({ width, height }, rotationDeg);
  if (rotationDeg === 90) context.setTransform(0, 1, -1, 0, width, 0);
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, drawnSize.width, drawnSize.height);
  bitmap.close();

  const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: quality / 100 });
  await writeStoreFile(destinationPath, jpeg);
  return { filePath: destinationPath, widthPx: width, heightPx: height };
}

export const desktopImageEditor: ImageEditor = {
  async resizeImage({ sourcePath, ...request }) {
    // `createImageBitmap` detects the format from the content and applies the EXIF orientation.
    return writeJpeg(await createImageBitmap(await getStoreFile(sourcePath)), request);
  },

  async cropImage(request) {
    const cropRect = await requestCropRect(request);
    if (cropRect === null) return null;
    const { x, y, width, height } = cropRect;
    const bitmap = await createImageBitmap(await getStoreFile(request.image.filePath), x, y, width, height);
    const { destinationPath } = request;
    const image = await writeJpeg(bitmap, { destinationPath, size: cropRect, mode: "stretch", quality: 100 });
    return { image, cropRect };
  },
};
