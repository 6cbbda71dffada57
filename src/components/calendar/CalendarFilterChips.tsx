import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import type { CalendarFilter } from '../../domain/calendar/calendarFilter';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { selectSchedule } from '../../store/selectors';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { Icon } from '../common/Icon';
import { MarketPickerSheet } from '../markets/MarketPickerSheet';

type Props = { filter: CalendarFilter; onChange(filter: CalendarFilter): void };

const FIXED_FILTERS = [
  { kind: 'favorites', labelKey: 'common.favorites' },
  { kind: 'all', labelKey: 'common.all' },
  { kind: 'centralBanks', labelKey: 'calendar.centralBanks' },
] as const;

export function CalendarFilterChips({ filter, onChange }: Props): ReactElement {
  const { t } = useLocalizer();
  const { markets } = useAppSelector(selectSchedule);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const exchange =
    filter.kind === 'exchange'
      ? markets.get(filter.exchangeId)?.exchange
      : undefined;
  return (
    <>
      <ChipRow>
        {FIXED_FILTERS.map(({ kind, labelKey }) => (
          <Chip
            key={kind}
            label={t(labelKey)}
            isSelected={filter.kind === kind}
            onPress={() => onChange({ kind })}
          />
        ))}
        <Chip
          label={exchange?.code ?? t('calendar.exchange')}
          isSelected={exchange !== undefined}
          onPress={() => setIsPickerVisible(true)}
          trailing={
            <Icon
              icon={ChevronDown}
              color={exchange ? 'accent' : 'textSecondary'}
              size={14}
            />
          }
        />
      </ChipRow>
      <MarketPickerSheet
        isVisible={isPickerVisible}
        selectedExchangeId={exchange?.id}
        onSelect={market =>
          onChange({ kind: 'exchange', exchangeId: market.exchange.id })
        }
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
