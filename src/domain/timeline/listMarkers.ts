import { listAlarmOccurrences } from '../alarms/getAlarmOccurrences';
import { listDecisions } from '../schedule/decisions';
import { listFundingTimes } from '../schedule/funding';
import type { InstantRange } from '../time/instantRange';
import type { TimelineInput, TimelineMarker } from './types';

/** Returns the markers in `range`, in order. */
type MarkerSource = (
  input: TimelineInput,
  range: InstantRange,
) => TimelineMarker[];

export const listAlarmMarkers: MarkerSource = ({ schedule, alarms }, range) =>
  alarms
    .flatMap((alarm): TimelineMarker[] => {
      const market = schedule.markets.get(alarm.exchangeId);
      if (!market) {
        return [];
      }
      return listAlarmOccurrences(schedule, alarm, range).map(
        ({ fireAtMs }) => ({
          kind: 'alarm',
          key: `${alarm.id}:${fireAtMs}`,
          atMs: fireAtMs,
          alarm,
          market,
        }),
      );
    })
    .sort((first, second) => first.atMs - second.atMs);

export const listDecisionMarkers: MarkerSource = ({ schedule }, range) =>
  listDecisions(schedule, range).map(decision => ({
    kind: 'decision',
    key: decision.key,
    atMs: decision.atMs,
    decision,
  }));

export const listFundingMarkers: MarkerSource = ({ schedule }, range) =>
  listFundingTimes(schedule.bundle.funding, range).map(atMs => ({
    kind: 'funding',
    key: `funding:${atMs}`,
    atMs,
  }));
