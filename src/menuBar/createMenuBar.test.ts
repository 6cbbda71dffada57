import { FakeMenuBarHost, signIn } from '../../test/FakeMenuBarHost';
import { builtInBundle } from '../domain/schedule/builtInBundle';
import { DAY_MS, MINUTE_MS } from '../domain/time/units';
import { createMenuBar } from './createMenuBar';

let host;
beforeEach(() => {
  host = new FakeMenuBarHost();
});

async function launchMenuBar() {
  const menuBar = createMenuBar(host);
  await menuBar.refresh();
  return menuBar;
}

async function launchSignedIn(settings = { pinnedExchangeId: 'XTKS' }) {
  host.acceptSignIn(settings);
  const menuBar = await launchMenuBar();
  await signIn(menuBar);
  return menuBar;
}

function serveBundle(version, firstExchangeChanges) {
  const [first, ...others] = builtInBundle.exchanges;
  const exchanges = [{ ...first, ...firstExchangeChanges }, ...others];
  host.responses['/bundle'] = {
    status: 200,
    body: { ...builtInBundle, version, exchanges },
  };
}

describe('the schedule', () => {
  test('is shown before any response arrives', () => {
    host.sendRequest = () => {};

    createMenuBar(host).refresh();

    expect(host.snapshot.markets).toHaveLength(18);
  });

  test('is not rebuilt a minute later', async () => {
    const menuBar = await launchMenuBar();

    host.device.nowMs += MINUTE_MS;
    await menuBar.refresh();

    expect(host.snapshotCount).toBe(1);
  });

  test('is not fetched a minute later', async () => {
    host.responses['/bundle'] = { status: 204 };
    const menuBar = await launchMenuBar();

    host.device.nowMs += MINUTE_MS;
    await menuBar.refresh();

    expect(host.requests).toHaveLength(1);
  });

  test('is fetched a minute later when no response arrived', async () => {
    const menuBar = await launchMenuBar();

    serveBundle(999, { code: 'NEW' });
    host.device.nowMs += MINUTE_MS;
    await menuBar.refresh();

    expect(host.snapshot.markets[0].code).toBe('NEW');
  });

  test.each([
    ['a sleep past its expiry', '2027-04-01T08:00:00Z', '2027-05-17T00:00:00Z'],
    ['the clock is set back', '2027-01-05T08:00:00Z', '2027-02-20T00:00:00Z'],
  ])('is rebuilt offline after %s', async (_name, now, expiresAt) => {
    const menuBar = await launchMenuBar();

    host.device.nowMs = Date.parse(now);
    await menuBar.refresh();

    expect(host.snapshot.expiresAt).toBe(Date.parse(expiresAt) / 1000);
  });

  test('is rebuilt on the next day', async () => {
    const menuBar = await launchMenuBar();

    host.device.nowMs += DAY_MS;
    await menuBar.refresh();

    expect(host.snapshotCount).toBe(2);
  });

  test('is fetched on the next day', async () => {
    host.responses['/bundle'] = { status: 204 };
    const menuBar = await launchMenuBar();

    host.device.nowMs += DAY_MS;
    await menuBar.refresh();

    expect(host.requests).toHaveLength(2);
  });

  test('comes from a newer bundle, also offline after a restart', async () => {
    serveBundle(999, { code: 'NEW' });
    await launchMenuBar();

    host.responses = {};
    await launchMenuBar();

    expect(host.snapshot.markets[0].code).toBe('NEW');
  });

  test.each([
    ['an invalid bundle', 999, { code: 'NEW', tz: 'Mars/Olympus' }],
    ['a bundle that is not newer', builtInBundle.version, { code: 'NEW' }],
  ])('ignores %s', async (_name, version, changes) => {
    serveBundle(version, changes);

    await launchMenuBar();

    expect(host.snapshot.markets[0].code).toBe('NYSE');
  });

  test('survives a damaged stored bundle', async () => {
    host.values.set('bundle', '{"version":');

    await launchMenuBar();

    expect(host.snapshot.markets[0].code).toBe('NYSE');
  });
});

describe('a signed-in account', () => {
  test('supplies the pin, favorites, theme and language', async () => {
    await launchSignedIn({
      pinnedExchangeId: 'XTKS',
      favoriteExchangeIds: ['XHKG'],
      theme: 2,
      mode: 'dark',
      locale: 'ja',
    });

    expect(host.snapshot).toMatchObject({
      pinnedExchangeId: 'XTKS',
      favoriteExchangeIds: ['XHKG'],
      colors: { dark: { accent: '#58B0FF' } },
      mode: 'dark',
      locale: 'ja',
    });
  });

  test('still applies offline after a restart', async () => {
    await launchSignedIn();

    host.responses = {};
    await launchMenuBar();

    expect(host.snapshot.pinnedExchangeId).toBe('XTKS');
  });

  test('is read again when the panel opens', async () => {
    const menuBar = await launchSignedIn();

    host.acceptSignIn({ pinnedExchangeId: 'XLON' });
    await menuBar.refreshSettings();

    expect(host.snapshot.pinnedExchangeId).toBe('XLON');
  });

  test('keeps its token in the keychain only', async () => {
    await launchSignedIn();

    expect(host.token).toBe('t1');
    expect([...host.values.values()].join()).not.toContain('t1');
  });

  test('is forgotten, with a message, when the server ends the session', async () => {
    const menuBar = await launchSignedIn();

    host.responses['/sync'] = { status: 401 };
    await menuBar.refreshSettings();

    expect([host.token, host.panel.email, host.panel.error]).toEqual([
      null,
      undefined,
      'Your sign-in has expired. Sign in again to keep syncing.',
    ]);
  });

  test('has its token revoked on sign-out', async () => {
    const menuBar = await launchSignedIn();

    await menuBar.signOut();

    expect(host.requests.pop()).toEqual({
      method: 'POST',
      path: '/auth/sign-out',
      headers: { Authorization: 'Bearer t1' },
    });
  });

  test('is not restored by a response that arrives after sign-out', async () => {
    const menuBar = await launchSignedIn();

    await Promise.all([menuBar.refreshSettings(), menuBar.signOut()]);

    expect([host.token, host.snapshot.pinnedExchangeId]).toEqual([
      null,
      'XNYS',
    ]);
  });
});

describe('signing in', () => {
  test.each([
    [
      400,
      'Enter an address such as name@example.com, in Latin letters without accents.',
    ],
    [429, 'Too many tries. Try again later.'],
    [503, 'Couldn’t reach Bellhour. Check your connection and try again.'],
    [0, 'Couldn’t reach Bellhour. Check your connection and try again.'],
  ])('explains status %i at the address', async (status, error) => {
    host.responses['/auth/request-code'] = { status };
    const menuBar = await launchMenuBar();

    menuBar.beginSignIn();
    await menuBar.submitSignIn('trader@example');

    expect(host.panel).toMatchObject({ error, form: { step: 'email' } });
  });

  test('asks again after a wrong code', async () => {
    host.acceptSignIn({});
    host.responses['/auth/verify'] = { status: 400 };

    await signIn(await launchMenuBar());

    expect(host.panel).toMatchObject({
      error: 'That code is wrong or has expired.',
      form: { step: 'code', isBusy: false },
    });
  });

  test('reports a keychain that refuses the token', async () => {
    host.isKeychainWritable = false;

    await launchSignedIn();

    expect([host.panel.email, host.panel.error]).toEqual([
      undefined,
      'Your sign-in couldn’t be saved in the keychain.',
    ]);
  });

  test('sends one request when the form is submitted twice', async () => {
    const menuBar = createMenuBar(host);

    menuBar.beginSignIn();
    await Promise.all([
      menuBar.submitSignIn('trader@example.com'),
      menuBar.submitSignIn('trader@example.com'),
    ]);

    expect(host.requests).toHaveLength(1);
  });

  test('stays cancelled when the response arrives afterwards', async () => {
    host.acceptSignIn({});
    const menuBar = await launchMenuBar();
    menuBar.beginSignIn();

    const submission = menuBar.submitSignIn('trader@example.com');
    menuBar.cancelSignIn();
    await submission;

    expect(host.panel.form).toBeUndefined();
  });
});
