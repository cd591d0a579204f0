import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { SectionLabel } from './SectionLabel';

interface RowGroupProps extends PropsWithChildren {
  title?: string;
}

export function RowGroup({ title, children }: RowGroupProps): ReactNode {
  return (
    <View>
      {title !== undefined && <SectionLabel label={title} />}
      <Card style={styles.card}>
        <View style={styles.clip}>
          <View style={styles.rows}>{children}</View>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  // Each row draws a divider above itself. The first one is shifted out of view.
  clip: { overflow: 'hidden' },
  rows: { marginTop: -1 },
});
