import { screen } from 'expo-router/testing-library';

import { buildItem } from '../support/buildItem';
import { pressControl, renderApp } from '../support/renderApp';
import {
  DETAIL_FIELD,
  renderDetailForm,
  reopenApp,
  saveDetail,
  tapNotification,
  typeText,
} from '../support/screenActions';
import { buildAnswers } from '../support/screenFixtures';
import {
  expectControl,
  expectPathname,
  expectText,
  getControl,
  listControlNames,
} from '../support/screenQueries';
import { listArmed, listEvents, readStoredItems } from '../support/storeQueries';

describe('detail', () => {
  test('starts blank, with Save disabled and the reason on screen but not as an error', async () => {
    await renderDetailForm();

    expect(screen.getByLabelText(DETAIL_FIELD)).toHaveDisplayValue('');
    expect(getControl('Save')).toBeDisabled();
    expectText('Write a few words, or tap one below.');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('shows the label and the hint, now that the user has answered', async () => {
    await renderDetailForm({ item: { hint: 'dentist' } });

    expectControl('Call', 'heading');
    expectText('Your hint: dentist');
  });

  test('is left as typed and is trimmed on Save', async () => {
    const app = await renderDetailForm();
    await typeText(DETAIL_FIELD, '  Call dentist ');
    expect(screen.getByLabelText(DETAIL_FIELD)).toHaveProp('value', '  Call dentist ');

    await pressControl('Save');

    expect(readStoredItems(app)).toMatchObject([{ status: 'recalled', detail: 'Call dentist' }]);
  });

  test.each([
    ['Korean syllables', `${'가'.repeat(199)}한`],
    ['decomposed Korean syllables', '한'.repeat(200).normalize('NFD')],
    ['emoji', '😀'.repeat(200)],
  ])('accepts 200 %s', async (_description, text) => {
    await renderDetailForm();

    await typeText(DETAIL_FIELD, text);

    expectText('200/200');
    expect(getControl('Save')).toBeEnabled();
  });

  test('rejects a 201st Korean syllable and keeps the text intact', async () => {
    const text = `${'가'.repeat(199)}한글`;
    await renderDetailForm();

    await typeText(DETAIL_FIELD, text);

    expectControl('Keep it to 200 characters.', 'alert');
    expect(getControl('Save')).toBeDisabled();
    expect(screen.getByDisplayValue(text)).not.toHaveProp('maxLength');
  });

  test('keeps markup and placeholders as plain text', async () => {
    await renderDetailForm();

    await saveDetail('<b>{title}</b> $& %s');

    expectText('Call – <b>{title}</b> $& %s');
  });
});

describe('draft', () => {
  test('Back returns to Recall and the item stays due', async () => {
    const app = await renderDetailForm();
    await typeText(DETAIL_FIELD, 'Call dentist');

    await pressControl('Back');

    expectPathname('/recall/due');
    expect(readStoredItems(app)).toMatchObject([{ status: 'due', detail: null }]);
  });

  test('is restored when the form is opened again', async () => {
    await renderDetailForm();
    await typeText(DETAIL_FIELD, 'Call dentist');
    await pressControl('Tomorrow', 'radio');

    await pressControl('Back');
    await pressControl('I remember');

    expect(screen.getByLabelText(DETAIL_FIELD)).toHaveDisplayValue('Call dentist');
    expect(getControl('Tomorrow', 'radio')).toBeChecked();
  });

  test('is kept while the app is in the background, and Save writes one event', async () => {
    const app = await renderDetailForm();
    await typeText(DETAIL_FIELD, 'Call dentist');

    await reopenApp(app, '2027-01-08T09:20:00Z');
    await pressControl('Save');

    expect(listEvents(app)).toMatchObject([{ title: 'Call – Call dentist' }]);
  });

  test('does not appear in the form of another item', async () => {
    const otherItem = buildItem({ iconKey: 'bank', dueAt: '2027-01-08T09:05:00.000Z' });
    const app = await renderDetailForm({ items: [otherItem] });
    await typeText(DETAIL_FIELD, 'Call dentist');
    await reopenApp(app, '2027-01-08T09:05:00Z');

    await tapNotification(app);
    await pressControl('I remember');

    expectControl('Bank', 'heading');
    expect(screen.getByLabelText(DETAIL_FIELD)).toHaveDisplayValue('');
  });
});

describe('suggestion chips', () => {
  test('list recent details for the same icon, then the starter phrases', async () => {
    await renderDetailForm({
      items: [
        ...buildAnswers({ recalled: 1, daysAgo: 2, detail: 'Call the plumber' }),
        ...buildAnswers({ recalled: 2, daysAgo: 1, detail: 'Call the vet' }),
        ...buildAnswers({ recalled: 1, iconKey: 'bank', detail: 'Call the bank' }),
      ],
    });

    expect(listControlNames('button', /^(Call|Book) /)).toEqual([
      'Call the vet',
      'Call the plumber',
      'Call back',
      'Call family',
      'Book an appointment',
    ]);
  });

  test('complete the cycle in five taps and no keystroke', async () => {
    const app = await renderApp();

    await pressControl('Plants');
    await reopenApp(app, '2027-01-08T10:01:00Z');
    await tapNotification(app);
    await pressControl('I remember');
    await pressControl('Water the plants');
    await pressControl('Save');

    expect(listEvents(app)).toMatchObject([
      { title: 'Plants – Water the plants', startAt: '2027-01-08T11:00:00.000Z' },
    ]);
  });
});

describe('"Already done"', () => {
  test('counts as recalled, with no time, event or alarm', async () => {
    const app = await renderDetailForm({ calendar: { permission: 'granted' } });

    await pressControl('Already done');

    expectText('100% today');
    expect(readStoredItems(app)).toMatchObject([{ status: 'recalled', targetAt: null }]);
    expect(listEvents(app)).toEqual([]);
    expect(listArmed(app)).toEqual([]);
  });

  test('keeps a typed detail', async () => {
    const app = await renderDetailForm();
    await typeText(DETAIL_FIELD, 'Call dentist');

    await pressControl('Already done');

    expect(readStoredItems(app)).toMatchObject([{ detail: 'Call dentist' }]);
  });

  test('is disabled while the detail is too long', async () => {
    await renderDetailForm();

    await typeText(DETAIL_FIELD, 'a'.repeat(201));

    expect(getControl('Already done')).toBeDisabled();
  });
});
