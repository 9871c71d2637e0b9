import { imageDimensionsFromData } from "image-dimensions";
import type { ArchiveEntry, ArchiveReader } from "../../../core/services/archive-services";
import type { FileStore } from "../../../core/services/file-store";
import { ArchiveError, rethrowAsRefusal } from "../domain/archive-error";
import { assertSafeName } from "../domain/archive-index";
import type { ArchivedImage } from "../domain/case-document";

export interface ImageSource {
  reader: ArchiveReader;
  /** `file` is relative to `case.json`. */
  findEntry(file: string): ArchiveEntry | undefined;
}

function getEntryName(image: ArchivedImage, { findEntry }: ImageSource): string {
  assertSafeName(image.file);
  const entry = findEntry(image.file);
  if (entry === undefined) throw new ArchiveError("missingImage");
  if (entry.byteCount !== image.byteCount)
    throw new ArchiveError("changedImage", `byteCount=${entry.byteCount}`);
  return entry.name;
}

/** Writes the original of each of `images` to the store path that `getPath` returns for it. */
export async function extractImages(
  source: ImageSource,
  images: readonly ArchivedImage[],
  getPath: (image: ArchivedImage) => string,
): Promise<void> {
  const destinationPaths = new Map(images.map((image) => [getEntryName(image, source), getPath(image)]));
  if (destinationPaths.size < images.length)
    throw new ArchiveError("invalidCase", "two images name one file");
  await source.reader
    .extractEntries(destinationPaths)
    .catch((error) => rethrowAsRefusal(error, "changedImage"));
}

/** Landmarks are in pixels, so they hold only for a file of the recorded size. */
export async function assertImageSize(
  fileStore: FileStore,
  path: string,
  { widthPx, heightPx }: Pick<ArchivedImage, "widthPx" | "heightPx">,
): Promise<void> {
  const header = imageDimensionsFromData(await fileStore.readFile(path));
  if (header?.width !== widthPx || header.height !== heightPx) {
    throw new ArchiveError("changedImage", `width=${header?.width}, height=${header?.height}`);
  }
}
