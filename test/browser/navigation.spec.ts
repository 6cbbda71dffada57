import { expect } from '@playwright/test';
import { test } from './previewTest';

async function openEditedAlarm(preview) {
  await preview.open('alarms');
  await preview.addAlarms({ exchangeId: 'XTKS' });
  await preview.getControl('button', /TSE/).click();
  await preview.press('button', 'editor.increaseOffset');
}

test('a sheet does not cover the screen that a link opens', async ({
  preview,
  page,
}) => {
  await preview.open('settings');
  await preview.press('button', 'settings.language');
  await page.getByRole('dialog').waitFor();

  await preview.followLink('market/XLON');

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a second sheet waits until the first has closed', async ({
  preview,
  page,
}) => {
  await openEditedAlarm(preview);
  await preview.press('button', 'editor.sound');
  await preview.followLink('calendar');
  await expect(page.getByText('Discard your changes?')).toBeHidden();

  await preview.press('button', 'common.done');

  await expect(page.getByText('Discard your changes?')).toBeVisible();
});

test('"Add alarm" does not reuse the editor of another alarm', async ({
  preview,
  page,
}) => {
  await openEditedAlarm(preview);
  await preview.followLink('market/XLON');

  await preview.press('button', 'alarms.add');

  await expect(page.getByRole('heading', { name: 'New alarm' })).toBeVisible();
});

test('unsaved changes under another screen are asked about', async ({
  preview,
  page,
}) => {
  await openEditedAlarm(preview);
  await preview.followLink('market/XLON');
  await preview.press('button', 'alarms.add');

  await preview.press('button', 'editor.save');

  await expect(page.getByText('Discard your changes?')).toBeVisible();
});

test('a filter scrolls Markets back to the top', async ({ preview, page }) => {
  await preview.open();
  await page.mouse.move(200, 600);
  await page.mouse.wheel(0, 700);
  await expect(preview.getControl('button', /^NYSE is/)).not.toBeInViewport();

  await preview.press('checkbox', 'markets.openNow');

  await expect(preview.getControl('button', /^NYSE is/)).toBeInViewport();
});

test('a linked calendar entry is in view on a small phone', async ({
  preview,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 520 });

  await preview.open('calendar/holiday:XNYS:2027-05-31');

  await expect(page.getByText('Memorial Day')).toBeInViewport();
});

test('a link returns Trading Day to today', async ({ preview }) => {
  await preview.open('trading-day');
  await preview.press('radio', 'time.tomorrow');

  await preview.followLink('trading-day');

  await expect(preview.getControl('radio', 'Today')).toBeChecked();
});
