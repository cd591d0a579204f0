import type { Page } from '@playwright/test';

import { NOW } from '../support/buildItem';

import { expect, test } from './support/fixtures';
import { getButton, openPreview } from './support/preview';

// Wide enough for the panel that lists the calendar's events.
test.use({ viewport: { width: 1100, height: 900 } });

function getEvents(page: Page) {
  return page.getByRole('list', { name: 'Calendar events' }).getByRole('listitem');
}

async function runDemoCycle(page: Page) {
  await getButton(page, 'Call').click();
  await getButton(page, /Time to recall/).click();
  await getButton(page, 'I remember').click();
  await page.getByRole('textbox').fill('Call dentist');
  await getButton(page, 'Save').click();
}

test('a fresh install takes a demo task into the calendar with its alarm', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Try it in 5 seconds').click();
  // On the real clock, the form's default time could pass during the test.
  await page.evaluate((now) => window.previewServices.clock.advanceTime(now - Date.now()), NOW);

  await runDemoCycle(page);

  await expect(getEvents(page)).toHaveText([/^Call – Call dentist.* 30 min · alarm \d+:00/]);
});

test('five taps and no keystroke take a task into the calendar', async ({ page }) => {
  await openPreview(page, { settings: { demoMode: true } });

  for (const name of ['Call', /Time to recall/, 'I remember', 'Call back', 'Save']) {
    await getButton(page, name).click();
  }

  await expect(getEvents(page)).toHaveText([
    /^Call – Call back.*Jan 8, 10:00 · 30 min · alarm 10:00/,
  ]);
});

test('advancing the clock by an hour delivers the notification', async ({ page }) => {
  await openPreview(page);
  await getButton(page, 'Medicine').click();

  await getButton(page, '+1 hour').click();

  await expect(page.getByText('Which task did you set aside 1 h ago?')).toBeVisible();
});

test('a denied calendar leaves the task recalled and says why', async ({ page }) => {
  await openPreview(page, { settings: { demoMode: true } });
  await page.getByLabel('Calendar access').selectOption('Denied');

  await runDemoCycle(page);

  await expect(page.getByText('Calendar not allowed')).toBeVisible();
});

test('a captured task survives a reload', async ({ page }) => {
  await openPreview(page);
  await getButton(page, 'Medicine').click();

  await page.reload();

  await expect(getButton(page, '1 pending')).toBeVisible();
});

test('an exported backup imports whole into a fresh install', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Sample data').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /^Backup/).click();
  const download = page.waitForEvent('download');
  await getButton(page, /^Export a backup/).click();
  const backupPath = await (await download).path();
  await getButton(page, 'Fresh install').click();
  await getButton(page, 'Start').click();
  await page.goto('/backup');

  const chooser = page.waitForEvent('filechooser');
  await getButton(page, /^Import a backup/).click();
  await (await chooser).setFiles(backupPath);
  await getButton(page, 'Import').click();

  await expect(page.getByText('Backup imported. Tasks added: 320')).toBeVisible();
});
