import { ArchiveError } from "./archive-error";
import type { CaseDocument } from "./case-document";

function assertUniqueIds(ids: readonly string[]): void {
  if (new Set(ids).size < ids.length) throw new ArchiveError("invalidCase", "duplicate id");
}

/** Returns the id of every record and measurement group in `caseDocument`. */
export function listRecordIds(caseDocument: CaseDocument): string[] {
  const { images, measurements, annotations, plans, followUps } = caseDocument;
  const recordIds = [
    caseDocument.case,
    ...images,
    ...measurements,
    ...annotations,
    ...plans,
    ...followUps,
  ].map((record) => record.id);
  assertUniqueIds(recordIds);
  followUps.forEach((followUp) => assertUniqueIds(followUp.imageIds));
  return [...new Set([...recordIds, ...measurements.flatMap((measurement) => measurement.groupId ?? [])])];
}

/** Returns a copy of `caseDocument` with each key of `newIds` replaced, in ids and in references alike. */
export function replaceRecordIds(
  caseDocument: CaseDocument,
  newIds: ReadonlyMap<string, string>,
): CaseDocument {
  return JSON.parse(JSON.stringify(caseDocument, (_key, value) => newIds.get(value) ?? value));
}
