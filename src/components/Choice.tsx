import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createStyleHook, RADIUS, SPACING } from './theme';
import { type PressHandler, Touchable } from './Touchable';

/** The gap between choices is part of their tap targets, so five fit across a 360 pt screen. */
export const CHOICE_INSET = 3;

const TEXT_VARIANTS = { block: 'bodyBold', compact: 'captionBold', pill: 'bodyBold' } as const;

interface ChoiceProps {
  label: string;
  spokenLabel?: string;
  onPress: PressHandler;
  shape?: keyof typeof TEXT_VARIANTS;
  icon?: IconName;
  /** Makes the choice a radio button. */
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Choice({
  label,
  spokenLabel = label,
  onPress,
  shape = 'block',
  icon,
  isSelected,
  isDisabled = false,
  style,
}: ChoiceProps): ReactNode {
  const styles = useStyles();
  const unselectedColor = isDisabled ? 'textSecondary' : 'text';
  const color = isSelected ? 'onPrimary' : unselectedColor;
  return (
    <Touchable
      label={spokenLabel}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.shape,
          styles[shape],
          isDisabled && styles.disabled,
          isSelected && styles.selected,
        ]}
      >
        {icon && <Icon name={icon} size={19} color={color} />}
        <Text
          variant={TEXT_VARIANTS[shape]}
          color={color}
          isCentered
          style={isDisabled && styles.disabledLabel}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  target: { padding: CHOICE_INSET, maxWidth: '100%' },
  shape: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  block: { minHeight: 64, paddingHorizontal: SPACING.xs, borderRadius: RADIUS.sm },
  compact: { minHeight: 58, borderRadius: RADIUS.sm },
  pill: { minHeight: 52, minWidth: 72, paddingHorizontal: SPACING.lg, borderRadius: RADIUS.lg },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  disabled: { backgroundColor: colors.surfaceVariant, borderColor: colors.surfaceVariant },
  disabledLabel: { textDecorationLine: 'line-through' },
}));
