import { create } from "zustand";
import { DEFAULT_DISPLAY_SETTINGS, type DisplaySettings } from "../domain/display-settings";

/** By file path, so that an image looks the same on every screen. Never stored and never exported. */
const useDisplayStore = create<Record<string, DisplaySettings>>(() => ({}));

export function useDisplaySettings(filePath: string): DisplaySettings {
  return useDisplayStore((settingsByPath) => settingsByPath[filePath] ?? DEFAULT_DISPLAY_SETTINGS);
}

export function setDisplaySettings(filePath: string, settings: DisplaySettings): void {
  useDisplayStore.setState({ [filePath]: settings });
}
