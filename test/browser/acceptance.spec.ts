import { expect } from '@playwright/test';
import { test } from './previewTest';

const TUESDAY_AFTERNOON = { now: '2027-01-12T15:00:00Z' };

test('1: a fresh install has no alarms', async ({ preview, page }) => {
  await preview.open();

  await preview.press('tab', 'tabs.alarms');

  await expect(page.getByText('No alarms yet')).toBeVisible();
});

test('2: "Open now" on Tuesday at 15:00 lists London and not Tokyo', async ({
  preview,
}) => {
  await preview.open('markets', TUESDAY_AFTERNOON);
  await expect(preview.getControl('button', /^TSE is/)).toBeVisible();

  await preview.press('checkbox', 'markets.openNow');

  await expect(preview.getControl('button', /^LSE is open/)).toBeVisible();
  await expect(preview.getControl('button', /^TSE is/)).toBeHidden();
});

test('3: Tokyo at 11:45 is at lunch and counts to 12:30', async ({
  preview,
}) => {
  await preview.open('markets', {
    now: '2027-01-12T02:45:00Z',
    timeZone: 'Asia/Tokyo',
  });

  await expect(preview.getControl('button', /^TSE is/)).toHaveText(
    /Lunch0:4[45]:\d\d.*Resumes 12:30/,
  );
});

test('4: the countdown skips a holiday', async ({ preview }) => {
  await preview.open('markets', {
    now: '2027-02-10T08:30:00Z',
    timeZone: 'Asia/Tokyo',
  });

  await expect(preview.getControl('button', /^TSE is/)).toHaveText(
    /Closed1d 15h.*Opens Fri 09:00/,
  );
});

test('5: a new alarm fires 5 minutes before the open', async ({
  preview,
  page,
}) => {
  await preview.open('alarms', {
    ...TUESDAY_AFTERNOON,
    permission: 'undetermined',
  });
  await preview.press('button', 'alarms.add');
  await preview.press('button', 'editor.save');
  await preview.press('button', 'permission.allow');
  await page.getByText(/^Set through/).waitFor();

  const delivered = await preview.advanceTo('2027-01-13T14:25:00Z');

  expect(delivered).toMatchObject([
    {
      title: 'NYSE opens in 5 minutes',
      fireAtMs: Date.parse('2027-01-13T14:25:00Z'),
    },
  ]);
});

test('6: a fourth free alarm opens the Paywall', async ({ preview, page }) => {
  await preview.open('alarms');
  await preview.addAlarms({}, { exchangeId: 'XLON' }, { exchangeId: 'XTKS' });

  await preview.press('button', 'alarms.add');

  await expect(page.getByText('You’ve used your 3 free alarms.')).toBeVisible();
});

test('7: London hears at 18:00 of the next day’s US clock change', async ({
  preview,
}) => {
  await preview.open('settings', { now: '2027-03-13T09:00:00Z' });
  await preview.press('switch', 'settings.dstAlerts');

  const delivered = await preview.advanceTo('2027-03-13T18:00:00Z');

  expect(delivered).toMatchObject([
    {
      title: 'NYSE opens 1 hour earlier from Monday',
      fireAtMs: Date.parse('2027-03-13T18:00:00Z'),
    },
  ]);
});

test('8: Trading Day shows the London / New York overlap in local time', async ({
  preview,
}) => {
  await preview.open('markets', {
    ...TUESDAY_AFTERNOON,
    timeZone: 'Europe/Paris',
  });

  await preview.press('tab', 'tabs.tradingDay');

  await expect(
    preview.getControl('button', 'London / New York overlap, 15:30–17:30'),
  ).toBeVisible();
});

test('9: with notifications denied, the alarm is stored and a banner links to settings', async ({
  preview,
  page,
}) => {
  await preview.open('alarms/new', { permission: 'denied' });
  await preview.press('button', 'editor.save');
  await preview.press('button', 'permission.allow');

  await preview.press('button', 'permission.openSettings');

  await expect(preview.getControl('switch', /^NYSE/)).toBeChecked();
  expect(
    await page.evaluate(
      () => window.preview.fakes.notifications.openedSettingsPages,
    ),
  ).toEqual(['notifications']);
});

test('10: Restore makes a lifetime buyer Pro and unlocks every theme', async ({
  preview,
  page,
}) => {
  await preview.open('settings');
  const lockedThemes = page.getByLabel(/needs Pro$/);
  await expect(lockedThemes).toHaveCount(6);
  await page.evaluate(() => {
    window.preview.fakes.billing.entitlement = {
      tier: 'pro',
      source: 'lifetime',
    };
  });

  await preview.press('button', 'billing.restore');

  await expect(page.getByText('Lifetime plan')).toBeVisible();
  await expect(lockedThemes).toHaveCount(0);
});

test('11: Share card opens the share sheet with a 1080 × 1350 image', async ({
  preview,
  page,
}) => {
  await preview.open('market/XNYS');

  await preview.press('button', 'marketDetail.share');

  const image = page
    .getByRole('dialog', { name: 'Share sheet' })
    .getByRole('img');
  await expect(image).toHaveJSProperty('naturalWidth', 1080);
  await expect(image).toHaveJSProperty('naturalHeight', 1350);
});

test('12: statuses and countdowns show after an offline relaunch', async ({
  preview,
}) => {
  await preview.open();

  await preview.open('markets', {
    ...TUESDAY_AFTERNOON,
    connectivity: 'offline',
  });

  await expect(preview.getControl('button', /^LSE is/)).toHaveText(
    /Open1:29:\d\d/,
  );
});
