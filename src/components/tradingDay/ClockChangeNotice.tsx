import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import type { InstantRange } from '../../domain/time/instantRange';
import { DAY_MS, HOUR_MS } from '../../domain/time/units';
import { useLocalizer } from '../../hooks/useLocalizer';
import { Banner } from '../common/Banner';

type Props = { dayRange: InstantRange };

/** Explains why an hour is missing from the axis, or is on it twice. */
export function ClockChangeNotice({ dayRange }: Props): ReactElement | null {
  const { t } = useLocalizer();
  const lengthMs = dayRange.endMs - dayRange.startMs;
  if (lengthMs === DAY_MS) {
    return null;
  }
  const messageKey =
    lengthMs < DAY_MS ? 'tradingDay.clocksForward' : 'tradingDay.clocksBack';
  const duration = t('time.hours', { count: lengthMs / HOUR_MS });
  return (
    <Banner
      tone="info"
      icon={ClockAlert}
      message={t(messageKey, { duration })}
    />
  );
}
