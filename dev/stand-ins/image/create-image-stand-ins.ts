import type { FileStore } from "../../../src/core/services/file-store";
import type { ImageServices } from "../../../src/core/services/image-services";
import { createSharpImageEditor } from "./sharp-image-editor";

/** Every picker is cancelled. A test supplies the user's choice with `jest.spyOn`. */
export function createImageStandIns(fileStore: FileStore): ImageServices {
  return {
    imagePicker: { sources: ["camera", "library", "files"], pickImages: async () => [] },
    imageEditor: createSharpImageEditor(fileStore),
    permissions: { requestCameraAccess: () => Promise.resolve(), openSettings: () => Promise.resolve() },
    documentPicker: { pickZipFile: async () => "cancelled", saveZipFile: async () => "cancelled" },
    DialogHost: () => null,
    subscribeToFileInput: null,
  };
}
