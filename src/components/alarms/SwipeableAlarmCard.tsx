import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, type ReactElement } from 'react';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { AlarmSummary } from '../../domain/alarms/summarizeAlarms';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { deleteAlarm } from '../../store/userData/edits';
import { createStylesHook } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { AlarmCard } from './AlarmCard';

type Props = {
  summary: AlarmSummary;
  nowMs: number;
  isSwiped: boolean;
  onSwipeChange(isSwiped: boolean): void;
};

export function SwipeableAlarmCard({
  summary,
  nowMs,
  isSwiped,
  onSwipeChange,
}: Props): ReactElement {
  const { t } = useLocalizer();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    const swipeable = swipeableRef.current;
    return isSwiped ? () => swipeable?.close() : undefined;
  }, [isSwiped]);

  // Hidden from screen readers while covered; they have the card's own action.
  const renderDeleteButton = (): ReactElement => (
    <Touchable
      label={t('alarms.delete')}
      aria-hidden={!isSwiped}
      tabIndex={isSwiped ? 0 : -1}
      onPress={() => {
        onSwipeChange(false);
        dispatch(deleteAlarm(summary.alarm));
      }}
      style={styles.deleteButton}
    >
      <Icon icon={Trash} color="background" />
      <AppText variant="captionMedium" color="background">
        {t('alarms.delete')}
      </AppText>
    </Touchable>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => onSwipeChange(true)}
      onSwipeableWillClose={() => onSwipeChange(false)}
      containerStyle={styles.container}
    >
      <AlarmCard summary={summary} nowMs={nowMs} ignoresPresses={isSwiped} />
    </Swipeable>
  );
}

const useStyles = createStylesHook(colors => ({
  container: { marginBottom: 10, borderRadius: radius.card },
  deleteButton: {
    minWidth: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginLeft: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.danger,
  },
}));
