import type { ReactElement } from 'react';
import { useClockValue } from '../../hooks/useClock';
import { useLocalizer } from '../../hooks/useLocalizer';
import { AppText, type AppTextProps } from './AppText';

type Props = Omit<AppTextProps, 'children'> & { targetMs: number };

/** The only text that re-renders every second. */
export function CountdownText({ targetMs, ...textProps }: Props): ReactElement {
  const { formatCountdown } = useLocalizer();
  const countdown = useClockValue(nowMs => formatCountdown(targetMs - nowMs));
  return (
    <AppText variant="emphasis" isTabular numberOfLines={1} {...textProps}>
      {countdown}
    </AppText>
  );
}
