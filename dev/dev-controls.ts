import { toByteArray } from "base64-js";
import { getI18n } from "react-i18next";
import type { SqlConnection, SqlExecutor } from "../src/core/database/sql";
import type { AppServices } from "../src/core/services/app-services";
import { runFileTransaction } from "../src/core/storage/file-transaction";
import { openStorage } from "../src/core/storage/open-storage";
import { insertRecords, type RecordSet } from "../src/features/archive/data/insert-records";
import { applySwitches } from "./switches/apply-switches";
import type { Switches } from "./switches/switches";

export interface Seed {
  records: RecordSet;
  /** Each content, in base64, is written to all of its store paths. */
  files: { paths: string[]; content: string }[];
}

/** Available as `osteaxis` in the browser console and to browser tests. */
export interface DevControls extends SqlExecutor {
  switches: Switches;
  services: AppServices;
  /** Takes effect on the current screen, unless the user has chosen a language. */
  setDeviceLanguage(tag: string): void;
}

declare global {
  interface Window {
    osteaxis: DevControls;
    /** Provided by a browser test. Returns what to store before the app starts. */
    takeSeed?: () => Promise<Seed | null>;
  }
}

export async function storeSeed(services: AppServices, { records, files }: Seed): Promise<void> {
  const storage = await openStorage(services);
  await runFileTransaction(storage, {
    filePaths: files.flatMap((file) => file.paths),
    async writeFiles() {
      for (const { paths, content } of files) {
        const bytes = toByteArray(content);
        await Promise.all(paths.map((path) => storage.fileStore.writeFile(path, bytes)));
      }
    },
    writeRows: (transaction) => insertRecords(transaction, records),
  });
  await storage.database.closeConnection();
}

export function createDevControls(baseServices: AppServices, switches: Switches): DevControls {
  let connection: SqlConnection;
  let languageTags = baseServices.locale.getLanguageTags();

  async function openConnection(): Promise<SqlConnection> {
    connection = await baseServices.database.openConnection();
    return connection;
  }

  return {
    switches,
    services: applySwitches(
      {
        ...baseServices,
        database: { ...baseServices.database, openConnection },
        locale: { getLanguageTags: () => languageTags },
      },
      switches,
    ),
    executeSql: (sql, parameters) => connection.executeSql(sql, parameters),
    setDeviceLanguage(tag) {
      languageTags = [tag];
      getI18n().emit("languageChanged");
    },
  };
}
