import { createContext, useEffect, useMemo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { activateLanguage } from "../i18n/create-i18n";
import { createFormatter, type Formatter } from "../i18n/formatter";
import { resolveLocale } from "../i18n/languages";
import { useServices } from "../services/services-context";
import { useDatabaseQuery } from "../storage/database-query";
import { useRequiredContext } from "../use-required-context";
import type { Preferences } from "./preferences";
import { getPreferences } from "./preferences-repository";

const PreferencesContext = createContext<Preferences | null>(null);
const FormatterContext = createContext<Formatter | null>(null);

interface PreferencesProviderProps {
  initialPreferences: Preferences;
  children: ReactNode;
}

/** Provides the stored preferences, and keeps the language and the formatter in line with them. */
export function PreferencesProvider({
  initialPreferences,
  children,
}: PreferencesProviderProps): ReactElement {
  const { locale } = useServices();
  const { i18n } = useTranslation();
  const preferences = useDatabaseQuery(["preferences"], getPreferences).data ?? initialPreferences;
  const { language, tag } = resolveLocale(preferences.language, locale.getLanguageTags());
  const formatter = useMemo(() => createFormatter(tag, preferences.precision), [tag, preferences.precision]);

  useEffect(() => {
    if (i18n.language !== language) void activateLanguage(i18n, language);
  }, [i18n, language]);

  return (
    <PreferencesContext value={preferences}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </PreferencesContext>
  );
}

export function usePreferences(): Preferences {
  return useRequiredContext(PreferencesContext, "PreferencesContext");
}

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, "FormatterContext");
}
