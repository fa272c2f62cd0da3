export interface Fault {
  /** An asynchronous service method, such as `printHtml` or the database's `execute`. */
  methodName: string;
  /** Limits the fault to calls whose first argument, such as SQL or a path, contains this text. */
  argumentText?: string;
  /** A `pending` call continues after `clearFaults`. */
  mode: 'reject' | 'pending';
}

// Faults survive a reload, so that they can apply to the app's startup.
const STORAGE_KEY = 'faults';

let faults: Fault[] = JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '[]');
let faultsCleared = Promise.withResolvers<void>();

export function injectFault(fault: Fault): void {
  faults.push(fault);
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(faults));
}

export function clearFaults(): void {
  faults = [];
  sessionStorage.removeItem(STORAGE_KEY);
  faultsCleared.resolve();
  faultsCleared = Promise.withResolvers();
}

function findFault(methodName: string, firstArgument: unknown): Fault | undefined {
  return faults.find(
    fault =>
      fault.methodName === methodName && String(firstArgument).includes(fault.argumentText ?? ''),
  );
}

/** Returns a copy of `service` whose methods obey `injectFault`. */
export function addFaultInjection<Service extends object>(service: Service): Service {
  const methods = Object.entries(service).filter(([, value]) => typeof value === 'function');
  const wrappedMethods = methods.map(([methodName, method]) => [
    methodName,
    (...methodArguments: unknown[]) => {
      switch (findFault(methodName, methodArguments[0])?.mode) {
        case 'reject':
          return Promise.reject(new Error(`injected fault in ${methodName}`));
        case 'pending':
          return faultsCleared.promise.then(() => method(...methodArguments));
        default:
          return method(...methodArguments);
      }
    },
  ]);
  return { ...service, ...Object.fromEntries(wrappedMethods) };
}
