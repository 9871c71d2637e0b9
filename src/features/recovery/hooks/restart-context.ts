import { createContext } from "react";
import { useRequiredContext } from "../../../core/use-required-context";

export const RestartContext = createContext<(() => void) | null>(null);

/** Returns the function that runs start-up again. The database must be closed first. */
export function useRestartApp(): () => void {
  return useRequiredContext(RestartContext, "RestartContext");
}
