export type SqlValue = string | number | null;

/** Runs one statement and resolves to its rows, each an array of column values. */
export type ExecuteSql = (sql: string, params?: SqlValue[]) => Promise<SqlValue[][]>;

/** Opens a connection to an SQLite file, which is created if it is missing. */
export type OpenDatabase = (fileName: string) => Promise<ExecuteSql>;
