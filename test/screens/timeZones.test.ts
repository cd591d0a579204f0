/** @jest-environment ./test/timeZones/environment.js */
import { pressControl, renderApp } from '../support/renderApp';
import {
  confirmPicker,
  pickTargetTime,
  renderDetailForm,
  reopenApp,
  saveDetail,
} from '../support/screenActions';
import { expectText } from '../support/screenQueries';
import { readStoredItems } from '../support/storeQueries';
import { setTimeZone } from '../timeZones/setTimeZone';

test('a countdown reads 40:00 after the zone changes 20 minutes into the wait', async () => {
  setTimeZone('Asia/Seoul');
  const app = await renderApp();
  await reopenApp(app, '2027-01-09T00:00:00Z');
  await pressControl('Call');
  await pressControl('1 pending');

  setTimeZone('America/New_York');
  await reopenApp(app, '2027-01-09T00:20:00Z');

  expectText('40:00');
  expectText('Set at 7:00 PM');
});

test('a date picked in New York is stored in UTC and shown as the same local date', async () => {
  setTimeZone('America/New_York');
  const app = await renderDetailForm();

  await pressControl('Date', 'radio');
  await confirmPicker('date', '2027-01-09');
  await pickTargetTime('10:00');
  expectText('Sat, Jan 9');
  await saveDetail();

  expect(readStoredItems(app)).toMatchObject([{ targetAt: '2027-01-09T15:00:00.000Z' }]);
});
