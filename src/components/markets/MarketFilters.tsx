import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { REGIONS } from '../../domain/markets/marketGroups';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { MarketFilter } from '../../hooks/useMarketFilter';
import { spacing } from '../../theme/tokens';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { Dot } from '../common/Dot';
import { SearchField } from '../common/SearchField';

type Props = { filter: MarketFilter; onChange(filter: MarketFilter): void };

export function MarketFilters({ filter, onChange }: Props): ReactElement {
  const { t } = useLocalizer();
  return (
    <View style={styles.filters}>
      <View style={styles.searchLine}>
        <SearchField
          value={filter.query}
          onChange={query => onChange({ ...filter, query })}
          style={styles.search}
        />
        <Chip
          role="checkbox"
          shape="box"
          label={t('markets.openNow')}
          leading={<Dot color="open" />}
          isSelected={filter.isOpenOnly}
          onPress={() =>
            onChange({ ...filter, isOpenOnly: !filter.isOpenOnly })
          }
          style={styles.openNow}
        />
      </View>
      <ChipRow>
        {(['all', ...REGIONS] as const).map(region => (
          <Chip
            key={region}
            label={region === 'all' ? t('common.all') : t(`regions.${region}`)}
            isSelected={filter.region === region}
            onPress={() => onChange({ ...filter, region })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: 3 },
  searchLine: { flexDirection: 'row', gap: spacing.sm },
  search: { flex: 1 },
  openNow: { maxWidth: '45%' },
});
