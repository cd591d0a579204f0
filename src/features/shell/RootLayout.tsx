import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { FONT_FAMILIES } from '@/components/theme';
import { useActions, useAppState, useServices } from '@/hooks/appContext';

import boldFont from '../../../assets/fonts/Pretendard-Bold.otf';
import mediumFont from '../../../assets/fonts/Pretendard-Medium.otf';

import { AppFrame } from './AppFrame';
import { RootNavigator } from './RootNavigator';

const FONTS = {
  [FONT_FAMILIES.medium]: mediumFont,
  [FONT_FAMILIES.bold]: boldFont,
  ...Ionicons.font,
};

export function RootLayout(): ReactNode {
  const { loadState } = useActions();
  const { logError } = useServices();
  const isLoaded = useAppState((state) => state.isLoaded);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  // Without its fonts the app still works, in the system's.
  const isReady = isLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void loadState();
  }, [loadState]);

  useEffect(() => {
    if (fontError !== null) logError('useFonts', fontError);
  }, [fontError, logError]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppFrame>
      <RootNavigator />
    </AppFrame>
  );
}
