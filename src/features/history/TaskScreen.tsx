import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { GlyphTile } from '@/components/GlyphTile';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { SPACING, useAppTheme } from '@/components/theme';
import { TopBar } from '@/components/TopBar';
import { getWaitMs, type ResolvedItem } from '@/domain/item';
import { useLocale } from '@/hooks/useLocale';
import { useResolvedItem } from '@/hooks/useResolvedItem';

import { getItemHref } from '../shell/navigation';
import { StorageNotice } from '../storage/StorageNotice';

import { CalendarHelp } from './CalendarHelp';
import { DeleteSheet } from './DeleteSheet';
import { TaskFacts } from './TaskFacts';
import { UnavailableTask } from './UnavailableTask';

/** A longer detail gets a card of its own. */
const MAX_TITLE_LENGTH = 40;

export function TaskScreen(): ReactNode {
  const { t, icons, formatDuration } = useLocale();
  const { isShortWindow } = useAppTheme();
  const { item: storedItem, isLoading } = useResolvedItem(
    useLocalSearchParams<{ id: string }>().id,
  );
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // Keeps a deleted item in view while the screen closes.
  const [sheetItem, setSheetItem] = useState<ResolvedItem | null>(null);
  const item = storedItem ?? sheetItem;
  if (item === null) return <UnavailableTask isLoading={isLoading} />;

  const isRecalled = item.status === 'recalled';
  const { label } = icons[item.iconKey];
  const detail = item.detail ?? label;
  const isLongDetail = detail.length > MAX_TITLE_LENGTH;
  const footer = (
    <ButtonRow>
      {isRecalled && (
        <Button label={t('task.edit')} onPress={() => router.push(getItemHref('edit', item.id))} />
      )}
      <Button
        label={t('task.delete')}
        variant="destructive"
        onPress={() => {
          setSheetItem(item);
          setIsSheetVisible(true);
        }}
      />
    </ButtonRow>
  );

  return (
    <Screen header={<TopBar title={t('task.title')} />} footer={footer}>
      <StorageNotice />
      <View style={styles.heading}>
        <GlyphTile iconKey={item.iconKey} size={isShortWindow ? 72 : 120} />
        <Text variant="title" role="heading" isCentered>
          {isLongDetail ? label : detail}
        </Text>
        <View style={styles.badges}>
          {isRecalled ? (
            <Badge
              tone="success"
              icon="checkmark-circle"
              label={t('task.recalledAfter', { duration: formatDuration(getWaitMs(item)) })}
            />
          ) : (
            <Badge tone="neutral" label={t('history.forgotten')} />
          )}
          {item.isDemo && <Badge tone="primary" icon="flash" label={t('common.demo')} />}
        </View>
      </View>
      {isLongDetail && (
        <Card>
          <Text>{detail}</Text>
        </Card>
      )}
      <CalendarHelp item={item} />
      <TaskFacts item={item} />
      <DeleteSheet
        item={item}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.xs },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
  },
});
