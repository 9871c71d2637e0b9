import type { ArchiveEntry } from "../../../core/services/archive-services";
import { ArchiveError } from "./archive-error";
import { CASE_DOCUMENT_NAME } from "./case-document";

export const MAX_ENTRY_COUNT = 100_000;
export const MAX_UNPACKED_BYTE_COUNT = 20e9;
export const MAX_DOCUMENT_BYTE_COUNT = 50e6;

/** Marks an archive as a backup of the library. */
export const BACKUP_MANIFEST_NAME = "backup.json";

export interface DocumentLocation {
  /** Empty, or ends with "/". */
  directory: string;
  entry: ArchiveEntry;
}

/** Where the cases of an archive are. Names use "/" and include any wrapping directory. */
export interface ArchiveIndex {
  isBackup: boolean;
  caseDocuments: DocumentLocation[];
  entriesByName: ReadonlyMap<string, ArchiveEntry>;
}

/** Some Windows tools separate directories with backslashes. */
function normalizeName(name: string): string {
  return name.replaceAll("\\", "/");
}

function hasFileName(name: string, fileName: string): boolean {
  return name === fileName || name.endsWith(`/${fileName}`);
}

export function assertSafeName(name: string): void {
  const normalizedName = normalizeName(name);
  const isAbsolute = /^(\/|[a-z]:)/i.test(normalizedName);
  if (isAbsolute || normalizedName.split("/").includes("..")) throw new ArchiveError("unsafePath");
}

function assertWithinLimits(entries: readonly ArchiveEntry[]): void {
  if (entries.length > MAX_ENTRY_COUNT)
    throw new ArchiveError("tooManyEntries", `entryCount=${entries.length}`);
  const byteCount = sumByteCounts(entries);
  if (byteCount > MAX_UNPACKED_BYTE_COUNT) throw new ArchiveError("tooLarge", `byteCount=${byteCount}`);
}

export function sumByteCounts(items: readonly { byteCount: number }[]): number {
  return items.reduce((sum, { byteCount }) => sum + byteCount, 0);
}

/** Locates the cases, and refuses the archive from its list of entries alone where that suffices. */
export function indexArchive(entries: readonly ArchiveEntry[], freeByteCount: number): ArchiveIndex {
  assertWithinLimits(entries);
  entries.forEach((entry) => assertSafeName(entry.name));
  if (entries.some((entry) => entry.isEncrypted)) throw new ArchiveError("encrypted");

  const namedEntries = entries
    .map((entry) => [normalizeName(entry.name), entry] as const)
    .filter(([name]) => !name.split("/").includes("__MACOSX"));
  const caseDocuments = namedEntries
    .filter(([name]) => hasFileName(name, CASE_DOCUMENT_NAME))
    .map(([name, entry]) => ({ directory: name.slice(0, -CASE_DOCUMENT_NAME.length), entry }));

  if (caseDocuments.length === 0) throw new ArchiveError("noCase");
  if (caseDocuments.some(({ entry }) => entry.byteCount > MAX_DOCUMENT_BYTE_COUNT))
    throw new ArchiveError("documentTooLarge");
  if (sumByteCounts(entries) > freeByteCount)
    throw new ArchiveError("insufficientSpace", `freeByteCount=${freeByteCount}`);

  return {
    isBackup: namedEntries.some(([name]) => hasFileName(name, BACKUP_MANIFEST_NAME)),
    caseDocuments,
    entriesByName: new Map(namedEntries),
  };
}
