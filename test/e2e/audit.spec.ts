import { LANGUAGES } from '@/domain/settings';

import { SCENARIOS } from './scenarios';
import { findLayoutProblems } from './support/findLayoutProblems';
import { findYogaDifferences } from './support/findYogaDifferences';
import { expect, test } from './support/fixtures';
import { readLayoutTree } from './support/readLayoutTree';
import { applyDisplay, DISPLAYS, openScenario } from './support/scenario';

const INSETS = { top: 24, bottom: 24 };
const AUDIT_DISPLAYS = [
  ...DISPLAYS,
  // The largest text that keeps rows side by side, and one of iOS's accessibility sizes.
  { name: '360x800-text120', width: 360, height: 800, fontScale: 1.2, insets: INSETS },
  { name: '320x640-text300', width: 320, height: 640, fontScale: 3, insets: INSETS },
];

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const scenario of SCENARIOS) {
  for (const language of LANGUAGES) {
    test(`${scenario.name} passes the audit in ${language}`, async ({ page }) => {
      await openScenario(page, scenario, language);

      for (const display of AUDIT_DISPLAYS) {
        await applyDisplay(page, display);
        // Beyond 200% a long word can be wider than the screen, and then has to wrap.
        const problems = (await page.evaluate(findLayoutProblems)).filter(
          (problem) => display.fontScale <= 2 || !problem.startsWith('broken word'),
        );
        expect.soft(problems, display.name).toEqual([]);
        const tree = await page.evaluate(readLayoutTree);
        expect.soft(await findYogaDifferences(tree), display.name).toEqual([]);
      }
    });
  }
}
