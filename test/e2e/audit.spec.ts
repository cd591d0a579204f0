import { LANGUAGES } from '@/domain/settings';

import { SCENARIOS } from './scenarios';
import { findLayoutProblems } from './support/findLayoutProblems';
import { expect, test } from './support/fixtures';
import { applyDisplay, DISPLAYS, openScenario } from './support/scenario';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const scenario of SCENARIOS) {
  for (const language of LANGUAGES) {
    test(`${scenario.name} passes the audit in ${language}`, async ({ page }) => {
      await openScenario(page, scenario, language);

      for (const display of DISPLAYS) {
        await applyDisplay(page, display);
        expect.soft(await page.evaluate(findLayoutProblems), display.name).toEqual([]);
      }
    });
  }
}
