import type { i18n as I18n } from "i18next";

type Translator = I18n["t"];

const translators = new WeakMap<I18n, Translator>();

function createCachedTranslator(i18n: I18n): Translator {
  const texts = new Map<string, unknown>();
  return function translateKey(...parameters: Parameters<Translator>) {
    const cacheKey = i18n.language + JSON.stringify(parameters);
    if (!texts.has(cacheKey)) texts.set(cacheKey, i18n.t(...parameters));
    return texts.get(cacheKey);
  } as Translator;
}

/**
 * Returns `i18n.t` with a cache, for the texts that every move of a drag needs again.
 * The cache has no limit, so the interpolated values must come from a small set.
 */
export function getCachedTranslator(i18n: I18n): Translator {
  const translator = translators.get(i18n) ?? createCachedTranslator(i18n);
  translators.set(i18n, translator);
  return translator;
}
