import { useNavigation } from '@react-navigation/native';
import type { AlarmDraft } from '../domain/alarms/types';
import { getNewAlarmAction } from '../navigation/actions';
import { useAppStore } from './useAppStore';

/** Opens the editor, or the Paywall at the free limit. */
export function useOpenNewAlarm(): (preset?: Partial<AlarmDraft>) => void {
  const navigation = useNavigation();
  const store = useAppStore();
  return preset =>
    navigation.dispatch(getNewAlarmAction(store.getState(), preset));
}
