import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { createChromiumRenderer } from '../../dev/node/chromiumRenderer';
import { createNodeServices } from '../../dev/node/createNodeServices';
import { SecretName } from '../../src/types/services/storage';
import { openAppDatabase } from '../../src/usecases/startup/openAppDatabase';
import { createFakeSecretStore } from '../fakes/fakeSecretStore';
import { reduceKeyDerivationCost } from '../fixtures/lockFixture';
import { createTestDirectory } from '../fixtures/testFiles';
import { ACTION_NAMES, ActionName, ACTIONS } from './actions';
import { createBlankPagePrinter } from './blankPagePrinter';
import { Fault } from './faultInjector';
import { createJsonArchiver } from './jsonArchiver';
import { createModel, Model } from './model';
import { Device, runSequence, Step } from './runSequence';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 60);
const TIMEOUT_MS = SEQUENCE_COUNT * 10_000;
const MAX_STEP_COUNT = 8;
const LAUNCH_OPERATION_COUNT = 30;

/** Every sequence starts from a copy of the data that these actions leave. */
const INITIAL_ACTION_NAMES: ActionName[] = [
  'createCase',
  'importImage',
  'importChatText',
  'recordAudio',
  'addLogEntry',
  'addEvent',
  'addReport',
  'saveBackup',
];

/** The index is exponentially distributed, so it can reach any operation of a longer action. */
function createFaultArbitrary(operationCount: number): fc.Arbitrary<Fault> {
  const resolution = 10_000;
  return fc.record({
    kind: fc.constantFrom('failure', 'kill'),
    operationIndex: fc
      .nat(resolution - 1)
      .map(value => Math.floor(operationCount * Math.log(resolution / (resolution - value)))),
    isPartial: fc.boolean(),
  });
}

function createStepArbitrary(actionName: ActionName): fc.Arbitrary<Step> {
  return fc.record({
    actionName: fc.constant(actionName),
    choice: fc.nat(999),
    fault: fc.option(createFaultArbitrary(ACTIONS[actionName].operationCount)),
    shouldRestart: fc.constantFrom(false, false, false, true),
    launchFaults: fc.array(createFaultArbitrary(LAUNCH_OPERATION_COUNT), { maxLength: 2 }),
  });
}

function createDevice(directory: string, secrets: Map<SecretName, string>, model: Model): Device {
  const services = createNodeServices(directory, createChromiumRenderer());
  services.archiver = createJsonArchiver(services.archiver);
  services.secretStore = createFakeSecretStore(secrets);
  services.htmlPrinter = createBlankPagePrinter(services.fileStore.cacheDirectory);
  reduceKeyDerivationCost(services);
  return { services, model, backupPath: join(directory, 'backup.zip') };
}

function buildFaultlessStep(actionName: ActionName): Step {
  return { actionName, choice: 0, fault: null, shouldRestart: false, launchFaults: [] };
}

async function writeInitialData(device: Device) {
  await runSequence(device, INITIAL_ACTION_NAMES.map(buildFaultlessStep));
  // A regular close empties the WAL, which every launch would otherwise read again.
  const database = await openAppDatabase(device.services);
  await database.close();
}

test(
  'keeps the data consistent through random actions, failures and kills',
  async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const initialDirectory = createTestDirectory();
    const sequenceDirectory = createTestDirectory();
    const secrets = new Map<SecretName, string>();
    const model = createModel();
    await writeInitialData(createDevice(initialDirectory, secrets, model));

    const stepArbitrary = fc.oneof(...ACTION_NAMES.map(createStepArbitrary));
    const sequences = fc.array(stepArbitrary, { minLength: 1, maxLength: MAX_STEP_COUNT });
    const property = fc.asyncProperty(sequences, steps => {
      rmSync(sequenceDirectory, { recursive: true });
      cpSync(initialDirectory, sequenceDirectory, { recursive: true });
      const device = createDevice(sequenceDirectory, new Map(secrets), structuredClone(model));
      return runSequence(device, steps);
    });
    await fc.assert(property, {
      seed: SEED,
      numRuns: SEQUENCE_COUNT,
      unbiased: true,
      includeErrorInReport: true,
    });
  },
  TIMEOUT_MS,
);
