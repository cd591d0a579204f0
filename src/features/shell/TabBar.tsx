import { router, useIsFocused } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { InputGuard } from '@/components/InputGuard';
import { Text } from '@/components/Text';
import { createStyleHook, SPACING, useAppTheme } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
import { useLocale } from '@/hooks/useLocale';

export const TABS = [
  { routeName: 'index', href: '/', labelKey: 'tab.capture', icon: 'grid' },
  { routeName: 'dashboard', href: '/dashboard', labelKey: 'tab.dashboard', icon: 'stats-chart' },
  { routeName: 'history', href: '/history', labelKey: 'tab.history', icon: 'time' },
  { routeName: 'settings', href: '/settings', labelKey: 'tab.settings', icon: 'settings' },
] as const;

/** The longest label's unscaled width, with a margin. */
const LABEL_WIDTH = 70;

export function TabBar({ state }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const { windowWidth } = useAppTheme();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const maxFontScale = windowWidth / TABS.length / LABEL_WIDTH;

  return (
    <InputGuard
      isVisible={isFocused}
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {TABS.map(({ routeName, href, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => router.navigate(href)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
            </View>
            <Text
              variant={isSelected ? 'smallBold' : 'small'}
              color={color}
              maxFontScale={maxFontScale}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </InputGuard>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.xs },
  indicator: {
    paddingHorizontal: 18,
    paddingVertical: SPACING.xs,
    borderRadius: 20,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
