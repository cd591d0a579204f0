import { type PropsWithChildren, type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useAppState, useServices } from '@/hooks/appContext';

import { createTheme, ThemeContext } from './theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { system, logError } = useServices();
  const preference = useAppState((state) => state.settings.theme);
  const fontScale = useAppState((state) => state.fontScale);
  const systemScheme = useColorScheme();
  const { width, height } = useSafeAreaFrame();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const theme = useMemo(
    () => createTheme(isDark, fontScale, width, height),
    [isDark, fontScale, width, height],
  );
  const { background } = theme.colors;

  useEffect(() => {
    system
      .applyTheme(preference, background)
      .catch((error: unknown) => logError('system.applyTheme', error));
  }, [background, logError, preference, system]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
