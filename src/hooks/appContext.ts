import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AppServices } from '@/services/types';
import type { AppState } from '@/state/appState';
import type { AppActions, AppStore } from '@/state/createAppStore';

interface AppContextValue {
  store: AppStore;
  services: AppServices;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (value === null) throw new Error('AppContext has no provider; registerApp supplies it');
  return value;
}

export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStore(useAppContext().store, selector);
}

export function useActions(): AppActions {
  return useAppContext().store.actions;
}

export function useServices(): AppServices {
  return useAppContext().services;
}
