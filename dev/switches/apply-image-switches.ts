import { StorageFullError } from "../../src/core/errors";
import type { AppServices } from "../../src/core/services/app-services";
import { CameraUnavailableError, PermissionDeniedError } from "../../src/core/services/image-services";
import type { Switches } from "./switches";

/** Offers a phone's sources and permissions. In a desktop browser the file dialog stands in for the camera. */
export function applyImageSwitches(services: AppServices, switches: Switches): AppServices {
  const { imagePicker, imageEditor, permissions } = services;
  return {
    ...services,
    imagePicker: {
      sources: ["camera", "library", "files"],
      async pickImages(source) {
        if (source === "library" && switches.isPhotoLibraryDenied)
          throw new PermissionDeniedError("photoLibrary");
        return imagePicker.pickImages(source);
      },
    },
    imageEditor: {
      ...imageEditor,
      async resizeImage(request) {
        if (switches.isStorageFull) throw new StorageFullError();
        return imageEditor.resizeImage(request);
      },
    },
    permissions: {
      async requestCameraAccess() {
        if (switches.isCameraMissing) throw new CameraUnavailableError();
        if (switches.isCameraDenied) throw new PermissionDeniedError("camera");
        await permissions.requestCameraAccess();
      },
      // Acts as a user who grants every permission in the settings.
      async openSettings() {
        switches.isCameraDenied = false;
        switches.isPhotoLibraryDenied = false;
      },
    },
  };
}
