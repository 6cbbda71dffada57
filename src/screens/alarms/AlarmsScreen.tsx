export function AlarmsScreen(): null {
  return null;
}
