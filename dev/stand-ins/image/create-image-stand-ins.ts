import type { FileStore } from "../../../src/core/services/file-store";
import type { ImageServices } from "../../../src/core/services/image-services";

export function createImageStandIns(_fileStore: FileStore): ImageServices {
  return {};
}
