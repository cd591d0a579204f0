import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage, ReadFailureLog } from '@/services/types';

const SLOW_READ_MS = 60_000;

interface PreviewStorageState {
  mode: 'working' | 'writeFails' | 'readFails' | 'slowHistory';
  loggedKeys: string[];
}

export interface PreviewStorage extends KeyValueStorage, ReadFailureLog {
  state: StoreApi<PreviewStorageState>;
}

/** The real AsyncStorage, with switchable faults. */
export function createPreviewStorage(): PreviewStorage {
  const state = createStore<PreviewStorageState>(() => ({ mode: 'working', loggedKeys: [] }));

  function throwInMode(mode: PreviewStorageState['mode'], key: string): void {
    if (state.getState().mode === mode) throw new Error(`key "${key}" failed: mode is ${mode}`);
  }

  return {
    state,
    async getItem(key) {
      if (key === 'items') throwInMode('readFails', key);
      return AsyncStorage.getItem(key);
    },
    async setItem(key, value) {
      throwInMode('writeFails', key);
      await AsyncStorage.setItem(key, value);
    },
    async removeItem(key) {
      throwInMode('writeFails', key);
      await AsyncStorage.removeItem(key);
      if (key === 'items' && state.getState().mode === 'readFails')
        state.setState({ mode: 'working' });
    },
    async getAllKeys() {
      if (state.getState().mode === 'slowHistory') {
        await new Promise((resolve) => {
          setTimeout(resolve, SLOW_READ_MS);
          state.subscribe(resolve);
        });
      }
      return AsyncStorage.getAllKeys();
    },
    readKeys: async () => state.getState().loggedKeys,
    writeKeys: async (keys) => state.setState({ loggedKeys: [...keys] }),
  };
}
