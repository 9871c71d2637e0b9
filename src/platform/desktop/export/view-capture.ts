import type { View } from "react-native";
import type { CaptureTarget, ImageInspection } from "../../../core/services/export-services";
import { isBlankImage, SAMPLE_EDGE_PX } from "../../shared/blank-image";
import { getStoreFile, writeStoreFile } from "../core/desktop-file-store";
import { paintElement } from "./paint-element";

const MIME_TYPES = { png: "image/png", jpg: "image/jpeg" };

function createContext(width: number, height: number): OffscreenCanvasRenderingContext2D {
  // Every canvas here is drawn once and read back, which is faster without the GPU.
  const context = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
  if (context === null) throw new Error(`Canvas creation failed: width=${width}, height=${height}`);
  return context;
}

export async function captureView(view: View, { path, size, format, quality }: CaptureTarget): Promise<void> {
  const context = createContext(size.width, size.height);
  // react-native-web hands out the DOM element as a view's ref.
  await paintElement(context, view as unknown as HTMLElement);
  const blob = await context.canvas.convertToBlob({ type: MIME_TYPES[format], quality });
  // Frees the bitmap now. Garbage collection would let those of many captures accumulate.
  context.canvas.width = 0;
  await writeStoreFile(path, blob);
}

export async function inspectImage(path: string): Promise<ImageInspection> {
  const context = createContext(SAMPLE_EDGE_PX, SAMPLE_EDGE_PX);
  const bitmap = await createImageBitmap(await getStoreFile(path));
  const { width, height } = bitmap;
  context.drawImage(bitmap, 0, 0, SAMPLE_EDGE_PX, SAMPLE_EDGE_PX);
  bitmap.close();
  const { data } = context.getImageData(0, 0, SAMPLE_EDGE_PX, SAMPLE_EDGE_PX);
  return { width, height, isBlank: isBlankImage(data) };
}
