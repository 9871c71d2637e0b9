import type { AppServices } from "../../core/services/app-services";
import type { DatabaseService } from "../../core/services/core-services";
import { desktopArchiver } from "./archive/desktop-archiver";
import { createCanvasServices } from "./canvas/create-canvas-services";
import { copyBundledAsset } from "./core/copy-bundled-asset";
import { DesktopDateField } from "./core/desktop-date-field";
import { desktopFileStore } from "./core/desktop-file-store";
import { resolveImageUri } from "./core/resolve-image-uri";
import { createExportServices } from "./export/create-export-services";
import { createImageServices } from "./image/create-image-services";

export function createDesktopServices(database: DatabaseService): AppServices {
  return {
    database,
    fileStore: desktopFileStore,
    archiver: desktopArchiver,
    locale: { getLanguageTags: () => navigator.languages },
    clock: { getCurrentTime: () => new Date() },
    DateField: DesktopDateField,
    resolveImageUri,
    copyBundledAsset,
    ...createImageServices(),
    ...createCanvasServices(),
    ...createExportServices(),
  };
}
