import type { ExportServices } from "../../../core/services/export-services";
import { downloadFile } from "./download-file";
import { createPlaceholderUri } from "./placeholder-uri";

/** The capture and PDF libraries load on first use. */
export function createExportServices(): ExportServices {
  return {
    viewCapture: {
      // A capture is drawn from the DOM, not from the screen, so the display's density does not matter.
      getPixelRatio: () => 1,
      resolveImageUri: async (path) => createPlaceholderUri(path),
      captureView: async (view, target) => (await import("./view-capture")).captureView(view, target),
      inspectImage: async (path) => (await import("./view-capture")).inspectImage(path),
    },
    pdfRenderer: {
      renderPdf: async (html, path) => (await import("./pdf/render-pdf")).renderPdf(html, path),
    },
    shareSheet: { shareFile: downloadFile },
  };
}
