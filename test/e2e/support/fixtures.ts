import { test as base, expect } from '@playwright/test';

/** Every test also fails on a console error or on a request that leaves the page's origin. */
export const test = base.extend<{ pageProblems: string[] }>({
  pageProblems: [
    async ({ page, baseURL }, runTest) => {
      const problems: string[] = [];
      page.on('console', (message) => {
        if (message.type() === 'error') problems.push(`console error: ${message.text()}`);
      });
      page.on('pageerror', (error) => problems.push(`uncaught error: ${error.message}`));
      page.on('websocket', (socket) => problems.push(`web socket: ${socket.url()}`));
      page.on('request', (request) => {
        const { origin, protocol } = new URL(request.url());
        if (origin !== baseURL && protocol !== 'data:')
          problems.push(`foreign request: ${request.url()}`);
      });
      await runTest(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
