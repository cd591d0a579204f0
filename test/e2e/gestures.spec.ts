import { buildItem } from '../support/buildItem';

import { expect, test } from './support/fixtures';
import { getButton, longPress, openPreview, swipeLeft } from './support/preview';

test('a long press captures once, with the chosen delay', async ({ page }) => {
  await openPreview(page);

  await longPress(getButton(page, 'Groceries'));
  await getButton(page, '15 min').click();
  await getButton(page, '1 pending').click();

  await expect(getButton(page, /^Opens at 9:15 AM/)).toBeVisible();
});

test('a swipe uncovers Cancel, which removes the task', async ({ page }) => {
  await openPreview(page, { path: '/pending', items: [buildItem()] });

  await swipeLeft(page, getButton(page, /^Opens at/));
  await getButton(page, 'Cancel').click();

  await expect(page.getByText('Nothing is waiting.')).toBeVisible();
});

test('a swipe on a due row does not open Recall', async ({ page }) => {
  await openPreview(page, { path: '/pending', items: [buildItem({ status: 'due' })] });

  await swipeLeft(page, getButton(page, /^Recall now/));

  await expect(getButton(page, 'Cancel')).toBeVisible();
  await expect(page).toHaveURL('/pending');
});

test('the second tap of a double tap does not reach the next screen', async ({ page }) => {
  await openPreview(page, {
    path: '/recall/task',
    items: [buildItem({ id: 'task', status: 'due' })],
  });
  await getButton(page, 'I forgot').click();

  await getButton(page, 'Set it aside again').dblclick({ delay: 40 });

  await expect(getButton(page, '1 pending')).toBeVisible();
});
