// Trading days read from the bundle's JSON, without src/domain/schedule.
import bundle from '../../src/assets/schedule-bundle.json';
import { DATES, findInstantMs, getWeekday } from './referenceTime';

function findSession(sessions, kind) {
  return sessions.find(
    session => session.kind === kind && session.label !== 'overnight',
  );
}

/** The wall time of each alarm event. */
function getEventTimes(sessions, lunch) {
  const regular = findSession(sessions, 'regular');
  return {
    preMarket: findSession(sessions, 'pre')?.start,
    open: regular?.start,
    lunchStart: regular && lunch?.start,
    lunchEnd: regular && lunch?.end,
    close: regular?.end,
    afterHours: findSession(sessions, 'after')?.start,
  };
}

function applyHoliday(usualTimes, holiday, lunch) {
  if (!holiday) {
    return usualTimes;
  }
  if (!holiday.earlyClose) {
    return getEventTimes(holiday.sessions ?? [], lunch);
  }
  const { preMarket, open } = usualTimes;
  return {
    preMarket,
    open,
    close: holiday.earlyClose,
    afterHours: holiday.afterHours?.start,
  };
}

function toInstants(times, date, timeZone) {
  return Object.fromEntries(
    Object.entries(times)
      .filter(([, time]) => time)
      .map(([event, time]) => [event, findInstantMs(date, time, timeZone)]),
  );
}

/** For each date, the instant of each event: `usual` ignores holidays. */
export function buildCalendar(exchangeId) {
  const { code, tz, sessions, lunch } = bundle.exchanges.find(
    ({ id }) => id === exchangeId,
  );
  const days = DATES.map(date => {
    const usualTimes = getEventTimes(
      sessions.filter(
        session =>
          session.days.includes(getWeekday(date)) &&
          !(date < session.validFrom || date > session.validThrough),
      ),
      lunch,
    );
    const holiday = bundle.holidays.find(
      entry => entry.exchangeId === exchangeId && entry.date === date,
    );
    return {
      date,
      holiday,
      usual: toInstants(usualTimes, date, tz),
      actual: toInstants(applyHoliday(usualTimes, holiday, lunch), date, tz),
    };
  });
  return { exchangeId, code, tz, days };
}
