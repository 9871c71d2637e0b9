import type { FileStore } from "../../../src/core/services/file-store";
import type { ExportServices } from "../../../src/core/services/export-services";

export function createExportStandIns(_fileStore: FileStore): ExportServices {
  return {};
}
