// Zone arithmetic straight from Intl, so that expected values share no code
// with src/domain/time.
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const formats = {};

/** `YYYY-MM-DD HH:mm` */
function formatLocal(instantMs, timeZone) {
  formats[timeZone] ??= new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  return formats[timeZone].format(instantMs);
}

export function getOffsetMs(instantMs, timeZone) {
  return Date.parse(`${formatLocal(instantMs, timeZone)}Z`) - instantMs;
}

export function getLocalDate(instantMs, timeZone) {
  return formatLocal(instantMs, timeZone).slice(0, 10);
}

/** Throws for a time that a clock change skips. */
export function findInstantMs(date, time, timeZone) {
  const utcMs = Date.parse(`${date}T${time}Z`);
  const instantMs = [utcMs - DAY_MS, utcMs + DAY_MS]
    .map(nearbyMs => utcMs - getOffsetMs(nearbyMs, timeZone))
    .find(
      candidateMs => formatLocal(candidateMs, timeZone) === `${date} ${time}`,
    );
  if (instantMs === undefined) {
    throw new RangeError(`${date} ${time} does not exist in ${timeZone}`);
  }
  return instantMs;
}

export function addDays(date, dayCount) {
  return getLocalDate(Date.parse(date) + dayCount * DAY_MS, 'UTC');
}

/** 1 for Monday to 7 for Sunday. */
export function getWeekday(date) {
  return ((new Date(date).getUTCDay() + 6) % 7) + 1;
}

/** All of 2027, and a margin for zones on either side of the date line. */
export const DATES = Array.from({ length: 375 }, (_, index) =>
  addDays('2026-12-27', index),
);
