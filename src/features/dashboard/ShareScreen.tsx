import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { ScreenIntro } from '@/components/ScreenIntro';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import { isDue } from '@/domain/item';
import { useActions, useAppState, useServices } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';
import { useRecentHistory } from '@/hooks/useRecentHistory';
import { useStatistics } from '@/hooks/useStatistics';

import { formatWeekSummary } from './weekSummary';

export function ShareScreen(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { share } = useServices();
  const { openSystemUi } = useActions();
  const today = useAppState((state) => state.today);
  const unansweredCount = useAppState(
    (state) => state.items.filter((item) => isDue(item) && !item.isDemo).length,
  );
  const week = useStatistics(useRecentHistory())?.week;
  const summary = week ? formatWeekSummary({ week, today, unansweredCount }, locale) : null;

  return (
    <Screen
      header={<TopBar title={t('share.title')} />}
      footer={
        summary !== null && (
          <Button
            label={t('share.send')}
            icon="share-outline"
            onPress={() => openSystemUi(() => share.shareText(summary))}
          />
        )
      }
    >
      <ScreenIntro illustration="calendar" color="blue" body={t('share.intro')} />
      {summary === null ? (
        <Skeleton cardHeights={[200]} />
      ) : (
        <Card accessible>
          {summary.split('\n').map((line, index) => (
            <Text key={line} variant={index === 0 ? 'bodyBold' : 'body'}>
              {line}
            </Text>
          ))}
        </Card>
      )}
    </Screen>
  );
}
