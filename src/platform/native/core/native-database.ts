import { exists, unlink } from "@dr.pogodin/react-native-fs";
import { NitroSQLite, open, type NitroSQLiteConnection } from "react-native-nitro-sqlite";
import type { SqlRow } from "../../../core/database/sql";
import { getErrorMessage } from "../../../core/errors";
import type { DatabaseService } from "../../../core/services/core-services";
import { createDataDirectory, DATA_DIRECTORY, DATA_DIRECTORY_NAME } from "./sandbox-paths";

const DATABASE_NAME = "library.sqlite";
const DATABASE_PATH = `${DATA_DIRECTORY}/${DATABASE_NAME}`;

// nitro-sqlite allows one connection per name, and Android mounts the app again in the same
// JavaScript runtime whenever it re-creates the activity.
let sharedConnection: NitroSQLiteConnection | null = null;

function openDatabaseFile(): NitroSQLiteConnection {
  const options = { name: DATABASE_NAME, location: DATA_DIRECTORY_NAME };
  try {
    return open(options);
  } catch (error) {
    if (!getErrorMessage(error).includes("is already open")) throw error;
    // A reload replaces the JavaScript runtime, and leaves its native connection open.
    NitroSQLite.native.close(DATABASE_NAME);
    return open(options);
  }
}

export const nativeDatabase: DatabaseService = {
  hasDatabaseFile: () => exists(DATABASE_PATH),

  async deleteDatabaseFile() {
    for (const path of [`${DATABASE_PATH}-journal`, DATABASE_PATH])
      if (await exists(path)) await unlink(path);
  },

  async openConnection() {
    await createDataDirectory();
    sharedConnection ??= openDatabaseFile();
    const connection = sharedConnection;
    return {
      async executeSql(sql, parameters = []) {
        const result = await connection.executeAsync<SqlRow>(sql, [...parameters]);
        return result.rows._array;
      },
      async closeConnection() {
        connection.close();
        sharedConnection = null;
      },
    };
  },
};
