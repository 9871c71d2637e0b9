import { GAP, SEPARATOR, WORD_END, WORD_START } from "./boundaries";

/** Up to this number, "2 years" or "M6" is more often a duration than an age. */
export const MAX_DURATION = 12;
/** These two can be passed as `age` to the functions below. */
export const ANY_AGE = String.raw`\d{1,3}`;
export const ANY_AGE_OVER_MAX_DURATION = String.raw`(?:1[3-9]|[2-9]\d|1[01]\d)`;

const AGE_SUFFIXES = [
  String.raw`(?:years?|yrs?\.?|y/?)${GAP}(?:old|of age)`,
  String.raw`y\. ?o\.?(?: ?[fm])?|y/?o ?[fm]|y/?o|yoa|(?:yrs?|y)[fm]`,
  String.raw`j(?:ä|ae)hr(?:ig\p{L}*|\.)|jahre? alt\p{L}*|\.? ?(?:lebensjahr\p{L}*|lj)`,
  "a[ñn]os? de edad",
].join("|");
// "an" is also a German preposition, and "Y-" starts the name of a plate.
const YEAR_UNITS = String.raw`years?|yrs?|ans|(?<=(?<!\d)1${GAP})an|jahren?|jahr|j\.|a[ñn]os?|[yj](?!-\p{L})`;
const MONTH_UNITS = String.raw`months?|mois|monat\p{L}{0,2}|meses|mes`;
const OTHER_UNITS = String.raw`mm|cm|px|kg|mg|ml|min|deg|degr\p{L}+|grad|grados?|days?|weeks?|jours?|semaines?|tag\p{L}{0,2}|wochen?|días?|semanas?`;

const AGE_WORDS = String.raw`aged?|age of|age at \p{L}{1,15}|s?he is|s?he['’]s|[âa]ge|[âa]g[ée]e? de|alter|alter von|edad|edad de`;
const SEX_WORDS =
  "female|male|woman|man|lady|gentleman|girl|boy|femme|homme|fille|garçon|weiblich|männlich|frau|mann|mädchen|junge|mujer|hombre|varón|niñ[ao]|♀|♂";
const PATIENT_WORDS = String.raw`patient|patiente|patientin|pat\.|paciente`;

const DURATION_PREFIXES =
  "for|after|within|last|past|follow-up|depuis|après|pendant|il y a|recul|recul de|nach|seit|vor|hace|tras|durante";
const DURATION_SUFFIXES = String.raw`post\p{L}*|after|ago|later|follow-up|history|de recul|après|d['’]évolution|nach|später|después|tras|de evolución|de seguimiento`;

/** Rejects a measurement ("54 mm", "54°") and a fracture code ("41-C3"). */
const NO_UNIT = String.raw`(?!${GAP}(?:[°º%]|[abc]\d|(?:${OTHER_UNITS}|${MONTH_UNITS})${WORD_END}))`;
const NUMBER_START = String.raw`(?<!\d|\d[.,:/\u2013\-])`;
/** Precedes a costly lookbehind, which would otherwise run at every offset of a text. */
const BEFORE_DIGIT = String.raw`(?=\d)`;
const YEAR_FRACTION = String.raw`(?:[.,]\d| ?½)?`;
const FURTHER_MONTHS = String.raw`(?: ?\d{1,2} ?(?:${MONTH_UNITS}|mo?)${WORD_END})?`;

/** Matches a whole text such as "2 years", "6W" or "M12". Needs the `i` flag. */
export const INTERVAL_PATTERN = String.raw`^(?:\d+${GAP}(?:${YEAR_UNITS}|[mw])|[mw]${GAP}\d+)$`;

/** Matches "fifty-four-year-old", "zwölfjähriger" and "cinquante ans". Needs the `i` flag. */
export const AGE_IN_WORDS_PATTERN = [
  String.raw`(?:\p{L}{3,7}-)?\p{L}{3,9}[ \-]years?[ \-]old`,
  String.raw`(?!lang|mehr)\p{L}{3,20}jährig\p{L}*`,
  String.raw`(?:vingt|trente|quarante|cinquante|soixante)[\p{L} \-]{0,12} ans`,
  String.raw`(?:veint|treinta|\p{L}{3,5}enta)[\p{L} ]{0,10} años`,
]
  .map((pattern) => `${WORD_START}${pattern}${WORD_END}`)
  .join("|");

/** Matches `age` unless it is part of a longer number, a decimal, a date or a range. */
function buildNumberPattern(age: string): string {
  return String.raw`${NUMBER_START}${age}(?![.,:/\u2013\-]?\d)`;
}

/** Matches "54-year-old", "54 y/o", "54-jährige" and "54. Lebensjahr". Needs the `i` flag. */
export function buildExplicitAgePattern(age: string): string {
  return `${NUMBER_START}${age}${YEAR_FRACTION}${GAP}(?:${AGE_SUFFIXES})${WORD_END}`;
}

/** Matches "54 years", "54 ans", "54,5 Jahre" and "12y6m". Needs the `i` flag. */
export function buildYearsPattern(age: string): string {
  return `${NUMBER_START}${age}${YEAR_FRACTION}${GAP}(?:${YEAR_UNITS})${WORD_END}${FURTHER_MONTHS}`;
}

/** As `buildYearsPattern`, but rejects "for 2 years" and "2 years post-op". Needs the `i` flag. */
export function buildNonDurationYearsPattern(age: string): string {
  const years = buildYearsPattern(age);
  const noPrefix = `(?<!${WORD_START}(?:${DURATION_PREFIXES})${SEPARATOR})`;
  const noSuffix = `(?!${years}${GAP}(?:${DURATION_SUFFIXES})${WORD_END})`;
  return `${BEFORE_DIGIT}${noPrefix}${noSuffix}${years}`;
}

/** Matches the number in "aged 54", "Alter: 54", "mujer de 54" and "54 male". Needs the `i` flag. */
export function buildAgeBesideWordPattern(age: string): string {
  const number = buildNumberPattern(age);
  const precedingWords = `${AGE_WORDS}|(?:${SEX_WORDS}|${PATIENT_WORDS})(?: de| of| von)?`;
  const afterWord = `${BEFORE_DIGIT}(?<=${WORD_START}(?:${precedingWords})${SEPARATOR})${number}${NO_UNIT}`;
  return `${afterWord}|${number}(?=${SEPARATOR}(?:${SEX_WORDS})${WORD_END})`;
}

/** Matches "54F", "54/M", "F54" and "w, 54", with the letters for sex of all four languages. */
export function buildAgeWithSexPattern(age: string): string {
  const number = buildNumberPattern(age);
  const separator = "(?:, |[ ,/_-])?";
  return [
    `${number}${separator}[FMHWVf]${WORD_END}(?! (?:drain|catheter))`,
    // Elsewhere, "54m" and "54w" are meters and weeks.
    `${number}(?:/|, ?)[mw]${WORD_END}`,
    String.raw`(?<=^|[\n(])${number}[mw]${WORD_END}`,
    `${WORD_START}[FMHWVfmw]${separator}${number}${NO_UNIT}`,
  ].join("|");
}

/** Matches `age` wherever no unit follows it. Needs the `i` flag. */
export function buildBareAgePattern(age: string): string {
  return `${WORD_START}${buildNumberPattern(age)}${NO_UNIT}`;
}

/** Matches the number in "[…], 54" and "[…] (54)", where an identifier was removed. Needs the `i` flag. */
export function buildAgeAfterPlaceholderPattern(age: string): string {
  return String.raw`(?<=\[…\]${SEPARATOR})${buildBareAgePattern(age)}`;
}
