import { LANGUAGES } from '@/domain/settings';
import { getLocale } from '@/i18n/locale';

import { expect, test } from './support/fixtures';
import { getButton, openPreview } from './support/preview';
import { applyDisplay, DISPLAYS } from './support/scenario';

const [, SMALL_DISPLAY, LARGE_TEXT_DISPLAY] = DISPLAYS;
const LONG_BANNER = { fakes: { system: { accessibleTimeoutMs: 60_000 } } };

test('the whole grid fits 360 x 640 without scrolling', async ({ page }) => {
  await openPreview(page);

  await applyDisplay(page, SMALL_DISPLAY);

  await expect(getButton(page, 'Other')).toBeInViewport({ ratio: 1 });
});

test('Undo is in view after a capture at the end of a scrolled grid', async ({ page }) => {
  await openPreview(page, LONG_BANNER);
  await applyDisplay(page, LARGE_TEXT_DISPLAY);

  await getButton(page, 'Other').click();

  await expect(getButton(page, 'Undo')).toBeInViewport({ ratio: 1 });
});

for (const display of DISPLAYS) {
  for (const language of LANGUAGES) {
    test(`the banner moves no tile at ${display.name} in ${language}`, async ({ page }) => {
      const { t, icons } = getLocale(language, false);
      await openPreview(page, { ...LONG_BANNER, settings: { language, defaultDelayMin: 1440 } });
      await getButton(page, icons.call.label).waitFor();
      await applyDisplay(page, display);
      const boxBefore = await getButton(page, icons.call.label).boundingBox();

      await getButton(page, icons.medicine.label).click();
      await getButton(page, t('capture.undo')).waitFor();

      expect(await getButton(page, icons.call.label).boundingBox()).toEqual(boxBefore);
    });
  }
}
