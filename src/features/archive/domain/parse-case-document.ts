import { strFromU8 } from "fflate";
import * as z from "zod";
import { ArchiveError } from "./archive-error";
import { CASE_FORMAT_VERSION, caseDocumentSchema, type CaseDocument } from "./case-document";

const newerDocumentSchema = z.object({ formatVersion: z.int().gt(CASE_FORMAT_VERSION) });

const GEOMETRY_KEYS = new Set(["x", "y", "width", "height"]);
/** Products of larger coordinates can overflow, and a shape with a non-finite coordinate cannot be drawn. */
const MAX_COORDINATE = 1e15;

/** Replaces an oversized coordinate with null, which the schema refuses. */
function reviveMember(key: string, value: unknown): unknown {
  const isOversized = typeof value === "number" && Math.abs(value) > MAX_COORDINATE;
  return isOversized && GEOMETRY_KEYS.has(key) ? null : value;
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    // `trim` also removes the byte order mark that Windows editors add.
    return JSON.parse(strFromU8(bytes).trim(), reviveMember);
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
