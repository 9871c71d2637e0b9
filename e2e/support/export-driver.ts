import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { extractText, getDocumentProxy, getMeta } from "unpdf";
import type { AppDriver } from "./app-driver";

export type ExportExtension = "PNG" | "PDF" | "ZIP";

/** Chooses a format on the open Export screen, and starts the export. */
export async function startExport(app: AppDriver, extension: ExportExtension) {
  await app.page.getByRole("radio", { name: extension }).tap();
  await app.tapButton(new RegExp(extension));
}

/** Exports from the open Export screen, and returns the downloaded file. */
export async function exportFile(app: AppDriver, extension: ExportExtension) {
  const pendingDownload = app.page.waitForEvent("download", { timeout: 0 });
  await startExport(app, extension);
  const download = await pendingDownload;
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export async function readPdf(bytes: Uint8Array) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { text: pageTexts } = await extractText(pdf);
  return { pageTexts, text: pageTexts.join("\n"), metadata: (await getMeta(pdf)).info };
}

/** Returns the JPEG files that a PDF embeds. */
export function listPdfImages(bytes: Uint8Array) {
  const streams = Buffer.from(bytes)
    .toString("latin1")
    .matchAll(/stream\n(\xff\xd8\xff.*?)\nendstream/gs);
  return [...streams].map((match) => Buffer.from(match[1]!, "latin1"));
}

/** Returns the center of each pixel of an image file whose color satisfies `isMatch`. */
export async function findPixels(
  bytes: Uint8Array,
  isMatch: (red: number, green: number, blue: number) => boolean,
) {
  const { data, info } = await sharp(bytes).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const points: { x: number; y: number }[] = [];
  for (let index = 0; index < info.width * info.height; index += 1) {
    if (isMatch(data[3 * index]!, data[3 * index + 1]!, data[3 * index + 2]!)) {
      points.push({ x: (index % info.width) + 0.5, y: Math.floor(index / info.width) + 0.5 });
    }
  }
  return points;
}
