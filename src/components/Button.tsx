import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createStyleHook, MIN_TARGET_SIZE, NIGHT_COLORS, SPACING, useAppTheme } from './theme';
import { type PressHandler, Touchable } from './Touchable';

const LABEL_COLORS = {
  filled: 'onPrimary',
  outlined: 'primary',
  tonal: 'primary',
  plain: 'primary',
  destructive: 'error',
  nightFilled: 'onHighlight',
  nightTonal: 'onNight',
  disabled: 'textSecondary',
} as const;

interface ButtonProps {
  label: string;
  onPress: PressHandler;
  variant?: Exclude<keyof typeof LABEL_COLORS, 'disabled'>;
  icon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useAppTheme();
  const appearance = isDisabled ? 'disabled' : variant;
  const color = LABEL_COLORS[appearance];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, styles[appearance], style]}
    >
      {icon && !isLargeText && <Icon name={icon} color={color} />}
      <Text variant={isLargeText ? 'bodyBold' : 'heading'} color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: MIN_TARGET_SIZE / 2,
  },
  filled: { backgroundColor: colors.primary },
  outlined: { backgroundColor: colors.surface, borderWidth: 1.5, borderColor: colors.primary },
  tonal: { backgroundColor: colors.primaryContainer },
  plain: {},
  destructive: { backgroundColor: colors.errorContainer },
  nightFilled: { backgroundColor: NIGHT_COLORS.text },
  nightTonal: { backgroundColor: NIGHT_COLORS.container },
  disabled: {
    backgroundColor: colors.surfaceVariant,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
}));
