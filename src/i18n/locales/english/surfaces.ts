export const surfaces = {
  widgets: {
    expired: 'Open Bellhour to update',
    countdownTitles: {
      open: 'Opens in',
      lunchStart: 'Lunch in',
      lunchEnd: 'Resumes in',
      close: 'Closes in',
    },
  },
  voice: {
    openMarkets: 'Open now: {{markets}}.',
    noneOpen: 'No markets are open. Next is {{market}}. {{targetTime}}.',
    market: '{{market}}: {{status}}. {{targetTime}}.',
  },
  pin: {
    action: 'Pin to widget',
    pinned: 'Pinned',
    title: '{{market}} is pinned',
    body: 'Your widgets now follow it. To add one:',
    iosOpen: 'Touch and hold an empty part of your Home Screen.',
    iosChoose: 'Tap Edit, then Add Widget.',
    iosAdd: 'Search for Bellhour and choose a size.',
    androidOpen: 'Touch and hold an empty part of your home screen.',
    androidChoose: 'Tap Widgets.',
    androidAdd: 'Find Bellhour and drag its widget into place.',
  },
  liveCountdown: {
    title: 'Live countdown',
    hint: 'Keep it on your lock screen',
    proHint: 'On your lock screen, with Pro',
    replaceHint: 'Replaces {{market}} on your lock screen',
    blockedHint: 'Hidden until you allow notifications',
    refusedTitle: 'The countdown can’t be shown',
    refusedNotifications:
      'Allow notifications for Bellhour in your phone’s settings, then try again.',
    refusedLiveActivities:
      'Turn on Live Activities for Bellhour in your phone’s settings, then try again.',
    untilOpen: 'Until {{market}} opens',
    outcomes: {
      open: '{{market}} opened at {{time}}',
      lunchStart: '{{market}} broke for lunch at {{time}}',
      lunchEnd: '{{market}} resumed at {{time}}',
      close: '{{market}} closed at {{time}}',
    },
  },
  menuBar: {
    options: 'Options',
    openAtLogin: 'Open at login',
    quit: 'Quit Bellhour',
    emailPrompt:
      'Sign in with the address you use for sync to show your pinned market and favorites.',
    codePrompt: 'Enter the six-digit code sent to {{email}}.',
    invalidCode: 'That code is wrong or has expired.',
    rateLimited: 'Too many tries. Try again later.',
    tokenNotSaved: 'Your sign-in couldn’t be saved in the keychain.',
  },
};
