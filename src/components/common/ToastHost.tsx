import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { toastDismissed, type Toast } from '../../store/toastSlice';
import { saveAlarm } from '../../store/userData/edits';
import { createStylesHook } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

const TOAST_DURATION_MS = 8000;

function ToastView({ toast }: { toast: Toast }): ReactElement {
  const { t } = useLocalizer();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const message = t(toast.messageKey);
  const { deletedAlarm } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(
      () => dispatch(toastDismissed()),
      TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, message, toast]);

  return (
    <Animated.View entering={FadeIn.duration(150)} style={styles.toast}>
      <AppText style={styles.message}>{message}</AppText>
      {deletedAlarm && (
        <TextButton
          label={t('common.undo')}
          onPress={() => {
            dispatch(toastDismissed());
            dispatch(saveAlarm(deletedAlarm));
          }}
        />
      )}
    </Animated.View>
  );
}

/** Shows the store's toast on the focused screen. */
export function ToastHost(): ReactElement | null {
  const toast = useAppSelector(state => state.toast);
  const isFocused = useIsFocused();
  return toast && isFocused ? <ToastView toast={toast} /> : null;
}

const useStyles = createStylesHook(colors => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surfaceRaised,
  },
  message: { flex: 1, paddingVertical: 14 },
}));
