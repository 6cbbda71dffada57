export const SAMPLE_ALARMS = [
  {},
  { exchangeId: 'XLON', event: 'close', offsetMin: 15 },
  {
    exchangeId: 'XTKS',
    event: 'lunchEnd',
    offsetMin: 0,
    days: [1, 3],
    enabled: false,
  },
];

async function openAlarms(preview, parameters = {}, alarms = SAMPLE_ALARMS) {
  await preview.open('alarms', parameters);
  await preview.addAlarms(...alarms);
}

async function openMarketPicker(preview) {
  await preview.open('alarms/new');
  await preview.getControl('button', /^NYSE/).click();
}

export const alarmScenes = {
  'alarms-empty': preview => preview.open('alarms'),
  alarms: preview => openAlarms(preview),
  'alarms-denied': preview =>
    openAlarms(preview, { permission: 'denied' }, [{}]),
  'alarms-inexact': preview =>
    openAlarms(preview, { exactAlarms: 'denied' }, [{}]),
  'alarms-suspended': preview =>
    openAlarms(preview, {}, [
      ...SAMPLE_ALARMS.slice(0, 2),
      { exchangeId: 'XHKG' },
      { exchangeId: 'XASX' },
    ]),
  async 'alarms-swiped'(preview) {
    await openAlarms(preview);
    await preview.swipeAlarm(/TSE/);
  },
  async 'alarms-undo'(preview) {
    await alarmScenes['alarms-swiped'](preview);
    await preview.press('button', 'alarms.delete');
  },

  async editor(preview) {
    await openMarketPicker(preview);
    await preview.getControl('radio', /^HKEX/).click();
  },
  async 'editor-existing'(preview) {
    await openAlarms(preview);
    await preview.getControl('button', /TSE/).click();
    await preview
      .getControl('button', preview.t('editor.delete'))
      .scrollIntoViewIfNeeded();
  },
  async 'editor-market-picker'(preview) {
    await openMarketPicker(preview);
    await preview.page.getByRole('searchbox').last().fill('euronext');
  },
  async 'editor-sound-picker'(preview) {
    await preview.open('alarms/new');
    await preview.press('button', 'sounds.bell');
  },
  async 'editor-no-day'(preview) {
    await preview.open('alarms/new');
    for (const weekday of [1, 2, 3, 4, 5]) {
      await preview
        .getControl(
          'checkbox',
          preview.localizer.formatWeekday(weekday, 'weekdayLong'),
        )
        .click();
    }
  },
  async 'editor-discard'(preview) {
    await preview.open('alarms/new');
    await preview.press('button', 'editor.increaseOffset');
    await preview.press('button', 'common.close');
  },
  async 'editor-permission'(preview) {
    await preview.open('alarms/new', { permission: 'undetermined' });
    await preview.press('button', 'editor.save');
  },
};
