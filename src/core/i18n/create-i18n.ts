// Hermes has no Intl.PluralRules, which i18next requires.
import "intl-pluralrules";
import { createInstance, type i18n as I18n, type ResourceLanguage } from "i18next";
import { initReactI18next } from "react-i18next";
import type { Language } from "./languages";
import type english from "./locales/en";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof english;
  }
}

const resourceLoaders: Record<Language, () => Promise<{ default: ResourceLanguage }>> = {
  en: () => import("./locales/en"),
  fr: () => import("./locales/fr"),
  de: () => import("./locales/de"),
  es: () => import("./locales/es"),
};

export async function activateLanguage(i18n: I18n, language: Language): Promise<void> {
  const { default: namespaces } = await resourceLoaders[language]();
  for (const [namespace, messages] of Object.entries(namespaces)) {
    i18n.addResourceBundle(language, namespace, messages);
  }
  await i18n.changeLanguage(language);
}

export async function createI18n(language: Language): Promise<I18n> {
  const { default: namespaces } = await resourceLoaders[language]();
  const i18n = createInstance().use(initReactI18next);
  // React Native renders strings as text, and the report escapes them where it builds HTML.
  await i18n.init({
    lng: language,
    resources: { [language]: { ...namespaces } },
    defaultNS: "common",
    fallbackLng: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
