import type { Issue } from '../../core/validation.js';
import type { Exchange, Holiday } from '../../schemas/exchange.js';
import { isDuringRegularHours } from './checkExchange.js';
import {
  checkCondition,
  checkOverlaps,
  checkRange,
  checkSessionRange,
  type Path,
} from './checks.js';

function checkAfterHours(
  { afterHours, earlyClose }: Holiday,
  path: Path,
): Issue[] {
  if (!afterHours) {
    return [];
  }
  const followsEarlyClose =
    earlyClose !== undefined && earlyClose <= afterHours.start;
  return [
    ...checkRange(afterHours, path),
    ...checkCondition(
      followsEarlyClose,
      path,
      'Expected an earlyClose at or before start',
    ),
  ];
}

function checkSessions({ sessions, earlyClose }: Holiday, path: Path): Issue[] {
  if (!sessions) {
    return [];
  }
  const regularCount = sessions.filter(
    session => session.kind === 'regular',
  ).length;
  return [
    ...checkCondition(
      earlyClose === undefined,
      path,
      'Expected either sessions or earlyClose, not both',
    ),
    ...checkCondition(
      regularCount === 1,
      path,
      'Expected exactly one regular session',
    ),
    ...sessions.flatMap((session, index) =>
      checkSessionRange(session, [...path, index]),
    ),
    ...checkOverlaps(sessions, path, () => true),
  ];
}

export function checkHoliday(
  holiday: Holiday,
  exchanges: Exchange[],
  path: Path,
): Issue[] {
  const exchange = exchanges.find(({ id }) => id === holiday.exchangeId);
  if (!exchange) {
    return [
      {
        path: [...path, 'exchangeId'],
        message: 'Expected the id of an entry in exchanges',
      },
    ];
  }
  const { earlyClose } = holiday;
  return [
    ...checkCondition(
      earlyClose === undefined || isDuringRegularHours(exchange, earlyClose),
      [...path, 'earlyClose'],
      'Expected a time inside a regular session',
    ),
    ...checkAfterHours(holiday, [...path, 'afterHours']),
    ...checkSessions(holiday, [...path, 'sessions']),
  ];
}
