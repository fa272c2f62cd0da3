export type SqlValue = string | number | null;
export type SqlRow = Record<string, unknown>;

/** The database itself or an open transaction. Repositories accept either. */
export interface SqlExecutor {
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
}

export interface DatabaseConnection extends SqlExecutor {
  close(): Promise<void>;
}

export interface Database extends DatabaseConnection {
  /** `work` must use `transaction` only: other statements wait until the transaction ends. */
  runTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}
