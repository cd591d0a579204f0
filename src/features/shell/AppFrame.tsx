import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeProvider } from '@/components/ThemeProvider';
import { useServices } from '@/hooks/appContext';

/** The providers that every screen needs, the error screen included. */
export function AppFrame({ children }: PropsWithChildren): ReactNode {
  const { SafeAreaProvider } = useServices();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider>{children}</ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
