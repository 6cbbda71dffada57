async function openPaywall(preview, parameters = {}) {
  await preview.open('settings', parameters);
  await preview.press('button', 'settings.upgrade');
}

async function startPurchase(preview, outcome) {
  await openPaywall(preview);
  const button = preview.getControl(
    'button',
    preview.t('paywall.purchase.yearly', { price: '$19.99' }),
  );
  await button.waitFor();
  await preview.page.evaluate(value => {
    window.preview.fakes.billing.outcome = value;
  }, outcome);
  await button.click();
}

async function pressInSettings(preview, role, key) {
  await preview.open('settings', { tier: 'pro' });
  await preview.press(role, key);
}

const themeScenes = [2, 3, 4, 5, 6, 7, 8].map(theme => [
  `theme-${theme}`,
  async preview => {
    await preview.open('markets', { tier: 'pro' });
    await preview.edit('changeSetting', 'theme', theme);
  },
]);

export const proScenes = {
  settings: preview => preview.open('settings'),
  'settings-pro': preview => preview.open('settings', { tier: 'pro' }),
  'settings-language': preview =>
    pressInSettings(preview, 'button', 'settings.language'),
  async 'settings-digest-time'(preview) {
    await pressInSettings(preview, 'switch', 'settings.digest');
    await preview.press('button', 'settings.digestTime');
  },
  async 'settings-about'(preview) {
    await preview.open('settings');
    await preview.page
      .getByText(preview.t('settings.appVersion'))
      .scrollIntoViewIfNeeded();
  },
  privacy: preview => pressInSettings(preview, 'button', 'privacy.title'),
  terms: preview => pressInSettings(preview, 'button', 'terms.title'),
  ...Object.fromEntries(themeScenes),

  paywall: preview => openPaywall(preview),
  'paywall-loading': preview => openPaywall(preview, { billing: 'hang' }),
  async 'paywall-timeout'(preview) {
    await preview.page.clock.install();
    await openPaywall(preview, { billing: 'hang' });
    await preview.page.getByText(preview.t('paywall.loading')).waitFor();
    await preview.page.clock.fastForward(15_000);
    await preview.getControl('button', preview.t('common.retry')).waitFor();
  },
  'paywall-unreachable': preview =>
    openPaywall(preview, { billing: 'unreachable' }),
  'paywall-purchasing': preview => startPurchase(preview, 'hang'),
  'paywall-pending': preview => startPurchase(preview, 'pending'),
  'paywall-cancelled': preview => startPurchase(preview, 'cancel'),
  'paywall-refused': preview => startPurchase(preview, 'fail'),
  'paywall-success': preview => startPurchase(preview, 'succeed'),
  async 'paywall-nothing-to-restore'(preview) {
    await openPaywall(preview);
    await preview.press('button', 'billing.restore');
  },
  'paywall-already-pro': preview =>
    pressInSettings(preview, 'button', 'billing.proName'),
};
