import type { ArchiveServices } from "../../../core/services/archive-services";

export function createArchiveServices(): ArchiveServices {
  return {};
}
