import { existsSync, renameSync } from 'node:fs';
import { DATABASE_FILE_NAME } from '../../src/database/openDatabase';
import { DatabaseConnection } from '../../src/types/database';
import { AppServices } from '../../src/types/dependencies';
import { DatabaseDriver } from '../../src/types/services/storage';
import { startApp } from '../../src/usecases/startup/startApp';
import { resolveDataPath } from '../../src/utils/paths';
import { createFaultInjector } from './faultInjector';
import { createFaultyServices } from './faultyServices';
import { readStoredRecords } from './storedRecords';

export type SimulatedProcess = ReturnType<typeof createSimulatedProcess>;

/** One run of the app, from its launch until the system ends it. */
export function createSimulatedProcess(services: AppServices) {
  const injector = createFaultInjector();
  const connections: DatabaseConnection[] = [];
  const databaseDriver: DatabaseDriver = {
    async openConnection(options) {
      const connection = await services.databaseDriver.openConnection(options);
      connections.push(connection);
      return connection;
    },
  };

  return {
    injector,
    launchApp: () => startApp(createFaultyServices({ ...services, databaseDriver }, injector)),
    readRecords: () => readStoredRecords(connections[0]),

    async terminateProcess() {
      await services.audioRecorder.stopRecording();
      // A kill leaves the WAL to be recovered. So does closing a database whose files have moved.
      const databasePath = resolveDataPath(services.fileStore, DATABASE_FILE_NAME);
      const paths = [databasePath, `${databasePath}-wal`].filter(existsSync);
      paths.forEach(path => renameSync(path, `${path}.moved`));
      for (const connection of connections) {
        await connection.close();
      }
      paths.forEach(path => renameSync(`${path}.moved`, path));
    },
  };
}
