import type { PickedFile } from "../../../core/services/image-services";
import { writeStoreFile } from "../core/desktop-file-store";

export function createPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    copyToStore: (destinationPath) => writeStoreFile(destinationPath, file),
    // The browser reads the user's file in place.
    releaseFile: () => Promise.resolve(),
  };
}

export type FileInputOptions = Partial<Pick<HTMLInputElement, "accept" | "multiple" | "capture">>;

/** Opens the browser's file dialog. Resolves with no files on cancellation. */
export async function chooseFiles(options: FileInputOptions): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement("input"), { type: "file", hidden: true }, options);
  // Safari sends no events to an input that is outside the document.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener("change", resolve);
    input.addEventListener("cancel", resolve);
    input.click();
  });
  input.remove();
  return Array.from(input.files ?? [], createPickedFile);
}
