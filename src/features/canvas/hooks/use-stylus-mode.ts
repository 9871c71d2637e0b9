import { usePreferences } from "../../../core/preferences/preferences-provider";
import { useStylusStore } from "../store/stylus-store";

interface StylusMode {
  isAvailable: boolean;
  /** The stylus marks, and fingers only pan and zoom. */
  isOn: boolean;
  toggleMode: () => void;
}

export function useStylusMode(): StylusMode {
  const { stylusOnly } = usePreferences();
  const { isStylusDetected, override } = useStylusStore();
  const isAvailable = stylusOnly || isStylusDetected;
  const isOn = override?.stylusOnly === stylusOnly ? override.isOn : isAvailable;
  return {
    isAvailable,
    isOn,
    toggleMode: () => useStylusStore.setState({ override: { isOn: !isOn, stylusOnly } }),
  };
}
