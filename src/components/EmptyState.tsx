import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';
import { createStyleHook, RADIUS, SPACING, useAppTheme } from './theme';
import type { PressHandler } from './Touchable';

interface EmptyStateProps {
  illustration: IllustrationName;
  message: string;
  note?: string;
  actionLabel: string;
  onAction: PressHandler;
}

export function EmptyState({
  illustration,
  message,
  note,
  actionLabel,
  onAction,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useAppTheme();
  return (
    <View style={styles.container}>
      <View style={styles.ring}>
        <Illustration name={illustration} size={isLargeText ? 56 : 88} />
      </View>
      <Text variant={isLargeText ? 'bodyBold' : 'heading'} isCentered>
        {message}
      </Text>
      {note !== undefined && (
        <Text color="textSecondary" isCentered>
          {note}
        </Text>
      )}
      <Button label={actionLabel} onPress={onAction} style={styles.action} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, fontScale, isLargeText }) => ({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    width: '100%',
    maxWidth: 270 * fontScale,
    paddingVertical: SPACING.lg,
  },
  ring: {
    padding: isLargeText ? SPACING.lg : 26,
    borderRadius: RADIUS.pill,
    borderWidth: isLargeText ? 8 : 14,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  action: { maxWidth: '100%', marginTop: SPACING.xs, paddingHorizontal: SPACING.xxl },
}));
