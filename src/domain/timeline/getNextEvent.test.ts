import { createDraft, schedule, toIso } from '../../../test/fixtures';
import { getMarket } from '../../../test/planFixtures';
import { getNextEvent } from './getNextEvent';

function getNextKindAndTime(now, alarms = []) {
  const markets = [getMarket('XNYS')];
  const { kind, atMs } = getNextEvent(
    { schedule, markets, alarms, timeZone: 'Europe/London' },
    Date.parse(now),
  );
  return [kind, toIso(atMs)];
}

test.each([
  ['2027-01-27T14:47:00Z', 'funding', '2027-01-27T16:00:00Z'],
  ['2027-01-27T17:00:00Z', 'decision', '2027-01-27T19:00:00Z'],
  ['2027-01-27T20:00:00Z', 'market', '2027-01-27T21:00:00Z'],
  ['2027-01-27T21:30:00Z', 'futures', '2027-01-27T22:00:00Z'],
  ['2027-01-28T07:00:00Z', 'overlap', '2027-01-28T08:00:00Z'],
])('after %s comes %s', (now, kind, expectedTime) => {
  expect(getNextKindAndTime(now)).toEqual([kind, expectedTime]);
});

test('an alarm comes before the open that it announces', () => {
  expect(getNextKindAndTime('2027-01-27T14:00:00Z', [createDraft()])).toEqual([
    'alarm',
    '2027-01-27T14:25:00Z',
  ]);
});

test('an event at the current instant is no longer next', () => {
  expect(getNextKindAndTime('2027-01-30T16:00:00Z')).toEqual([
    'funding',
    '2027-01-31T00:00:00Z',
  ]);
});

test('a market open outranks the overlap that starts with it', () => {
  expect(getNextKindAndTime('2027-01-27T14:00:00Z')).toEqual([
    'market',
    '2027-01-27T14:30:00Z',
  ]);
});
