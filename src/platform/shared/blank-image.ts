/** An image is reduced to a square of this many pixels before the blank test. */
export const SAMPLE_EDGE_PX = 64;

const JPEG_TOLERANCE = 2;

/** Returns true when all color channels of `rgbaPixels` are black, or all are white. */
export function isBlankImage(rgbaPixels: Uint8Array | Uint8ClampedArray): boolean {
  // Decoders turn transparent pixels into black or white, so alpha needs no test.
  const channels = rgbaPixels.filter((_value, index) => index % 4 !== 3);
  return (
    channels.every((value) => value <= JPEG_TOLERANCE) ||
    channels.every((value) => value >= 255 - JPEG_TOLERANCE)
  );
}
