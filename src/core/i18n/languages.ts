export const LANGUAGES = ["en", "fr", "de", "es"] as const;

export type Language = (typeof LANGUAGES)[number];

export interface Locale {
  language: Language;
  /** The BCP 47 tag that formats dates and numbers. */
  tag: string;
}

const DEFAULT_TAGS: Record<Language, string> = { en: "en-GB", fr: "fr-FR", de: "de-DE", es: "es-ES" };

/** Uses the device's region when the device lists the language, so that en-US keeps its date order. */
export function resolveLocale(preference: Language | "system", deviceTags: readonly string[]): Locale {
  const candidates = preference === "system" ? LANGUAGES : [preference];
  for (const tag of deviceTags) {
    const [languageCode, regionCode] = tag.split("-");
    const language = candidates.find((candidate) => candidate === languageCode);
    if (language === undefined) continue;
    const hasRegion = regionCode !== undefined && /^([A-Z]{2}|\d{3})$/.test(regionCode);
    return { language, tag: hasRegion ? `${language}-${regionCode}` : DEFAULT_TAGS[language] };
  }
  const language = preference === "system" ? "en" : preference;
  return { language, tag: DEFAULT_TAGS[language] };
}
