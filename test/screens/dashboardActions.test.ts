import { buildItem } from '../support/buildItem';
import { pressControl, renderApp } from '../support/renderApp';
import { openTab, reopenApp } from '../support/screenActions';
import { buildAnswers } from '../support/screenFixtures';
import { expectNoText, expectText } from '../support/screenQueries';

describe('delay offer', () => {
  function renderOffer(recalled: number) {
    const items = buildAnswers({ recalled, forgotten: 10 - recalled });
    return renderApp({ items, initialUrl: '/dashboard' });
  }

  test.each([
    [9, 'Change to 2 hours', 'in 120 min'],
    [4, 'Change to 30 min', 'in 30 min'],
    [9, 'Not now', 'in 60 min'],
  ])('after %i of 10, "%s" leaves the delay "%s"', async (recalled, buttonName, expectedDelay) => {
    await renderOffer(recalled);
    expectText(`You recalled ${recalled} of the last 10 after a wait of 60 min.`);

    await pressControl(buttonName);
    await openTab('Capture');

    expectText(expectedDelay);
  });

  test('is not made after 8 of 10', async () => {
    await renderOffer(8);

    expectNoText(/of the last 10/);
  });

  test('is hidden for a week after "Not now"', async () => {
    const app = await renderOffer(9);
    await pressControl('Not now');

    await reopenApp(app, '2027-01-15T08:59:00Z');
    expectNoText('Ready for a longer wait?');
    await reopenApp(app, '2027-01-15T09:01:00Z');

    expectText('Ready for a longer wait?');
  });
});

describe('Share my week', () => {
  const expectedLines = [
    'My week with Itta (Jan 2 – Jan 8)',
    'Memory score: 75%',
    'Recalled: 3 · Forgotten: 1',
    'Active days: 2 of 7',
    'Unanswered: 1',
  ];

  async function renderShare() {
    const app = await renderApp({
      initialUrl: '/dashboard',
      items: [
        ...buildAnswers({ recalled: 2, hint: 'dentist' }),
        ...buildAnswers({ recalled: 1, forgotten: 1, daysAgo: 3 }),
        buildItem({ status: 'due' }),
        buildItem({ status: 'due', isDemo: true }),
        buildItem(),
      ],
    });
    await pressControl('Share my week');
    return app;
  }

  test('previews the text and shares nothing yet', async () => {
    const app = await renderShare();

    for (const line of expectedLines) expectText(line);
    expect(app.share.state.getState().sharedTexts).toEqual([]);
  });

  test('passes exactly the previewed text to the share sheet', async () => {
    const app = await renderShare();

    await pressControl('Share');

    expect(app.share.state.getState().sharedTexts).toEqual([expectedLines.join('\n')]);
  });

  test('reports a share sheet that fails to open', async () => {
    const app = await renderShare();
    app.share.shareText = () => Promise.reject(new Error('no activity handles the intent'));

    await pressControl('Share');

    expectText('That did not work. Please try again.');
  });
});
