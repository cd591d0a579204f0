import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ThemeColorName, useAppTheme } from './theme';

interface PictureFrameProps extends PropsWithChildren {
  size: number;
  color: ThemeColorName;
  isRound?: boolean;
}

export function PictureFrame({
  size,
  color,
  isRound = false,
  children,
}: PictureFrameProps): ReactNode {
  const { colors } = useAppTheme();
  const borderRadius = size * (isRound ? 0.5 : 0.28);
  return (
    <View
      style={[
        styles.frame,
        { width: size, height: size, borderRadius, backgroundColor: colors[color] },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
