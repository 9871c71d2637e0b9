import { GAP, WORD_END, WORD_START } from "./boundaries";

const TITLES = String.raw`(?:Mrs?|Ms|Miss|Mme|Mlle|Madame|Monsieur|Herrn?|Frau|Hr\.|Fr\.|Sra?|Srta|Señora?|Doña|Don)\.? `;
const NAME_TAIL = String.raw`[\p{L}\p{M}]+`;

const PROJECTION_WORDS = String.raw`views?|films?|radiographs?|[Xx]-?rays?|pelvis|standing|(?:and|und|et|y|[&+/]) ?(?:[Ll]at\p{L}*|seitlich|profil)|Aufnahme|en carga`;
const ANGLE_VALUE = String.raw`[ :=]{1,3}[−\-]?\d+(?:[.,]\d+)? ?[°º]`;

/** Matches, from its first letter, an abbreviation whose neighbors show that it is clinical. */
const CLINICAL_ABBREVIATION = [
  `(?:AP|PA)${GAP}(?:${PROJECTION_WORDS})${WORD_END}`,
  "(?<=(?:[Ss]tanding|bearing|Rx|RX|Röntgen|[Pp]royección) )(?:AP|PA)",
  `(?:PI|PT|SS|LL|TK|AI|CE|ER|IR|DF|PF|HKA|ROM|MPTA|LDFA|JLCA)${ANGLE_VALUE}`,
  String.raw`AO[ /]?(?:\d\d-?[ABC]|OTA|type|Typ|tipo)`,
  `KL (?:grade |Grad |grado )?[0-4](?![0-9])`,
  `(?:CT|MR)${GAP}(?:scans?|imaging|arthrogram)${WORD_END}`,
  "(?<=(?:[Mm]edial|[Ll]ateral|compartment|[Vv]arus|[Vv]algus|[Ss]evere) )OA",
  `(?:MM|LM) (?:tear|root|repair)${WORD_END}`,
  String.raw`(?<=\d ?)(?:MM|CM) (?:wedge|WEDGE|screws?|SCREWS?|plate|PLATE|gap|GAP)`,
].join("|");

/** Matches "JD", "J D", "J-D", "J.D." and "J. D.", also before a possessive "s". */
export function buildInitialsPattern(letters: readonly string[], allowsPossessive: boolean): string {
  // One letter before a digit is a vertebra or a classification: L4, C3.
  if (letters.length === 1) return String.raw`${WORD_START}${letters[0]}${WORD_END}(?!\d)`;
  const dotted = String.raw`${letters.join(String.raw`(?:\.${GAP}|-)`)}\.`;
  const plain = letters.join(String.raw`\.?[ \u00a0_\-]?`);
  return `${WORD_START}(?:${dotted}|${plain}(?=${allowsPossessive ? "s?" : ""}${WORD_END}))`;
}

/** Makes `initialsPattern` reject "AP view", "PT 25°" and "medial OA". */
export function excludeClinicalAbbreviations(initialsPattern: string): string {
  return `(?!${CLINICAL_ABBREVIATION})${initialsPattern}`;
}

/** Matches the name in "Mrs D.", "Frau Doe" and "Mr J Doe", if each part starts with one of `letters`. */
export function buildTitledNamePattern(letters: readonly string[]): string {
  const part = String.raw`(?:${letters.join("|")})(?:${NAME_TAIL}|\.|${WORD_END})`;
  return `(?<=${WORD_START}${TITLES})${part}(?:[ -]?${part}){0,2}`;
}

/** Matches any capitalized word or letter after a title. "M." also abbreviates Morbus and musculus. */
export const ANY_TITLED_NAME_PATTERN = String.raw`(?<=${WORD_START}(?:${TITLES}|M\. ))\p{Lu}(?:${NAME_TAIL})?`;

/** Matches "Jane Doe", "J. Doe", "Jane D", "Doe, J" and "DOE Jane" for the `letters` J and D. */
export function buildFullNamePattern(letters: readonly string[]): string {
  const givenName = `${letters[0]}(?:${NAME_TAIL})?`;
  const familyName = `${letters[letters.length - 1]}(?:${NAME_TAIL})?`;
  return String.raw`${WORD_START}(?:${givenName}\.? ${familyName}|${familyName},? ${givenName})${WORD_END}`;
}
