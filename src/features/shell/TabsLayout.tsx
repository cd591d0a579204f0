import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { useAppState } from '@/hooks/appContext';

import { IntroScreen } from '../intro/IntroScreen';

import { TabBar, TABS } from './TabBar';

export function TabsLayout(): ReactNode {
  const isOnboardingDone = useAppState((state) => state.settings.onboardingDone);
  if (!isOnboardingDone) return <IntroScreen />;
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
