export const NOW = '2027-01-12T15:00:00.000Z';
export const EARLIER = '2027-01-12T14:00:00.000Z';
export const LATER = '2027-01-12T15:00:30.000Z';

export const NO_CHANGES = {
  alarms: [],
  deletedAlarms: [],
  settings: {},
  reminders: [],
};

export function buildAlarmId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function buildAlarm(
  index: number,
  overrides = {},
): Record<string, unknown> {
  return {
    id: buildAlarmId(index),
    exchangeId: 'XNYS',
    event: 'open',
    offsetMin: 5,
    days: [1, 2, 3, 4, 5],
    sound: 'bell',
    enabled: true,
    createdAt: EARLIER,
    updatedAt: NOW,
    ...overrides,
  };
}

export function buildTombstone(
  index: number,
  updatedAt = NOW,
): Record<string, unknown> {
  return { id: buildAlarmId(index), updatedAt };
}

export function buildReminder(
  key: string,
  enabled = true,
  updatedAt = NOW,
): Record<string, unknown> {
  return { key, enabled, updatedAt };
}

export function buildList<Item>(
  count: number,
  buildItem: (index: number) => Item,
): Item[] {
  return Array.from({ length: count }, (_value, index) => buildItem(index));
}
