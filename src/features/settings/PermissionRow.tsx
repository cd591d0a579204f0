import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { useActions, useServices } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';
import type { PermissionStatus } from '@/services/types';

const BADGE_APPEARANCES = {
  granted: { tone: 'success', icon: 'checkmark-circle' },
  denied: { tone: 'warning' },
  undetermined: { tone: 'neutral' },
} as const;

interface PermissionRowProps {
  icon: IconName;
  title: string;
  status: PermissionStatus;
  /** Shows the system's prompt while `status` is `undetermined`. */
  onRequest?: () => Promise<void>;
  /** Defaults to opening the app's page in system settings. */
  onOpenSettings?: () => Promise<void>;
}

export function PermissionRow({
  icon,
  title,
  status,
  onRequest,
  onOpenSettings,
}: PermissionRowProps): ReactNode {
  const { t } = useLocale();
  const { system } = useServices();
  const { openSystemUi } = useActions();
  const value = t(`permission.${status}`);
  const fixes = {
    granted: {},
    undetermined: { actionLabel: t('permission.allow'), onPress: onRequest },
    denied: {
      actionLabel: t('common.openSettings'),
      onPress: onOpenSettings ?? (() => openSystemUi(system.openAppSettings)),
    },
  };
  return (
    <Row
      icon={icon}
      title={title}
      value={value}
      valueView={<Badge label={value} {...BADGE_APPEARANCES[status]} />}
      {...fixes[status]}
    />
  );
}
