import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BRAND_COLORS, RADIUS, SPACING } from '@/components/theme';
import { Touchable } from '@/components/Touchable';

interface HeaderButtonProps extends PropsWithChildren {
  label: string;
  isHighlighted: boolean;
  onPress: () => void;
}

export function HeaderButton({
  label,
  isHighlighted,
  onPress,
  children,
}: HeaderButtonProps): ReactNode {
  const backgroundColor = isHighlighted ? BRAND_COLORS.content : BRAND_COLORS.container;
  return (
    <Touchable label={label} onPress={onPress} style={[styles.button, { backgroundColor }]}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: 72,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.md,
  },
});
