import { useNavigation, type NavigationAction } from '@react-navigation/native';
import type { Alarm } from '../domain/alarms/types';
import type { RateDecision } from '../domain/schedule/decisions';
import type { ExchangeMarket } from '../domain/schedule/types';
import { getScreenAction, getTabAction } from '../navigation/actions';

/** A lane, marker or event of the timeline, reduced to what identifies it. */
type TimelineSource =
  | { kind: 'market'; market: ExchangeMarket }
  | { kind: 'alarm'; alarm: Alarm }
  | { kind: 'decision'; decision: RateDecision }
  | { kind: 'overlap' }
  | { kind: 'futures' | 'funding' };

function getSourceAction(source: TimelineSource): NavigationAction {
  switch (source.kind) {
    case 'market':
      return getScreenAction('MarketDetail', {
        exchangeId: source.market.exchange.id,
      });
    case 'alarm':
      return getScreenAction('AlarmEditor', { alarmId: source.alarm.id });
    case 'decision':
      return getTabAction('Calendar', { entryKey: source.decision.key });
    case 'overlap':
      return getTabAction('TradingDay', { sheet: 'overlaps' });
    case 'futures':
    case 'funding':
      return getTabAction('TradingDay', { sheet: source.kind });
  }
}

export function useOpenTimelineSource(): (source: TimelineSource) => void {
  const navigation = useNavigation();
  return source => navigation.dispatch(getSourceAction(source));
}
