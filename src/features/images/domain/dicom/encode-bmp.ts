import type { Size } from "../../../../core/geometry/rect";
import type { Samples } from "./decode-frame";
import type { PixelFormat } from "./pixel-format";

const FILE_HEADER_BYTE_COUNT = 14;
const INFO_HEADER_BYTE_COUNT = 40;
const PALETTE_OFFSET = FILE_HEADER_BYTE_COUNT + INFO_HEADER_BYTE_COUNT;

/** Returns an uncompressed BMP whose rows `writeRow` fills. One byte per pixel gets a gray palette. */
function encodeBmp(
  { width, height }: Size,
  bytesPerPixel: 1 | 3,
  writeRow: (row: Uint8ClampedArray, sampleOffset: number) => void,
): Uint8Array {
  const paletteLength = bytesPerPixel === 1 ? 256 : 0;
  const pixelOffset = PALETTE_OFFSET + 4 * paletteLength;
  const rowByteCount = width * bytesPerPixel;
  const rowStride = 4 * Math.ceil(rowByteCount / 4);
  const bytes = new Uint8Array(pixelOffset + rowStride * height);

  const view = new DataView(bytes.buffer);
  view.setUint16(0, 0x424d); // "BM"
  view.setUint32(2, bytes.length, true);
  view.setUint32(10, pixelOffset, true);
  view.setUint32(14, INFO_HEADER_BYTE_COUNT, true);
  view.setInt32(18, width, true);
  view.setInt32(22, height, true);
  view.setUint16(26, 1, true); // Plane count
  view.setUint16(28, 8 * bytesPerPixel, true);
  view.setUint32(34, rowStride * height, true);
  view.setUint32(46, paletteLength, true);
  for (let level = 0; level < paletteLength; level++)
    bytes.set([level, level, level], PALETTE_OFFSET + 4 * level);

  for (let y = 0; y < height; y++) {
    // BMP stores the bottom row first.
    const rowOffset = pixelOffset + (height - 1 - y) * rowStride;
    writeRow(new Uint8ClampedArray(bytes.buffer, rowOffset, rowByteCount), y * rowByteCount);
  }
  return bytes;
}

export function encodeGrayBmp(size: Size, samples: Samples, grayTable: Uint8ClampedArray): Uint8Array {
  const { width } = size;
  return encodeBmp(size, 1, (row, sampleOffset) => {
    for (let x = 0; x < width; x++) row[x] = grayTable[samples[sampleOffset + x] ?? 0] ?? 0;
  });
}

export function encodeColorBmp(format: PixelFormat, samples: Samples): Uint8Array {
  const isRgb = format.colorSpace === "rgb";
  return encodeBmp(format, 3, (row, sampleOffset) => {
    for (let index = 0; index < row.length; index += 3) {
      const first = samples[sampleOffset + index] ?? 0;
      const second = samples[sampleOffset + index + 1] ?? 0;
      const third = samples[sampleOffset + index + 2] ?? 0;
      // BMP orders the channels blue, green, red. The coefficients are those of full-range BT.601.
      row[index] = isRgb ? third : first + 1.772 * (second - 128);
      row[index + 1] = isRgb ? second : first - 0.344136 * (second - 128) - 0.714136 * (third - 128);
      row[index + 2] = isRgb ? first : first + 1.402 * (third - 128);
    }
  });
}
