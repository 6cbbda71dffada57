import { DAY_MS } from '../../core/time.js';
import type { Issue } from '../../core/validation.js';
import type { Exchange, Session } from '../../schemas/exchange.js';
import {
  checkCondition,
  checkOverlaps,
  checkRange,
  checkSessionRange,
  checkTimeZone,
  type Path,
} from './checks.js';

/** Seasonal hours can end on a Friday and the next ones start on Monday. */
const MAX_SEASON_GAP_MS = 3 * DAY_MS;

/** An absent date is an open end of a validity range. */
function isInOrder(
  from: string | undefined,
  through: string | undefined,
): boolean {
  return from === undefined || through === undefined || from <= through;
}

function canShareDate(first: Session, second: Session): boolean {
  return (
    first.days.some(day => second.days.includes(day)) &&
    isInOrder(first.validFrom, second.validThrough) &&
    isInOrder(second.validFrom, first.validThrough)
  );
}

export function isDuringRegularHours(
  exchange: Exchange,
  time: string,
): boolean {
  return exchange.sessions.some(
    ({ kind, start, end }) => kind === 'regular' && start < time && time < end,
  );
}

function checkLunch(exchange: Exchange, path: Path): Issue[] {
  const { lunch } = exchange;
  if (!lunch) {
    return [];
  }
  const isInside = [lunch.start, lunch.end].every(time =>
    isDuringRegularHours(exchange, time),
  );
  return [
    ...checkRange(lunch, path),
    ...checkCondition(
      isInside,
      path,
      'Expected lunch inside a regular session',
    ),
  ];
}

function continuesAfter(season: Session, lastDate: string): boolean {
  const { validFrom = lastDate, validThrough } = season;
  return (
    Date.parse(validFrom) - Date.parse(lastDate) <= MAX_SEASON_GAP_MS &&
    (validThrough === undefined || validThrough > lastDate)
  );
}

/** The app refuses a bundle whose regular hours pause or end. */
function checkSeasons(sessions: Session[], path: Path): Issue[] {
  const seasons = sessions.filter(session => session.kind === 'regular');
  return [
    ...checkCondition(
      seasons.some(season => season.validFrom === undefined),
      path,
      'Expected a regular session without validFrom',
    ),
    ...checkCondition(
      seasons.every(
        ({ validThrough }) =>
          validThrough === undefined ||
          seasons.some(season => continuesAfter(season, validThrough)),
      ),
      path,
      'Expected another regular session to follow each validThrough',
    ),
  ];
}

export function checkExchange(exchange: Exchange, path: Path): Issue[] {
  const { sessions } = exchange;
  const sessionsPath = [...path, 'sessions'];
  return [
    ...checkTimeZone(exchange.tz, [...path, 'tz']),
    ...checkSeasons(sessions, sessionsPath),
    ...sessions.flatMap((session, index) => [
      ...checkSessionRange(session, [...sessionsPath, index]),
      ...checkCondition(
        isInOrder(session.validFrom, session.validThrough),
        [...sessionsPath, index, 'validFrom'],
        'Expected validFrom on or before validThrough',
      ),
    ]),
    ...checkOverlaps(sessions, sessionsPath, canShareDate),
    ...checkLunch(exchange, [...path, 'lunch']),
  ];
}
