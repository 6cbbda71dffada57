import { HOUR_MS } from './units';
import { getUtcOffsetMs } from './utcOffset';

describe('getUtcOffsetMs', () => {
  test.each([
    ['America/New_York', '2027-03-14T07:00Z', -5, -4],
    ['Europe/London', '2027-10-31T01:00Z', 1, 0],
    ['Australia/Lord_Howe', '2027-04-03T15:00Z', 11, 10.5],
    // Hours before a sample of the offset, which is at noon on 24 April.
    ['Africa/Cairo', '2026-04-23T22:00Z', 2, 3],
  ])(
    'changes in %s at exactly %s',
    (timeZone, changeIso, beforeHours, afterHours) => {
      const changeMs = Date.parse(changeIso);
      expect([
        getUtcOffsetMs(changeMs - 1, timeZone) / HOUR_MS,
        getUtcOffsetMs(changeMs, timeZone) / HOUR_MS,
      ]).toEqual([beforeHours, afterHours]);
    },
  );
});
