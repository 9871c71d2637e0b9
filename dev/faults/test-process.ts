import { imageDimensionsFromData } from "image-dimensions";
import type { AppServices } from "../../src/core/services/app-services";
import type { ExportServices } from "../../src/core/services/export-services";
import type { FileStore } from "../../src/core/services/file-store";
import type { ImageEditor } from "../../src/core/services/image-services";
import { openStorage } from "../../src/core/storage/open-storage";
import { createMemoryArchiver } from "../stand-ins/archive/memory-archiver";
import { createExportStandIns } from "../stand-ins/export/create-export-stand-ins";
import type { TestLibrary } from "../testing/create-test-library";
import type { TestStorage } from "../testing/create-test-storage";
import type { FaultInjector } from "./fault-injector";

/** One run of the app on the database and files of a `TestLibrary`. */
export interface TestProcess extends TestLibrary {
  services: TestLibrary["services"] & ExportServices & Pick<AppServices, "copyBundledAsset">;
}

/** Copies instead of resizing, because a sweep runs its flow hundreds of times. */
function createCopyingImageEditor(fileStore: FileStore): ImageEditor {
  return {
    async resizeImage({ sourcePath, destinationPath, size }) {
      const bytes = await fileStore.readFile(sourcePath);
      await fileStore.writeFile(destinationPath, bytes);
      const { width, height } = imageDimensionsFromData(bytes) ?? size;
      return { filePath: destinationPath, widthPx: width, heightPx: height };
    },
    cropImage: async () => null,
  };
}

export function injectFaults(
  { database, fileStore, clock }: TestStorage["storageServices"],
  injector: FaultInjector,
): TestStorage["storageServices"] {
  return { database: injector.wrapDatabase(database), fileStore: injector.wrapFileStore(fileStore), clock };
}

/** Opens `library` as a launch does. Every storage call of the process passes through `injector`. */
export async function launchProcess(library: TestLibrary, injector?: FaultInjector): Promise<TestProcess> {
  const { storageServices } = library;
  const storage = await openStorage(injector ? injectFaults(storageServices, injector) : storageServices);
  await storage.startupCleanup;
  const { fileStore } = storage;
  return {
    ...library,
    ...storage,
    services: {
      ...createExportStandIns(fileStore),
      documentPicker: library.services.documentPicker,
      archiver: createMemoryArchiver(fileStore, library.files),
      imageEditor: createCopyingImageEditor(fileStore),
      copyBundledAsset: (assetPath, path) => fileStore.writeFile(path, new TextEncoder().encode(assetPath)),
    },
  };
}

/** Opens the files of `library` together with another database. */
export function launchWithDatabase(
  library: TestLibrary,
  database: AppServices["database"],
): Promise<TestProcess> {
  return launchProcess({ ...library, storageServices: { ...library.storageServices, database } });
}
