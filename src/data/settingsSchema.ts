import * as v from 'valibot';

import { isValidDelay } from '@/domain/delay';
import { ICON_KEYS } from '@/domain/icons';
import { LANGUAGES, MAX_FAVORITE_COUNT, type Settings, THEME_PREFERENCES } from '@/domain/settings';

import { alarmOffsetSchema, idSchema, timestampSchema } from './fieldSchemas';
import { parseRecord } from './json';

const minuteOfDaySchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(1439));

const settingsSchema: v.GenericSchema<unknown, Settings> = v.object({
  defaultDelayMin: v.pipe(v.number(), v.check(isValidDelay)),
  demoMode: v.boolean(),
  calendarId: v.nullable(idSchema),
  defaultAlarmOffsetMin: alarmOffsetSchema,
  vibrate: v.boolean(),
  language: v.picklist(LANGUAGES),
  onboardingDone: v.boolean(),
  theme: v.picklist(THEME_PREFERENCES),
  followUpsEnabled: v.boolean(),
  quietHoursEnabled: v.boolean(),
  quietStartMin: minuteOfDaySchema,
  quietEndMin: minuteOfDaySchema,
  favoriteIconKeys: v.pipe(v.array(v.picklist(ICON_KEYS)), v.maxLength(MAX_FAVORITE_COUNT)),
  delayOfferDismissedAt: v.nullable(timestampSchema),
});

export function parseSettings(
  record: unknown,
  defaults: Settings,
): { settings: Settings; isDamaged: boolean } {
  const { value, isDamaged } = parseRecord(settingsSchema, record, { ...defaults });
  return { settings: value ?? defaults, isDamaged };
}
