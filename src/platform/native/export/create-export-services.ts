import type { ExportServices } from "../../../core/services/export-services";

export function createExportServices(): ExportServices {
  return {};
}
