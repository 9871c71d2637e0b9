import { create } from "zustand";
import type { Rect } from "../../../core/geometry/rect";
import type { CropRequest } from "../../../core/services/image-services";

export interface PendingCrop extends Pick<CropRequest, "image" | "labels"> {
  /** Receives the rectangle in image pixels, or null when the user cancels. */
  resolveCrop: (cropRect: Rect | null) => void;
}

export const useCropStore = create<{ pendingCrop: PendingCrop | null }>(() => ({ pendingCrop: null }));

/** Shows the crop dialog until the user confirms, cancels or navigates with the browser. */
export async function requestCropRect({ image, labels }: CropRequest): Promise<Rect | null> {
  const controller = new AbortController();
  const cropRect = await new Promise<Rect | null>((resolveCrop) => {
    window.addEventListener("popstate", () => resolveCrop(null), { signal: controller.signal });
    useCropStore.setState({ pendingCrop: { image, labels, resolveCrop } });
  });
  controller.abort();
  useCropStore.setState({ pendingCrop: null });
  return cropRect;
}
