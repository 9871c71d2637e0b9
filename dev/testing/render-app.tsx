import { readFile } from "node:fs/promises";
import { render } from "@testing-library/react-native";
import { App } from "../../src/app";
import type { AppServices } from "../../src/core/services/app-services";
import type { RecordSet } from "../../src/features/archive/data/insert-records";
import { createMemoryArchiver } from "../stand-ins/archive/memory-archiver";
import { createCanvasStandIns } from "../stand-ins/canvas/create-canvas-stand-ins";
import { TextDateField } from "../stand-ins/core/text-date-field";
import { createExportStandIns } from "../stand-ins/export/create-export-stand-ins";
import { createImageStandIns } from "../stand-ins/image/create-image-stand-ins";
import { applySwitches } from "../switches/apply-switches";
import { createSwitches, type Switches } from "../switches/switches";
import { createTestStorage, type TestStorage } from "./create-test-storage";

interface RenderedApp {
  storage: TestStorage;
  services: AppServices;
  switches: Switches;
}

export function createTestServices({ storageServices, fileStore, files }: TestStorage): AppServices {
  return {
    ...storageServices,
    archiver: createMemoryArchiver(fileStore, files),
    locale: { getLanguageTags: () => ["en-GB"] },
    DateField: TextDateField,
    resolveImageUri: async (path) => `file:///${path}`,
    copyBundledAsset: async (assetPath, destinationPath) =>
      fileStore.writeFile(destinationPath, await readFile(`assets/${assetPath}`)),
    ...createImageStandIns(fileStore),
    ...createCanvasStandIns(fileStore),
    ...createExportStandIns(fileStore),
  };
}

/** Starts the whole app on in-memory storage that holds `records`. */
export async function renderApp(
  records: RecordSet = {},
  serviceOverrides: Partial<AppServices> = {},
): Promise<RenderedApp> {
  const storage = await createTestStorage(records);
  const switches = createSwitches();
  const services = applySwitches({ ...createTestServices(storage), ...serviceOverrides }, switches);
  render(<App services={services} />);
  return { storage, services, switches };
}
