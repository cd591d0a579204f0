import type { PostponedItem } from '@/domain/item';

import type { FakeServices } from '../../dev/fakes/createFakeServices';
import type { FakeNotification } from '../../dev/fakes/fakeNotifier';
import { createApp, flushPromises, type TestApp } from '../support/storeHarness';
import type { ServiceCall } from '../support/storeProcess';
import { listArmed } from '../support/storeQueries';

import { StorageOracle } from './storageOracle';

const MAX_VALUE_BYTES = 256 * 1024;

/** One device across launches: the running app, the injected faults and what the user expects. */
export class Simulation {
  app!: TestApp;
  readonly services: FakeServices;
  readonly oracle: StorageOracle;
  /** Fields that must be stored once this launch reports no storage problem. Null is deleted. */
  readonly expectedItems = new Map<string, Partial<PostponedItem> | null>();
  inheritedRequests = new Set<FakeNotification>();
  /** Rejects one call whose method starts with `prefix`, after `skipCount` such calls. */
  fault: { prefix: string; skipCount: number } | null = null;
  /** Bulk operations that have started since the app was last idle. */
  readonly activeOperations = new Set<'clear' | 'import' | 'freshStart'>();
  latestTime = 0;
  revision = 0;
  private readonly rejectedKeys = new Set<unknown>();
  private readonly latencies: number[];
  private callCount = 0;
  private runningActions = new Set<Promise<unknown>>();

  /** Successive service calls take `latencies` microtasks, which varies how actions interleave. */
  constructor(services: FakeServices, latencies: number[]) {
    this.services = services;
    this.latencies = latencies;
    this.oracle = new StorageOracle(services);
  }

  async restartApp(writeCount = Infinity) {
    this.app?.kill();
    await flushPromises();
    this.expectedItems.clear();
    this.rejectedKeys.clear();
    this.activeOperations.clear();
    this.runningActions.clear();
    this.oracle.removableIds.clear();
    this.inheritedRequests = new Set(listArmed(this));
    this.app = createApp(this.services, {
      beforeCall: (call) => this.injectFaults(call),
      afterWrite: (call) => this.checkWrite(call),
    });
    this.app.killAfterWrites(writeCount);
    this.trackAction(this.app.start());
    await this.waitUntilIdle();
  }

  /** An action is not awaited, because it never settles after a kill. */
  trackAction(action: Promise<unknown>) {
    this.runningActions.add(action);
    action.then(
      () => this.runningActions.delete(action),
      (error) => this.oracle.violations.push(`an action rejected: ${error.stack}`),
    );
  }

  async waitUntilIdle() {
    await flushPromises();
    if (this.app.isKilled()) await this.restartApp();
    if (this.runningActions.size > 0) this.oracle.violations.push('an action did not resolve');
    this.activeOperations.clear();
    this.latestTime = Math.max(this.latestTime, this.services.getTime());
  }

  /** A running import may add back an item that is removed meanwhile, and either order is valid. */
  async waitForImport() {
    if (this.activeOperations.has('import')) await this.waitUntilIdle();
  }

  expectFields(itemId: string, fields: Partial<PostponedItem>) {
    this.expectedItems.set(itemId, { ...this.expectedItems.get(itemId), ...fields });
    if (fields.status === undefined) return;
    this.oracle.closedIds.add(itemId);
    if (fields.status === 'cancelled' || this.activeOperations.has('clear')) {
      this.oracle.removableIds.add(itemId);
    }
  }

  private async injectFaults({ method, args }: ServiceCall) {
    const latency = this.latencies[this.callCount++ % this.latencies.length] ?? 0;
    for (let tick = 0; tick < latency; tick += 1) await Promise.resolve();

    const { fault } = this;
    const isRejected = fault !== null && method.startsWith(fault.prefix) && fault.skipCount-- === 0;
    const isUnreadable = isRejected || this.services.storage.unreadableKeys.has(String(args[0]));
    if (method === 'storage.getItem' && isUnreadable) this.rejectedKeys.add(args[0]);
    if (isRejected) throw new Error(`injected failure of ${method}`);
  }

  private checkWrite({ method, args: [key, value] }: ServiceCall) {
    const { oracle } = this;
    if (method.startsWith('calendar.')) oracle.checkEvents();
    if (!method.startsWith('storage.')) return;

    const isFreshStart = this.activeOperations.has('freshStart');
    if (isFreshStart && method === 'storage.removeItem' && this.rejectedKeys.has(key)) {
      if (!this.services.storage.isWriteFailing) this.rejectedKeys.delete(key);
      oracle.acceptErasure();
    }
    if (this.rejectedKeys.size > 0 && !isFreshStart) {
      oracle.violations.push(`key "${key}" was written after a rejected read`);
    }
    if (typeof value === 'string' && Buffer.byteLength(value) > MAX_VALUE_BYTES) {
      oracle.violations.push(`key "${key}" exceeds ${MAX_VALUE_BYTES} bytes`);
    }
    oracle.checkItems();
    oracle.checkEvents();
  }
}
