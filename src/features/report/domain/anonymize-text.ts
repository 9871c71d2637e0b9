import type { Case } from "../../cases/domain/case";
import {
  ANY_AGE,
  buildAgeAfterInitialsPattern,
  buildAgeBesideWordPattern,
  buildAgeInYearsPattern,
  buildAgeWithSexPattern,
  buildBareAgePattern,
  buildInitialsPattern,
} from "./identifier-patterns";

export const PLACEHOLDER = "[…]";

export type PatientIdentifiers = Pick<Case, "initials" | "age">;

interface TextSegment {
  text: string;
  isNearMatch: boolean;
}

export type TextSplitter = (text: string) => TextSegment[];

function listInitialsPatterns(initials: string | null, ignoresCase: boolean): RegExp[] {
  const letters = initials?.normalize("NFC").match(new RegExp(String.raw`[\p{L}\p{N}]\p{M}*`, "gu"));
  if (!letters) return [];
  if (ignoresCase) return [new RegExp(buildInitialsPattern(letters, false), "giu")];

  const spellings = [letters.map((letter) => letter.toUpperCase())];
  // "JvdB" is no ordinary word, whereas "No" and "no" are.
  if (letters.slice(1).some((letter) => letter !== letter.toLowerCase())) spellings.push(letters);
  return spellings.map((spelling) => new RegExp(buildInitialsPattern(spelling, true), "gu"));
}

function listAgePatterns(age: string, ignoresCase: boolean): RegExp[] {
  return [
    new RegExp(buildAgeInYearsPattern(age), "giu"),
    new RegExp(buildAgeWithSexPattern(age), ignoresCase ? "giu" : "gu"),
    new RegExp(buildAgeBesideWordPattern(age), "giu"),
  ];
}

/**
 * Returns a function that replaces the initials and the age with `PLACEHOLDER`.
 * A label is not prose, so there lower-case initials and a bare number match too.
 */
export function createTextAnonymizer(
  { initials, age }: PatientIdentifiers,
  textKind: "label" | "prose",
): (text: string) => string {
  const isLabel = textKind === "label";
  const initialsPatterns = [
    ...listInitialsPatterns(initials, false),
    ...(isLabel ? listInitialsPatterns(initials, true) : []),
  ];
  const buildRemainingAgePattern = isLabel ? buildBareAgePattern : buildAgeAfterInitialsPattern;
  // The age goes first: initials such as "F" or "YO" would otherwise take the suffix that identifies it.
  const patterns =
    age === null
      ? initialsPatterns
      : [
          ...listAgePatterns(String(age), isLabel),
          ...initialsPatterns,
          new RegExp(buildRemainingAgePattern(String(age)), "giu"),
        ];
  return (text) =>
    patterns.reduce((result, pattern) => result.replace(pattern, PLACEHOLDER), text.normalize("NFC"));
}

/**
 * Returns a function that splits anonymized text around what may still identify the patient:
 * the initials in another letter case, the age as a bare number, and any other age.
 */
export function createNearMatchSplitter({ initials, age }: PatientIdentifiers): TextSplitter {
  const patterns = [
    ...listInitialsPatterns(initials, true),
    ...listAgePatterns(ANY_AGE, false),
    ...(age === null ? [] : [new RegExp(buildBareAgePattern(String(age)), "giu")]),
  ];
  return (text) => {
    const matches = patterns
      .flatMap((pattern) => [...text.matchAll(pattern)])
      .sort((first, second) => first.index - second.index);
    const segments: TextSegment[] = [];
    let offset = 0;
    for (const match of matches) {
      if (match.index < offset) continue;
      segments.push(
        { text: text.slice(offset, match.index), isNearMatch: false },
        { text: match[0], isNearMatch: true },
      );
      offset = match.index + match[0].length;
    }
    return [...segments, { text: text.slice(offset), isNearMatch: false }].filter(
      (segment) => segment.text !== "",
    );
  };
}
