import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeProvider } from '@/components/ThemeProvider';
import { useActions, useAppState, useServices } from '@/hooks/appContext';

/** The providers and the lifecycle that every screen needs, the error screen included. */
export function AppFrame({ children }: PropsWithChildren): ReactNode {
  const { SafeAreaProvider } = useServices();
  const { startLifecycle } = useActions();
  const isLoaded = useAppState((state) => state.isLoaded);

  useEffect(() => (isLoaded ? startLifecycle() : undefined), [isLoaded, startLifecycle]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider>{children}</ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
