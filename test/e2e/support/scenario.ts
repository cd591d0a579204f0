import { expect, type Locator, type Page } from '@playwright/test';

import type { Language } from '@/domain/settings';
import { en, type MessageKey } from '@/i18n/en';
import { ko } from '@/i18n/ko';
import { getLocale, type Locale } from '@/i18n/locale';

import { openPreview, type PreviewSetup } from './preview';

export const DISPLAYS = [
  { name: '390x844', width: 390, height: 844, fontScale: 1, insets: { top: 47, bottom: 34 } },
  { name: '360x640', width: 360, height: 640, fontScale: 1, insets: { top: 24, bottom: 48 } },
  {
    name: '320x640-text200',
    width: 320,
    height: 640,
    fontScale: 2,
    insets: { top: 24, bottom: 16 },
  },
];

interface ScenarioTools {
  page: Page;
  locale: Locale;
  /** Finds the first control whose name has the message, with any placeholder values. */
  getControl: (key: MessageKey, role?: 'button' | 'radio' | 'textbox' | 'switch') => Locator;
}

/** One state of one screen. The audit and the screenshots share the list. */
export interface Scenario {
  name: string;
  setup?: PreviewSetup | ((locale: Locale) => PreviewSetup);
  interact?: (tools: ScenarioTools) => Promise<unknown>;
  /** A text or label that proves that the state was reached. */
  expectedMessage: MessageKey;
}

export async function openScenario(page: Page, scenario: Scenario, language: Language) {
  const locale = getLocale(language, false);
  const setup =
    (typeof scenario.setup === 'function' ? scenario.setup(locale) : scenario.setup) ?? {};
  const getPattern = (key: MessageKey) =>
    new RegExp(
      { en, ko }[language][key]
        .replace(/[.?()]/g, '\\$&')
        .replace(/\{\w+\}/g, '.+')
        .replace(/\s/g, '\\s'),
    );

  await openPreview(page, {
    ...setup,
    settings: { language, ...setup.settings },
    // The long timeout keeps banners and toasts in view.
    fakes: { ...setup.fakes, system: { language, accessibleTimeoutMs: 600_000 } },
  });
  await scenario.interact?.({
    page,
    locale,
    getControl: (key, role = 'button') => page.getByRole(role, { name: getPattern(key) }).first(),
  });
  const pattern = getPattern(scenario.expectedMessage);
  await expect(
    page.getByText(pattern).or(page.getByLabel(pattern)).filter({ visible: true }).first(),
  ).toBeVisible();
}

export async function applyDisplay(page: Page, display: (typeof DISPLAYS)[number]) {
  await page.setViewportSize(display);
  await page.evaluate(async ({ fontScale, insets }) => {
    window.previewServices.system.state.setState({ fontScale });
    window.previewServices.displayState.setState({ insets });
    // A measured layout takes a few frames to settle.
    for (let frame = 0; frame < 10; frame += 1) await new Promise(requestAnimationFrame);
    await Promise.all([...document.images].map((image) => image.decode()));
  }, display);
}
