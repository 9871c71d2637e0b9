export type Encoding = "littleEndian" | "bigEndian" | "rle" | "jpeg" | "jpegLossless" | "jpegLs" | "jpeg2000";

export const IMPLICIT_LITTLE_ENDIAN_UID = "1.2.840.10008.1.2";
export const EXPLICIT_LITTLE_ENDIAN_UID = "1.2.840.10008.1.2.1";

/** The encoding of the pixel data, by transfer syntax UID. */
export const ENCODINGS = new Map<string, Encoding>([
  [IMPLICIT_LITTLE_ENDIAN_UID, "littleEndian"],
  [EXPLICIT_LITTLE_ENDIAN_UID, "littleEndian"],
  // Deflate covers the whole data set, which is inflated during parsing.
  ["1.2.840.10008.1.2.1.99", "littleEndian"],
  ["1.2.840.10008.1.2.2", "bigEndian"],
  ["1.2.840.10008.1.2.5", "rle"],
  ["1.2.840.10008.1.2.4.50", "jpeg"],
  ["1.2.840.10008.1.2.4.51", "jpeg"],
  ["1.2.840.10008.1.2.4.57", "jpegLossless"],
  ["1.2.840.10008.1.2.4.70", "jpegLossless"],
  ["1.2.840.10008.1.2.4.80", "jpegLs"],
  ["1.2.840.10008.1.2.4.81", "jpegLs"],
  ["1.2.840.10008.1.2.4.90", "jpeg2000"],
  ["1.2.840.10008.1.2.4.91", "jpeg2000"],
]);

export function isCompressed(encoding: Encoding): boolean {
  return encoding !== "littleEndian" && encoding !== "bigEndian";
}
