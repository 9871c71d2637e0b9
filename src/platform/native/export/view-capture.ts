import ImageResizer from "@bam.tech/react-native-image-resizer";
import { moveFile, unlink } from "@dr.pogodin/react-native-fs";
import { decode as decodeJpeg } from "jpeg-js";
import { Image, PixelRatio, Platform, type View } from "react-native";
import { captureRef } from "react-native-view-shot";
import type { Size } from "../../../core/geometry/rect";
import type { CaptureTarget, ImageInspection } from "../../../core/services/export-services";
import { createUniquePath, TEMPORARY_DIRECTORY } from "../../../core/services/file-store";
import { isBlankImage, SAMPLE_EDGE_PX } from "../../shared/blank-image";
import { createStoreFile, nativeFileStore } from "../core/native-file-store";
import { getFileUri } from "../core/sandbox-paths";

const ROUNDING_MARGIN_PX = 0.25;

/** Moves a library's output to the store path `path`. Nothing else would delete it after a failure. */
async function moveIntoStore(sourceUri: string, path: string): Promise<void> {
  try {
    await createStoreFile(path, (absolutePath) => moveFile(sourceUri, absolutePath));
  } catch (error) {
    await Promise.allSettled([unlink(sourceUri)]);
    throw error;
  }
}

async function writeCapture(
  view: View,
  { path, format, quality }: CaptureTarget,
  bounds?: Size,
): Promise<void> {
  // Without `useRenderInContext`, iOS returns a blank image for a large view.
  const options = { format, quality, result: "tmpfile", useRenderInContext: true, ...bounds } as const;
  await moveIntoStore(await captureRef(view, options), path);
}

export async function captureView(view: View, target: CaptureTarget): Promise<void> {
  await writeCapture(view, target);
  if (Platform.OS !== "ios") return;

  // A third of a point is inexact as a float, and UIKit can round the bitmap up by one pixel.
  const { width, height } = await Image.getSize(getFileUri(target.path));
  if (Math.max(width - target.size.width, height - target.size.height) !== 1) return;
  await nativeFileStore.deletePath(target.path);
  await writeCapture(view, target, {
    width: (target.size.width - ROUNDING_MARGIN_PX) / PixelRatio.get(),
    height: (target.size.height - ROUNDING_MARGIN_PX) / PixelRatio.get(),
  });
}

/** Native code reduces the image first, because Hermes takes many seconds to decode a full one. */
async function readSamplePixels(path: string): Promise<Uint8Array> {
  const sample = await ImageResizer.createResizedImage(
    getFileUri(path),
    SAMPLE_EDGE_PX,
    SAMPLE_EDGE_PX,
    "JPEG",
    100,
    0,
    null,
    false,
    { mode: "stretch" },
  );
  const samplePath = createUniquePath(TEMPORARY_DIRECTORY, ".jpg");
  await moveIntoStore(sample.path, samplePath);
  try {
    return decodeJpeg(await nativeFileStore.readFile(samplePath), { useTArray: true }).data;
  } finally {
    await nativeFileStore.deletePath(samplePath);
  }
}

export async function inspectImage(path: string): Promise<ImageInspection> {
  const { width, height } = await Image.getSize(getFileUri(path));
  return { width, height, isBlank: isBlankImage(await readSamplePixels(path)) };
}
