import { Stack } from 'expo-router';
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
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
          contentStyle: { backgroundColor: colors.background },
        }}
      />
      <Toast />
    </>
  );
}
