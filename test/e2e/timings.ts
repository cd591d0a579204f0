import type { Locator } from '@playwright/test';

import { createSampleHistory } from '../../dev/sampleData';
import { getMedian } from '../../scripts/bench/measure';
import { NOW } from '../support/buildItem';

import { test } from './support/fixtures';
import { getButton, openPreview } from './support/preview';

const SAMPLE_COUNT = 7;
const CPU_THROTTLING_RATE = 4;
const IDLE_MS = 1000;

/** Returns the time from a click until `expectedText` is in the document and laid out. */
async function measureClick(control: Locator, expectedText: string) {
  await control.page().waitForTimeout(IDLE_MS);
  return control.evaluate(
    (element: HTMLElement, text) =>
      new Promise<number>((resolve) => {
        const startTime = performance.now();
        new MutationObserver((_, observer) => {
          if (element.ariaSelected === 'false' || !document.body.textContent.includes(text)) return;
          observer.disconnect();
          document.body.getBoundingClientRect();
          resolve(performance.now() - startTime);
        }).observe(document.body, {
          subtree: true,
          childList: true,
          characterData: true,
          attributes: true,
        });
        element.click();
      }),
    expectedText,
  );
}

for (const itemCount of [0, 5000]) {
  test(`prints median times with ${itemCount} items`, async ({ page }) => {
    test.slow();
    const samples: Record<string, number[]> = {};
    const getTab = (name: string) => page.getByRole('tab', { name });
    const steps: [string, Locator, string][] = [
      ['First tap to banner', getButton(page, 'Call'), 'Undo1pending'],
      ['Next tap to banner', getButton(page, 'Drive'), 'Undo2pending'],
      ['Open Dashboard', getTab('Dashboard'), itemCount === 0 ? 'No recalls yet' : 'Weekly score'],
      ['Open History', getTab('History'), itemCount === 0 ? 'Tasks appear here' : 'Synced'],
      ['Open Settings', getTab('Settings'), 'Default delay'],
      ['Return to Capture', getTab('Capture'), 'Medicine'],
    ];
    await openPreview(page, { items: createSampleHistory({ itemCount, now: NOW }) });
    await getButton(page, 'Call').hover();
    const storedItems = await page.evaluate(() => localStorage.getItem('items') ?? '[]');
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLING_RATE });

    for (let sample = 0; sample < SAMPLE_COUNT; sample += 1) {
      await page.evaluate((items) => localStorage.setItem('items', items), storedItems);
      await page.goto('/');
      await getButton(page, 'Call').waitFor();
      for (const [name, control, expectedText] of steps) {
        (samples[name] ??= []).push(await measureClick(control, expectedText));
      }
    }

    for (const [name, times] of Object.entries(samples)) {
      console.log(`${itemCount} items, ${name}: ${getMedian(times).toFixed(1)} ms`);
    }
  });
}
