const EMAIL = 'trader@example.com';

async function enterEmail(preview) {
  await preview.open('settings', { tier: 'pro' });
  await preview.press('button', 'signIn.emailTitle');
  await preview
    .getControl('textbox', preview.t('signIn.emailLabel'))
    .fill(EMAIL);
}

async function enterCode(preview, code) {
  await enterEmail(preview);
  await preview.press('button', 'signIn.sendCode');
  const field = preview.page.getByLabel(preview.t('signIn.codeLabel'));
  await field.waitFor();
  await field.fill(
    code ??
      (await preview.page.evaluate(
        email => window.preview.fakes.backend.server.codesByEmail.get(email),
        EMAIL,
      )),
  );
}

async function signIn(preview) {
  await enterCode(preview);
  await preview
    .getControl('button', preview.t('account.delete'))
    .scrollIntoViewIfNeeded();
}

/** Signs in, lets `changeDevice` run in the page, then makes an edit that syncs. */
async function editAfter(preview, changeDevice) {
  await signIn(preview);
  await preview.page.evaluate(changeDevice);
  await preview.addAlarms({});
}

const goOffline = () => window.preview.fakes.connectivity.setOnline(false);

export const accountScenes = {
  'sign-in': enterEmail,
  async 'sign-in-offline'(preview) {
    await enterEmail(preview);
    await preview.page.evaluate(goOffline);
    await preview.press('button', 'signIn.sendCode');
  },
  async 'sign-in-rate-limited'(preview) {
    const server = 'http://localhost:4173/api';
    await preview.page.route(`${server}/**`, route =>
      route.fulfill({
        status: 429,
        headers: { 'Retry-After': '42' },
        json: { error: { code: 'rate_limited', message: 'Too many requests' } },
      }),
    );
    preview.deviceParameters.server = server;
    preview.expectedErrorPattern = /status of 429/;
    await enterEmail(preview);
    await preview.press('button', 'signIn.sendCode');
  },
  'sign-in-code': preview => enterCode(preview, '4817'),
  'sign-in-wrong-code': preview => enterCode(preview, '000000'),

  'account-synced': signIn,
  'account-syncing': preview =>
    editAfter(preview, () => {
      window.preview.fakes.backend.beforeResponse = () => new Promise(() => {});
    }),
  'account-queued': preview => editAfter(preview, goOffline),
  'account-expired': preview =>
    editAfter(preview, () =>
      window.preview.fakes.backend.server.accountsByToken.clear(),
    ),
  async 'account-delete'(preview) {
    await signIn(preview);
    await preview.press('button', 'account.delete');
  },
};
