import type { ImagePicker, ImageSource } from "../../../core/services/image-services";
import { chooseFiles, type FileInputOptions } from "./choose-files";

const INPUT_OPTIONS: Record<ImageSource, FileInputOptions> = {
  camera: { accept: "image/*", capture: "environment" },
  library: { accept: "image/*", multiple: true },
  // PACS exports often have no extension, so no type is filtered out.
  files: { multiple: true },
};

export function createDesktopImagePicker(): ImagePicker {
  // Only the browsers of phones and tablets reach a camera and a photo library through a file input.
  const supportsCapture = "capture" in HTMLInputElement.prototype;
  return {
    sources: supportsCapture ? ["camera", "library", "files"] : ["files"],
    pickImages: (source) => chooseFiles(INPUT_OPTIONS[source]),
  };
}
