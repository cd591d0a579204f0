import * as dashboardContent from '@/features/dashboard/DashboardContent';

import { pressControl, renderApp } from '../support/renderApp';
import { openTab } from '../support/screenActions';
import { consumeConsoleOutput } from '../support/screenConsole';
import { expectControl, expectNoText, expectText } from '../support/screenQueries';

const RENDER_ERROR = new Error('statistics is undefined');

async function renderErrorScreen() {
  const contentSpy = jest.spyOn(dashboardContent, 'DashboardContent').mockImplementation(() => {
    throw RENDER_ERROR;
  });
  const app = await renderApp();
  await pressControl('Call');
  await openTab('Dashboard');
  contentSpy.mockRestore();
  // React reports each error that a boundary catches.
  expect(consumeConsoleOutput()).toEqual([expect.stringContaining(RENDER_ERROR.message)]);
  return app;
}

test('a render error shows a message without the text of the exception', async () => {
  await renderErrorScreen();

  expectText('Something went wrong. Your tasks are safe.');
  expectNoText(/statistics is undefined/);
});

test('a render error is logged', async () => {
  const app = await renderErrorScreen();

  expect(app.loggedErrors).toEqual([{ operation: 'render', error: RENDER_ERROR }]);
});

test('"Try again" restores the app with its items', async () => {
  await renderErrorScreen();

  await pressControl('Try again');
  await openTab('Capture');

  expectControl('1 pending');
});

test('"Try again" leads to Capture while the failed screen still throws', async () => {
  await renderErrorScreen();
  const contentSpy = jest.spyOn(dashboardContent, 'DashboardContent').mockImplementation(() => {
    throw RENDER_ERROR;
  });

  await pressControl('Try again');
  contentSpy.mockRestore();

  expectControl('1 pending');
});
