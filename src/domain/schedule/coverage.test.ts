import { createPlanInput, getMarket } from '../../../test/planFixtures';
import { isBeyondCoverage, isScheduleStale } from './coverage';

function isStaleAt(now, options) {
  return isScheduleStale(createPlanInput(options), Date.parse(now));
}

describe('isScheduleStale', () => {
  test('is false 31 days before the coverage of a tracked exchange ends', () => {
    expect(isStaleAt('2027-11-30T23:59Z', { trackedIds: ['XTKS'] })).toBe(
      false,
    );
  });

  test('is true 30 days before the coverage of a tracked exchange ends', () => {
    expect(isStaleAt('2027-12-01T00:00Z', { trackedIds: ['XTKS'] })).toBe(true);
  });

  test('ignores untracked exchanges and banks without reminders', () => {
    expect(isStaleAt('2027-12-10', {})).toBe(false);
  });

  test('counts every bank while decision alerts are on', () => {
    expect(isStaleAt('2027-12-20', { cbAlerts: true })).toBe(true);
  });

  test('counts a bank with one upcoming reminder', () => {
    expect(
      isStaleAt('2027-12-10', {
        reminders: { 'decision:BOE:2027-12-16': true },
      }),
    ).toBe(true);
  });

  test('ignores a reminder for a bank with longer coverage', () => {
    expect(
      isStaleAt('2027-12-10', {
        reminders: { 'decision:ECB:2027-12-16': true },
      }),
    ).toBe(false);
  });
});

describe('isBeyondCoverage', () => {
  test.each([
    ['2027-12-31T14:59Z', false],
    ['2027-12-31T15:00Z', true],
  ])("changes at the exchange's midnight: %s", (now, expected) => {
    expect(isBeyondCoverage(getMarket('XTKS'), Date.parse(now))).toBe(expected);
  });
});
