import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { createAlarmDraft, toAlarmDraft } from '../domain/alarms/alarmDraft';
import type { AlarmDraft } from '../domain/alarms/types';
import { getScreenAction, getTabAction } from '../navigation/actions';
import type { RootParams } from '../navigation/types';
import { selectAlarms, selectPinnedMarket } from '../store/selectors';
import { createAlarm, deleteAlarm, saveAlarm } from '../store/userData/edits';
import { useAppStore } from './useAppStore';

type AlarmEditorState = {
  draft: AlarmDraft;
  setDraft(draft: AlarmDraft): void;
  isNew: boolean;
  saveDraft(): void;
  removeAlarm(): void;
  isConfirmingDiscard: boolean;
  discardChanges(): void;
  keepEditing(): void;
};

export function useAlarmEditor({
  alarmId,
  preset,
}: RootParams['AlarmEditor']): AlarmEditorState {
  const navigation = useNavigation();
  const store = useAppStore();
  // Read once, so that a sync cannot replace the form while it is being edited.
  const [alarm] = useState(() =>
    selectAlarms(store.getState()).find(({ id }) => id === alarmId),
  );
  const [initialDraft] = useState(() =>
    alarm
      ? toAlarmDraft(alarm)
      : {
          ...createAlarmDraft(selectPinnedMarket(store.getState()).exchange.id),
          ...preset,
        },
  );
  const [draft, setDraft] = useState(initialDraft);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isFinishedRef = useRef(false);

  usePreventRemove(
    JSON.stringify(draft) !== JSON.stringify(initialDraft),
    ({ data: { action } }) => {
      if (isFinishedRef.current) {
        navigation.dispatch(action);
        return;
      }
      setBlockedAction(action);
      // A notification can have opened another screen above the question.
      navigation.dispatch(getScreenAction('AlarmEditor', { alarmId, preset }));
    },
  );

  /** Ignores a second press during the closing transition. */
  function finishEditing(applyEdit: () => void): void {
    if (!isFinishedRef.current) {
      isFinishedRef.current = true;
      applyEdit();
      navigation.dispatch(getTabAction('Alarms'));
    }
  }

  return {
    draft,
    setDraft,
    isNew: !alarm,
    saveDraft: () =>
      finishEditing(() =>
        store.dispatch(
          alarm ? saveAlarm({ ...alarm, ...draft }) : createAlarm(draft),
        ),
      ),
    removeAlarm: () =>
      finishEditing(() => alarm && store.dispatch(deleteAlarm(alarm))),
    isConfirmingDiscard: blockedAction !== undefined,
    discardChanges() {
      setBlockedAction(undefined);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
    keepEditing: () => setBlockedAction(undefined),
  };
}
