import { parseDicom, readFixedString, type DataSet } from "dicom-parser";
import { Inflate } from "fflate";
import { assertFileSize, ImportError } from "../import-error";
import { TAGS } from "./dicom-tags";
import { EXPLICIT_LITTLE_ENDIAN_UID, IMPLICIT_LITTLE_ENDIAN_UID } from "./transfer-syntaxes";

/** Deflate expands about a thousandfold at most, so one chunk yields at most 17 MB. */
const INFLATE_CHUNK_BYTE_COUNT = 16 * 1024;
const META_GROUP_END = "x0002ffff";

/** The file size limit also applies to the inflated content. */
function inflateDataSet(bytes: Uint8Array, startOffset: number): Uint8Array {
  const chunks: { offset: number; chunk: Uint8Array }[] = [];
  let byteCount = 0;
  const inflater = new Inflate((chunk) => {
    chunks.push({ offset: byteCount, chunk });
    byteCount += chunk.length;
    assertFileSize(byteCount);
  });
  for (let offset = startOffset; offset < bytes.length; offset += INFLATE_CHUNK_BYTE_COUNT) {
    inflater.push(bytes.subarray(offset, offset + INFLATE_CHUNK_BYTE_COUNT));
  }
  const inflatedBytes = new Uint8Array(byteCount);
  for (const { offset, chunk } of chunks) inflatedBytes.set(chunk, offset);
  return inflatedBytes;
}

/** For a file without a meta header: explicit syntax has two letters after the first tag. */
function guessTransferSyntaxUid(bytes: Uint8Array): string {
  const isExplicit = /^[A-Z]{2}$/.test(String.fromCharCode(...bytes.subarray(4, 6)));
  return isExplicit ? EXPLICIT_LITTLE_ENDIAN_UID : IMPLICIT_LITTLE_ENDIAN_UID;
}

/** Parses `bytes`, up to the element `untilTag` if given. Returns null when an element is incomplete. */
export function parseDataSet(bytes: Uint8Array, untilTag?: string): DataSet | null {
  try {
    const dataSet = parseDicom(bytes, {
      untilTag,
      inflater: inflateDataSet,
      TransferSyntaxUID: guessTransferSyntaxUid(bytes),
    });
    // In implicit syntax the parser accepts an element that extends beyond the end.
    const hasIncompleteElement = Object.values(dataSet.elements).some(
      ({ tag, dataOffset, length }) =>
        tag > META_GROUP_END && tag !== untilTag && dataOffset + length > dataSet.byteArray.length,
    );
    return hasIncompleteElement ? null : dataSet;
  } catch (error) {
    if (error instanceof ImportError) throw error;
    // The parser's own errors carry the data set with its patient text, so they go no further.
    return null;
  }
}

/** Reads from `bytes`, because the data set of a deflated file no longer holds the meta header. */
export function readTransferSyntaxUid(bytes: Uint8Array, dataSet: DataSet): string {
  const element = dataSet.elements[TAGS.transferSyntaxUid];
  if (element?.dataOffset === undefined) return guessTransferSyntaxUid(bytes);
  return readFixedString(bytes, element.dataOffset, element.length).trim();
}
