import type { ImageServices } from "../../../core/services/image-services";

export function createImageServices(): ImageServices {
  return {};
}
