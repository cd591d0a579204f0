import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from './Icon';
import { ScrollTarget } from './ScrollTarget';
import { Text } from './Text';

export function FieldError({ text }: { text: string }): ReactNode {
  useAnnouncement(text);
  return (
    <ScrollTarget style={styles.error}>
      <Icon name="alert-circle" size={18} color="error" />
      <Text variant="captionBold" color="error" role="alert">
        {text}
      </Text>
    </ScrollTarget>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 4 },
});
