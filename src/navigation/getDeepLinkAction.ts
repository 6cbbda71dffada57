import type { NavigationAction } from '@react-navigation/native';
import { URL_PREFIX } from '../domain/deepLinks';
import { selectSchedule } from '../store/selectors';
import type { RootState } from '../store/types';
import { getNewAlarmAction, getScreenAction, getTabAction } from './actions';

/** An unknown link or exchange id leads to Markets. Case is ignored. */
export function getDeepLinkAction(
  url: string,
  state: RootState,
): NavigationAction {
  const [path, query = ''] = url.trim().slice(URL_PREFIX.length).split('?');
  const [section, argument = ''] = path.split('/');
  switch (section.toLowerCase()) {
    case 'market': {
      const exchangeId = argument.toUpperCase();
      return selectSchedule(state).markets.has(exchangeId)
        ? getScreenAction('MarketDetail', { exchangeId })
        : getTabAction('Markets');
    }
    case 'alarms':
      return argument.toLowerCase() === 'new'
        ? getNewAlarmAction(state)
        : getTabAction('Alarms');
    case 'trading-day':
      return getTabAction('TradingDay', {
        showsNow: true,
        sheet: argument.toLowerCase() === 'overlaps' ? 'overlaps' : undefined,
      });
    case 'calendar':
      return getTabAction('Calendar', { entryKey: argument || undefined });
    case 'settings':
      return getTabAction('Settings');
    default:
      return getTabAction('Markets', {
        openNow: query.toLowerCase().split('&').includes('opennow=true'),
      });
  }
}
