import initializeSqlite, { Database } from '@sqlite.org/sqlite-wasm';
import { SqlRow, SqlValue } from '../../src/types/database';

export type SqliteRequest =
  | { type: 'open'; path: string }
  | { type: 'execute'; sql: string; parameters: SqlValue[] }
  | { type: 'close' };

export type SqliteResponse = { rows: SqlRow[] } | { errorMessage: string };

let database: Database;

async function handleRequest(request: SqliteRequest): Promise<SqlRow[]> {
  switch (request.type) {
    case 'open':
      database = new (await initializeSqlite()).oo1.OpfsDb(request.path);
      // OPFS has no shared memory, so WAL needs an exclusive lock before the first read.
      database.exec('PRAGMA locking_mode = EXCLUSIVE');
      // Each page is a round trip to another worker, so large pages speed up large imports.
      database.exec('PRAGMA page_size = 32768');
      database.exec('PRAGMA temp_store = MEMORY; PRAGMA wal_autocheckpoint = 100');
      return [];
    case 'execute':
      // An empty array is rejected for a statement without parameters.
      return database.selectObjects(
        request.sql,
        request.parameters.length > 0 ? request.parameters : undefined,
      );
    case 'close':
      database.close();
      return [];
  }
}

self.onmessage = async ({ data, ports: [responsePort] }: MessageEvent<SqliteRequest>) => {
  const response: SqliteResponse = await handleRequest(data).then(
    rows => ({ rows }),
    error => ({ errorMessage: String(error) }),
  );
  responsePort.postMessage(response);
};
