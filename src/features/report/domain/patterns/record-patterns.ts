import { WORD_START } from "./boundaries";

const BIRTH_DATE_LABELS = String.raw`d\.?o\.?b|date of birth|born(?: on| in)?|ddn|date de naissance|née? (?:le|en)|geb|geb\. am|geboren(?: am)?|geburtsdatum|jahrgang|jg|f\. ?nac|fecha de nacimiento|nacid[ao] (?:el|en)`;
const RECORD_NUMBER_LABELS = String.raw`mrn|nhs|hosp(?:ital)?\.? (?:no|number)|patient id|ipp|nir|nss|fall-?(?:nr|nummer)|pat(?:ienten)?\.?-?(?:id|nr|nummer)|nhc|dni`;
const LABEL_END = String.raw`[ \u00a0.:#]{0,3}`;

const NUMERIC_DATE = String.raw`\d{1,4}[./\-] ?\d{1,2}[./\-] ?\d{1,4}`;
const WRITTEN_DATE = String.raw`\d{1,2}(?:\.|st|nd|rd|th|er)?[ \-](?:de )?\p{L}{3,10}\.?[ \-](?:de )?\d{2,4}|\p{L}{3,10}\.? (?:\d{1,2}, )?\d{4}`;
const YEAR = String.raw`(?:\d\d[./])?(?:19|20)\d\d`;

/** Identifiers whose label leaves no doubt: "DOB 12/03/1972", "*12.03.1972", "MRN 4471902". Need the `i` flag. */
export const LABELED_IDENTIFIER_PATTERNS = [
  String.raw`(?<=${WORD_START}(?:${BIRTH_DATE_LABELS})${LABEL_END})(?:${NUMERIC_DATE}|${WRITTEN_DATE}|${YEAR})`,
  String.raw`(?<=\*)\d\d?\.\d\d?\.\d{4}`,
  String.raw`(?<=${WORD_START}(?:${RECORD_NUMBER_LABELS})(?: no| number)?${LABEL_END})(?:${WORD_START}\p{L}{1,3})?\d{3,}(?:[ \-]\d{3,})*\p{L}?`,
];

/** A long number, which may also be an implant's lot, and an e-mail address. */
export const POSSIBLE_IDENTIFIER_PATTERNS = [
  String.raw`(?<![\d.,])(?:\d{3,}(?: \d{3,})+|\d{6,})`,
  String.raw`(?<![\w.+\-])[\w.+\-]+@[\w\-]+(?:\.[\w\-]+)+`,
];
