import { StorageFullError } from "../../src/core/errors";
import type { AppServices } from "../../src/core/services/app-services";
import type { Switches } from "./switches";

/** Makes captures and PDFs obey `isExportFailing` and `isStorageFull`, and sharing obey `isShareRefused`. */
export function applyExportSwitches(services: AppServices, switches: Switches): AppServices {
  const { viewCapture, pdfRenderer, shareSheet } = services;

  async function runExportWrite(writeContent: () => Promise<void>): Promise<void> {
    if (switches.isStorageFull) throw new StorageFullError();
    await writeContent();
    // Failing after the write leaves a partial export that the app must remove.
    if (switches.isExportFailing) throw new Error("Export failed: isExportFailing=true");
  }

  return {
    ...services,
    viewCapture: {
      ...viewCapture,
      captureView: (view, target) => runExportWrite(() => viewCapture.captureView(view, target)),
    },
    pdfRenderer: { renderPdf: (html, path) => runExportWrite(() => pdfRenderer.renderPdf(html, path)) },
    shareSheet: {
      async shareFile(path, mimeType) {
        if (switches.isShareRefused) throw new Error("Sharing failed: isShareRefused=true");
        await shareSheet.shareFile(path, mimeType);
      },
    },
  };
}
