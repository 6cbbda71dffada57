import { createDraft, createTestLocalizer } from '../../test/fixtures';
import { getMarket } from '../../test/planFixtures';
import {
  describeAlarm,
  describeAlarmDays,
  describeAlarmNotification,
} from './describeAlarm';

const localizer = createTestLocalizer();

describe('describeAlarm', () => {
  test.each([
    ['XNYS', 'open', 5, 'NYSE · 5 min before open'],
    ['XNYS', 'preMarket', 0, 'NYSE · At pre-market'],
    ['XLON', 'preMarket', 0, 'LSE · At pre-open'],
    ['XXXX', 'close', 0, 'XXXX · At the close'],
  ])(
    'describes %s %s with offset %d',
    (exchangeId, event, offsetMin, expected) => {
      expect(
        describeAlarm(
          localizer,
          createDraft({ exchangeId, event, offsetMin }),
          getMarket(exchangeId),
        ),
      ).toBe(expected);
    },
  );
});

describe('describeAlarmDays', () => {
  test.each([
    [[1, 2, 3, 4, 5], 'Mon–Fri'],
    [[1, 3], 'Mon, Wed'],
  ])('describes %j', (days, expected) => {
    expect(describeAlarmDays(localizer, days)).toBe(expected);
  });
});

describe('describeAlarmNotification', () => {
  test.each([
    ['XNYS', 'close', 0, 'NYSE closes now'],
    ['XNYS', 'afterHours', 1, 'NYSE after-hours starts in 1 minute'],
    ['XLON', 'afterHours', 60, 'LSE post-close starts in 1 hour'],
    ['XTKS', 'lunchEnd', 120, 'TSE resumes in 2 hours'],
  ])(
    'titles %s %s with offset %d',
    (exchangeId, event, offsetMin, expected) => {
      const draft = createDraft({ exchangeId, event, offsetMin });
      expect(
        describeAlarmNotification(
          localizer,
          draft,
          getMarket(exchangeId),
          Date.parse('2027-01-12'),
        ).title,
      ).toBe(expected);
    },
  );
});
