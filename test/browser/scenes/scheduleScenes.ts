import { SAMPLE_ALARMS } from './alarmScenes';

async function openSheet(preview, titleKey) {
  await preview.open();
  await preview.press('button', titleKey);
}

export const scheduleScenes = {
  async 'trading-day'(preview) {
    await preview.open('trading-day');
    await preview.addAlarms(...SAMPLE_ALARMS);
  },
  async 'trading-day-tomorrow'(preview) {
    await preview.open('trading-day');
    await preview.press('radio', 'time.tomorrow');
  },
  async 'trading-day-all-markets'(preview) {
    await preview.open('trading-day');
    await preview.page
      .getByLabel(preview.t('tradingDay.showAllMarkets', { total: 18 }))
      .click();
  },
  'trading-day-weekend': preview =>
    preview.open('trading-day', { now: '2027-01-16T12:00:00Z' }),
  'trading-day-holiday': preview =>
    preview.open('trading-day', { now: '2027-01-18T15:00:00Z' }),
  'trading-day-23-hours': preview =>
    preview.open('trading-day', { now: '2027-03-28T02:30:00Z' }),
  'trading-day-25-hours': preview =>
    preview.open('trading-day', { now: '2027-10-31T02:30:00Z' }),
  'sheet-futures': preview => openSheet(preview, 'futures.title'),
  'sheet-overlaps': preview =>
    openSheet(preview, 'overlaps.shortNames.londonNewYork'),
  'sheet-funding': preview => openSheet(preview, 'funding.title'),

  async calendar(preview) {
    await preview.open('calendar', { now: '2027-02-04T09:00:00Z' });
    await preview.edit('toggleFavorite', 'XHKG');
    await preview.edit('setReminder', 'holiday:XHKG:2027-02-05', true);
    await preview.edit('changeSetting', 'cbAlerts', true);
  },
  'calendar-past': preview => preview.open('calendar'),
  'calendar-projected': preview =>
    preview.open('calendar/holiday:XKRX:2027-11-18'),
  'calendar-beyond-coverage': preview =>
    preview.open('calendar', { now: '2028-03-06T09:00:00Z' }),
  async 'calendar-empty'(preview) {
    await preview.open('calendar', { now: '2027-08-04T09:00:00Z' });
    await preview.press('radio', 'calendar.centralBanks');
  },
  async 'calendar-exchange-picker'(preview) {
    await preview.open('calendar');
    await preview.press('radio', 'calendar.exchange');
  },
};
