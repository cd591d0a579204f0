import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { GlyphTile } from '@/components/GlyphTile';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme';
import { TopBar } from '@/components/TopBar';
import { getOpenItemsByDueTime, isDue, type PostponedItem } from '@/domain/item';
import { useActions, useAppState } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

import { goToCapture } from '../shell/navigation';

import { PendingRow } from './PendingRow';

export function PendingScreen(): ReactNode {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const { cancelItem } = useActions();
  const items = useAppState((state) => state.items);
  const [sheetItem, setSheetItem] = useState<PostponedItem | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const sections = useMemo(() => {
    const openItems = getOpenItemsByDueTime(items);
    return [
      { key: 'due', title: t('pending.ready'), data: openItems.filter(isDue) },
      {
        key: 'pending',
        title: t('pending.waiting'),
        data: openItems.filter((item) => !isDue(item)),
      },
    ].filter(({ data }) => data.length > 0);
  }, [items, t]);

  const openCancelSheet = useCallback((item: PostponedItem) => {
    setSheetItem(item);
    setIsSheetVisible(true);
  }, []);

  function confirmCancel(): void {
    setIsSheetVisible(false);
    if (sheetItem !== null) void cancelItem(sheetItem.id);
  }

  return (
    <Screen isScrollable={false} header={<TopBar title={t('pending.title')} />}>
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        windowSize={5}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        renderSectionHeader={({ section }) => <SectionLabel label={section.title} />}
        renderItem={({ item }) => <PendingRow item={item} onCancelRequest={openCancelSheet} />}
        ListEmptyComponent={
          <EmptyState
            illustration="hourglass"
            message={t('pending.empty')}
            actionLabel={t('common.goToCapture')}
            onAction={goToCapture}
          />
        }
        ListFooterComponent={
          sections.length === 0 ? undefined : (
            <Text variant="caption" color="textSecondary" isCentered style={styles.help}>
              {t('pending.help')}
            </Text>
          )
        }
      />
      <Sheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        picture={sheetItem && <GlyphTile iconKey={sheetItem.iconKey} size={64} />}
        title={t('pending.cancelTitle')}
        body={t('pending.cancelBody')}
        closeLabel={t('pending.keep')}
      >
        <Button label={t('pending.cancelConfirm')} variant="destructive" onPress={confirmCancel} />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  help: { paddingTop: SPACING.sm },
});
