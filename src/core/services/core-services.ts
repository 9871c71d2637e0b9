import type { ComponentType } from "react";
import type { SqlConnection } from "../database/sql";
import type { FileStore } from "./file-store";

export interface DatabaseService {
  /** Does not create the file. */
  hasDatabaseFile(): Promise<boolean>;
  /** Creates the file when it does not exist. */
  openConnection(): Promise<SqlConnection>;
  /** No connection may be open. */
  deleteDatabaseFile(): Promise<void>;
}

export interface LocaleService {
  /** Returns the user's BCP 47 language tags, most preferred first. */
  getLanguageTags(): readonly string[];
}

export interface Clock {
  getCurrentTime(): Date;
}

/** The control that shows and picks a date. Dates are `YYYY-MM-DD`. */
export interface DateFieldProps {
  /** The accessible name; the caller renders the visible label. */
  label: string;
  value: string | null;
  onChange: (value: string | null) => void;
}

export interface CoreServices {
  database: DatabaseService;
  fileStore: FileStore;
  locale: LocaleService;
  clock: Clock;
  DateField: ComponentType<DateFieldProps>;
  /** Returns a URI for `Image` that shows the file at the store path `path`. */
  resolveImageUri(path: string): Promise<string>;
  /** Copies `assets/<assetPath>` of the app bundle to the store path `destinationPath`. */
  copyBundledAsset(assetPath: string, destinationPath: string): Promise<void>;
}
