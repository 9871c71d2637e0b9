import type { History } from "../../canvas/domain/history";
import type { EditedImage } from "./edited-image";
import type { ImageDetails } from "./image-details";

/** Edits re-encode the image, so working copies use the highest JPEG quality. */
export const WORKING_QUALITY = 100;

/** An image under review on the import screen. */
export interface PendingImage extends Omit<ImageDetails, "stage"> {
  key: string;
  history: History<EditedImage>;
  /** The number of frames in the source file, of which only the first is imported. */
  frameCount: number;
}
