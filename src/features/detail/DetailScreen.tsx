import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Screen } from '@/components/Screen';
import { type DetailValues, getDefaultTargetTime } from '@/domain/detailForm';
import { useActions, useAppState, useServices } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';
import { selectItem } from '@/state/selectors';

import { useRecallGuard } from '../recall/useRecallGuard';
import { getItemHref, openFromCapture } from '../shell/navigation';

import { DetailForm } from './DetailForm';

export function DetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useLocale();
  const { getTime } = useServices();
  const { recallItem, setDraft } = useActions();
  const item = useAppState((state) => selectItem(state, id));
  const draft = useAppState((state) => state.drafts.get(id));
  const alarmOffsetMin = useAppState((state) => state.settings.defaultAlarmOffsetMin);
  const [initialValues] = useState<DetailValues>(() => ({
    detail: '',
    schedule: { targetTime: getDefaultTargetTime(getTime()), alarmOffsetMin, addToCalendar: true },
  }));
  useRecallGuard(id);

  function saveRecall(values: DetailValues): void {
    void recallItem(id, values);
    openFromCapture(getItemHref('saved', id));
  }

  // A recalled item keeps its form in view during the transition to the result.
  if (item?.status !== 'due' && item?.status !== 'recalled') return <Screen />;
  return (
    <DetailForm
      title={t('form.title')}
      item={item}
      values={draft ?? initialValues}
      onChange={(values) => setDraft(id, values)}
      onSubmit={saveRecall}
    />
  );
}
