import type { QueryClient } from "@tanstack/react-query";
import type { i18n as I18n } from "i18next";
import { createI18n } from "./core/i18n/create-i18n";
import { resolveLocale } from "./core/i18n/languages";
import type { Preferences } from "./core/preferences/preferences";
import { getPreferences } from "./core/preferences/preferences-repository";
import type { CoreServices } from "./core/services/core-services";
import type { AppStorage } from "./core/storage/app-storage";
import { createQueryClient } from "./core/storage/database-query";
import { openStorage } from "./core/storage/open-storage";

export type StartupResult =
  | { ok: true; i18n: I18n; storage: AppStorage; preferences: Preferences; queryClient: QueryClient }
  | { ok: false; i18n: I18n; error: unknown };

/** Opens storage and loads the language. A failure is reported in the device's language. */
export async function startApp(services: CoreServices): Promise<StartupResult> {
  const deviceTags = services.locale.getLanguageTags();
  let storage: AppStorage | undefined;
  try {
    storage = await openStorage(services);
    const preferences = await getPreferences(storage.database);
    const i18n = await createI18n(resolveLocale(preferences.language, deviceTags).language);
    return { ok: true, i18n, storage, preferences, queryClient: createQueryClient(storage.database) };
  } catch (error) {
    await storage?.database.closeConnection();
    return { ok: false, i18n: await createI18n(resolveLocale("system", deviceTags).language), error };
  }
}
