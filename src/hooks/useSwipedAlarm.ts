import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

type SwipedAlarmState = {
  swipedAlarmId?: string;
  setSwiped(alarmId: string, isSwiped: boolean): void;
};

/** At most one row shows its Delete button, and none after leaving the screen. */
export function useSwipedAlarm(): SwipedAlarmState {
  const [swipedAlarmId, setSwipedAlarmId] = useState<string>();
  useFocusEffect(useCallback(() => () => setSwipedAlarmId(undefined), []));

  function setSwiped(alarmId: string, isSwiped: boolean): void {
    // A row also reports its closing after another row has replaced it.
    setSwipedAlarmId(currentId => {
      if (isSwiped) {
        return alarmId;
      }
      return currentId === alarmId ? undefined : currentId;
    });
  }

  return { swipedAlarmId, setSwiped };
}
