import type { DocumentPicker } from "../../../core/services/image-services";
import { getStoreFile } from "../core/desktop-file-store";
import { chooseFiles } from "./choose-files";

declare global {
  interface Window {
    /** Part of the File System Access API, which only Chromium browsers implement. */
    showSaveFilePicker?: (options: { suggestedName: string }) => Promise<FileSystemFileHandle>;
  }
}

/** The browser reads `file` after this returns, and reports no outcome. */
function downloadFile(file: File): void {
  Object.assign(document.createElement("a"), {
    href: URL.createObjectURL(file),
    download: file.name,
  }).click();
}

export const desktopDocumentPicker: DocumentPicker = {
  async pickZipFile(destinationPath) {
    const [file] = await chooseFiles({ accept: ".zip,application/zip" });
    if (file === undefined) return "cancelled";
    await file.copyToStore(destinationPath);
    return "picked";
  },

  async saveZipFile(path) {
    const file = await getStoreFile(path);
    // The save dialog opens only within a few seconds of a click.
    if (window.showSaveFilePicker === undefined || !navigator.userActivation.isActive) {
      downloadFile(file);
      return "saved";
    }
    try {
      const handle = await window.showSaveFilePicker({ suggestedName: file.name });
      await file.stream().pipeTo(await handle.createWritable());
      return "saved";
    } catch (error) {
      if (error instanceof DOMException && error.name === "AbortError") return "cancelled";
      throw error;
    }
  },
};
