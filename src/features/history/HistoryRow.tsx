import { router } from 'expo-router';
import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { GlyphTile } from '@/components/GlyphTile';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { createStyleHook, INPUT_DELAY_MS, RADIUS, SPACING, useAppTheme } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
import type { ResolvedItem } from '@/domain/item';
import { useActions, useAppState } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

import { getItemHref } from '../shell/navigation';

import { useItemStatus } from './useItemStatus';

/** A longer detail takes the card's whole width. */
const MAX_INLINE_TITLE_LENGTH = 48;

export const HistoryRow = memo(function HistoryRow({ item }: { item: ResolvedItem }): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useAppTheme();
  const { t, icons, formatDayAndTime, formatTimeMessage } = useLocale();
  const { retryCalendarSync } = useActions();
  const today = useAppState((state) => state.today);
  const [isRetrying, setIsRetrying] = useState(false);
  const { badge, canRetry } = useItemStatus(item);
  const captureTimeText = formatTimeMessage('pending.set', item.createdAt, item.resolvedAt);
  const { label } = icons[item.iconKey];
  const title = item.detail ?? label;
  const timeText =
    item.targetAt === null ? captureTimeText : formatDayAndTime(item.targetAt, today);
  const subtitle = item.detail === null ? timeText : `${label} · ${timeText}`;
  const spokenParts = [title, subtitle, badge.label, ...(item.isDemo ? [t('common.demo')] : [])];
  const isInline = !isLargeText && title.length <= MAX_INLINE_TITLE_LENGTH;

  // The row takes Retry's position once that goes, so it stays disabled for a second tap.
  async function retrySync(): Promise<void> {
    setIsRetrying(true);
    await retryCalendarSync(item.id);
    setTimeout(() => setIsRetrying(false), INPUT_DELAY_MS);
  }

  return (
    <Card style={[styles.card, isInline && styles.inline]}>
      <Touchable
        label={spokenParts.join(', ')}
        disabled={isRetrying}
        onPress={() => router.push(getItemHref('task', item.id))}
        style={[styles.content, isInline && [styles.inline, styles.fill]]}
      >
        <GlyphTile iconKey={item.iconKey} />
        <View style={[styles.texts, isInline && styles.fill]}>
          <Text variant="bodyBold">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
          <View style={styles.badges}>
            <Badge {...badge} />
            {item.isDemo && <Badge tone="primary" icon="flash" label={t('common.demo')} />}
          </View>
        </View>
        {!canRetry && isInline && <Icon name="chevron-forward" size={18} color="textSecondary" />}
      </Touchable>
      {canRetry && (
        <Touchable label={t('sync.retryItem', { title })} onPress={retrySync} style={styles.retry}>
          <Text variant="captionBold" color="primary" isCentered>
            {t('common.retry')}
          </Text>
        </Touchable>
      )}
    </Card>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  inline: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  card: { gap: SPACING.sm, marginBottom: 10, padding: 14 },
  content: { gap: SPACING.md },
  texts: { gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, paddingTop: 2 },
  retry: {
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.primaryContainer,
  },
}));
