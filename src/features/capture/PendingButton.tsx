import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme';
import { useAppState } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';
import { selectDueCount, selectOpenCount } from '@/state/selectors';

import { HeaderButton } from './HeaderButton';

export function PendingButton({ isWide }: { isWide: boolean }): ReactNode {
  const { t } = useLocale();
  const count = useAppState(selectOpenCount);
  const dueCount = useAppState(selectDueCount);
  const hasDue = dueCount > 0;
  const color = hasDue ? 'onWhite' : 'onBrand';
  const countText = t('capture.pendingCount', { count });

  return (
    <HeaderButton
      label={hasDue ? t('capture.pendingCountDue', { count, dueCount }) : countText}
      isHighlighted={hasDue}
      onPress={() => router.push('/pending')}
    >
      <View style={isWide ? styles.wideContent : styles.content}>
        <View style={styles.count}>
          {hasDue && <Icon name="notifications" size={18} color={color} />}
          <Text variant={isWide ? 'captionBold' : 'heading'} color={color}>
            {isWide ? countText : String(count)}
          </Text>
        </View>
        {!isWide && (
          <Text variant={hasDue ? 'captionBold' : 'caption'} color={color}>
            {t(hasDue && dueCount === count ? 'capture.pendingDue' : 'capture.pending')}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color={color} />
    </HeaderButton>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', minWidth: 56, paddingLeft: SPACING.xs },
  wideContent: { flex: 1, paddingLeft: SPACING.sm },
  count: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
