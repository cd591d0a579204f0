import { useEffect, useEffectEvent } from 'react';

import type { CaptureLink } from '@/domain/captureLink';
import { useActions, useServices } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

import { goToCapture } from '../shell/navigation';

/** Mount this once storage and the navigator are ready: the launch link arrives at once. */
export function useLinkCapture(): void {
  const { launcher } = useServices();
  const { captureItem, showToast } = useActions();
  const { t } = useLocale();

  const handleLink = useEffectEvent(({ iconKey }: CaptureLink) => {
    if (iconKey === null) showToast(t('capture.unknownIcon'));
    else void captureItem(iconKey);
    goToCapture();
  });

  useEffect(() => launcher.addCaptureListener((link) => handleLink(link)), [launcher]);
}
