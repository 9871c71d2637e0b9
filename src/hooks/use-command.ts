import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../components/toast";
import { StorageFullError } from "../core/errors";

interface Command<Arguments extends unknown[]> {
  runCommand: (...commandArguments: Arguments) => Promise<void>;
  isRunning: boolean;
}

/**
 * Runs a user action that writes. A call during a running one is ignored, so a double tap acts once.
 * A failure goes to `showError`, by default a toast. A sheet covers toasts, and shows the message itself.
 */
export function useCommand<Arguments extends unknown[]>(
  performAction: (...commandArguments: Arguments) => Promise<void>,
  showError: (message: string) => void = (message) => showToast({ tone: "danger", message }),
): Command<Arguments> {
  const { t } = useTranslation();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runCommand(...commandArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await performAction(...commandArguments);
    } catch (error) {
      showError(t(error instanceof StorageFullError ? "errors.storageFull" : "errors.commandFailed"));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runCommand, isRunning };
}
