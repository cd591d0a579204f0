import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppContext } from '@/hooks/appContext';
import type { AppServices } from '@/services/types';
import { type AppStore, createAppStore } from '@/state/createAppStore';

/** Creates the one store, above the router so that it outlives every screen and activity. */
export function registerApp(services: AppServices): AppStore {
  const context = { store: createAppStore(services), services };
  const routes = require.context('./app');

  function App(): ReactNode {
    return (
      <AppContext value={context}>
        <ExpoRoot context={routes} />
      </AppContext>
    );
  }

  // The root layout hides the splash screen once storage and fonts have loaded.
  SplashScreen.preventAutoHideAsync().catch((error: unknown) =>
    services.logError('SplashScreen.preventAutoHideAsync', error),
  );
  registerRootComponent(App);
  return context.store;
}
