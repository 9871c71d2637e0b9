import { imageDimensionsFromData } from "image-dimensions";
import { assertFileSize, ImportError, MAX_PHOTOGRAPH_MEGAPIXELS } from "./import-error";

type PhotographFormat = "jpeg" | "png" | "webp" | "heic";
export type FileFormat = PhotographFormat | "dicom";

/** Reading a whole file is slow on a phone, so checks read ranges where they can. */
export interface RangeReader {
  byteCount: number;
  readRange(offset: number, byteCount: number): Promise<Uint8Array>;
}

/** Holds the header of nearly every file. */
export const HEADER_BYTE_COUNT = 256 * 1024;

const DICOM_PREAMBLE_BYTE_COUNT = 128;
const JPEG_START_OF_SCAN = "\xff\xda";
const JPEG_TRAILER = "\xff\xd9";
const PNG_TRAILER = "IEND\xae\x42\x60\x82";

function hasSignature(bytes: Uint8Array, signature: string, offset = 0): boolean {
  return [...signature].every((character, index) => bytes[offset + index] === character.charCodeAt(0));
}

function containsSignature(bytes: Uint8Array, signature: string, startOffset: number): boolean {
  const firstByte = signature.charCodeAt(0);
  let offset = bytes.indexOf(firstByte, startOffset);
  while (offset >= 0 && !hasSignature(bytes, signature, offset))
    offset = bytes.indexOf(firstByte, offset + 1);
  return offset >= 0;
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function detectFormat(header: Uint8Array): FileFormat {
  // A DICOM preamble may hold the header of another format, so this check comes first.
  if (hasSignature(header, "DICM", DICOM_PREAMBLE_BYTE_COUNT)) return "dicom";
  if (hasSignature(header, "\xff\xd8\xff")) return "jpeg";
  if (hasSignature(header, "\x89PNG")) return "png";
  if (hasSignature(header, "WEBP", 8)) return "webp";
  if (hasSignature(header, "ftyphe", 4) || hasSignature(header, "ftypmif1", 4)) return "heic";
  // Old archives omit the preamble and start with an element of group 0008.
  if (hasSignature(header, "\x08\x00") && header[3] === 0) return "dicom";
  if (hasSignature(header, "%PDF")) throw new ImportError("pdf");
  throw new ImportError(hasSignature(header, "PK\x03\x04") ? "zip" : "unknownFormat");
}

/** Skips the metadata segments, where an embedded thumbnail has a trailer of its own. */
function findJpegScanOffset(bytes: Uint8Array): number {
  const view = createDataView(bytes);
  let offset = 2;
  while (offset + 4 <= bytes.length && !hasSignature(bytes, JPEG_START_OF_SCAN, offset)) {
    const isFillByte = bytes[offset + 1] === 0xff;
    offset += isFillByte ? 1 : 2 + view.getUint16(offset + 2);
  }
  return offset;
}

async function hasTrailer(
  file: RangeReader,
  trailer: string,
  findDataOffset: (bytes: Uint8Array) => number = () => 0,
): Promise<boolean> {
  if (hasSignature(await file.readRange(file.byteCount - trailer.length, trailer.length), trailer))
    return true;
  // Phones append video and depth data after the trailer.
  const bytes = await file.readRange(0, file.byteCount);
  return containsSignature(bytes, trailer, findDataOffset(bytes));
}

async function hasCompleteBoxes(file: RangeReader): Promise<boolean> {
  let offset = 0;
  while (offset + 16 <= file.byteCount) {
    const view = createDataView(await file.readRange(offset, 16));
    // Size 1 announces a 64-bit size, and size 0 extends the box to the end of the file.
    const boxSize = view.getUint32(0) === 1 ? view.getUint32(12) : view.getUint32(0);
    if (boxSize === 0) return true;
    offset += boxSize;
  }
  return offset <= file.byteCount;
}

/** Platform decoders fill the missing part of a truncated image and report success. */
async function isComplete(file: RangeReader, format: PhotographFormat, header: Uint8Array): Promise<boolean> {
  switch (format) {
    case "jpeg":
      return hasTrailer(file, JPEG_TRAILER, findJpegScanOffset);
    case "png":
      return hasTrailer(file, PNG_TRAILER);
    case "webp":
      return createDataView(header).getUint32(4, true) + 8 <= file.byteCount;
    case "heic":
      return hasCompleteBoxes(file);
  }
}

/** Returns the format of the content, or throws `ImportError`. Decodes no pixels. */
export async function inspectFile(file: RangeReader): Promise<FileFormat> {
  if (file.byteCount === 0) throw new ImportError("empty");
  assertFileSize(file.byteCount);
  const header = await file.readRange(0, HEADER_BYTE_COUNT);
  const format = detectFormat(header);
  if (format === "dicom") return format;

  const size =
    imageDimensionsFromData(header) ?? imageDimensionsFromData(await file.readRange(0, file.byteCount));
  if (size === undefined) throw new ImportError("truncated");
  if (size.width * size.height > MAX_PHOTOGRAPH_MEGAPIXELS * 1e6) throw new ImportError("photographTooLarge");
  if (!(await isComplete(file, format, header))) throw new ImportError("truncated");
  return format;
}
