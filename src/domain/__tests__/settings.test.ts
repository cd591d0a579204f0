import { createDefaultSettings, getHomeScreenIconKeys } from '../settings';

test('defaults to a vibrating reminder after 60 minutes and an alarm at the target time', () => {
  expect(createDefaultSettings('ko')).toMatchObject({
    defaultDelayMin: 60,
    demoMode: false,
    defaultAlarmOffsetMin: 0,
    vibrate: true,
  });
});

test('pads the favorite icons to eight in grid order', () => {
  expect(getHomeScreenIconKeys(['gift', 'call']).join(' ')).toBe(
    'gift call medicine groceries drive doctor message email',
  );
});
