import { createContext } from "react";
import { useRequiredContext } from "../use-required-context";
import type { AppStorage } from "./app-storage";

export const StorageContext = createContext<AppStorage | null>(null);

export function useStorage(): AppStorage {
  return useRequiredContext(StorageContext, "StorageContext");
}
