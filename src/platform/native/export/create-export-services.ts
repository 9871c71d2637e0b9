import { PixelRatio } from "react-native";
import type { ExportServices } from "../../../core/services/export-services";
import { getFileUri } from "../core/sandbox-paths";

/** Each adapter and its library load on first use. */
export function createExportServices(): ExportServices {
  return {
    viewCapture: {
      getPixelRatio: () => PixelRatio.get(),
      resolveImageUri: async (path) => getFileUri(path),
      captureView: async (view, target) => (await import("./view-capture")).captureView(view, target),
      inspectImage: async (path) => (await import("./view-capture")).inspectImage(path),
    },
    pdfRenderer: { renderPdf: async (html, path) => (await import("./render-pdf")).renderPdf(html, path) },
    shareSheet: {
      shareFile: async (path, mimeType) => (await import("./share-file")).shareFile(path, mimeType),
    },
  };
}
