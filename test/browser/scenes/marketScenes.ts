export const marketScenes = {
  markets: preview => preview.open(),
  'markets-lunch': preview =>
    preview.open('markets', { now: '2027-01-12T02:45:00Z' }),
  'markets-pre-market': preview =>
    preview.open('markets', { now: '2027-01-27T09:30:00Z' }),
  'markets-after-hours': preview =>
    preview.open('markets', { now: '2027-01-27T21:05:00Z' }),
  'markets-holiday': preview =>
    preview.open('markets', { now: '2027-01-18T15:00:00Z' }),
  'markets-half-day': preview =>
    preview.open('markets', { now: '2027-11-26T15:00:00Z' }),
  'markets-weekend': preview =>
    preview.open('markets', { now: '2027-01-16T12:00:00Z' }),
  'markets-nothing-open': preview =>
    preview.open('markets?openNow=true', { now: '2027-01-16T12:00:00Z' }),
  async 'markets-stale-no-match'(preview) {
    await preview.open('markets', { now: '2027-12-08T14:47:00Z' });
    await preview.page.getByRole('searchbox').fill('Atlantis');
  },
  async 'markets-unreadable-state'(preview) {
    await preview.page.addInitScript(() => localStorage.setItem('state', '{'));
    await preview.open();
  },
  'unknown-link': preview => preview.open('market/XXXX'),
  async 'render-error'(preview) {
    await preview.open('alarms');
    preview.expectedErrorPattern = /TypeError/;
    // No screen can render an alarm without `days`.
    await preview.addAlarms({ days: null });
    await preview.getControl('button', preview.t('common.retry')).waitFor();
  },

  market: preview => preview.open('market/XNYS'),
  'market-lunch': preview =>
    preview.open('market/XHKG', {
      now: '2027-01-12T04:15:00Z',
      timeZone: 'America/Los_Angeles',
    }),
  'market-unconfirmed': preview =>
    preview.open('market/XSHG', { now: '2028-01-26T03:00:00Z' }),
  async 'market-holidays'(preview) {
    await preview.open('market/XHKG');
    await preview.addAlarms({ exchangeId: 'XHKG', event: 'lunchEnd' });
    await preview
      .getControl('button', preview.t('holidays.goodFriday'))
      .scrollIntoViewIfNeeded();
  },
  async 'market-pinned'(preview) {
    await preview.open('market/XLON');
    await preview.press('button', 'pin.action');
  },
  async 'share-card'(preview) {
    await preview.open('market/XNYS');
    await preview.press('button', 'marketDetail.share');
    await preview.page.locator('dialog img').waitFor();
  },
};
