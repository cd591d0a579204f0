import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { GlyphTile } from '@/components/GlyphTile';
import { GradientCard } from '@/components/GradientCard';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { createStyleHook, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
import { isDue, type PostponedItem } from '@/domain/item';
import { useActions, useAppState } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

import { getItemHref } from '../shell/navigation';

import { CancelButton } from './CancelButton';
import { Countdown } from './Countdown';

interface PendingCardProps {
  item: PostponedItem;
  isSwiped: boolean;
  onCancelRequest: () => void;
}

export function PendingCard({ item, isSwiped, onCancelRequest }: PendingCardProps): ReactNode {
  const styles = useStyles();
  const { t, icons, formatTimeMessage } = useLocale();
  const { checkRecallable } = useActions();
  const today = useAppState((state) => state.today);
  const captureTimeText = formatTimeMessage('pending.set', item.createdAt, today);
  const isItemDue = isDue(item);
  // The spoken text names the due time, because a countdown would be announced every second.
  const dueTimeText = formatTimeMessage('pending.opens', item.dueAt, today);
  const statusText = isItemDue ? t('pending.recallNow') : dueTimeText;

  async function openRecall(): Promise<void> {
    if (await checkRecallable(item.id)) router.push(getItemHref('recall', item.id));
  }

  const content = (
    <>
      <Touchable
        label={[statusText, icons[item.iconKey].description, captureTimeText].join(', ')}
        disabled={isSwiped}
        onPress={openRecall}
        style={styles.content}
      >
        <GlyphTile iconKey={item.iconKey} />
        <View style={styles.texts}>
          {isItemDue ? (
            <View style={styles.dueStatus}>
              <Text variant="heading" color="onBrand">
                {statusText}
              </Text>
              <Icon name="arrow-forward-circle" size={26} color="onBrand" />
            </View>
          ) : (
            <View style={styles.countdown}>
              <Countdown dueAt={item.dueAt} />
              <Text variant="caption" color="textSecondary">
                {t('pending.left')}
              </Text>
            </View>
          )}
          <Text variant="caption" color={isItemDue ? 'onBrand' : 'textSecondary'}>
            {captureTimeText}
          </Text>
        </View>
      </Touchable>
      {!isSwiped && <CancelButton item={item} onPress={onCancelRequest} />}
    </>
  );

  return isItemDue ? (
    <GradientCard borderRadius={RADIUS.md}>{content}</GradientCard>
  ) : (
    <Card style={styles.card}>{content}</Card>
  );
}

const useStyles = createStyleHook(({ isLargeText }) => ({
  card: { padding: 0 },
  content: {
    flexDirection: isLargeText ? 'column' : 'row',
    justifyContent: 'flex-start',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingRight: isLargeText ? SPACING.lg : MIN_TARGET_SIZE,
  },
  texts: { flexShrink: 1, justifyContent: 'center' },
  dueStatus: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  countdown: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
}));
