import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { NIGHT_COLORS, SPACING } from '@/components/theme';
import { TopBar } from '@/components/TopBar';

interface NightScreenProps extends PropsWithChildren {
  title?: string;
  footer?: ReactNode;
  onClose: () => void;
}

export function NightScreen({ title, footer, onClose, children }: NightScreenProps): ReactNode {
  const isFocused = useIsFocused();
  return (
    <Screen
      header={<TopBar title={title} color="onNight" onClose={onClose} />}
      footer={footer}
      background={
        <LinearGradient
          colors={[NIGHT_COLORS.gradientStart, NIGHT_COLORS.gradientEnd]}
          style={StyleSheet.absoluteFill}
        />
      }
    >
      {isFocused && <StatusBar style="light" />}
      <View style={styles.content}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});
