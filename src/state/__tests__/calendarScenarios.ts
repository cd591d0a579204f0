import type { Settings } from '@/domain/settings';

import { buildItem } from '../../../test/support/buildItem';
import {
  flushPromises,
  launchWithData,
  restartApp,
  type TestApp,
} from '../../../test/support/storeHarness';
import { buildValues } from '../../../test/support/storeItems';
import type { CallHooks } from '../../../test/support/storeProcess';

export function launchWithDueItem(settings?: Partial<Settings>, hooks?: CallHooks) {
  return launchWithData({ items: [buildItem({ id: 'a', status: 'due' })], settings }, hooks);
}

export async function launchWithSyncedItem(hooks?: CallHooks) {
  const app = await launchWithDueItem({}, hooks);
  await app.actions.recallItem('a', buildValues());
  return app;
}

/** The previous launch created the event of item `a` and was killed before it stored the id. */
export async function launchWithUnrecordedEvent() {
  const app: TestApp = await launchWithDueItem(
    {},
    { afterWrite: ({ method }) => method === 'calendar.createEvent' && app.kill() },
  );
  void app.actions.recallItem('a', buildValues());
  await flushPromises();
  return restartApp(app);
}
