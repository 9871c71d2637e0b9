import { fromByteArray } from "base64-js";
import { domToCanvas } from "modern-screenshot";
import type { View } from "react-native";
import type { CaptureTarget, ImageInspection } from "../../../core/services/export-services";
import { fonts } from "../../../theme/tokens";
import { isBlankImage, SAMPLE_EDGE_PX } from "../../shared/blank-image";
import { getStoreFile, writeStoreFile } from "../core/desktop-file-store";
import { loadFont } from "./load-font";

const MIME_TYPES = { png: "image/png", jpg: "image/jpeg" };

const fontRules = new Map<string, string>();

async function getFontRule(fontName: string): Promise<string> {
  const rule =
    fontRules.get(fontName) ??
    `@font-face { font-family: "${fontName}"; src: url(data:font/ttf;base64,${fromByteArray(await loadFont(fontName))}); }`;
  fontRules.set(fontName, rule);
  return rule;
}

/** A capture is an SVG image, which has no access to the page's fonts and must carry those it uses. */
async function buildFontCss(element: HTMLElement): Promise<string> {
  const fontFamilies = [...element.querySelectorAll("*")]
    .filter((descendant) => descendant.textContent !== "")
    .map((descendant) => getComputedStyle(descendant).fontFamily)
    .join();
  const fontNames = Object.values(fonts).filter((fontName) => fontFamilies.includes(fontName));
  return (await Promise.all(fontNames.map(getFontRule))).join("");
}

export async function captureView(view: View, { path, size, format, quality }: CaptureTarget): Promise<void> {
  // react-native-web hands out the DOM element as a view's ref.
  const element = view as unknown as HTMLElement;
  const cssText = await buildFontCss(element);
  const canvas = await domToCanvas(element, {
    ...size,
    font: cssText !== "" && { cssText },
    // react-native-web paints an image as a background. Its invisible `img` would embed the file twice.
    filter: (node) => !(node instanceof HTMLImageElement),
    // Images are laid out in device pixels. Without the zoom, their edges snap to whole CSS pixels.
    style: {
      zoom: String(devicePixelRatio),
      transform: `scale(${1 / devicePixelRatio})`,
      transformOrigin: "0 0",
    },
  });
  const blob = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, MIME_TYPES[format], quality),
  );
  // Frees the bitmap now. Garbage collection would let those of many captures accumulate.
  canvas.width = 0;
  if (blob === null) throw new Error(`Image encoding failed: format=${format}`);
  await writeStoreFile(path, blob.stream());
}

export async function inspectImage(path: string): Promise<ImageInspection> {
  const context = new OffscreenCanvas(SAMPLE_EDGE_PX, SAMPLE_EDGE_PX).getContext("2d");
  if (context === null) throw new Error("OffscreenCanvas has no 2d context");
  const bitmap = await createImageBitmap(await getStoreFile(path));
  const { width, height } = bitmap;
  context.imageSmoothingQuality = "medium";
  context.drawImage(bitmap, 0, 0, SAMPLE_EDGE_PX, SAMPLE_EDGE_PX);
  bitmap.close();
  return {
    width,
    height,
    isBlank: isBlankImage(context.getImageData(0, 0, SAMPLE_EDGE_PX, SAMPLE_EDGE_PX).data),
  };
}
