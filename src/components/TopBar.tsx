import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';

import { Icon } from './Icon';
import { Text } from './Text';
import { createStyleHook, MIN_TARGET_SIZE, SPACING, type ThemeColorName } from './theme';
import { Touchable } from './Touchable';

interface TopBarProps {
  title?: string;
  color?: ThemeColorName;
  /** Replaces Back with Close. */
  onClose?: () => void;
}

export function TopBar({ title, color = 'text', onClose }: TopBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <View style={styles.bar}>
      <Touchable
        label={t(onClose ? 'common.close' : 'common.back')}
        onPress={onClose ?? (() => router.back())}
        style={styles.button}
      >
        <Icon name={onClose ? 'close' : 'chevron-back'} size={28} color={color} />
      </Touchable>
      {title !== undefined && (
        <Text variant="heading" role="heading" color={color} style={styles.title}>
          {title}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ isLargeText }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: isLargeText ? SPACING.sm : MIN_TARGET_SIZE,
  },
  button: { alignItems: 'center' },
  title: { flex: 1, textAlign: isLargeText ? 'left' : 'center' },
}));
