/** Regular expression sources, for the `u` flag, that match a patient's initials and age. */

// Only cased letters continue a word, because scripts without case often have no spaces either.
const WORD_START = String.raw`(?<![\p{Lu}\p{Ll}\p{M}])`;
const WORD_END = String.raw`(?![\p{Lu}\p{Ll}\p{M}])`;
const GAP = String.raw`[ \u00a0\u202f\u2010-\u2013\-]{0,3}`;
const PUNCTUATION = String.raw`[ \u00a0,;:=(/_·\u2013\-]{0,3}`;

const YEAR_WORDS = [
  String.raw`(?:years?|yrs?\.?|y)${GAP}(?:old|of age)`,
  String.raw`y\. ?o\.?(?: ?[fm])?|y/?o ?[fm]|y/?o|years?|yrs?|y[fm]?`,
  "ans?",
  String.raw`j(?:ä|ae)hrig\p{L}*|jahre? alt\p{L}*|jahren?|jahr|j\.|lj`,
  "a[ñn]os?(?: de edad)?",
].join("|");
const AGE_WORDS = "aged?|age of|[âa]ge|[âa]g[ée]e? de|alter|alter von|edad|edad de";
const SEX_WORDS =
  "female|male|woman|man|lady|girl|boy|femme|homme|weiblich|männlich|frau|mann|mujer|hombre|varón|♀|♂";
const UNIT_WORDS = String.raw`mm|cm|px|kg|mg|ml|min|deg|degr\p{L}+|grad|grados?|days?|weeks?|months?|jours?|semaines?|mois|tag\p{L}{0,2}|wochen?|monat\p{L}{0,2}|días?|semanas?|mes|meses`;
const NO_UNIT = String.raw`(?!${GAP}(?:[°º%]|(?:${UNIT_WORDS})${WORD_END}))`;

/** Stands for every age in the functions below. */
export const ANY_AGE = String.raw`\d{1,3}`;

/** Matches `age` unless it is part of a longer number, a decimal, a date or a range. */
function buildNumberPattern(age: string): string {
  return String.raw`(?<!\d|\d[.,:/\u2013\-])${age}(?![.,:/\u2013\-]?\d)`;
}

/** Matches "JD", "J D", "J-D", "J.D." and "J. D.", also before a possessive "s". */
export function buildInitialsPattern(letters: readonly string[], allowsPossessive: boolean): string {
  // One letter before a digit is a vertebra or a classification: L4, C3.
  if (letters.length === 1) return String.raw`${WORD_START}${letters[0]}${WORD_END}(?!\d)`;
  const dotted = String.raw`${letters.join(String.raw`(?:\.${GAP}|-)`)}\.`;
  const plain = letters.join(String.raw`\.?[ \u00a0_\-]?`);
  return `${WORD_START}(?:${dotted}|${plain}(?=${allowsPossessive ? "s?" : ""}${WORD_END}))`;
}

/** Matches "54-year-old", "54 y/o", "54 ans", "54-jährige" and "54 años". Needs the `i` flag. */
export function buildAgeInYearsPattern(age: string): string {
  return `${buildNumberPattern(age)}${GAP}(?:${YEAR_WORDS})${WORD_END}`;
}

/** Matches the number in "aged 54", "Alter: 54", "female, 54" and "54 male". Needs the `i` flag. */
export function buildAgeBesideWordPattern(age: string): string {
  const number = buildNumberPattern(age);
  const afterWord = `(?<=${WORD_START}(?:${AGE_WORDS}|${SEX_WORDS})${PUNCTUATION})${number}${NO_UNIT}`;
  return `${afterWord}|${number}(?=${PUNCTUATION}(?:${SEX_WORDS})${WORD_END})`;
}

/** Matches "54F", "54/M" and "F54", with the letters for sex of all four languages. */
export function buildAgeWithSexPattern(age: string): string {
  const number = buildNumberPattern(age);
  const separator = "(?:, |[ ,/_-])?";
  return `${number}${separator}[FMHWVf]${WORD_END}|${WORD_START}[FMHWV]${separator}${number}${NO_UNIT}`;
}

/** Matches `age` wherever no unit follows it. Needs the `i` flag. */
export function buildBareAgePattern(age: string): string {
  return `${WORD_START}${buildNumberPattern(age)}${NO_UNIT}`;
}

/** Matches the number in "[…], 54" and "[…] (54)", where initials were removed. Needs the `i` flag. */
export function buildAgeAfterInitialsPattern(age: string): string {
  return String.raw`(?<=\[…\]${PUNCTUATION})${buildBareAgePattern(age)}`;
}
