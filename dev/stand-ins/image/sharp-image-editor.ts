import type { Sharp } from "sharp";
import type { Rect } from "../../../src/core/geometry/rect";
import type { FileStore } from "../../../src/core/services/file-store";
import type { ImageEditor, ImageFile } from "../../../src/core/services/image-services";

/** Edits real pixels. The cropper confirms `cropRect`, or is cancelled when that is null. */
export function createSharpImageEditor(fileStore: FileStore, cropRect: Rect | null = null): ImageEditor {
  async function openImage(path: string): Promise<Sharp> {
    // Most screen tests edit no image, and need not load the native library.
    const { default: sharp } = await import("sharp");
    return sharp(Buffer.from(await fileStore.readFile(path))).autoOrient();
  }

  async function writeJpeg(image: Sharp, filePath: string, quality: number): Promise<ImageFile> {
    const { data, info } = await image.flatten().jpeg({ quality }).toBuffer({ resolveWithObject: true });
    await fileStore.writeFile(filePath, data);
    return { filePath, widthPx: info.width, heightPx: info.height };
  }

  return {
    async resizeImage({ sourcePath, destinationPath, size, mode, quality, rotationDeg = 0 }) {
      const options =
        mode === "stretch"
          ? ({ fit: "fill" } as const)
          : ({ fit: "inside", withoutEnlargement: true } as const);
      const image = (await openImage(sourcePath))
        .rotate(rotationDeg)
        .resize(size.width, size.height, options);
      return writeJpeg(image, destinationPath, quality);
    },

    async cropImage({ image, destinationPath }) {
      if (cropRect === null) return null;
      const { x: left, y: top, width, height } = cropRect;
      const croppedImage = (await openImage(image.filePath)).extract({ left, top, width, height });
      return { image: await writeJpeg(croppedImage, destinationPath, 100), cropRect };
    },
  };
}
