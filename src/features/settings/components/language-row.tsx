import Languages from "lucide-react-native/icons/languages";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../../components/list-row";
import { MenuSheet } from "../../../components/modals/menu-sheet";
import type { Language } from "../../../core/i18n/languages";
import { preferencesSchema } from "../../../core/preferences/preferences";
import { usePreferences } from "../../../core/preferences/preferences-provider";
import { useUpdatePreferences } from "../hooks/use-update-preferences";

/** Not translated, so that a user finds their language whichever one is active. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  fr: "Français",
  de: "Deutsch",
  es: "Español",
};

export function LanguageRow(): ReactElement {
  const { t } = useTranslation("settings");
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const [isOpen, setIsOpen] = useState(false);
  const names = { system: t("language.system"), ...LANGUAGE_NAMES };
  const items = preferencesSchema.shape.language.options.map((language) => ({
    title: names[language],
    isChecked: language === preferences.language,
    onPress: () => updatePreferences({ language }),
  }));
  return (
    <>
      <ListRow
        icon={Languages}
        title={t("language.title")}
        description={names[preferences.language]}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet title={t("language.title")} isOpen={isOpen} onClose={() => setIsOpen(false)} items={items} />
    </>
  );
}
