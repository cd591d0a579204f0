import * as v from 'valibot';

import { ALARM_OFFSETS_MIN } from '@/domain/detailForm';
import { toTimestamp } from '@/domain/time';

const MAX_ID_LENGTH = 256;

export const idSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_ID_LENGTH));

export const alarmOffsetSchema = v.picklist(ALARM_OFFSETS_MIN);

export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.transform(Date.parse),
  v.finite(),
  v.transform(toTimestamp),
);
