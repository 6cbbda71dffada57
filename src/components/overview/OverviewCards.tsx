export function OverviewCards(): null {
  return null;
}
