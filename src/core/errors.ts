/** A database or file write failed because the device has no free space. */
export class StorageFullError extends Error {
  constructor(cause?: unknown) {
    super("Write failed: the device has no free storage", { cause });
    this.name = "StorageFullError";
  }
}

/** A screen or command refers to a row that does not exist. */
export class RecordNotFoundError extends Error {
  constructor(tableName: string, id: string) {
    super(`Table ${tableName} has no row with id=${id}`);
    this.name = "RecordNotFoundError";
  }
}

/** The database was written by a later release. */
export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version must be at most ${supportedVersion}, received ${storedVersion}`);
    this.name = "NewerDatabaseError";
  }
}

/** The database file, or a row in it, is damaged. */
export class CorruptDatabaseError extends Error {
  constructor(detail: string) {
    super(`The database is corrupt: ${detail}`);
    this.name = "CorruptDatabaseError";
  }
}

/** Image files exist, but the database that refers to them is missing or empty. */
export class MissingDatabaseError extends Error {
  constructor(imageFileCount: number) {
    super(`The database is missing or empty, with imageFileCount=${imageFileCount}`);
    this.name = "MissingDatabaseError";
  }
}

/** Another window of the desktop app holds the database lock. */
export class DatabaseLockedError extends Error {
  constructor() {
    super("The database lock is held by another window");
    this.name = "DatabaseLockedError";
  }
}

/** The platform provides no storage that outlives the session. */
export class StorageUnavailableError extends Error {
  constructor(cause?: unknown) {
    super("Persistent storage is unavailable", { cause });
    this.name = "StorageUnavailableError";
  }
}

/** A rejection handler for a read or write that the caller can do without. Rethrows any other error. */
export function ignoreCorruption(error: unknown): null {
  if (error instanceof CorruptDatabaseError) return null;
  throw error;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
