import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHOICE_INSET } from './Choice';

export function ChoiceGroup({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', margin: -CHOICE_INSET },
});
