import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SECOND_MS } from '../../domain/time/units';
import { useClockValue } from '../../hooks/useClock';
import { useLocalizer } from '../../hooks/useLocalizer';
import { layout } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { TextButton } from '../common/TextButton';

/** The server sends one code a minute. The countdown starts from 0:59. */
const RESEND_DELAY_SECONDS = 60;

type Props = { sentAtMs: number; onPress(): void; isDisabled: boolean };

export function ResendButton({
  sentAtMs,
  onPress,
  isDisabled,
}: Props): ReactElement {
  const { t } = useLocalizer();
  const remainingSeconds = useClockValue(nowMs =>
    Math.max(
      0,
      RESEND_DELAY_SECONDS - Math.floor((nowMs - sentAtMs) / SECOND_MS),
    ),
  );
  if (remainingSeconds === 0) {
    return (
      <TextButton
        label={t('signIn.resend')}
        onPress={onPress}
        isDisabled={isDisabled}
      />
    );
  }
  const shownSeconds = Math.min(remainingSeconds, RESEND_DELAY_SECONDS - 1);
  const time = `0:${String(shownSeconds).padStart(2, '0')}`;
  return (
    <View style={styles.countdown}>
      <AppText variant="caption" color="textSecondary" align="center" isTabular>
        {t('signIn.resendIn', { time })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: layout.touchTarget, justifyContent: 'center' },
});
