import { buildItem } from '../support/buildItem';
import { pressControl, renderApp } from '../support/renderApp';
import { expectControl, expectNoText, expectPathname, expectText } from '../support/screenQueries';
import { readStoredItems } from '../support/storeQueries';

describe.each(['recall', 'detail'])('a link to /%s', (route) => {
  test('opens for a due item', async () => {
    await renderApp({
      items: [buildItem({ id: 'call', status: 'due' })],
      initialUrl: `/${route}/call`,
    });

    expectPathname(`/${route}/call`);
  });

  test.each([
    ['pending', 'Not yet. It opens at 10:00 AM.'],
    ['cancelled', 'This item was cancelled'],
    ['recalled', 'You have already answered this one'],
    ['forgotten', 'You have already answered this one'],
  ] as const)('for a %s item returns to Capture with "%s"', async (status, expectedText) => {
    const items = [buildItem({ id: 'call', status })];

    const app = await renderApp({ items, initialUrl: `/${route}/call` });

    expectPathname('/');
    expectText(expectedText);
    expect(readStoredItems(app)).toMatchObject([{ status }]);
  });

  test('for an unknown id returns to Capture with a message', async () => {
    await renderApp({ initialUrl: `/${route}/unknown` });

    expectPathname('/');
    expectText('This item was cancelled');
  });
});

describe.each(['saved', 'task', 'edit'])('a link to /%s', (route) => {
  test.each(['pending', 'due'] as const)('reveals nothing about a %s item', async (status) => {
    const items = [buildItem({ id: 'open', status, hint: 'dentist' })];

    await renderApp({ items, initialUrl: `/${route}/open` });

    expectControl('Go to Capture');
    expectNoText(/\b(call|dentist)\b/i);
  });

  test('for an unknown id explains and leads to Capture', async () => {
    await renderApp({ initialUrl: `/${route}/unknown` });
    expectText('This task is no longer in your history.');

    await pressControl('Go to Capture');

    expectPathname('/');
  });
});

test('Back leads to Capture from a screen that a link opened', async () => {
  await renderApp({ initialUrl: '/about' });

  await pressControl('Back');

  expectPathname('/');
});

test('an unknown path explains and leads to Capture', async () => {
  await renderApp({ initialUrl: '/no/such/screen' });
  expectText('There is nothing at this link.');

  await pressControl('Go to Capture');

  expectControl('Medicine');
});
