export interface Fault {
  /** After a `kill`, every later operation fails too, so no cleanup code can act. */
  kind: 'failure' | 'kill';
  /** The number of operations that succeed first. */
  operationIndex: number;
  /** Whether a write or a deletion is left half done. */
  isPartial: boolean;
}

export type FaultInjector = ReturnType<typeof createFaultInjector>;

/** Counts the storage operations of one simulated process and fails the scheduled one. */
export function createFaultInjector() {
  let fault: Fault | null = null;
  let operationCount = 0;

  const injector = {
    isKilled: false,
    /** False when the work since `scheduleFault` ended before the fault's operation. */
    hasInjectedFault: false,

    scheduleFault(nextFault: Fault | null) {
      fault = nextFault;
      operationCount = 0;
      injector.hasInjectedFault = false;
    },

    async runOperation<Result>(
      name: string,
      runFully: () => Promise<Result>,
      runPartially?: () => Promise<void>,
    ): Promise<Result> {
      if (injector.isKilled) {
        throw new Error(`${name} was called after the kill`);
      }
      operationCount += 1;
      if (fault?.operationIndex !== operationCount - 1) {
        return runFully();
      }
      injector.hasInjectedFault = true;
      injector.isKilled = fault.kind === 'kill';
      if (fault.isPartial) {
        await runPartially?.();
      }
      throw new Error(`injected fault in ${name}`);
    },
  };
  return injector;
}
