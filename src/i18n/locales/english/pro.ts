export const pro = {
  billing: {
    proName: 'Bellhour Pro',
    plans: { yearly: 'Yearly', monthly: 'Monthly', lifetime: 'Lifetime' },
    currentPlan: {
      none: 'Free plan',
      yearly: 'Yearly plan',
      monthly: 'Monthly plan',
      lifetime: 'Lifetime plan',
    },
    restore: 'Restore purchases',
    restoring: 'Restoring…',
    restoreResults: {
      restored: 'Bellhour Pro is restored.',
      nothingFound:
        'Nothing to restore. Check that you’re using the store account that bought Pro.',
      cancelled: 'Restore cancelled.',
      refused:
        'The store couldn’t restore your purchases. Check your store account and try again.',
      unreachable:
        'Couldn’t reach the store. Check your connection and try again.',
      timeout: 'The store is taking too long. Try again in a moment.',
    },
    manage: 'Manage subscription',
    manageFailed:
      'Couldn’t open the store. Find Subscriptions in your store account.',
  },
  paywall: {
    reasons: {
      upgrade: 'Every bell, on every market.',
      alarmLimit: 'You’ve used your {{limit}} free alarms.',
      theme: 'That theme comes with Pro.',
      digest: 'The morning digest comes with Pro.',
      sync: 'Sync comes with Pro.',
      liveCountdown: 'The live countdown comes with Pro.',
    },
    owned: {
      yearly: 'You have Pro on the yearly plan.',
      monthly: 'You have Pro on the monthly plan.',
      lifetime: 'Pro is yours for good, with nothing more to pay.',
    },
    benefits: {
      alarms: 'Unlimited alarms',
      liveCountdown: 'Live countdown on the lock screen',
      digest: 'Morning digest',
      sync: 'Sync across your devices',
      themes: 'All 8 themes',
    },
    loading: 'Getting prices from the store…',
    loadFailures: {
      timeout: {
        title: 'The store is taking too long',
        body: 'Prices haven’t arrived yet. Try again in a moment.',
      },
      unreachable: {
        title: 'Can’t reach the store',
        body: 'Check your connection. Your current plan stays as it is.',
      },
      refused: {
        title: 'Plans aren’t available',
        body: 'Check that you’re signed in to your store account.',
      },
    },
    changePlan: 'Change your plan',
    saving: 'Save {{percent}}%',
    planDetails: {
      yearly: '{{price}} a month',
      monthly: 'Cancel any time',
      lifetime: 'Pay once',
    },
    purchase: {
      yearly: 'Continue · {{price}} a year',
      monthly: 'Continue · {{price}} a month',
      lifetime: 'Continue · {{price}} once',
    },
    purchasing: 'Waiting for the store…',
    renewalTerms: {
      yearly: 'Renews every year until you cancel in your store account.',
      monthly: 'Renews every month until you cancel in your store account.',
      lifetime: 'One payment through your store account. Nothing renews.',
    },
    replacesSubscription:
      'This replaces your subscription. The new price starts at your next renewal.',
    keepsRenewing:
      'Lifetime doesn’t end your subscription. It keeps renewing until you cancel it in your store account.',
    purchaseFailures: {
      cancelled: 'Purchase cancelled. You haven’t been charged.',
      refused:
        'The store couldn’t complete the purchase. Check your payment method and try again.',
      unreachable:
        'Couldn’t reach the store. If you were charged, tap Restore purchases.',
    },
    pendingTitle: 'Waiting for approval',
    pendingBody:
      'The store hasn’t confirmed your purchase yet. It takes effect as soon as it’s approved, so there’s no need to buy again.',
    successTitle: 'Welcome to Pro',
    successBody: 'Thank you. Everything is unlocked.',
    terms: 'Terms',
    privacy: 'Privacy',
  },
  settings: {
    proPitch: 'Unlimited alarms, sync and more',
    upgrade: 'Upgrade',
    proActive: 'Everything is unlocked',
    paidThrough: 'Paid through {{date}}',
    appearance: 'Appearance',
    theme: 'Theme',
    themes: {
      gold: 'Gold',
      ocean: 'Ocean',
      forest: 'Forest',
      violet: 'Violet',
      rose: 'Rose',
      ember: 'Ember',
      glacier: 'Glacier',
      graphite: 'Graphite',
    },
    lockedTheme: '{{theme}}, needs Pro',
    modes: { system: 'System', light: 'Light', dark: 'Dark' },
    language: 'Language',
    deviceLanguage: 'Device language',
    use24h: '24-hour clock',
    alerts: 'Alerts',
    dstAlerts: 'Clock changes',
    dstAlertsDetail: 'At {{time}}, before an opening moves',
    overlapAlerts: 'Forex overlaps',
    cbAlerts: 'Rate decisions',
    digest: 'Morning digest',
    digestDetail: 'The day’s opens and events',
    digestTime: 'Digest time',
    digestTimeHint:
      'One notification a day, covering the next 24 hours of the markets you follow.',
    purchases: 'Purchases',
    about: 'About',
    checkSchedule: 'Check for schedule updates',
    scheduleVersion: 'Schedule {{version}} · {{date}}',
    appVersion: 'App version',
  },
  privacy: {
    title: 'Privacy',
    summary: 'No ads, no analytics, no tracking',
    introduction:
      'Bellhour contacts its own server and your app store, and nothing else. Your data is never sold.',
    device: {
      title: 'On this device',
      body: 'Your alarms and settings are stored here, and notifications are set here. Bellhour sends them to its server only if you sign in for sync.',
    },
    schedule: {
      title: 'Schedule updates',
      body: 'The app asks the server for newer market hours. The request names the schedule version you have, and no account.',
    },
    account: {
      title: 'If you sign in',
      body: 'The server holds only this about you:',
      identity:
        'A random account number and a one-way hash (a scrambled form) of your e-mail address. The address itself is not stored; the mail service sees it to deliver your code.',
      records:
        'Your alarms, settings, favorites and reminders, the IDs of deleted alarms, and when each was created or changed.',
      sessions:
        'A hash of each sign-in and its expiry date, until you sign out or leave it unused for 90 days.',
      codes:
        'A hash of your sign-in code and the number of tries, until you use it or up to an hour after it expires.',
      counters:
        'Counts of sign-in requests, under hashes of your e-mail and IP addresses, for about a day. They limit abuse.',
    },
    logs: {
      title: 'Server logs',
      body: 'The log notes the time, kind, duration and result of each request. It holds no e-mail address, IP address or content.',
    },
    purchases: {
      title: 'Purchases',
      body: 'Your app store handles payment. Bellhour never sees your payment details, and its server doesn’t learn what you bought.',
    },
    deletion: {
      title: 'Deleting your data',
      body: '“Delete account” in Settings erases your account, its synced data and its sign-ins at once. The alarms and settings on this device stay until you remove the app.',
    },
  },
  terms: {
    title: 'Terms of use',
    summary: 'A clock, not financial advice',
    introduction:
      'These terms apply when you use Bellhour, together with the terms of the store you got it from.',
    schedule: {
      title: 'Market hours',
      body: 'Hours and dates come from published calendars. An exchange can change them or halt trading without notice, so confirm with your broker before you trade. Bellhour is not affiliated with any exchange or central bank.',
    },
    alarms: {
      title: 'Alarms',
      body: 'Alarms are notifications. Silent mode, battery saving or a missing permission can delay or silence them. Open the app now and then so that it can set the next ones.',
    },
    subscriptions: {
      title: 'Subscriptions',
      body: 'Monthly and yearly plans are charged to your store account and renew automatically. Cancel there at least 24 hours before a renewal; Pro then lasts to the end of the paid period. Removing the app or deleting your Bellhour account doesn’t cancel a subscription.',
    },
    lifetime: {
      title: 'Lifetime and refunds',
      body: 'Lifetime is one payment for Pro on the store account that bought it. It doesn’t cancel a subscription. Ask your store for a refund of any plan; a refunded purchase no longer unlocks Pro.',
    },
    expiry: {
      title: 'When Pro ends',
      body: 'Nothing is deleted. Alarms beyond the free limit and the other Pro features pause, and return if you renew.',
    },
    liability: {
      title: 'Liability',
      body: 'Bellhour is provided as it is. As far as the law allows, its publisher is not liable for trading losses or missed opportunities. Your rights as a consumer are not affected.',
    },
  },
};
