import {
  findDuplicateIndexes,
  isObject,
  type Issue,
} from '../../core/validation.js';
import type { DaySession, TimeRange } from '../../schemas/exchange.js';

export type Path = Issue['path'];

/** Returns one issue if `isValid` is false, and none otherwise. */
export function checkCondition(
  isValid: boolean,
  path: Path,
  message: string,
): Issue[] {
  return isValid ? [] : [{ path, message }];
}

export function checkUnique(
  keys: string[],
  path: Path,
  description: string,
): Issue[] {
  return findDuplicateIndexes(keys).map(index => ({
    path: [...path, index],
    message: `Duplicate ${description} ${keys[index]}`,
  }));
}

function isKnownTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export function checkTimeZone(timeZone: string, path: Path): Issue[] {
  // Intl also accepts abbreviations such as EST, which ignore daylight saving.
  const isValid = timeZone.includes('/') && isKnownTimeZone(timeZone);
  return checkCondition(
    isValid,
    path,
    'Expected an IANA time zone such as Asia/Tokyo',
  );
}

export function checkRange({ start, end }: TimeRange, path: Path): Issue[] {
  return checkCondition(start < end, path, 'Expected start before end');
}

export function checkSessionRange(session: DaySession, path: Path): Issue[] {
  if (session.label !== 'overnight') {
    return checkRange(session, path);
  }
  const isValid = session.kind === 'pre' && session.start > session.end;
  return checkCondition(
    isValid,
    path,
    'Expected an overnight session to have kind pre and start later than end',
  );
}

/** Compares the parts of two sessions that fall on the trading date itself. */
function doTimesOverlap(first: DaySession, second: DaySession): boolean {
  const getStart = (session: DaySession): string =>
    session.label === 'overnight' ? '00:00' : session.start;
  return getStart(first) < second.end && getStart(second) < first.end;
}

export function checkOverlaps<Item extends DaySession>(
  sessions: Item[],
  path: Path,
  canShareDate: (first: Item, second: Item) => boolean,
): Issue[] {
  return sessions.flatMap((session, index) => {
    const otherIndex = sessions
      .slice(0, index)
      .findIndex(
        other => canShareDate(session, other) && doTimesOverlap(session, other),
      );
    return checkCondition(
      otherIndex === -1,
      [...path, index],
      `Overlaps the session at index ${otherIndex}`,
    );
  });
}

/** The schemas drop unknown keys, so those are the keys that `parsed` lacks. */
export function checkUnknownKeys(
  input: unknown,
  parsed: unknown,
  path: Path = [],
): Issue[] {
  if (!isObject(input) || !isObject(parsed)) {
    return [];
  }
  return Object.keys(input).flatMap(key => {
    const keyPath = [...path, Array.isArray(input) ? Number(key) : key];
    return Object.hasOwn(parsed, key)
      ? checkUnknownKeys(input[key], parsed[key], keyPath)
      : [{ path: keyPath, message: 'Unknown key' }];
  });
}
