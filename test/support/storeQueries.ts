import type { PostponedItem } from '@/domain/item';

import { createPickedFile } from '../../dev/fakes/fakeShare';

import type { TestApp } from './storeHarness';

type Device = Pick<TestApp, 'services'>;

export function ignoreProgress() {}

export function listIds(items: readonly PostponedItem[]) {
  return items.map(({ id }) => id);
}

export function sortById(items: readonly PostponedItem[]) {
  return [...items].sort((first, second) => (first.id < second.id ? -1 : 1));
}

export function readStoredItems({ services }: Device, key = 'items'): PostponedItem[] {
  return JSON.parse(services.storage.values.get(key) ?? '[]');
}

export function listKeys({ services }: Device, prefix: string) {
  return [...services.storage.values.keys()].filter((key) => key.startsWith(prefix));
}

export function listArmed({ services }: Device) {
  return services.notifier.state.getState().scheduled.filter(({ isArmed }) => isArmed);
}

/** Returns each armed notification as "<id> <UTC hh:mm>", soonest first. */
export function describeArmed(device: Device) {
  return listArmed(device)
    .sort((first, second) => first.fireTime - second.fireTime)
    .map((armed) => `${armed.notificationId} ${new Date(armed.fireTime).toJSON().slice(11, 16)}`);
}

export function listDelivered({ services }: Device) {
  return services.notifier.state.getState().delivered;
}

export function listEvents({ services }: Device) {
  return services.calendar.state.getState().events;
}

/** Resolves to every item that the store can reach, sorted by id. */
export async function loadAllItems({ actions, getState }: TestApp) {
  await actions.loadHistory('all', Infinity);
  return sortById([...getState().items, ...getState().archive.items]);
}

export async function exportText({ actions, services }: TestApp) {
  const failure = await actions.exportBackup(ignoreProgress);
  if (failure !== null) throw new Error(`exportBackup resolved to "${failure}"`);
  return services.share.state.getState().sharedFiles.at(-1)!.json;
}

export function previewText({ actions, services }: TestApp, text: string) {
  services.share.state.setState({ pickedFile: createPickedFile(text) });
  return actions.previewImport(ignoreProgress);
}

/** Resolves to the failure of either step, or to null. */
export async function importText(app: TestApp, text: string) {
  const preview = await previewText(app, text);
  if (preview === null || typeof preview === 'string') return preview;
  return app.actions.importBackup(preview, ignoreProgress);
}
