export function TradingDayScreen(): null {
  return null;
}
