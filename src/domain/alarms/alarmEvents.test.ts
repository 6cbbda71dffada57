import { createDraft, schedule } from '../../../test/fixtures';
import { getMarket } from '../../../test/planFixtures';
import { isAlarmSupported, listAlarmEvents } from './alarmEvents';

describe('listAlarmEvents', () => {
  test.each([
    ['XNYS', ['preMarket', 'open', 'close', 'afterHours']],
    ['XTKS', ['preMarket', 'open', 'lunchStart', 'lunchEnd', 'close']],
    [
      'XHKG',
      ['preMarket', 'open', 'lunchStart', 'lunchEnd', 'close', 'afterHours'],
    ],
  ])('offers only the events of %s', (exchangeId, expected) => {
    expect(listAlarmEvents(getMarket(exchangeId))).toEqual(expected);
  });
});

describe('isAlarmSupported', () => {
  test.each([
    ['XTKS', 'lunchEnd', true],
    ['XTKS', 'afterHours', false],
    ['XXXX', 'open', false],
  ])('for %s %s is %s', (exchangeId, event, expected) => {
    expect(isAlarmSupported(schedule, createDraft({ exchangeId, event }))).toBe(
      expected,
    );
  });
});
