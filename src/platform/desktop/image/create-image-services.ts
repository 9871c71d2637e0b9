import type { ImageServices } from "../../../core/services/image-services";
import { desktopDocumentPicker } from "./desktop-document-picker";
import { desktopImageEditor } from "./desktop-image-editor";
import { createDesktopImagePicker } from "./desktop-image-picker";
import { DialogHost } from "./dialog-host";
import { subscribeToFileInput } from "./subscribe-to-file-input";

export function createImageServices(): ImageServices {
  return {
    imagePicker: createDesktopImagePicker(),
    imageEditor: desktopImageEditor,
    // A file input needs no permission.
    permissions: { requestCameraAccess: () => Promise.resolve(), openSettings: null },
    documentPicker: desktopDocumentPicker,
    DialogHost,
    subscribeToFileInput,
  };
}
