import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Illustration } from '@/components/Illustration';
import { PictureFrame } from '@/components/PictureFrame';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { SPACING, useAppTheme } from '@/components/theme';
import { getWaitMs } from '@/domain/item';
import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';
import { useLocale } from '@/hooks/useLocale';
import { useResolvedItem } from '@/hooks/useResolvedItem';

import { CalendarHelp } from '../history/CalendarHelp';
import { UnavailableTask } from '../history/UnavailableTask';
import { StorageNotice } from '../storage/StorageNotice';

import { SavedActions } from './SavedActions';
import { SavedTaskCard } from './SavedTaskCard';
import { TodayScore } from './TodayScore';

const MIN_TALL_WINDOW_HEIGHT = 750;

export function SavedScreen(): ReactNode {
  const { t, formatDuration } = useLocale();
  const { isLargeText } = useAppTheme();
  const { item, isLoading } = useResolvedItem(useLocalSearchParams<{ id: string }>().id);
  const pictureSize = useSafeAreaFrame().height < MIN_TALL_WINDOW_HEIGHT ? 104 : 152;
  const scale = useAnimatedNumber(1, 400, 0.6);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  if (item?.status !== 'recalled') return <UnavailableTask isLoading={isLoading} />;

  return (
    <Screen footer={<SavedActions isDemoItem={item.isDemo} />}>
      <View style={styles.content}>
        <StorageNotice />
        <View style={styles.heading}>
          <Animated.View style={[styles.picture, entryStyle]}>
            <PictureFrame size={pictureSize} color="green" isRound>
              <Illustration name="party" size={pictureSize * 0.6} />
            </PictureFrame>
          </Animated.View>
          <Text variant={isLargeText ? 'title' : 'display'} role="heading" isCentered>
            {t('saved.title')}
          </Text>
          <Text color="textSecondary" isCentered>
            {t('saved.after', { duration: formatDuration(getWaitMs(item)) })}
          </Text>
        </View>
        <SavedTaskCard item={item} />
        <CalendarHelp item={item} />
        {item.isDemo ? (
          <Text variant="caption" color="textSecondary" isCentered>
            {t('dashboard.demoNote')}
          </Text>
        ) : (
          <TodayScore />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
  heading: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.md },
  picture: { marginBottom: SPACING.md },
});
