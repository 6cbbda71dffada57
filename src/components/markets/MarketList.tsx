import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  buildMarketGroups,
  type MarketGroup,
} from '../../domain/markets/marketGroups';
import type { ExchangeMarket } from '../../domain/schedule/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { MarketFilter } from '../../hooks/useMarketFilter';
import { useOpenCount } from '../../hooks/useOpenCount';
import { selectFavoriteMarkets } from '../../store/selectors';
import { createStylesHook } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { Divider } from '../common/Divider';
import { SectionHeader } from '../common/SectionHeader';
import { ExchangeRow } from './ExchangeRow';

type Props = {
  markets: ExchangeMarket[];
  /** A new filter scrolls to the top; a market that opens or closes does not. */
  filter: MarketFilter;
  header?: ReactElement;
  emptyState: ReactElement;
};

/** A group's title if `market` is absent, and otherwise one of its rows. */
type Item = { group: MarketGroup; market?: ExchangeMarket };

function GroupHeader({ group }: Item): ReactElement {
  const { t } = useLocalizer();
  const title =
    group.id === 'favorites' ? t('common.favorites') : t(`regions.${group.id}`);
  const openCount = useOpenCount(group.markets);
  return (
    <View style={useStyles().title}>
      <SectionHeader
        title={title}
        detail={t('markets.openCount', { count: openCount })}
      />
    </View>
  );
}

/** Rows are separate list items, so each draws its part of the group's card. */
function GroupRow({ group, market }: Required<Item>): ReactElement {
  const styles = useStyles();
  const isFirst = market === group.markets[0];
  const isLast = market === group.markets.at(-1);
  return (
    <View
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
    >
      {!isFirst && <Divider />}
      <ExchangeRow market={market} />
    </View>
  );
}

function renderItem({
  item: { group, market },
}: ListRenderItemInfo<Item>): ReactElement {
  return market ? (
    <GroupRow group={group} market={market} />
  ) : (
    <GroupHeader group={group} />
  );
}

export function MarketList({
  markets,
  filter,
  header,
  emptyState,
}: Props): ReactElement {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);
  const favorites = useAppSelector(selectFavoriteMarkets);
  const items = useMemo(
    () =>
      buildMarketGroups(markets, favorites).flatMap((group): Item[] => [
        { group },
        ...group.markets.map(market => ({ group, market })),
      ]),
    [favorites, markets],
  );
  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={({ group, market }) => market?.exchange.id ?? group.id}
      getItemType={({ market }) => (market ? 'row' : 'title')}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  title: { paddingTop: 10, paddingBottom: spacing.sm },
  row: {
    // Rows overlap, or rounding to pixels would leave a seam between them.
    marginBottom: -1,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
