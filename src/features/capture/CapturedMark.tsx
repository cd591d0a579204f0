import type { ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import type { IconKey } from '@/domain/icons';
import { useAppState } from '@/hooks/appContext';

import { TileMark } from './TileMark';

/** Subscribes on its own, so that a capture re-renders no tile. */
export function CapturedMark({ iconKey }: { iconKey: IconKey }): ReactNode {
  const isCaptured = useAppState(
    ({ banner }) => banner?.kind === 'captured' && banner.item.iconKey === iconKey,
  );
  if (!isCaptured) return null;
  return (
    <TileMark>
      <Icon name="checkmark" size={16} color="onPrimary" />
    </TileMark>
  );
}
