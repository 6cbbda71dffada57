export const FIRE_AT_MS = Date.parse('2027-01-13T14:25:00Z');

export const alarmItem = {
  id: `alarm:first:${FIRE_AT_MS}`,
  fireAtMs: FIRE_AT_MS,
  title: 'NYSE opens in 5 minutes',
  body: '14:30 your time · 09:30 in New York',
  url: 'bellhour://market/XNYS',
  alarmSound: 'gong',
  channelName: 'Alarms: Gong',
};

export const alertItem = {
  id: 'digest:2027-01-13',
  fireAtMs: FIRE_AT_MS,
  title: 'Your trading day',
  body: 'LSE: Opens 08:00\nNYSE: Opens 14:30',
  url: 'bellhour://trading-day',
  channelName: 'Market alerts',
};
