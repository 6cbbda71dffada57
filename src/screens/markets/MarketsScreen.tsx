export function MarketsScreen(): null {
  return null;
}
