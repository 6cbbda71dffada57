// Writes a snapshot and the engine's answers, for the Swift and Kotlin tests.
import { writeFileSync } from 'node:fs';
import { getMarketStatus } from '../../src/domain/schedule/getMarketStatus';
import { schedule } from '../fixtures';
import { createTestSnapshot, getExpectedState } from '../snapshotFixtures';

const [outputPath] = process.argv.slice(2);
if (!outputPath) {
  throw new Error('Usage: tsx writeSnapshotFixture.ts <output path>');
}

// Its days include Easter and the US, European and Australian clock changes.
const snapshot = createTestSnapshot(Date.parse('2027-03-03T15:00:00Z'));
const { generatedAt, expiresAt } = snapshot;
const DAY_SECONDS = 86_400;

/** The first, middle and last second of each of the engine's intervals. */
function listInstants(exchangeId) {
  const instants = [];
  let start = generatedAt;
  while (start < expiresAt) {
    const { interval } = getMarketStatus(schedule, exchangeId, start * 1000);
    const end = Math.min(interval.endMs / 1000, expiresAt);
    instants.push(start, Math.floor((start + end) / 2), end - 1);
    start = end;
  }
  return instants;
}

const answeredCases = [...schedule.markets.keys()].flatMap(exchangeId =>
  listInstants(exchangeId).map(now => ({
    exchangeId,
    now,
    expected: getExpectedState(exchangeId, now),
  })),
);

const unansweredCases = [
  { exchangeId: 'XNYS', now: expiresAt },
  { exchangeId: 'XNYS', now: expiresAt + DAY_SECONDS },
  { exchangeId: 'XNYS', now: snapshot.markets[0].intervals[0].start - 1 },
  { exchangeId: 'XXXX', now: generatedAt },
].map(lookup => ({ ...lookup, expected: null }));

writeFileSync(
  outputPath,
  JSON.stringify({ snapshot, cases: [...answeredCases, ...unansweredCases] }),
);
