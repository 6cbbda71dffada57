export function MarketDetailScreen(): null {
  return null;
}
