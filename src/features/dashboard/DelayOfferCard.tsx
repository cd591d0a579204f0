import { type ReactNode, useMemo } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { PictureHeading } from '@/components/PictureHeading';
import { getDelayOffer } from '@/domain/delayOffer';
import type { ResolvedItem } from '@/domain/item';
import { HOUR_MS } from '@/domain/time';
import { useActions, useAppState } from '@/hooks/appContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLocale } from '@/hooks/useLocale';

export function DelayOfferCard({ history }: { history: ResolvedItem[] }): ReactNode {
  const { t, formatDelay } = useLocale();
  const { answerDelayOffer } = useActions();
  const settings = useAppState((state) => state.settings);
  const now = useCurrentTime(HOUR_MS, 0);
  const offer = useMemo(() => getDelayOffer(history, settings, now), [history, settings, now]);
  if (offer === null) return null;

  return (
    <Card>
      <PictureHeading
        picture={
          <Illustration name={offer.direction === 'longer' ? 'trophy' : 'teacup'} size={52} />
        }
        title={t(`offer.${offer.direction}`)}
        body={t('offer.body', { recalled: offer.recalled, minutes: settings.defaultDelayMin })}
      />
      <Button
        label={t('offer.accept', { duration: formatDelay(offer.delayMin) })}
        onPress={() => answerDelayOffer(offer.delayMin)}
      />
      <Button
        label={t('common.notNow')}
        variant="tonal"
        onPress={() => answerDelayOffer(settings.defaultDelayMin)}
      />
    </Card>
  );
}
