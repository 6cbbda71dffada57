import { expect } from '@playwright/test';
import { test } from './previewTest';

test('a swipe and a press on Delete remove an alarm', async ({
  preview,
  page,
}) => {
  await preview.open('alarms');
  await preview.addAlarms({});
  await preview.swipeAlarm(/before open/);

  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No alarms yet')).toBeVisible();
});

test('an alarm survives a reload', async ({ preview }) => {
  await preview.open('alarms/new');
  await preview.press('button', 'editor.save');

  await preview.open('alarms');

  await expect(preview.getControl('switch', /^NYSE/)).toBeChecked();
});

test('choosing a sound loads its file', async ({ preview, page }) => {
  await preview.open('alarms/new');
  await preview.press('button', 'editor.sound');
  const response = page.waitForResponse(/gong.*\.wav/);

  await preview.press('radio', 'sounds.gong');

  expect((await response).ok()).toBe(true);
});

test('swiping a second row closes the first', async ({ preview, page }) => {
  await preview.open('alarms');
  await preview.addAlarms({}, { exchangeId: 'XLON' });
  await preview.swipeAlarm(/NYSE/);

  await preview.swipeAlarm(/LSE/);

  await expect(preview.getControl('button', /NYSE/)).toBeInViewport({
    ratio: 0.99,
  });
  await expect(
    page.getByRole('button', { name: 'Delete', exact: true }),
  ).toHaveCount(1);
});
