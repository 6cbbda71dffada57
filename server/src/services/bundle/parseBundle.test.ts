import { expect, test } from 'vitest';
import { parseBundle } from './parseBundle.js';

const REGULAR_HOURS = { kind: 'regular', start: '09:00', end: '15:30' };
const SESSION = { ...REGULAR_HOURS, days: [1, 2, 3, 4, 5] };
const EXCHANGE = {
  id: 'XTKS',
  name: 'Tokyo Stock Exchange',
  code: 'TSE',
  region: 'asiaPacific',
  tz: 'Asia/Tokyo',
  currency: 'JPY',
  city: 'Tokyo',
  country: 'JP',
  aliases: ['東京'],
  coverageEnd: '2027-12-31',
  sessions: [SESSION],
};
const HOLIDAY = {
  exchangeId: 'XTKS',
  date: '2027-01-11',
  name: 'Coming of Age Day',
};
const BANK = {
  bank: 'BOJ',
  tz: 'Asia/Tokyo',
  hasFixedTime: false,
  coverageEnd: '2027-12-31',
};
const DECISION = { bank: 'BOJ', dateTimeUtc: '2027-01-22T03:00:00Z' };
const FUTURES = {
  symbol: 'ES',
  tz: 'America/Chicago',
  openSunday: '17:00',
  dailyHalt: { start: '16:00', end: '17:00' },
  closeFriday: '16:00',
  coverageEnd: '2027-12-31',
};
const FUTURES_HOLIDAY = { date: '2027-01-01', name: 'New Year’s Day' };
const BUNDLE = {
  version: 1,
  generatedAt: '2027-01-10T00:00:00Z',
  exchanges: [EXCHANGE],
  holidays: [HOLIDAY],
  centralBanks: [BANK],
  centralBankEvents: [DECISION],
  futures: [FUTURES],
  futuresHolidays: [FUTURES_HOLIDAY],
  funding: { intervalHours: 8, anchorsUtc: ['00:00', '08:00', '16:00'] },
};

function parseWith(overrides: object) {
  return parseBundle(Buffer.from(JSON.stringify({ ...BUNDLE, ...overrides })));
}

test('accepts a file with a byte order mark', () => {
  expect(parseBundle(Buffer.from(`\ufeff${JSON.stringify(BUNDLE)}`))).toEqual(
    BUNDLE,
  );
});

test('accepts seasonal sessions with the same hours', () => {
  const sessions = [
    { ...SESSION, validThrough: '2027-03-14' },
    { ...SESSION, validFrom: '2027-03-15' },
  ];
  expect(
    parseWith({ exchanges: [{ ...EXCHANGE, sessions }] }).exchanges[0]
      ?.sessions,
  ).toHaveLength(2);
});

test.each([
  ['truncated JSON', Buffer.from('{"version":')],
  ['Latin-1 text', Buffer.from('{"city":"São Paulo"}', 'latin1')],
])('refuses %s', (_description, bytes) => {
  expect(() => parseBundle(bytes)).toThrow(
    'Invalid bundle: expected UTF-8 JSON',
  );
});

test('refuses more than 1 MB', () => {
  expect(() => parseWith({ padding: 'x'.repeat(1_000_000) })).toThrow(
    'exceed the limit of 1000000',
  );
});

test('counts the issues past the first 20', () => {
  expect(() => parseWith({ holidays: Array(26).fill(HOLIDAY) })).toThrow(
    /\n {2}and 5 more$/,
  );
});

test.each([
  [
    'tz: Expected an IANA time zone such as Asia/Tokyo (found "Asia/Tokio")',
    { tz: 'Asia/Tokio' },
  ],
  [
    'tz: Expected an IANA time zone such as Asia/Tokyo (found "EST")',
    { tz: 'EST' },
  ],
  ['lunhc: Unknown key (found {})', { lunhc: {} }],
  [
    'lunch: Expected start before end',
    { lunch: { start: '12:30', end: '11:30' } },
  ],
  [
    'lunch: Expected lunch inside a regular session',
    { lunch: { start: '11:30', end: '21:30' } },
  ],
  [
    'sessions: Expected a regular session',
    { sessions: [{ ...SESSION, kind: 'pre' }] },
  ],
  [
    'sessions: Expected another regular session to follow each validThrough',
    {
      sessions: [
        { ...SESSION, validThrough: '2027-03-12' },
        { ...SESSION, validFrom: '2027-03-16' },
      ],
    },
  ],
  [
    'sessions[0].start: Expected a time from 00:00 to 23:59 (found "9:00")',
    { sessions: [{ ...SESSION, start: '9:00' }] },
  ],
  [
    'sessions[0]: Expected start before end',
    { sessions: [{ ...SESSION, start: '21:00' }] },
  ],
  [
    'sessions[0]: Expected an overnight session to have kind pre',
    { sessions: [{ ...SESSION, label: 'overnight' }] },
  ],
  [
    'sessions[0].validFrom: Expected validFrom on or before',
    {
      sessions: [
        { ...SESSION, validFrom: '2027-02-01', validThrough: '2027-01-31' },
      ],
    },
  ],
  [
    'sessions[1]: Overlaps the session at index 0',
    {
      sessions: [
        SESSION,
        { ...SESSION, kind: 'after', start: '15:00', end: '16:00' },
      ],
    },
  ],
])('reports exchanges[0].%s', (expectedMessage, overrides) => {
  expect(() =>
    parseWith({ exchanges: [{ ...EXCHANGE, ...overrides }] }),
  ).toThrow(`exchanges[0].${expectedMessage}`);
});

test.each([
  [
    'date: Expected an existing date as YYYY-MM-DD (found "2027-02-29")',
    { date: '2027-02-29' },
  ],
  ['name: Expected text without control characters', { name: 'New\0Year' }],
  [
    'exchangeId: Expected the id of an entry in exchanges (found "XTKO")',
    { exchangeId: 'XTKO' },
  ],
  ['earlyclose: Unknown key (found "12:00")', { earlyclose: '12:00' }],
  [
    'earlyClose: Expected a time inside a regular session (found "01:00")',
    { earlyClose: '01:00' },
  ],
  [
    'afterHours: Expected an earlyClose at or before start',
    { afterHours: { start: '12:00', end: '13:00' } },
  ],
  [
    'afterHours: Expected start before end',
    { earlyClose: '12:00', afterHours: { start: '13:00', end: '12:00' } },
  ],
  [
    'sessions: Expected either sessions or earlyClose',
    { earlyClose: '12:00', sessions: [REGULAR_HOURS] },
  ],
  [
    'sessions: Expected exactly one regular session',
    { sessions: [{ ...REGULAR_HOURS, kind: 'pre' }] },
  ],
  [
    'sessions[0]: Expected start before end',
    { sessions: [{ ...REGULAR_HOURS, end: '09:00' }] },
  ],
  [
    'sessions[1]: Overlaps the session at index 0',
    { sessions: [REGULAR_HOURS, { ...REGULAR_HOURS, kind: 'pre' }] },
  ],
])('reports holidays[0].%s', (expectedMessage, overrides) => {
  expect(() => parseWith({ holidays: [{ ...HOLIDAY, ...overrides }] })).toThrow(
    `holidays[0].${expectedMessage}`,
  );
});

test.each([
  [
    'funding: Invalid input: expected object, received undefined (found nothing)',
    { funding: undefined },
  ],
  ['exchanges[1]: Duplicate id XTKS', { exchanges: [EXCHANGE, EXCHANGE] }],
  [
    'holidays[1]: Duplicate holiday XTKS 2027-01-11',
    { holidays: [HOLIDAY, HOLIDAY] },
  ],
  ['centralBanks[1]: Duplicate bank BOJ', { centralBanks: [BANK, BANK] }],
  [
    'centralBanks[0].tz: Expected an IANA time zone',
    { centralBanks: [{ ...BANK, tz: 'Asia/Tokio' }] },
  ],
  [
    'centralBankEvents[1]: Duplicate decision BOJ 2027-01-22',
    { centralBankEvents: [DECISION, DECISION] },
  ],
  [
    'centralBankEvents[0].bank: Expected a bank listed in centralBanks',
    { centralBanks: [] },
  ],
  ['futures[1]: Duplicate symbol ES', { futures: [FUTURES, FUTURES] }],
  [
    'futures[0].tz: Expected an IANA time zone',
    { futures: [{ ...FUTURES, tz: 'America/Chikago' }] },
  ],
  [
    'futures[0].dailyHalt: Expected start before end',
    { futures: [{ ...FUTURES, dailyHalt: { start: '17:00', end: '16:00' } }] },
  ],
  [
    'futuresHolidays[1]: Duplicate date 2027-01-01',
    { futuresHolidays: [FUTURES_HOLIDAY, FUTURES_HOLIDAY] },
  ],
  [
    'futuresHolidays[0].earlyClose: Expected a time before dailyHalt',
    { futuresHolidays: [{ ...FUTURES_HOLIDAY, earlyClose: '18:00' }] },
  ],
  [
    'funding.anchorsUtc[1]: Duplicate anchor 00:00',
    { funding: { intervalHours: 12, anchorsUtc: ['00:00', '00:00'] } },
  ],
  [
    'funding: Expected one anchor per intervalHours',
    { funding: { intervalHours: 8, anchorsUtc: ['00:00'] } },
  ],
])('reports %s', (expectedMessage, overrides) => {
  expect(() => parseWith(overrides)).toThrow(expectedMessage);
});
