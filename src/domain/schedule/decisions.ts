import type { CentralBank } from '../../api/types';
import { containsInstant, type InstantRange } from '../time/instantRange';
import { MINUTE_MS } from '../time/units';
import { getZonedDate, toInstantMs } from '../time/zonedTime';
import type { Schedule } from './types';

export type RateDecision = {
  /** Stable across bundles, so a reminder toggle survives an update. */
  key: string;
  centralBank: CentralBank;
  /** An estimate unless `centralBank.hasFixedTime`. */
  atMs: number;
  remindAtMs: number;
};

const REMINDER_LEAD_MS = 15 * MINUTE_MS;

/** The Bank of Japan has no fixed time, and announces from about 11:30. */
const UNFIXED_REMINDER_TIME = '11:15';

function toRateDecision(centralBank: CentralBank, atMs: number): RateDecision {
  const date = getZonedDate(atMs, centralBank.tz);
  return {
    key: `decision:${centralBank.bank}:${date}`,
    centralBank,
    atMs,
    remindAtMs: centralBank.hasFixedTime
      ? atMs - REMINDER_LEAD_MS
      : toInstantMs(date, UNFIXED_REMINDER_TIME, centralBank.tz),
  };
}

/** The rate decisions announced in `range`, in order. */
export function listDecisions(
  { bundle }: Schedule,
  range: InstantRange,
): RateDecision[] {
  return bundle.centralBanks
    .flatMap(centralBank =>
      bundle.centralBankEvents
        .filter(event => event.bank === centralBank.bank)
        .map(event => Date.parse(event.dateTimeUtc))
        .filter(atMs => containsInstant(range, atMs))
        .map(atMs => toRateDecision(centralBank, atMs)),
    )
    .sort((first, second) => first.atMs - second.atMs);
}
