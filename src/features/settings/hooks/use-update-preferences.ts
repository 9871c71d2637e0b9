import type { Preferences } from "../../../core/preferences/preferences";
import { updatePreferences } from "../../../core/preferences/preferences-repository";
import { useStorage } from "../../../core/storage/storage-context";
import { useCommand } from "../../../hooks/use-command";

export function useUpdatePreferences(): (changes: Partial<Preferences>) => Promise<void> {
  const { database } = useStorage();
  return useCommand((changes: Partial<Preferences>) => updatePreferences(database, changes)).runCommand;
}
