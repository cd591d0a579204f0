import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { ScreenIntro } from '@/components/ScreenIntro';
import { SPACING } from '@/components/theme';
import { getWaitMs } from '@/domain/item';
import { useLocale } from '@/hooks/useLocale';
import { useResolvedItem } from '@/hooks/useResolvedItem';

import { CalendarHelp } from '../history/CalendarHelp';
import { UnavailableTask } from '../history/UnavailableTask';
import { StorageNotice } from '../storage/StorageNotice';

import { DemoNote } from './DemoNote';
import { SavedActions } from './SavedActions';
import { SavedTaskCard } from './SavedTaskCard';
import { TodayScore } from './TodayScore';

export function SavedScreen(): ReactNode {
  const { t, formatDuration } = useLocale();
  const { item, isLoading } = useResolvedItem(useLocalSearchParams<{ id: string }>().id);
  if (item?.status !== 'recalled') return <UnavailableTask isLoading={isLoading} />;

  return (
    <Screen footer={<SavedActions />} isFooterPinned>
      <View style={styles.content}>
        <StorageNotice />
        <ScreenIntro
          size="large"
          illustration="party"
          color="green"
          title={t('saved.title')}
          body={t('saved.after', { duration: formatDuration(getWaitMs(item)) })}
        />
        <SavedTaskCard item={item} />
        <CalendarHelp item={item} />
        {item.isDemo ? <DemoNote /> : <TodayScore />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
});
