import type { Locator, Page } from '@playwright/test';

import type { PostponedItem } from '@/domain/item';
import type { Settings } from '@/domain/settings';

import { NOW } from '../../support/buildItem';

export interface PreviewSetup {
  path?: string;
  items?: PostponedItem[];
  settings?: Partial<Settings> & { formatVersion?: number };
  /** The initial state of the stand-ins, by name. */
  fakes?: Partial<Record<'notifier' | 'calendar' | 'system' | 'storage' | 'display', object>>;
}

/** Opens the preview at `NOW`, past the intro, with the given stored data. */
export async function openPreview(page: Page, setup: PreviewSetup = {}) {
  const { path = '/', items = [], settings = {}, fakes = {} } = setup;
  const storedValues = { items, settings: { onboardingDone: true, ...settings } };
  await page.addInitScript(
    (seed) => {
      if (sessionStorage.length > 0) return;
      const states = { ...seed.fakes, clock: { offsetMs: seed.now - Date.now() } };
      for (const [name, state] of Object.entries(states)) {
        sessionStorage.setItem(`preview.${name}`, JSON.stringify(state));
      }
      for (const [key, value] of Object.entries(seed.storedValues)) {
        localStorage.setItem(key, JSON.stringify(value));
      }
    },
    { storedValues, fakes, now: NOW },
  );
  await page.goto(path);
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function longPress(control: Locator) {
  return control.click({ delay: 900 });
}

export async function swipeLeft(page: Page, row: Locator) {
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 150, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

export async function chooseFile(page: Page, control: Locator, text: string) {
  const chooser = page.waitForEvent('filechooser');
  await control.click();
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await chooser).setFiles(file);
}
