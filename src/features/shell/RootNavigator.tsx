import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppTheme } from '@/components/theme';
import { Toast } from '@/components/Toast';

import { useAppShortcuts } from '../launcher/useAppShortcuts';
import { useLinkCapture } from '../launcher/useLinkCapture';

import { useNotificationNavigation } from './useNotificationNavigation';

export function RootNavigator(): ReactNode {
  const { colors, isDark } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  useNotificationNavigation();
  useLinkCapture();
  useAppShortcuts();
  // The navigators paint this behind a transition, where the default would flash white.
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}
      />
      <Toast />
    </ThemeProvider>
  );
}
