import { useState, type ReactElement } from 'react';
import { changeDraftMarket } from '../../domain/alarms/alarmDraft';
import { useLocalizer } from '../../hooks/useLocalizer';
import { Card } from '../common/Card';
import { Flag } from '../common/Flag';
import { ListRow } from '../common/ListRow';
import { MarketPickerSheet } from '../markets/MarketPickerSheet';
import type { AlarmFieldProps } from './types';

export function MarketField({
  draft,
  market,
  onChange,
}: AlarmFieldProps): ReactElement {
  const { t, getExchangeName } = useLocalizer();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Card>
      <ListRow
        leading={<Flag country={market?.exchange.country} />}
        title={market?.exchange.code ?? draft.exchangeId}
        subtitle={
          market ? getExchangeName(market.exchange) : t('alarms.unavailable')
        }
        onPress={() => setIsPicking(true)}
      />
      <MarketPickerSheet
        isVisible={isPicking}
        selectedExchangeId={draft.exchangeId}
        onSelect={selectedMarket =>
          onChange(changeDraftMarket(draft, selectedMarket))
        }
        onClose={() => setIsPicking(false)}
      />
    </Card>
  );
}
