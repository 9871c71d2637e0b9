import { strFromU8 } from "fflate";
import * as z from "zod";
import { ArchiveError } from "./archive-error";
import { CASE_FORMAT_VERSION, caseDocumentSchema, type CaseDocument } from "./case-document";

const newerDocumentSchema = z.object({ formatVersion: z.int().gt(CASE_FORMAT_VERSION) });

function parseJson(bytes: Uint8Array): unknown {
  try {
    // `trim` also removes the byte order mark that Windows editors add.
    return JSON.parse(strFromU8(bytes).trim());
  } catch {
    // The parser's own message quotes the document, which holds patient text.
    throw new ArchiveError("invalidCase", "case.json is not JSON");
  }
}

export function parseCaseDocument(bytes: Uint8Array): CaseDocument {
  const json = parseJson(bytes);
  if (newerDocumentSchema.safeParse(json).success) throw new ArchiveError("newerFormat");
  const result = caseDocumentSchema.safeParse(json);
  if (!result.success)
    throw new ArchiveError("invalidCase", `field=${result.error.issues[0]?.path.join(".")}`);
  return result.data;
}
