import { createDraft } from '../fixtures';

const START = '2026-12-31T23:00:00Z';

/** The first two ring at the same instant. */
const COMMON_ALARMS = [
  { event: 'open', offsetMin: 5 },
  { event: 'open', offsetMin: 5, sound: 'gong' },
  { event: 'close', offsetMin: 0 },
];

/** `stays` lists the user's zones, each from the instant the app learns of it. */
function createUser(name, stays, digestTime, alarmOverrides) {
  const alarms = [...COMMON_ALARMS, ...alarmOverrides].map(createDraft);
  return {
    name,
    stays: stays.map(([start, timeZone]) => ({ start, timeZone })),
    digestTime,
    alarms,
    trackedIds: [...new Set(alarms.map(({ exchangeId }) => exchangeId))],
  };
}

export const USERS = [
  createUser('in London', [[START, 'Europe/London']], '08:30', [
    { exchangeId: 'XLON', event: 'afterHours', offsetMin: 1 },
    { exchangeId: 'XTKS', event: 'lunchEnd', offsetMin: 10, days: [1, 3, 5] },
  ]),
  createUser('in Auckland', [[START, 'Pacific/Auckland']], '07:00', [
    { exchangeId: 'XASX', event: 'preMarket', offsetMin: 120 },
    { exchangeId: 'XHKG', event: 'lunchStart', offsetMin: 0, days: [5] },
  ]),
  createUser('in Mumbai', [[START, 'Asia/Kolkata']], '06:15', [
    { exchangeId: 'XNSE', event: 'open', offsetMin: 15 },
    { exchangeId: 'XETR', event: 'close', offsetMin: 30, days: [2, 4] },
  ]),
  createUser('in Los Angeles', [[START, 'America/Los_Angeles']], '05:00', [
    { exchangeId: 'BVMF', event: 'afterHours', offsetMin: 45 },
    { exchangeId: 'XKRX', event: 'open', offsetMin: 60, days: [1, 4] },
  ]),
  createUser(
    'who travels',
    [
      [START, 'Europe/London'],
      ['2027-03-13T20:10:00Z', 'America/New_York'],
      ['2027-03-31T06:40:00Z', 'Australia/Sydney'],
      ['2027-06-16T14:00:00Z', 'America/Los_Angeles'],
      ['2027-09-22T17:20:00Z', 'Pacific/Auckland'],
      ['2027-10-12T11:05:00Z', 'Asia/Kolkata'],
      ['2027-10-30T09:00:00Z', 'Europe/London'],
    ],
    '07:00',
    [
      { exchangeId: 'XNAS', event: 'preMarket', offsetMin: 0, days: [1] },
      { exchangeId: 'XLON', event: 'open', offsetMin: 0 },
    ],
  ),
];
