import sharp, { type Sharp } from "sharp";
import type { FileStore } from "../../src/core/services/file-store";
import type { PickedFile } from "../../src/core/services/image-services";
import type { RangeReader } from "../../src/features/images/domain/inspect-file";

/** Black, with a white top-left quarter. With unequal edges, every flip and turn of it can be told apart. */
export function createMarkerImage(width = 80, height = 40): Sharp {
  const shapes = `<rect width="100%" height="100%"/><rect width="50%" height="50%" fill="white"/>`;
  return sharp(Buffer.from(`<svg width="${width}" height="${height}">${shapes}</svg>`));
}

/** How a camera stores an upright picture under each EXIF orientation. sharp mirrors before it turns. */
const STORED_TRANSFORMS = {
  1: { isMirrored: false, angleDeg: 0 },
  2: { isMirrored: true, angleDeg: 0 },
  3: { isMirrored: false, angleDeg: 180 },
  4: { isMirrored: true, angleDeg: 180 },
  5: { isMirrored: true, angleDeg: 270 },
  6: { isMirrored: false, angleDeg: 270 },
  7: { isMirrored: true, angleDeg: 90 },
  8: { isMirrored: false, angleDeg: 90 },
};

export const EXIF_ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8] as const;
export const EXIF_SENTINEL = "SENTINEL-ARTIST";

type ExifOrientation = keyof typeof STORED_TRANSFORMS;

export function createOrientedJpeg(orientation: ExifOrientation): Promise<Buffer> {
  return encodeOrientedJpeg(createMarkerImage(), orientation);
}

/** Returns a JPEG that shows `image` once `orientation` is applied. */
export function encodeOrientedJpeg(image: Sharp, orientation: ExifOrientation): Promise<Buffer> {
  const { isMirrored, angleDeg } = STORED_TRANSFORMS[orientation];
  return image
    .flop(isMirrored)
    .rotate(angleDeg)
    .withMetadata({ orientation })
    .withExifMerge({ IFD0: { Artist: EXIF_SENTINEL } })
    .jpeg()
    .toBuffer();
}

/** Ignores any EXIF orientation. */
export async function describeMarkerImage(
  bytes: Uint8Array,
): Promise<{ width: number; height: number; whiteQuarters: string[] }> {
  const { data, info } = await sharp(Buffer.from(bytes))
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const quarters = {
    topLeft: [0.25, 0.25],
    topRight: [0.75, 0.25],
    bottomLeft: [0.25, 0.75],
    bottomRight: [0.75, 0.75],
  } as const;
  const whiteQuarters = Object.entries(quarters)
    .filter(([, [x, y]]) => data.readUInt8(Math.floor(y * height) * width + Math.floor(x * width)) > 127)
    .map(([name]) => name);
  return { width, height, whiteQuarters };
}

export function createRangeReader(bytes: Uint8Array): RangeReader {
  return {
    byteCount: bytes.length,
    readRange: async (offset, byteCount) => new Uint8Array(bytes.subarray(offset, offset + byteCount)),
  };
}

export function createPickedFile(fileStore: FileStore, bytes: Uint8Array, name = "IM000001"): PickedFile {
  return {
    name,
    byteCount: bytes.length,
    copyToStore: (destinationPath) => fileStore.writeFile(destinationPath, bytes),
    releaseFile: () => Promise.resolve(),
  };
}
