import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import type { ExchangeMarket } from '../../domain/schedule/types';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useMarketSearch } from '../../hooks/useMarketSearch';
import { BottomSheet } from '../common/BottomSheet';
import { EmptyState } from '../common/EmptyState';
import { Flag } from '../common/Flag';
import { RadioRow } from '../common/RadioRow';
import { RowGroup } from '../common/RowGroup';
import { SearchField } from '../common/SearchField';

type Props = {
  isVisible: boolean;
  selectedExchangeId?: string;
  /** The sheet closes itself after a choice. */
  onSelect(market: ExchangeMarket): void;
  onClose(): void;
};

export function MarketPickerSheet({
  isVisible,
  selectedExchangeId,
  onSelect,
  onClose,
}: Props): ReactElement {
  const { t, getExchangeName } = useLocalizer();
  const [query, setQuery] = useState('');
  const markets = useMarketSearch(query);

  function closeSheet(): void {
    setQuery('');
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={closeSheet}
      title={t('editor.market')}
      isTall
      toolbar={<SearchField value={query} onChange={setQuery} />}
    >
      {markets.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title={t('markets.noMatchTitle')}
          body={t('markets.noMatchBody')}
        />
      ) : (
        <RowGroup role="radiogroup">
          {markets.map(market => (
            <RadioRow
              key={market.exchange.id}
              leading={<Flag country={market.exchange.country} />}
              title={market.exchange.code}
              subtitle={getExchangeName(market.exchange)}
              isSelected={market.exchange.id === selectedExchangeId}
              onPress={() => {
                onSelect(market);
                closeSheet();
              }}
            />
          ))}
        </RowGroup>
      )}
    </BottomSheet>
  );
}
