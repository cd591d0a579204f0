import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { BRAND_COLORS, RADIUS } from './theme';

interface GradientCardProps extends ViewProps {
  borderRadius?: number;
}

export function GradientCard({
  borderRadius = RADIUS.lg,
  style,
  children,
  ...viewProps
}: GradientCardProps): ReactNode {
  return (
    <View {...viewProps} style={[styles.card, { borderRadius }, style]}>
      <LinearGradient
        colors={[BRAND_COLORS.gradientStart, BRAND_COLORS.gradientEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[StyleSheet.absoluteFill, { borderRadius }]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: BRAND_COLORS.gradientEnd,
    boxShadow: `0 4px 14px ${BRAND_COLORS.gradientStart}38`,
  },
});
