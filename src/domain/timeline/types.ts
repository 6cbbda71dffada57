import type { Alarm } from '../alarms/types';
import type { HolidayKind } from '../schedule/daySessions';
import type { RateDecision } from '../schedule/decisions';
import type { Overlap } from '../schedule/overlaps';
import type {
  ExchangeMarket,
  Schedule,
  SessionInterval,
} from '../schedule/types';
import type { InstantRange } from '../time/instantRange';

export type TimelineInput = {
  schedule: Schedule;
  /** The markets that get a lane. */
  markets: ExchangeMarket[];
  alarms: Alarm[];
  timeZone: string;
};

/** A session, or a `closed` stretch that explains the lack of one. Unclipped. */
export type TimelineBar = SessionInterval & {
  /** Set on a holiday's closure and on its remaining regular hours. */
  holiday?: { name: string; kind: HolidayKind };
};

export type TimelineMarker = { key: string; atMs: number } & (
  | { kind: 'alarm'; alarm: Alarm; market: ExchangeMarket }
  | { kind: 'decision'; decision: RateDecision }
  | { kind: 'funding' }
);

export type MarkerLaneKind = 'alarms' | 'decisions' | 'funding';

export type SessionLane =
  | { kind: 'market'; market: ExchangeMarket; bars: TimelineBar[] }
  | { kind: 'futures'; bars: TimelineBar[] };

export type TimelineLane =
  | SessionLane
  | { kind: 'overlaps'; overlaps: Overlap[] }
  | { kind: MarkerLaneKind; markers: TimelineMarker[] };

export type Timeline = {
  /** One local calendar day. */
  range: InstantRange;
  /** The start of each of its 23, 24 or 25 hours. */
  hourStartsMs: number[];
  lanes: TimelineLane[];
};
