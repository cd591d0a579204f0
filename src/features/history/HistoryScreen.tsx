import type { ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { Choice } from '@/components/Choice';
import { ChoiceGroup } from '@/components/ChoiceGroup';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { Skeleton } from '@/components/Skeleton';
import { TabTitle } from '@/components/TabTitle';
import { SPACING } from '@/components/theme';
import { HISTORY_FILTERS } from '@/domain/history';
import { useAppState } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

import { goToCapture } from '../shell/navigation';
import { StorageNotice } from '../storage/StorageNotice';

import { HistoryRow } from './HistoryRow';
import { useHistoryPages } from './useHistoryPages';

const EMPTY_ILLUSTRATIONS = { all: 'notebook', recalled: 'seedling', forgotten: 'teacup' } as const;

export function HistoryScreen(): ReactNode {
  const { t, formatDay } = useLocale();
  const today = useAppState((state) => state.today);
  const { filter, sections, isLoading, setFilter, loadNextPage } = useHistoryPages();

  const header = (
    <View style={styles.header}>
      <StorageNotice />
      <ChoiceGroup>
        {HISTORY_FILTERS.map((option) => (
          <Choice
            key={option}
            shape="pill"
            label={t(`history.${option}`)}
            isSelected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </ChoiceGroup>
    </View>
  );
  const emptyState = (
    <EmptyState
      illustration={EMPTY_ILLUSTRATIONS[filter]}
      message={t(`history.empty.${filter}`)}
      actionLabel={t(filter === 'forgotten' ? 'history.showAll' : 'common.goToCapture')}
      onAction={filter === 'forgotten' ? () => setFilter('all') : goToCapture}
    />
  );

  return (
    <Screen isTab isScrollable={false} header={<TabTitle title={t('tab.history')} />}>
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        windowSize={7}
        contentContainerStyle={styles.content}
        renderSectionHeader={({ section }) => (
          <SectionLabel label={formatDay(section.date, today)} />
        )}
        renderItem={({ item }) => <HistoryRow item={item} />}
        onEndReached={loadNextPage}
        ListHeaderComponent={header}
        ListEmptyComponent={isLoading ? undefined : emptyState}
        ListFooterComponent={isLoading ? <Skeleton cardHeights={[88, 88, 88, 88]} /> : undefined}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  header: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
