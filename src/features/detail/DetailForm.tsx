import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { GlyphTile } from '@/components/GlyphTile';
import { Notice } from '@/components/Notice';
import { PictureHeading } from '@/components/PictureHeading';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { useAppTheme } from '@/components/theme';
import { TopBar } from '@/components/TopBar';
import {
  type DetailValues,
  MAX_DETAIL_LENGTH,
  toDetailValues,
  validateDetails,
} from '@/domain/detailForm';
import { isDue, type PostponedItem } from '@/domain/item';
import { MINUTE_MS } from '@/domain/time';
import { useServices } from '@/hooks/appContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLocale } from '@/hooks/useLocale';

import { ScheduleFields } from './ScheduleFields';
import { SuggestionChips } from './SuggestionChips';

/** Targets are whole minutes, so validity changes only just after a minute begins. */
const VALIDATION_OFFSET_MS = 1;

interface DetailFormProps {
  title: string;
  item: PostponedItem;
  values: DetailValues;
  onChange: (values: DetailValues) => void;
  /** Receives valid values only. */
  onSubmit: (values: DetailValues) => void;
}

export function DetailForm({
  title,
  item,
  values,
  onChange,
  onSubmit,
}: DetailFormProps): ReactNode {
  const { t, icons } = useLocale();
  const { isLargeText } = useAppTheme();
  const { getTime } = useServices();
  const [isDetailEdited, setIsDetailEdited] = useState(false);
  const [submitTime, setSubmitTime] = useState(0);
  const now = Math.max(useCurrentTime(MINUTE_MS, VALIDATION_OFFSET_MS), submitTime);
  const savedSchedule = toDetailValues(item).schedule;
  const errors = validateDetails(values, now, savedSchedule);
  const detailError = errors.find((error) => error !== 'targetPassed');
  const detailMessage = detailError === undefined ? null : t(`form.${detailError}`);
  // A field that starts blank asks for text without calling it a mistake.
  const isUntouchedBlank = detailError === 'detailBlank' && !isDetailEdited;

  function changeDetail(detail: string): void {
    setIsDetailEdited(true);
    onChange({ ...values, detail });
  }

  function submitValues(submittedValues: DetailValues): void {
    const time = getTime();
    setSubmitTime(time);
    Keyboard.dismiss();
    if (validateDetails(submittedValues, time, savedSchedule).length === 0)
      onSubmit(submittedValues);
  }

  const alreadyDoneButton = isDue(item) && (
    <Button
      label={t('item.alreadyDone')}
      variant="outlined"
      isDisabled={detailError === 'detailTooLong'}
      onPress={() => submitValues({ ...values, schedule: null })}
    />
  );
  const footer = (
    <ButtonRow>
      {!isLargeText && alreadyDoneButton}
      <Button
        label={t('common.save')}
        isDisabled={errors.length > 0}
        onPress={() => submitValues(values)}
      />
    </ButtonRow>
  );

  return (
    <Screen header={<TopBar title={title} />} footer={footer} isFooterPinned>
      <PictureHeading
        picture={!isLargeText && <GlyphTile iconKey={item.iconKey} size={60} />}
        title={icons[item.iconKey].label}
        titleVariant="title"
        body={t('form.detail')}
      />
      {item.hint !== undefined && (
        <Notice text={t('item.hint', { hint: item.hint })} icon="bulb" tone="primary" />
      )}
      <TextField
        multiline
        label={t('form.detail')}
        placeholder={t('form.placeholder')}
        value={values.detail}
        onChangeText={changeDetail}
        lengthLimit={MAX_DETAIL_LENGTH}
        error={isUntouchedBlank ? null : detailMessage}
        helpText={detailMessage}
      />
      <SuggestionChips
        iconKey={item.iconKey}
        onSelect={(detail) => {
          Keyboard.dismiss();
          changeDetail(detail);
        }}
      />
      {values.schedule !== null && (
        <ScheduleFields
          schedule={values.schedule}
          savedSchedule={savedSchedule}
          now={now}
          hasTargetPassed={errors.includes('targetPassed')}
          onChange={(schedule) => onChange({ ...values, schedule })}
        />
      )}
      {isLargeText && alreadyDoneButton}
    </Screen>
  );
}
