import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useServices } from "../../../core/services/services-context";
import { createImportSession, type ImportSession } from "../store/import-session";

/** The session lasts as long as the calling screen, and takes its working copies with it. */
export function useImportSession(): ImportSession {
  const services = useServices();
  const [store] = useState(() => createImportSession(services));
  useEffect(() => () => void store.getState().closeSession(), [store]);
  return useStore(store);
}
