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
};
