import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

export function RadioRow(
  props: Pick<RowProps, 'title' | 'note' | 'isChecked' | 'onPress'>,
): ReactNode {
  const control = props.isChecked ? (
    <Icon name="checkmark-circle" size={28} color="primary" />
  ) : (
    <Icon name="ellipse-outline" size={28} color="outlineStrong" />
  );
  return <Row {...props} role="radio" control={control} />;
}
