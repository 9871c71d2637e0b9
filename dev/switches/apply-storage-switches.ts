import type { SqlConnection } from "../../src/core/database/sql";
import { StorageFullError } from "../../src/core/errors";
import type { AppServices } from "../../src/core/services/app-services";
import type { Switches } from "./switches";

/** While `isStorageFull` is on, every file write and every statement that adds data fails. */
export function applyStorageSwitches(services: AppServices, switches: Switches): AppServices {
  const { database, fileStore } = services;

  async function runFileWrite(writeContent: () => Promise<void>): Promise<void> {
    if (switches.isStorageFull) throw new StorageFullError();
    await writeContent();
  }

  async function openConnection(): Promise<SqlConnection> {
    const connection = await database.openConnection();
    return {
      ...connection,
      async executeSql(sql, parameters) {
        if (switches.isStorageFull && /^\s*(INSERT|UPDATE)/.test(sql))
          throw new Error("database or disk is full");
        return connection.executeSql(sql, parameters);
      },
    };
  }

  return {
    ...services,
    database: { ...database, openConnection },
    fileStore: {
      ...fileStore,
      writeFile: (path, bytes) => runFileWrite(() => fileStore.writeFile(path, bytes)),
      copyFile: (sourcePath, destinationPath) =>
        runFileWrite(() => fileStore.copyFile(sourcePath, destinationPath)),
      getFreeBytes: async () => (switches.isStorageFull ? 0 : fileStore.getFreeBytes()),
    },
  };
}
