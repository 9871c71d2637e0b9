import type { QueryClient } from "@tanstack/react-query";
import type { i18n as I18n } from "i18next";
import { activateLanguage, createI18n } from "./core/i18n/create-i18n";
import { resolveLocale } from "./core/i18n/languages";
import type { Preferences } from "./core/preferences/preferences";
import { getPreferences } from "./core/preferences/preferences-repository";
import type { CoreServices } from "./core/services/core-services";
import type { AppStorage } from "./core/storage/app-storage";
import { createQueryClient } from "./core/storage/database-query";
import { openStorage } from "./core/storage/open-storage";
import { prefetchLibrary } from "./features/case-library/hooks/library-queries";

export type StartupResult =
  | { ok: true; i18n: I18n; storage: AppStorage; preferences: Preferences; queryClient: QueryClient }
  | { ok: false; i18n: I18n; error: unknown };

/** Opens storage, and loads the language and the first cases. A failure is reported in the device's language. */
export async function startApp(services: CoreServices): Promise<StartupResult> {
  const deviceTags = services.locale.getLanguageTags();
  // Most users keep the device's language, so it loads while the database opens.
  const pendingI18n = createI18n(resolveLocale("system", deviceTags).language);
  let storage: AppStorage | undefined;
  try {
    storage = await openStorage(services);
    const queryClient = createQueryClient(storage.database);
    const [i18n, preferences] = await Promise.all([
      pendingI18n,
      getPreferences(storage.database),
      prefetchLibrary(queryClient, storage.database),
    ]);
    const { language } = resolveLocale(preferences.language, deviceTags);
    if (language !== i18n.language) await activateLanguage(i18n, language);
    return { ok: true, i18n, storage, preferences, queryClient };
  } catch (error) {
    await storage?.database.closeConnection();
    return { ok: false, i18n: await pendingI18n, error };
  }
}
