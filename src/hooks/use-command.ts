import { NavigationContext } from "@react-navigation/native";
import { useContext, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../components/toast";
import { CorruptDatabaseError, StorageFullError } from "../core/errors";

interface Command<Arguments extends unknown[]> {
  runCommand: (...commandArguments: Arguments) => Promise<void>;
  isRunning: boolean;
}

function getErrorKey(error: unknown): "recovery:damagedWrite" | `errors.${"storageFull" | "commandFailed"}` {
  if (error instanceof CorruptDatabaseError) return "recovery:damagedWrite";
  return error instanceof StorageFullError ? "errors.storageFull" : "errors.commandFailed";
}

/**
 * Runs a user action that writes. A call during a running one is ignored, so a double tap acts once.
 * A failure goes to `showError`, by default a toast. A sheet covers toasts, and shows the message itself.
 */
export function useCommand<Arguments extends unknown[]>(
  performAction: (...commandArguments: Arguments) => Promise<void>,
  showError?: (message: string) => void,
): Command<Arguments> {
  const { t } = useTranslation(["common", "recovery"]);
  // Undefined on the start-up recovery screen.
  const navigation = useContext(NavigationContext);
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function reportError(error: unknown): void {
    const message = t(getErrorKey(error));
    if (showError) return showError(message);
    const action =
      error instanceof CorruptDatabaseError && navigation
        ? { label: t("recovery:options.open"), onPress: () => navigation.navigate("LibraryRecovery") }
        : undefined;
    showToast({ tone: "danger", message, action });
  }

  async function runCommand(...commandArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await performAction(...commandArguments);
    } catch (error) {
      reportError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runCommand, isRunning };
}
