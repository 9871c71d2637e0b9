import {
  CorruptDatabaseError,
  DatabaseLockedError,
  MissingDatabaseError,
  NewerDatabaseError,
  StorageFullError,
  StorageUnavailableError,
} from "../../../core/errors";

export type StartupFailure = "damaged" | "newer" | "locked" | "unavailable" | "storageFull" | "unknown";

export function classifyStartupError(error: unknown): StartupFailure {
  if (error instanceof CorruptDatabaseError || error instanceof MissingDatabaseError) return "damaged";
  if (error instanceof NewerDatabaseError) return "newer";
  if (error instanceof DatabaseLockedError) return "locked";
  if (error instanceof StorageUnavailableError) return "unavailable";
  if (error instanceof StorageFullError) return "storageFull";
  return "unknown";
}
