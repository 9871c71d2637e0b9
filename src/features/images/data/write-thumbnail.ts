import type { ImageEditor } from "../../../core/services/image-services";
import { THUMBNAIL_EDGE_PX, type CaseImage } from "../domain/case-image";

const THUMBNAIL_QUALITY = 80;

export async function writeThumbnail(
  imageEditor: ImageEditor,
  { filePath, thumbPath }: Pick<CaseImage, "filePath" | "thumbPath">,
): Promise<void> {
  await imageEditor.resizeImage({
    sourcePath: filePath,
    destinationPath: thumbPath,
    size: { width: THUMBNAIL_EDGE_PX, height: THUMBNAIL_EDGE_PX },
    mode: "contain",
    quality: THUMBNAIL_QUALITY,
  });
}
