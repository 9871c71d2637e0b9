import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useServices } from "../../../core/services/services-context";
import { takeDroppedFiles } from "../store/dropped-files";
import { createImportSession, type ImportSession } from "../store/import-session";

/** The session lasts as long as the calling screen, and takes its working copies with it. */
export function useImportSession(): ImportSession {
  const services = useServices();
  const [store] = useState(() => createImportSession(services));
  useEffect(() => {
    const { addFiles, closeSession } = store.getState();
    const droppedFiles = takeDroppedFiles();
    if (droppedFiles.length > 0) void addFiles(droppedFiles);
    return () => void closeSession();
  }, [store]);
  return useStore(store);
}
