export interface ArchiveEntry {
  /** As the archive stores it. Untrusted: it may be absolute, or contain ".." or backslashes. */
  name: string;
  /** The unpacked size. */
  byteCount: number;
  isEncrypted: boolean;
}

export interface ArchiveReader {
  /** Files only. */
  entries: readonly ArchiveEntry[];
  /** Writes each named entry to the store path that `destinationPaths` maps it to. */
  extractEntries(destinationPaths: ReadonlyMap<string, string>): Promise<void>;
}

/** Reads and writes ZIP files one entry at a time, so that memory does not grow with the archive. */
export interface Archiver {
  /** Puts the content of `sourceDirectory` at the root of a new ZIP. A failure leaves no file. */
  createArchive(sourceDirectory: string, archivePath: string, signal?: AbortSignal): Promise<void>;
  /** Reads the list of entries. Rejects when the file is not a ZIP. */
  openArchive(archivePath: string): Promise<ArchiveReader>;
}

export interface ArchiveServices {
  archiver: Archiver;
}
