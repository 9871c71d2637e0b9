import type { ImageServices } from "../../../core/services/image-services";
import { nativeDocumentPicker } from "./native-document-picker";
import { nativeImageEditor } from "./native-image-editor";
import { nativeImagePicker } from "./native-image-picker";
import { nativePermissions } from "./native-permissions";

export function createImageServices(): ImageServices {
  return {
    imagePicker: nativeImagePicker,
    imageEditor: nativeImageEditor,
    permissions: nativePermissions,
    documentPicker: nativeDocumentPicker,
    DialogHost: () => null,
    subscribeToFileInput: null,
  };
}
