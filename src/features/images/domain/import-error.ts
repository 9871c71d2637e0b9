export const MAX_FILE_MEGABYTES = 150;
export const MAX_PHOTOGRAPH_MEGAPIXELS = 250;
export const MAX_DICOM_MEGAPIXELS = 60;

export type RefusalReason =
  | "empty"
  | "truncated"
  | "undecodable"
  | "pdf"
  | "zip"
  | "unknownFormat"
  | "heicUnsupported"
  | "fileTooLarge"
  | "photographTooLarge"
  | "dicomTooLarge"
  | "dicomWithoutImage"
  | "dicomEncodingUnsupported";

/** A file cannot be imported. `detail` is a technical value for the message, never patient text. */
export class ImportError extends Error {
  constructor(
    readonly reason: RefusalReason,
    readonly detail = "",
  ) {
    super(`Import refused: reason=${reason}, detail=${detail}`);
    this.name = "ImportError";
  }
}

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_MEGABYTES * 1e6) throw new ImportError("fileTooLarge");
}
