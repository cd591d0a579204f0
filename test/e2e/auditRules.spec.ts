import { findLayoutProblems } from './support/findLayoutProblems';
import { expect, test } from './support/fixtures';

const CASES = [
  [
    '<button aria-label="Go" style="width: 64px; height: 63px"></button>',
    'small target: "Go" is 64 x 63',
  ],
  ['<button style="width: 64px; height: 64px"></button>', 'no accessible name: ""'],
  ['<p style="width: 20px; overflow: hidden">Medicine</p>', 'clipped text: "Medicine"'],
  ['<p style="height: 5px; overflow: hidden">Call</p>', 'clipped text: "Call"'],
  ['<p style="width: 40px; overflow-wrap: anywhere">Groceries</p>', 'broken word: "Groceries"'],
];

for (const [html, expectedProblem] of CASES) {
  test(`the audit reports ${expectedProblem}`, async ({ page }) => {
    await page.setContent(html);

    expect(await page.evaluate(findLayoutProblems)).toEqual([expectedProblem]);
  });
}
