import { NodeServices } from '../../dev/node/createNodeServices';
import { AppDependencies } from '../../src/types/dependencies';
import { ActionName, ACTIONS } from './actions';
import { Fault } from './faultInjector';
import {
  expectConfirmedRecords,
  expectDatabaseIntegrity,
  expectFilesToMatchRows,
  expectNoOrphanedRows,
} from './invariants';
import { confirmRecord, listConfirmedIds, Model } from './model';
import { createSimulatedProcess, SimulatedProcess } from './simulatedProcess';
import { readStoredRecords } from './storedRecords';

/** Everything that outlives a process. */
export interface Device {
  services: NodeServices;
  model: Model;
  backupPath: string;
}

export interface Step {
  actionName: ActionName;
  choice: number;
  fault: Fault | null;
  /** A kill or a wipe causes a restart regardless. */
  shouldRestart: boolean;
  /** On a restart, each of these interrupts one launch before a launch runs undisturbed. */
  launchFaults: Fault[];
}

function isAssertionError(error: unknown) {
  return typeof error === 'object' && error !== null && 'matcherResult' in error;
}

async function runStep(
  { services, ...device }: Device,
  { injector, readRecords }: SimulatedProcess,
  app: AppDependencies,
  { actionName, choice, fault }: Step,
) {
  const caseIds = listConfirmedIds(device.model, 'cases');
  const needsCase = caseIds.length === 0 && actionName !== 'restoreBackup';
  const { performAction } = ACTIONS[needsCase ? 'createCase' : actionName];
  const caseId = caseIds[choice % caseIds.length];

  injector.scheduleFault(fault);
  try {
    await performAction({
      ...device,
      app,
      caseId,
      choice,
      readRecords,
      microphone: services.audioRecorder,
    });
  } catch (error) {
    if (!injector.hasInjectedFault || isAssertionError(error)) {
      throw error;
    }
  }
}

async function interruptLaunch({ services }: Device, fault: Fault) {
  const { injector, launchApp, terminateProcess } = createSimulatedProcess(services);
  injector.scheduleFault(fault);
  await Promise.allSettled([launchApp()]);
  await terminateProcess();
}

async function expectInvariants(app: AppDependencies, model: Model) {
  const storedRecords = await readStoredRecords(app.database);
  expectConfirmedRecords(model, storedRecords);
  await expectFilesToMatchRows(app);
  await expectNoOrphanedRows(app);
  await expectDatabaseIntegrity(app);

  // The user has now seen these records, recovered imports included.
  model.unconfirmedEdits = [];
  storedRecords.forEach(record => confirmRecord(model, record));
}

/** Runs `steps`, restarts at the end, and checks the invariants after every restart. */
export async function runSequence(device: Device, steps: Step[]) {
  let appProcess = createSimulatedProcess(device.services);
  try {
    let app = await appProcess.launchApp();
    for (const step of steps) {
      await runStep(device, appProcess, app, step);
      const hasEnded = appProcess.injector.isKilled || step.actionName === 'deleteAllData';
      if (hasEnded || step.shouldRestart || step === steps.at(-1)) {
        await appProcess.terminateProcess();
        for (const fault of step.launchFaults) {
          await interruptLaunch(device, fault);
        }
        appProcess = createSimulatedProcess(device.services);
        app = await appProcess.launchApp();
        await expectInvariants(app, device.model);
      }
    }
  } finally {
    await appProcess.terminateProcess();
  }
}
