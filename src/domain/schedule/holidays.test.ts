import { getMarket } from '../../../test/planFixtures';
import { listHolidayEntries, listUpcomingHolidays } from './holidays';

describe('listHolidayEntries', () => {
  test.each([
    ['XNYS', '2027-01-18', 'closed'],
    ['XHKG', '2027-02-05', 'earlyClose'],
    ['BVMF', '2027-02-10', 'lateOpen'],
    ['XKRX', '2027-11-18', 'lateOpen'],
    ['XNSE', '2026-11-08', 'specialSession'],
  ])('lists %s on %s as %s', (exchangeId, date, kind) => {
    expect(listHolidayEntries(getMarket(exchangeId), date, date)).toMatchObject(
      [{ key: `holiday:${exchangeId}:${date}`, kind }],
    );
  });
});

describe('listUpcomingHolidays', () => {
  test("starts with today's holiday in the exchange's zone", () => {
    const holidays = listUpcomingHolidays(
      getMarket('XNYS'),
      Date.parse('2027-01-19T01:00Z'),
      5,
    );
    expect(holidays.map(({ date }) => date)).toEqual([
      '2027-01-18',
      '2027-02-15',
      '2027-03-26',
      '2027-05-31',
      '2027-06-18',
    ]);
  });
});
