import type { AppServices } from '@/services/types';

import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { FakeDateTimePicker } from '../fakes/FakeDateTimePicker';

import { downloadJsonFile, pickBrowserFile } from './browserFiles';
import { persistState } from './persistState';
import { displayState, PreviewSafeArea } from './PreviewSafeArea';
import { createPreviewStorage, type PreviewStorage } from './previewStorage';

export type PreviewServices = AppServices &
  Omit<FakeServices, 'storage' | 'loggedErrors'> & {
    storage: PreviewStorage;
    displayState: typeof displayState;
  };

export function createPreviewServices(): PreviewServices {
  const fakes = createFakeServices();
  const { clock, notifier, calendar, system } = fakes;
  const storage = createPreviewStorage();

  notifier.state.setState({ permission: 'granted' });
  system.state.setState({
    language: navigator.language.startsWith('ko') ? 'ko' : 'en',
    is24Hour: !new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions()
      .hour12,
  });
  persistState('notifier', notifier.state);
  persistState('calendar', calendar.state);
  persistState('system', system.state);
  persistState('storage', storage.state);
  persistState('display', displayState);
  // Restoring the clock last delivers whatever became due while the page was closed.
  persistState('clock', clock.state);
  document.addEventListener('visibilitychange', () => system.setForeground(!document.hidden));

  return {
    ...fakes,
    storage,
    readFailureLog: storage,
    displayState,
    share: { ...fakes.share, shareJsonFile: downloadJsonFile, pickFile: pickBrowserFile },
    dateTimePicker: { presentation: 'inline', Picker: FakeDateTimePicker },
    SafeAreaProvider: PreviewSafeArea,
    logError: (operation, error) => console.warn(`${operation} failed`, error),
  };
}
