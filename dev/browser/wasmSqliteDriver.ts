import { SqlRow } from '../../src/types/database';
import { DatabaseDriver } from '../../src/types/services/storage';
import { addFaultInjection } from './faults';
import { retryTask } from './retryTask';
import { SqliteRequest, SqliteResponse } from './sqliteWorker';

const MAX_OPEN_ATTEMPT_COUNT = 3;

function sendRequest(worker: Worker, request: SqliteRequest): Promise<SqlRow[]> {
  return new Promise((resolve, reject) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }: MessageEvent<SqliteResponse>) => {
      port1.close();
      if ('rows' in data) {
        resolve(data.rows);
      } else {
        reject(new Error(data.errorMessage));
      }
    };
    worker.onerror = () => reject(new Error('sqliteWorker failed to load'));
    worker.postMessage(request, [port2]);
  });
}

async function startWorker(path: string): Promise<Worker> {
  const worker = new Worker(new URL('./sqliteWorker.ts', import.meta.url), { type: 'module' });
  try {
    await sendRequest(worker, { type: 'open', path });
    return worker;
  } catch (error) {
    worker.terminate();
    throw error;
  }
}

/** Ignores `encryptionKey`: sqlite-wasm has no SQLCipher, so the preview's data is unencrypted. */
export const wasmSqliteDriver: DatabaseDriver = {
  async openConnection({ directory, fileName }) {
    // sqlite-wasm disables OPFS when its setup takes over 4 s, as it can under CPU load.
    const worker = await retryTask(MAX_OPEN_ATTEMPT_COUNT, () =>
      startWorker(`${directory}/${fileName}`),
    );
    let isClosed = false;
    return addFaultInjection({
      async execute(sql, parameters = []) {
        if (isClosed) {
          throw new Error('the database connection is closed');
        }
        return sendRequest(worker, { type: 'execute', sql, parameters });
      },
      async close() {
        if (!isClosed) {
          isClosed = true;
          await sendRequest(worker, { type: 'close' });
          worker.terminate();
        }
      },
    });
  },
};
