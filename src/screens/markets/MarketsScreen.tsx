import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { MarketFilters } from '../../components/markets/MarketFilters';
import { MarketList } from '../../components/markets/MarketList';
import { MarketsHeader } from '../../components/markets/MarketsHeader';
import { NoMarketsState } from '../../components/markets/NoMarketsState';
import { PinnedMarketCard } from '../../components/markets/PinnedMarketCard';
import { StaleDataBanner } from '../../components/markets/StaleDataBanner';
import { UnreadableStateBanner } from '../../components/markets/UnreadableStateBanner';
import { OverviewCards } from '../../components/overview/OverviewCards';
import { EMPTY_FILTER, useMarketFilter } from '../../hooks/useMarketFilter';
import type { TabParams } from '../../navigation/types';
import { spacing } from '../../theme/tokens';

type Props = BottomTabScreenProps<TabParams, 'Markets'>;

export function MarketsScreen({ route, navigation }: Props): ReactElement {
  const { filter, setFilter, isFiltering, candidates, markets } =
    useMarketFilter();
  const linkedOpenNow = route.params?.openNow;

  useEffect(() => {
    if (linkedOpenNow !== undefined) {
      setFilter({ ...EMPTY_FILTER, isOpenOnly: linkedOpenNow });
      // Cleared, so that the same link applies again later.
      navigation.setParams({ openNow: undefined });
    }
  }, [linkedOpenNow, navigation, setFilter]);

  const overview = (
    <View style={styles.overview}>
      <PinnedMarketCard />
      <OverviewCards />
    </View>
  );

  return (
    <ScreenLayout header={<MarketsHeader />} hasOwnScroll>
      <View style={styles.toolbar}>
        <UnreadableStateBanner />
        <StaleDataBanner />
        <MarketFilters filter={filter} onChange={setFilter} />
      </View>
      <MarketList
        markets={markets}
        filter={filter}
        header={isFiltering ? undefined : overview}
        emptyState={
          <NoMarketsState
            closedMarkets={candidates}
            onClearFilters={() => setFilter(EMPTY_FILTER)}
          />
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  overview: { gap: spacing.sm, paddingTop: spacing.xs },
});
