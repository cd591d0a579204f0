import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GradientCard } from '@/components/GradientCard';
import { InputGuard } from '@/components/InputGuard';
import { Text } from '@/components/Text';
import { SPACING, useAppTheme } from '@/components/theme';
import { useActions, useAppState } from '@/hooks/appContext';
import { useAutoDismiss } from '@/hooks/useAutoDismiss';
import { useLocale } from '@/hooks/useLocale';

import { getGridSpacing } from './gridLayout';
import { HeaderButton } from './HeaderButton';
import { HeaderMessage } from './HeaderMessage';
import { PendingButton } from './PendingButton';

const UNDO_TIMEOUT_MS = 2000;

/** The width, in unscaled text, that the message, Undo and the count need side by side. */
const MIN_ROW_WIDTH = 335;

/** Holds a two-line caption and the value, so no message changes the height and moves a tile. */
const ROW_HEIGHT = 96;

export function CaptureHeader(): ReactNode {
  const { t } = useLocale();
  const { windowWidth, fontScale } = useAppTheme();
  const { undoCapture, hideBanner } = useActions();
  const banner = useAppState((state) => state.banner);
  useAutoDismiss(banner, UNDO_TIMEOUT_MS, hideBanner);

  const isStacked = windowWidth / fontScale < MIN_ROW_WIDTH;
  const canUndo = banner?.kind === 'captured';
  const layoutStyle = isStacked
    ? styles.stack
    : [styles.row, { minHeight: ROW_HEIGHT * fontScale }];

  return (
    <GradientCard style={[layoutStyle, { marginHorizontal: getGridSpacing(windowWidth).padding }]}>
      {/* Keyed by item, so that two captures with the same text are both announced. */}
      <HeaderMessage key={banner?.item.id} banner={banner} />
      {canUndo && (
        <HeaderButton label={t('capture.undo')} isHighlighted onPress={() => void undoCapture()}>
          <Text variant="bodyBold" color="onWhite">
            {t('capture.undo')}
          </Text>
        </HeaderButton>
      )}
      {!isStacked && <PendingButton isWide={false} />}
      {/* In the stack this takes Undo's position, where a second tap must not reach it. */}
      {isStacked && !canUndo && (
        <InputGuard isVisible>
          <PendingButton isWide />
        </InputGuard>
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  stack: { gap: SPACING.sm, marginTop: SPACING.xs, padding: SPACING.md },
});
