import type { ReactNode } from 'react';

import { Text } from '@/components/Text';
import { SECOND_MS } from '@/domain/time';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatCountdown } from '@/i18n/timeFormat';

/** Owns its timer, so that a tick re-renders this text alone. */
export function Countdown({ dueAt }: { dueAt: string }): ReactNode {
  const dueTime = Date.parse(dueAt);
  const now = useCurrentTime(SECOND_MS, dueTime);
  return (
    <Text variant="title" hasTabularDigits>
      {formatCountdown(dueTime - now)}
    </Text>
  );
}
