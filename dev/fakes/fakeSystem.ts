import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Language, ThemePreference } from '@/domain/settings';
import type { SystemGateway } from '@/services/types';

import packageJson from '../../package.json';

import { createEmitter } from './emitter';

interface FakeSystemState {
  language: Language;
  is24Hour: boolean;
  fontScale: number;
  /** The system's minimum time for transient controls. */
  accessibleTimeoutMs: number;
  appliedTheme: ThemePreference | null;
  hapticCount: number;
  openedSettings: ('app' | 'battery')[];
}

export interface FakeSystem extends SystemGateway {
  state: StoreApi<FakeSystemState>;
  setForeground: (isForeground: boolean) => void;
}

export function createFakeSystem(): FakeSystem {
  const state = createStore<FakeSystemState>(() => ({
    language: 'en',
    is24Hour: false,
    fontScale: 1,
    accessibleTimeoutMs: 0,
    appliedTheme: null,
    hapticCount: 0,
    openedSettings: [],
  }));
  const { getState, setState } = state;
  const foregroundEvents = createEmitter<boolean>();
  let isForeground = true;

  async function openSettings(page: 'app' | 'battery'): Promise<void> {
    setState({ openedSettings: [...getState().openedSettings, page] });
  }

  return {
    state,
    appVersion: packageJson.version,
    getLanguage: () => getState().language,
    uses24HourClock: () => getState().is24Hour,
    getFontScale: () => getState().fontScale,
    addFontScaleListener: (listener) =>
      state.subscribe((current, previous) => {
        if (current.fontScale !== previous.fontScale) listener();
      }),
    isForeground: () => isForeground,
    addForegroundListener: foregroundEvents.addListener,
    setForeground(value) {
      isForeground = value;
      foregroundEvents.emit(value);
    },
    getAccessibleTimeout: async (defaultMs) => Math.max(defaultMs, getState().accessibleTimeoutMs),
    applyTheme: async (appliedTheme) => setState({ appliedTheme }),
    playHapticPulse: async () => setState({ hapticCount: getState().hapticCount + 1 }),
    openAppSettings: () => openSettings('app'),
    openBatterySettings: () => openSettings('battery'),
  };
}
