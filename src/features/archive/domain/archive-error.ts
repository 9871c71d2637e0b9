import { StorageFullError } from "../../../core/errors";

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

/** ZIP and image libraries report damaged content with errors of their own. Full storage is not damage. */
export function rethrowAsRefusal(error: unknown, reason: ArchiveRefusal): never {
  throw error instanceof StorageFullError ? error : new ArchiveError(reason);
}
