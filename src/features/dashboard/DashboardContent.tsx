import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Skeleton } from '@/components/Skeleton';
import { isScored } from '@/domain/item';
import { useAppState } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';
import { useRecentHistory } from '@/hooks/useRecentHistory';
import { useStatistics } from '@/hooks/useStatistics';

import { goToCapture } from '../shell/navigation';

import { DelayOfferCard } from './DelayOfferCard';
import { MonthChart } from './MonthChart';
import { ScoreCard } from './ScoreCard';
import { TodayCard } from './TodayCard';
import { WaitTimeCard } from './WaitTimeCard';
import { WeekChart } from './WeekChart';

export function DashboardContent(): ReactNode {
  const { t } = useLocale();
  const history = useRecentHistory();
  const statistics = useStatistics(history);
  const hasOlderHistory = useAppState((state) => state.archive.loadedFromMonth > 0);

  if (history === null || statistics === null) return <Skeleton cardHeights={[168, 220, 200]} />;
  if (!hasOlderHistory && !history.some(isScored)) {
    return (
      <EmptyState
        illustration="seedling"
        message={t('dashboard.empty')}
        note={history.length > 0 ? t('dashboard.demoNote') : undefined}
        actionLabel={t('common.goToCapture')}
        onAction={goToCapture}
      />
    );
  }
  return (
    <>
      <TodayCard counts={statistics.today} />
      <DelayOfferCard history={history} />
      <ScoreCard title={t('dashboard.weekly')} score={statistics.week}>
        <WeekChart days={statistics.week.days} />
      </ScoreCard>
      <ScoreCard title={t('dashboard.monthly')} score={statistics.month}>
        <MonthChart days={statistics.month.days} />
      </ScoreCard>
      <WaitTimeCard buckets={statistics.waitBuckets} />
      <Button
        label={t('share.title')}
        icon="share-outline"
        variant="outlined"
        onPress={() => router.push('/share')}
      />
    </>
  );
}
