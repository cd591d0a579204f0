import { LANGUAGES } from '@/domain/settings';

import { SCENARIOS } from './scenarios';
import { test } from './support/fixtures';
import { applyDisplay, DISPLAYS, openScenario } from './support/scenario';

const MAX_FULL_HEIGHT = 4000;

test.use({ contextOptions: { reducedMotion: 'reduce' } });

function measureScrollOverflow() {
  const root = document.querySelector('[aria-modal]') ?? document.body;
  const overflows = [...root.querySelectorAll('div')]
    .filter(
      (element) =>
        getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
    )
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

for (const scenario of SCENARIOS) {
  for (const language of LANGUAGES) {
    test(`${scenario.name} in ${language}`, async ({ page }) => {
      await openScenario(page, scenario, language);

      for (const display of DISPLAYS) {
        for (const colorScheme of ['dark', 'light'] as const) {
          await page.emulateMedia({ colorScheme });
          await applyDisplay(page, display);
          await page.screenshot({
            path: `dist/screenshots/${display.name}/${language}-${colorScheme}/${scenario.name}.png`,
          });
        }
        const overflow = await page.evaluate(measureScrollOverflow);
        if (overflow === 0) continue;
        await applyDisplay(page, {
          ...display,
          height: Math.min(MAX_FULL_HEIGHT, display.height + overflow),
        });
        await page.screenshot({
          path: `dist/screenshots/${display.name}/${language}-full-length/${scenario.name}.png`,
        });
      }
    });
  }
}
