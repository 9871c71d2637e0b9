import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/**
 * While `isActive` is true, Android back calls `onBack` and does not close the screen.
 * Of several active callers, the one that became active last receives the event.
 */
export function useAndroidBack(isActive: boolean, onBack: () => void): void {
  const isFocused = useIsFocused();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (Platform.OS !== "android" || !isActive || !isFocused) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive, isFocused]);
}
