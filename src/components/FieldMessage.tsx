import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from './Icon';
import { Text } from './Text';

interface FieldMessageProps {
  text: string;
  isError: boolean;
}

export function FieldMessage({ text, isError }: FieldMessageProps): ReactNode {
  useAnnouncement(isError ? text : null);
  return (
    <View style={styles.message}>
      {isError && <Icon name="alert-circle" size={18} color="error" />}
      <Text
        variant={isError ? 'captionBold' : 'caption'}
        color={isError ? 'error' : 'textSecondary'}
        role={isError ? 'alert' : undefined}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
});
