import { toIso, toRange } from '../../../test/fixtures';
import { getMarket } from '../../../test/planFixtures';
import { findNextOpeningShift, listPendingShifts } from './openingShifts';

function listShiftsOfYear(exchangeId, timeZone) {
  return listPendingShifts(
    getMarket(exchangeId),
    toRange('2027-01-01', '2028-01-01'),
    timeZone,
  ).map(shift => [toIso(shift.firstMovedOpenMs), shift.shiftMinutes]);
}

describe('listPendingShifts', () => {
  test('lists the changes of both zones', () => {
    expect(listShiftsOfYear('XNYS', 'Europe/London')).toEqual([
      ['2027-03-15T13:30:00Z', -60],
      ['2027-03-29T13:30:00Z', 60],
      ['2027-11-01T13:30:00Z', -60],
      ['2027-11-08T14:30:00Z', 60],
    ]);
  });

  test('skips a holiday to the first moved opening', () => {
    expect(listShiftsOfYear('XLON', 'Asia/Kolkata')[0]).toEqual([
      '2027-03-30T07:00:00Z',
      -60,
    ]);
  });

  test('takes the size from the UTC offsets', () => {
    expect(listShiftsOfYear('XTKS', 'Australia/Lord_Howe')).toEqual([
      ['2027-04-05T00:00:00Z', -30],
      ['2027-10-04T00:00:00Z', 30],
    ]);
  });

  test.each([
    ['zones that change at one instant', 'XETR', 'Europe/London'],
    ['zones that change hours apart', 'XNYS', 'America/Los_Angeles'],
    ['one-off late opens', 'XKRX', 'Asia/Tokyo'],
    ['a seasonal close', 'BVMF', 'America/Sao_Paulo'],
  ])('ignores %s', (_name, exchangeId, timeZone) => {
    expect(listShiftsOfYear(exchangeId, timeZone)).toEqual([]);
  });
});

describe('findNextOpeningShift', () => {
  test.each([
    [
      'keeps a shift until its first moved opening',
      '2027-03-15T13:00Z',
      '2027-03-14T07:00:00Z',
    ],
    [
      'moves on after the first moved opening',
      '2027-03-15T14:00Z',
      '2027-03-28T01:00:00Z',
    ],
  ])('%s', (_name, now, expected) => {
    const shift = findNextOpeningShift(
      getMarket('XNYS'),
      Date.parse(now),
      'Europe/London',
    );
    expect(toIso(shift.clockChangeMs)).toBe(expected);
  });
});
