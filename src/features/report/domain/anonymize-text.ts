import type { Case } from "../../cases/domain/case";
import {
  AGE_IN_WORDS_PATTERN,
  ANY_AGE,
  ANY_AGE_OVER_MAX_DURATION,
  buildAgeAfterPlaceholderPattern,
  buildAgeBesideWordPattern,
  buildAgeWithSexPattern,
  buildBareAgePattern,
  buildExplicitAgePattern,
  buildNonDurationYearsPattern,
  buildYearsPattern,
  INTERVAL_PATTERN,
  MAX_DURATION,
} from "./patterns/age-patterns";
import {
  ANY_TITLED_NAME_PATTERN,
  buildFullNamePattern,
  buildInitialsPattern,
  buildTitledNamePattern,
  excludeClinicalAbbreviations,
} from "./patterns/name-patterns";
import { LABELED_IDENTIFIER_PATTERNS, POSSIBLE_IDENTIFIER_PATTERNS } from "./patterns/record-patterns";
import { splitText, type TextSegment } from "./split-text";

export const PLACEHOLDER = "[…]";

export type PatientIdentifiers = Pick<Case, "initials" | "age">;
export type TextSplitter = (text: string) => TextSegment[];

/** In a label, lower-case initials and a bare number match too. An interval can be a bare duration. */
export type TextKind = "label" | "prose" | "interval";

const compileCaseSensitive = (source: string): RegExp => new RegExp(source, "gu");
const compileCaseInsensitive = (source: string): RegExp => new RegExp(source, "giu");

function listLetters(initials: string | null): string[] {
  return initials?.normalize("NFC").match(compileCaseSensitive(String.raw`[\p{L}\p{N}]\p{M}*`)) ?? [];
}

function listNamePatterns(initials: string | null, textKind: TextKind): RegExp[] {
  const letters = listLetters(initials);
  if (letters.length === 0) return [];
  const capitals = letters.map((letter) => letter.toUpperCase());
  // "JvdB" is no ordinary word, whereas "No" and "no" are.
  const hasInnerCapital = letters.slice(1).some((letter) => letter !== letter.toLowerCase());
  const patterns = (hasInnerCapital ? [capitals, letters] : [capitals])
    .map((spelling) => excludeClinicalAbbreviations(buildInitialsPattern(spelling, true)))
    .concat(buildTitledNamePattern(capitals))
    .map(compileCaseSensitive);
  if (textKind === "label") {
    patterns.push(compileCaseInsensitive(buildInitialsPattern(letters, false)));
  }
  return patterns;
}

function listAgePatterns(age: number | null, textKind: TextKind): RegExp[] {
  if (age === null) return [];
  const digits = String(age);
  const isLabel = textKind === "label";
  const mayBeDuration = age <= MAX_DURATION && !isLabel;
  return [
    compileCaseInsensitive(buildExplicitAgePattern(digits)),
    compileCaseInsensitive(mayBeDuration ? buildNonDurationYearsPattern(digits) : buildYearsPattern(digits)),
    compileCaseInsensitive(buildAgeBesideWordPattern(digits)),
    (isLabel ? compileCaseInsensitive : compileCaseSensitive)(buildAgeWithSexPattern(digits)),
  ];
}

function replaceMatches(text: string, patterns: readonly RegExp[]): string {
  return splitText(text.normalize("NFC"), patterns)
    .map((segment) => (segment.isMatch ? PLACEHOLDER : segment.text))
    .join("");
}

/** Returns a function that replaces the initials, the age and labeled identifiers with `PLACEHOLDER`. */
export function createTextAnonymizer(
  { initials, age }: PatientIdentifiers,
  textKind: TextKind,
): (text: string) => string {
  const patterns = [
    ...listNamePatterns(initials, textKind),
    ...listAgePatterns(age, textKind),
    ...LABELED_IDENTIFIER_PATTERNS.map(compileCaseInsensitive),
  ];
  if (age === null) return (text) => replaceMatches(text, patterns);

  const buildRemainingAgePattern =
    textKind === "label" ? buildBareAgePattern : buildAgeAfterPlaceholderPattern;
  const remainingAgePattern = compileCaseInsensitive(buildRemainingAgePattern(String(age)));
  const isDuration = (text: string): boolean =>
    textKind === "interval" && age <= MAX_DURATION && compileCaseInsensitive(INTERVAL_PATTERN).test(text);
  return (text) =>
    isDuration(text) ? text : replaceMatches(text, patterns).replace(remainingAgePattern, PLACEHOLDER);
}

/** Returns a function that splits anonymized text around what may still identify the patient. */
export function createNearMatchSplitter({ initials, age }: PatientIdentifiers): TextSplitter {
  const capitals = listLetters(initials).map((letter) => letter.toUpperCase());
  const patterns = [
    compileCaseInsensitive(buildExplicitAgePattern(ANY_AGE)),
    compileCaseInsensitive(buildAgeBesideWordPattern(ANY_AGE)),
    compileCaseInsensitive(buildYearsPattern(ANY_AGE_OVER_MAX_DURATION)),
    compileCaseSensitive(buildAgeWithSexPattern(ANY_AGE_OVER_MAX_DURATION)),
    compileCaseInsensitive(AGE_IN_WORDS_PATTERN),
    compileCaseSensitive(ANY_TITLED_NAME_PATTERN),
    ...POSSIBLE_IDENTIFIER_PATTERNS.map(compileCaseSensitive),
  ];
  if (age !== null) patterns.push(compileCaseInsensitive(buildBareAgePattern(String(age))));
  if (capitals.length > 0) patterns.push(compileCaseInsensitive(buildInitialsPattern(capitals, false)));
  if (capitals.length > 1) {
    const reversedInitialsPattern = buildInitialsPattern([...capitals].reverse(), false);
    patterns.push(...[buildFullNamePattern(capitals), reversedInitialsPattern].map(compileCaseSensitive));
  }
  return (text) => splitText(text, patterns);
}
