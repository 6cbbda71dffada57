import type { Issue } from '../../core/validation.js';
import type { ScheduleBundle } from '../../schemas/bundle.js';
import { checkExchange } from './checkExchange.js';
import { checkHoliday } from './checkHoliday.js';
import {
  checkCondition,
  checkRange,
  checkTimeZone,
  checkUnique,
} from './checks.js';

function checkExchanges({ exchanges, holidays }: ScheduleBundle): Issue[] {
  const holidayKeys = holidays.map(
    ({ exchangeId, date }) => `${exchangeId} ${date}`,
  );
  return [
    ...checkUnique(
      exchanges.map(({ id }) => id),
      ['exchanges'],
      'id',
    ),
    ...exchanges.flatMap((exchange, index) =>
      checkExchange(exchange, ['exchanges', index]),
    ),
    ...checkUnique(holidayKeys, ['holidays'], 'holiday'),
    ...holidays.flatMap((holiday, index) =>
      checkHoliday(holiday, exchanges, ['holidays', index]),
    ),
  ];
}

function checkCentralBanks({
  centralBanks,
  centralBankEvents,
}: ScheduleBundle): Issue[] {
  const banks = centralBanks.map(({ bank }) => bank);
  // A reminder key holds the bank and the date, so that pair must be unique.
  const eventKeys = centralBankEvents.map(
    ({ bank, dateTimeUtc }) => `${bank} ${dateTimeUtc.slice(0, 10)}`,
  );
  return [
    ...checkUnique(banks, ['centralBanks'], 'bank'),
    ...centralBanks.flatMap(({ tz }, index) =>
      checkTimeZone(tz, ['centralBanks', index, 'tz']),
    ),
    ...checkUnique(eventKeys, ['centralBankEvents'], 'decision'),
    ...centralBankEvents.flatMap(({ bank }, index) =>
      checkCondition(
        banks.includes(bank),
        ['centralBankEvents', index, 'bank'],
        'Expected a bank listed in centralBanks',
      ),
    ),
  ];
}

function checkFutures({ futures, futuresHolidays }: ScheduleBundle): Issue[] {
  return [
    ...checkUnique(
      futures.map(({ symbol }) => symbol),
      ['futures'],
      'symbol',
    ),
    ...futures.flatMap(({ tz, dailyHalt }, index) => [
      ...checkTimeZone(tz, ['futures', index, 'tz']),
      ...checkRange(dailyHalt, ['futures', index, 'dailyHalt']),
    ]),
    ...checkUnique(
      futuresHolidays.map(({ date }) => date),
      ['futuresHolidays'],
      'date',
    ),
    // A later time would read as a session that opens on the same evening.
    ...futuresHolidays.flatMap(({ earlyClose }, index) =>
      checkCondition(
        earlyClose === undefined ||
          futures.every(({ dailyHalt }) => earlyClose < dailyHalt.start),
        ['futuresHolidays', index, 'earlyClose'],
        'Expected a time before dailyHalt, in the zone of futures',
      ),
    ),
  ];
}

function checkFunding({ funding }: ScheduleBundle): Issue[] {
  return [
    ...checkUnique(funding.anchorsUtc, ['funding', 'anchorsUtc'], 'anchor'),
    ...checkCondition(
      funding.anchorsUtc.length * funding.intervalHours === 24,
      ['funding'],
      'Expected one anchor per intervalHours across 24 hours',
    ),
  ];
}

/** Checks the rules that JSON Schema cannot express. */
export function checkBundle(bundle: ScheduleBundle): Issue[] {
  return [
    ...checkExchanges(bundle),
    ...checkCentralBanks(bundle),
    ...checkFutures(bundle),
    ...checkFunding(bundle),
  ];
}
