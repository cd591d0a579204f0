import { Stack, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { NIGHT_COLORS, RADIUS, SPACING, useAppTheme } from '@/components/theme';
import type { PostponedItem } from '@/domain/item';
import { useActions, useAppState } from '@/hooks/appContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocale } from '@/hooks/useLocale';

import { goToCapture } from '../shell/navigation';

import { NightScreen } from './NightScreen';
import { PulsingGlyph } from './PulsingGlyph';

export function ForgottenReveal({ item }: { item: PostponedItem }): ReactNode {
  const { t, icons, formatTimeMessage } = useLocale();
  const { isShortWindow } = useAppTheme();
  const { captureItem, showForgottenBanner } = useActions();
  const today = useAppState((state) => state.today);
  const captureTimeText = formatTimeMessage('reveal.set', item.createdAt, today);
  const { label } = icons[item.iconKey];
  const notes = [
    ...(item.iconKey === 'medicine' ? [t('reveal.medicine')] : []),
    ...(item.hint === undefined ? [] : [t('item.hint', { hint: item.hint })]),
  ];
  useAnnouncement(`${t('reveal.itWas')} ${label}`);

  const finishReveal = useCallback(() => {
    showForgottenBanner(item);
    goToCapture();
  }, [item, showForgottenBanner]);

  // Every way out ends on Capture's confirmation: Android's Back is Done, and iOS has no swipe.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        finishReveal();
        return true;
      });
      return () => subscription.remove();
    }, [finishReveal]),
  );

  function captureAgain(): void {
    void captureItem(item.iconKey, { hint: item.hint });
    goToCapture();
  }

  const footer = (
    <>
      <Button label={t('reveal.again')} variant="nightTonal" onPress={captureAgain} />
      <Button label={t('common.done')} variant="nightFilled" onPress={finishReveal} />
    </>
  );

  return (
    <NightScreen footer={footer} onClose={finishReveal}>
      <Stack.Screen options={{ gestureEnabled: false }} />
      <PulsingGlyph
        iconKey={item.iconKey}
        heightFraction={notes.length > 0 && isShortWindow ? 0.12 : 0.26}
      />
      <View accessible style={styles.answer}>
        <Text variant="subheading" color="onNightSecondary" isCentered>
          {t('reveal.itWas')}
        </Text>
        <Text variant="display" color="onNight" isCentered>
          {label}
        </Text>
      </View>
      {notes.length > 0 && (
        <View style={styles.notes}>
          {notes.map((note) => (
            <Text key={note} variant="bodyBold" color="onNight" isCentered>
              {note}
            </Text>
          ))}
        </View>
      )}
      <Text
        color="onNightSecondary"
        isCentered
      >{`${captureTimeText}\n${t('reveal.reassurance')}`}</Text>
    </NightScreen>
  );
}

const styles = StyleSheet.create({
  answer: { alignSelf: 'stretch', gap: SPACING.xs },
  notes: {
    alignSelf: 'stretch',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: NIGHT_COLORS.halo,
  },
});
