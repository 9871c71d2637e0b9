import { moveFile, readDir, TemporaryDirectoryPath, unlink } from "@dr.pogodin/react-native-fs";
import { Mutex } from "async-mutex";
import { generatePDF } from "react-native-html-to-pdf";
import { PDF_PAGE } from "../../../core/services/export-services";
import { applyTimeout } from "../../../core/timeout";
import { createStoreFile, nativeFileStore } from "../core/native-file-store";
import { PDF_OUTPUT_PREFIX } from "../core/sandbox-paths";
import { embedImages } from "./embed-images";

// iOS never settles when its web view fails. Android has its own timeout of 30 seconds.
const CONVERSION_TIMEOUT_MS = 60_000;

// Android rejects overlapping conversions, and iOS loses the earlier promise.
const conversionMutex = new Mutex();
let conversionCount = 0;

/** Deletes the output of failed or interrupted conversions, which lies outside the file store. */
async function deleteLibraryOutput(): Promise<void> {
  const entries = await readDir(TemporaryDirectoryPath);
  await Promise.allSettled(
    entries.filter((entry) => entry.name.startsWith(PDF_OUTPUT_PREFIX)).map((entry) => unlink(entry.path)),
  );
}

async function convertHtml(html: string, destinationPath: string): Promise<void> {
  conversionCount += 1;
  await createStoreFile(destinationPath, async (absolutePath) => {
    const conversion = generatePDF({
      html: await embedImages(html, nativeFileStore),
      fileName: `${PDF_OUTPUT_PREFIX}${Date.now()}-${conversionCount}`,
      width: PDF_PAGE.width,
      height: PDF_PAGE.height,
      padding: PDF_PAGE.margin,
      bgColor: "#FFFFFF",
      shouldPrintBackgrounds: true,
    });
    const { filePath } = await applyTimeout(conversion, CONVERSION_TIMEOUT_MS, "PDF conversion");
    await moveFile(filePath, absolutePath);
    // iOS ignores write errors.
    if (!(await nativeFileStore.getFileSize(destinationPath))) {
      throw new Error(`PDF is empty: destinationPath=${destinationPath}`);
    }
  });
}

export function renderPdf(html: string, destinationPath: string): Promise<void> {
  return conversionMutex.runExclusive(() => convertHtml(html, destinationPath).finally(deleteLibraryOutput));
}
