export type ArchiveRefusal =
  | "notAnArchive"
  | "noCase"
  | "encrypted"
  | "newerFormat"
  | "invalidCase"
  | "missingImage"
  | "changedImage"
  | "unsafePath"
  | "tooManyEntries"
  | "tooLarge"
  | "documentTooLarge"
  | "insufficientSpace";

/** An archive, or one case in it, cannot be imported. `detail` never holds patient text. */
export class ArchiveError extends Error {
  constructor(
    readonly reason: ArchiveRefusal,
    detail = "",
  ) {
    super(`Archive refused: reason=${reason} ${detail}`.trim());
    this.name = "ArchiveError";
  }
}
