/** Faults and device states that the dev build can simulate. Changes take effect immediately. */
export interface Switches {
  isStorageFull: boolean;
  isExportFailing: boolean;
  isShareRefused: boolean;
  isCameraDenied: boolean;
  isCameraMissing: boolean;
  isPhotoLibraryDenied: boolean;
}

export function createSwitches(isEnabled: (name: keyof Switches) => boolean = () => false): Switches {
  return {
    isStorageFull: isEnabled("isStorageFull"),
    isExportFailing: isEnabled("isExportFailing"),
    isShareRefused: isEnabled("isShareRefused"),
    isCameraDenied: isEnabled("isCameraDenied"),
    isCameraMissing: isEnabled("isCameraMissing"),
    isPhotoLibraryDenied: isEnabled("isPhotoLibraryDenied"),
  };
}
