import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme';
import type { PostponedItem } from '@/domain/item';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { useActions } from '@/hooks/appContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLocale } from '@/hooks/useLocale';

import { getItemHref } from '../shell/navigation';

import { NightScreen } from './NightScreen';
import { PulsingGlyph } from './PulsingGlyph';

export function RecallPrompt({ item }: { item: PostponedItem }): ReactNode {
  const { t, formatDuration } = useLocale();
  const { forgetItem } = useActions();
  const createdTime = Date.parse(item.createdAt);
  const now = useCurrentTime(item.isDemo ? SECOND_MS : MINUTE_MS, createdTime);
  const footer = (
    <>
      <Button
        label={t('recall.remember')}
        variant="nightFilled"
        onPress={() => router.push(getItemHref('detail', item.id))}
        style={styles.rememberButton}
      />
      <Button label={t('recall.forgot')} variant="nightTonal" onPress={() => forgetItem(item.id)} />
    </>
  );

  return (
    <NightScreen title={t('recall.title')} footer={footer} onClose={() => router.back()}>
      <PulsingGlyph iconKey={item.iconKey} heightFraction={0.4} />
      <Text variant="subheading" color="onNightSecondary" isCentered>
        {t('recall.setAgo', { duration: formatDuration(now - createdTime) })}
      </Text>
    </NightScreen>
  );
}

const styles = StyleSheet.create({
  // "I forgot" is final, so the other answer is taller and set further apart.
  rememberButton: { minHeight: 76, marginBottom: SPACING.md, borderRadius: 38 },
});
