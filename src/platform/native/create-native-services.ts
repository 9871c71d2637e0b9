import { getLocales } from "react-native-localize";
import type { AppServices } from "../../core/services/app-services";
import { nativeArchiver } from "./archive/native-archiver";
import { createCanvasServices } from "./canvas/create-canvas-services";
import { copyBundledAsset } from "./core/copy-bundled-asset";
import { nativeDatabase } from "./core/native-database";
import { NativeDateField } from "./core/native-date-field";
import { nativeFileStore } from "./core/native-file-store";
import { getFileUri } from "./core/sandbox-paths";
import { createExportServices } from "./export/create-export-services";
import { createImageServices } from "./image/create-image-services";

export function createNativeServices(): AppServices {
  return {
    database: nativeDatabase,
    fileStore: nativeFileStore,
    archiver: nativeArchiver,
    locale: { getLanguageTags: () => getLocales().map((locale) => locale.languageTag) },
    clock: { getCurrentTime: () => new Date() },
    DateField: NativeDateField,
    resolveImageUri: async (path) => getFileUri(path),
    copyBundledAsset,
    ...createImageServices(),
    ...createCanvasServices(),
    ...createExportServices(),
  };
}
