import { createUniquePath, TEMPORARY_DIRECTORY } from "../../src/core/services/file-store";
import { discardFiles } from "../../src/core/storage/file-transaction";
import { backUpLibrary } from "../../src/features/archive/data/back-up-library";
import { updateImageGeometry } from "../../src/features/calibration/data/update-image-geometry";
import { computePxPerMm } from "../../src/features/calibration/domain/calibration-scale";
import { computeVerticalOffset } from "../../src/features/calibration/domain/vertical-reference";
import { shareExport } from "../../src/features/export/data/share-export";
import type { ExportEnvironment } from "../../src/features/export/data/export-steps";
import type { ExportRequest } from "../../src/features/export/domain/export-request";
import { loadPickedFile } from "../../src/features/images/data/load-picked-file";
import { savePendingImages } from "../../src/features/images/data/save-pending-images";
import type { TestLibrary } from "../testing/create-test-library";
import { createPickedFile } from "../testing/test-images";
import type { TestProcess } from "./test-process";

// The calls that the screens make for the flows that take more than one command or argument.

export async function importImages(app: TestProcess, caseId: string, files: Uint8Array[]): Promise<void> {
  const { fileStore } = app;
  const { imageEditor } = app.services;
  const outputDirectory = createUniquePath(TEMPORARY_DIRECTORY);
  const context = { fileStore, imageEditor, outputDirectory, announceSlowDecoding: () => Promise.resolve() };
  try {
    const pendingImages = [];
    for (const bytes of files)
      pendingImages.push(await loadPickedFile(createPickedFile(fileStore, bytes), context));
    await savePendingImages(app, imageEditor, pendingImages, { caseId, stage: "postop" });
  } finally {
    await discardFiles(fileStore, [outputDirectory]);
  }
}

export function calibrateImage(app: TestProcess, imageId: string, lengthMm: number): Promise<void> {
  const calibration = { source: "line", start: { x: 0, y: 0 }, end: { x: 0, y: 300 }, lengthMm } as const;
  return updateImageGeometry(app, imageId, { calibration, pxPerMm: computePxPerMm(calibration) });
}

export function setVertical(app: TestProcess, imageId: string, offsetPx: number): Promise<void> {
  const verticalLine = { start: { x: 0, y: 0 }, end: { x: offsetPx, y: 1000 } };
  return updateImageGeometry(app, imageId, {
    verticalLine,
    verticalOffsetDeg: computeVerticalOffset(verticalLine),
  });
}

/** Returns the file that the share sheet receives. */
export async function exportCase(
  { fileStore, services }: TestProcess,
  request: ExportRequest,
): Promise<Uint8Array> {
  let sharedBytes: Uint8Array = new Uint8Array();
  const environment: ExportEnvironment = {
    ...services,
    fileStore,
    shareSheet: {
      async shareFile(path) {
        sharedBytes = await fileStore.readFile(path);
      },
    },
    captureFigure: (_figure, target) => services.viewCapture.captureView(null as never, target),
    signal: new AbortController().signal,
  };
  await shareExport(request, environment, () => undefined);
  return sharedBytes;
}

/** Returns the saved file, or undefined for an empty library. */
export async function createBackup(library: TestLibrary): Promise<Uint8Array | undefined> {
  await backUpLibrary(library, library.services, { onProgress: () => undefined });
  return library.savedFiles.pop()?.bytes;
}
