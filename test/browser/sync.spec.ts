import { randomUUID } from 'node:crypto';
import { expect, test as base } from '@playwright/test';
import { startServer } from './startServer';

const test = base.extend({
  server: async ({ baseURL }, provideFixture) => {
    const server = await startServer(baseURL);
    await provideFixture(server);
    await server.stop();
  },
  /** Opens a signed-in Pro device that shares nothing with the others but the server. */
  openDevice: async ({ browser, server }, provideFixture) => {
    const email = `${randomUUID()}@example.com`;
    const contexts = [];
    await provideFixture(async (parameters = {}, onRequest = () => {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      context.on('request', onRequest);
      const page = await context.newPage();
      const query = new URLSearchParams({
        server: server.url,
        tier: 'pro',
        permission: 'granted',
        locale: 'en-GB',
        ...parameters,
      });
      await page.goto(`/?${query}`);
      await signIn(page, server, email);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

const getButton = (page, name) => page.getByRole('button', { name });
const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function signIn(page, server, email) {
  await openTab(page, 'Settings');
  await getButton(page, 'Sign in to sync').click();
  await page
    .getByRole('textbox', { name: 'E-mail address' })
    .fill(` ${email.toUpperCase()} `);
  await getButton(page, 'Send code').click();
  const codeField = page.getByLabel('Six-digit code');
  await codeField.waitFor();
  await codeField.fill(server.getCode(email).replace(/.../, '$& '));
  await expect(page.getByText(/^Synced /)).toBeVisible();
}

/** Ends on the Alarms tab. */
async function syncNow(page) {
  await openTab(page, 'Settings');
  await getButton(page, 'Sync now').click();
  await expect(page.getByText(/^Synced /)).toBeVisible();
  await openTab(page, 'Alarms');
}

/** Presses the editor's button `name`, and waits until the server has the change. */
async function submitEditor(page, name) {
  const push = page.waitForResponse(
    response => response.request().method() === 'PUT' && response.ok(),
  );
  await getButton(page, name).click();
  await push;
}

async function createAlarm(page) {
  await openTab(page, 'Alarms');
  await getButton(page, 'Add alarm').first().click();
  await submitEditor(page, 'Save alarm');
}

test('an alarm is created, edited and deleted across two devices', async ({
  openDevice,
}) => {
  const phone = await openDevice();
  const tablet = await openDevice({ now: '2020-01-14T15:00:00Z' });

  await createAlarm(phone);
  await syncNow(tablet);
  await getButton(tablet, /5 min before open/).click();
  await getButton(tablet, 'One minute more').click();
  await submitEditor(tablet, 'Save alarm');
  await syncNow(phone);
  await getButton(phone, /6 min before open/).click();
  await submitEditor(phone, 'Delete alarm');
  await syncNow(tablet);

  await expect(tablet.getByText('No alarms yet')).toBeVisible();
});

test('the session survives a reload', async ({ openDevice }) => {
  const phone = await openDevice();

  await phone.reload();
  await openTab(phone, 'Settings');

  await expect(phone.getByText(/^Synced /)).toBeVisible();
});

test('deleting the account asks its other device to sign in', async ({
  openDevice,
}) => {
  const phone = await openDevice();
  const tablet = await openDevice();

  await getButton(phone, 'Delete account').click();
  await getButton(phone, 'Delete for good').click();
  await expect(phone.getByText('Your account was deleted.')).toBeVisible();
  await getButton(tablet, 'Sync now').click();

  await expect(tablet.getByRole('alert')).toContainText('sign-in has expired');
});

test('the app requests no host but its own backend', async ({
  openDevice,
  server,
  baseURL,
}) => {
  const origins = new Set();
  const phone = await openDevice({}, request =>
    origins.add(new URL(request.url()).origin),
  );

  await createAlarm(phone);
  for (const name of ['Markets', 'Trading Day', 'Calendar', 'Settings']) {
    await openTab(phone, name);
  }
  await getButton(phone, 'Sign out').click();
  await expect(getButton(phone, 'Sign in to sync')).toBeVisible();

  // `baseURL` serves the preview's own code, which a phone has installed.
  expect(origins).toEqual(new Set([baseURL, server.url]));
});
