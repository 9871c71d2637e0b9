import type { FileStore } from "../../../src/core/services/file-store";
import type { ArchiveServices } from "../../../src/core/services/archive-services";

export function createArchiveStandIns(_fileStore: FileStore): ArchiveServices {
  return {};
}
