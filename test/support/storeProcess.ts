import type { CoreServices } from '@/services/types';

const WRITE_METHODS = new Set([
  'storage.setItem',
  'storage.removeItem',
  'readFailureLog.writeKeys',
  'notifier.schedule',
  'notifier.cancel',
  'notifier.dismiss',
  'calendar.createEvent',
  'calendar.updateEvent',
  'calendar.deleteEvent',
]);

export interface ServiceCall {
  /** For example `storage.setItem`. */
  method: string;
  args: unknown[];
}

export interface CallHooks {
  /** Delays the call by returning a promise, or makes it reject by throwing. */
  beforeCall?: (call: ServiceCall) => unknown;
  afterWrite?: (call: ServiceCall) => void;
}

export function delayCalls(delayedMethod: string, delayMs: number) {
  return {
    beforeCall: ({ method }: ServiceCall) =>
      method === delayedMethod && new Promise((resolve) => setTimeout(resolve, delayMs)),
  };
}

/** Wraps `services` as one process sees them. After a kill, no call runs or settles. */
export function createProcess(services: CoreServices, hooks: CallHooks = {}) {
  const calls: ServiceCall[] = [];
  let remainingWriteCount = Infinity;
  let isKilled = false;

  async function runCall(call: ServiceCall, invoke: () => unknown) {
    if (!isKilled) await hooks.beforeCall?.(call);
    const isWrite = WRITE_METHODS.has(call.method);
    if (isWrite && remainingWriteCount === 0) isKilled = true;
    if (isKilled) return new Promise(() => {});
    if (isWrite) remainingWriteCount -= 1;
    calls.push(call);
    // The fakes apply a write synchronously.
    const result = invoke();
    if (isWrite) hooks.afterWrite?.(call);
    return result;
  }

  function wrapService(name: 'storage' | 'readFailureLog' | 'notifier' | 'calendar') {
    const entries = Object.entries(services[name]).map(([key, member]) => {
      if (typeof member !== 'function' || key.endsWith('Listener')) return [key, member];
      const method = `${name}.${key}`;
      return [key, (...args: unknown[]) => runCall({ method, args }, () => member(...args))];
    });
    return Object.fromEntries(entries);
  }

  const wrappedServices: CoreServices = {
    ...services,
    storage: wrapService('storage'),
    readFailureLog: wrapService('readFailureLog'),
    notifier: wrapService('notifier'),
    calendar: wrapService('calendar'),
  };

  return {
    wrappedServices,
    isKilled: () => isKilled,
    kill() {
      isKilled = true;
    },
    /** Allows `writeCount` more writes and kills the process at the next one. */
    killAfterWrites(writeCount: number) {
      remainingWriteCount = writeCount;
    },
    /** Returns the argument at `index` of each recorded call to `method`. */
    listArguments: (method: string, index = 0) =>
      calls.filter((call) => call.method === method).map((call) => call.args[index]),
    listWrites: () => calls.map(({ method }) => method).filter((name) => WRITE_METHODS.has(name)),
    clearCalls() {
      calls.length = 0;
    },
  };
}
