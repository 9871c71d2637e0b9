export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** The database or one of its transactions. Repositories accept either. */
export interface SqlExecutor {
  /** Runs exactly one statement, with `parameters` bound to its `?` placeholders. */
  executeSql(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
}

export interface SqlConnection extends SqlExecutor {
  closeConnection(): Promise<void>;
}
