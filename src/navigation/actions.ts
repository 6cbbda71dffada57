import { CommonActions, type NavigationAction } from '@react-navigation/native';
import type { AlarmDraft } from '../domain/alarms/types';
import { selectCanAddAlarm } from '../store/selectors';
import type { RootState } from '../store/types';
import type { RootParams, TabParams } from './types';

export function getScreenAction<Name extends keyof RootParams>(
  name: Name,
  params: RootParams[Name],
): NavigationAction {
  return CommonActions.navigate(name, params, { pop: true });
}

/** Closes the screens above the tabs and shows the tab `name`. */
export function getTabAction<Name extends keyof TabParams>(
  name: Name,
  params?: TabParams[Name],
): NavigationAction {
  return CommonActions.navigate(
    'Tabs',
    { screen: name, params },
    { pop: true },
  );
}

/** Every way to add an alarm goes through here, so the free limit holds. */
export function getNewAlarmAction(
  state: RootState,
  preset?: Partial<AlarmDraft>,
): NavigationAction {
  return selectCanAddAlarm(state)
    ? getScreenAction('AlarmEditor', { preset })
    : getScreenAction('Paywall', { reason: 'alarmLimit' });
}
