/** Letters that Unicode does not decompose, and the punctuation that iOS substitutes while typing. */
const CHARACTER_REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ð: "d",
  þ: "th",
  ł: "l",
  ı: "i",
  ς: "σ",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
  "–": "-",
  "—": "-",
};

/** Removes differences of case, accents and spacing. SQLite folds the case of ASCII letters only. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/[^ -~]/g, (character) => CHARACTER_REPLACEMENTS[character] ?? character)
    .replace(/\s+/g, " ")
    .trim();
}
