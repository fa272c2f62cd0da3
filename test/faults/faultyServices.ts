import { rmSync, statSync, truncateSync } from 'node:fs';
import { AppServices } from '../../src/types/dependencies';
import { DatabaseDriver } from '../../src/types/services/storage';
import { listFilesRecursively } from '../fixtures/testFiles';
import { FaultInjector } from './faultInjector';

const SYNCHRONOUS_METHOD_NAMES = ['getFileUrl', 'subscribeToIncomingFiles'];

/** For each method that writes a file, the index of the argument that holds its path. */
const OUTPUT_PATH_INDICES: Record<string, number | undefined> = {
  writeBytes: 0,
  copyFile: 1,
  copyPickedFile: 1,
};

function deleteFirstFile(path: string) {
  if (statSync(path, { throwIfNoEntry: false })?.isDirectory()) {
    listFilesRecursively(path)
      .slice(0, 1)
      .forEach(filePath => rmSync(filePath));
  }
}

async function runPartially(name: string, paths: string[], runFully: () => Promise<unknown>) {
  const pathIndex = OUTPUT_PATH_INDICES[name];
  if (pathIndex !== undefined) {
    await runFully();
    truncateSync(paths[pathIndex], Math.floor(statSync(paths[pathIndex]).size / 2));
  } else if (name === 'deletePath') {
    deleteFirstFile(paths[0]);
  }
}

function wrapService<Service extends object>(service: Service, injector: FaultInjector): Service {
  const wrappedMethods = Object.entries(service)
    .filter(
      ([name, value]) => typeof value === 'function' && !SYNCHRONOUS_METHOD_NAMES.includes(name),
    )
    .map(([name, method]) => [
      name,
      (...methodArguments: string[]) => {
        const runFully = () => method(...methodArguments);
        return injector.runOperation(name, runFully, () =>
          runPartially(name, methodArguments, runFully),
        );
      },
    ]);
  return { ...service, ...Object.fromEntries(wrappedMethods) };
}

/** Sends every database, file and keychain operation through `injector`. */
export function createFaultyServices(services: AppServices, injector: FaultInjector): AppServices {
  const databaseDriver: DatabaseDriver = {
    openConnection: async options =>
      wrapService(await services.databaseDriver.openConnection(options), injector),
  };
  const { startRecording } = services.audioRecorder;
  return {
    ...services,
    archiver: wrapService(services.archiver, injector),
    audioRecorder: { ...services.audioRecorder, ...wrapService({ startRecording }, injector) },
    databaseDriver: wrapService(databaseDriver, injector),
    fileStore: wrapService(services.fileStore, injector),
    htmlPrinter: wrapService(services.htmlPrinter, injector),
    imageResizer: wrapService(services.imageResizer, injector),
    pickers: wrapService(services.pickers, injector),
    secretStore: wrapService(services.secretStore, injector),
  };
}
