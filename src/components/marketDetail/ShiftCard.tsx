import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { findNextOpeningShift } from '../../domain/schedule/openingShifts';
import type { ExchangeMarket } from '../../domain/schedule/types';
import { useLocalizer } from '../../hooks/useLocalizer';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';

type Props = { market: ExchangeMarket; nowMs: number };

export function ShiftCard({ market, nowMs }: Props): ReactElement {
  const { t, formatInstantDate, formatTime, formatLongDuration, timeZone } =
    useLocalizer();
  const shift = findNextOpeningShift(market, nowMs, timeZone);
  if (!shift) {
    return (
      <Card>
        <ListRow
          icon={Sunrise}
          title={t('marketDetail.noShiftTitle')}
          subtitle={t('marketDetail.noShiftBody')}
        />
      </Card>
    );
  }
  const subtitle = t(
    shift.shiftMinutes < 0
      ? 'marketDetail.shiftEarlier'
      : 'marketDetail.shiftLater',
    {
      date: formatInstantDate(shift.firstMovedOpenMs),
      time: formatTime(shift.firstMovedOpenMs),
      duration: formatLongDuration(Math.abs(shift.shiftMinutes)),
    },
  );
  return (
    <Card>
      <ListRow
        icon={Sunrise}
        title={t('marketDetail.shiftTitle', {
          date: formatInstantDate(shift.clockChangeMs),
        })}
        subtitle={subtitle}
      />
    </Card>
  );
}
