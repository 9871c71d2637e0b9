import { exists, unlink } from "@dr.pogodin/react-native-fs";
import { open } from "react-native-nitro-sqlite";
import type { SqlRow } from "../../../core/database/sql";
import type { DatabaseService } from "../../../core/services/core-services";
import { createDataDirectory, DATA_DIRECTORY, DATA_DIRECTORY_NAME } from "./sandbox-paths";

const DATABASE_NAME = "library.sqlite";
const DATABASE_PATH = `${DATA_DIRECTORY}/${DATABASE_NAME}`;

export const nativeDatabase: DatabaseService = {
  hasDatabaseFile: () => exists(DATABASE_PATH),

  async deleteDatabaseFile() {
    for (const path of [`${DATABASE_PATH}-journal`, DATABASE_PATH])
      if (await exists(path)) await unlink(path);
  },

  async openConnection() {
    await createDataDirectory();
    const connection = open({ name: DATABASE_NAME, location: DATA_DIRECTORY_NAME });
    return {
      async executeSql(sql, parameters = []) {
        const result = await connection.executeAsync<SqlRow>(sql, [...parameters]);
        return result.rows._array;
      },
      closeConnection: async () => connection.close(),
    };
  },
};
