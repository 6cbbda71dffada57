export const account = {
  signIn: {
    emailTitle: 'Sign in to sync',
    emailBody:
      'Keep your alarms and settings the same on all your devices. We’ll e-mail you a code, so there’s no password.',
    emailLabel: 'E-mail address',
    emailPlaceholder: 'name@example.com',
    sendCode: 'Send code',
    hasCode: 'I already have a code',
    codeTitle: 'Enter your code',
    codeBody:
      'We sent six digits to <emphasis>{{email}}</emphasis>. The code works for 10 minutes.',
    codeLabel: 'Six-digit code',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{time}}',
    codeResent: 'A new code is on its way.',
    privacyTitle: 'Only alarms and settings are synced',
    privacyBody: 'No tracking, no analytics',
    switchTitle: 'Switch accounts?',
    switchBody:
      'The alarms and settings on this phone were synced with another account. Choose what happens to them when you sign in as {{email}}.',
    switchConfirm: 'Switch account',
    mergeTitle: 'Add them to this account',
    mergeBody: 'They appear on all its devices',
    replaceTitle: 'Remove them from this phone',
    replaceBody: 'Changes that were never synced are lost',
  },
  account: {
    title: 'Account',
    signInHint: 'The same alarms on all your devices',
    expired: 'Your sign-in has expired. Sign in again to keep syncing.',
    syncNow: 'Sync now',
    signOut: 'Sign out',
    signOutHint: 'Your alarms stay on this phone',
    signedOut: 'Signed out. Your alarms stay on this phone.',
    delete: 'Delete account',
    deleteTitle: 'Delete your account?',
    deleteBody:
      'This erases {{email}} and its synced alarms and settings from our server. The alarms on this phone stay. A Pro subscription continues until you cancel it in the store.',
    deleteConfirm: 'Delete for good',
    deleted: 'Your account was deleted.',
    deleteNeedsSignIn: 'Sign in again to delete your account.',
  },
  syncStatus: {
    syncing: 'Syncing…',
    synced: 'Synced {{time}}',
    paused: 'Sync is paused without Pro',
    queued_one: '{{count}} change is waiting for a connection',
    queued_other: '{{count}} changes are waiting for a connection',
    offline: 'No connection. Sync resumes by itself.',
    failed: 'Couldn’t sync. Your changes are safe on this phone.',
    accountFull_one:
      'Your account is full. {{count}} change stays on this phone.',
    accountFull_other:
      'Your account is full. {{count}} changes stay on this phone.',
    refused_one: '{{count}} change couldn’t be synced and stays on this phone.',
    refused_other:
      '{{count}} changes couldn’t be synced and stay on this phone.',
  },
  accountErrors: {
    invalidEmail:
      'Enter an address such as name@example.com, in Latin letters without accents.',
    invalidCode:
      'That code is wrong or has expired. Try again, or send a new code.',
    rateLimited: 'Too many tries. Try again in {{duration}}.',
    unreachable:
      'Couldn’t reach Bellhour. Check your connection and try again.',
    failed: 'That didn’t work. Try again in a moment.',
  },
};
