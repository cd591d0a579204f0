import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const PORT = process.env.E2E_PORT ?? '8091';
const BASE_URL = `http://127.0.0.1:${PORT}`;

function findChromium(): string {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  return process.env.CHROMIUM_PATH ?? execSync(command, { encoding: 'utf8' }).trim();
}

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'dist/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: BASE_URL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
    { name: 'timings', testMatch: 'timings.ts', workers: 1 },
  ],
  webServer: { command: `npx tsx scripts/servePreview.ts ${PORT}`, url: BASE_URL },
});
