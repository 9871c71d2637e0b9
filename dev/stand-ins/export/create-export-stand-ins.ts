import { strFromU8, strToU8 } from "fflate";
import type { ExportServices } from "../../../src/core/services/export-services";
import type { FileStore } from "../../../src/core/services/file-store";

/** A captured file contains its size as "<width>x<height>", and a PDF contains its HTML. */
export function createExportStandIns(fileStore: FileStore): ExportServices {
  return {
    viewCapture: {
      getPixelRatio: () => 3,
      resolveImageUri: async (path) => `file:///${path}`,
      captureView: (_view, { path, size }) =>
        fileStore.writeFile(path, strToU8(`${size.width}x${size.height}`)),
      async inspectImage(path) {
        const [width = 0, height = 0] = strFromU8(await fileStore.readFile(path))
          .split("x")
          .map(Number);
        return { width, height, isBlank: false };
      },
    },
    pdfRenderer: {
      renderPdf: (html, destinationPath) => fileStore.writeFile(destinationPath, strToU8(html)),
    },
    shareSheet: { shareFile: async (path) => void (await fileStore.readFile(path)) },
  };
}
