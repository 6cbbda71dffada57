import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  addAlarm,
  createTestDevice,
  restartDevice,
} from '../../../test/createTestDevice';
import {
  advanceTo,
  flushEffects,
  press,
  renderApp,
} from '../../../test/renderApp';

const NYSE_ALARM = 'NYSE · 5 min before open · Mon–Fri';

function createDeviceWithAlarms(drafts, options = {}) {
  const device = createTestDevice(options);
  drafts.forEach(draft => addAlarm(device, draft));
  return device;
}

function openAlarms(device = createDeviceWithAlarms([{}])) {
  return renderApp(device, 'bellhour://alarms');
}

async function deleteByScreenReader() {
  fireEvent(
    screen.getByRole('button', { name: /before open/ }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'delete' } },
  );
  await flushEffects();
}

test('a fresh install has no alarms yet', async () => {
  await renderApp();

  await press('button', 'Alarms');

  expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
});

test('a suggestion opens the editor with its values', async () => {
  await openAlarms(createTestDevice());

  await press('button', 'LSE · 15 min before close, 16:15 your time');

  expect(
    screen.getByText('Today, your time · 16:15 in London'),
  ).toBeOnTheScreen();
});

test('alarms are listed by their next time', async () => {
  await openAlarms(
    createDeviceWithAlarms([
      {},
      { exchangeId: 'XLON', event: 'close', offsetMin: 0, days: [2, 4] },
    ]),
  );

  expect(
    screen
      .getAllByRole('button', { name: / · / })
      .map(row => row.props.accessibilityLabel),
  ).toEqual([
    '16:30, Today, LSE · At the close · Tue, Thu',
    `14:25, Tomorrow, ${NYSE_ALARM}`,
  ]);
});

test('the header counts down to the next alarm', async () => {
  await openAlarms();

  expect(screen.getByText('Next in 23 h 25 min')).toBeOnTheScreen();
});

test('an alarm is still listed after a restart', async () => {
  await openAlarms(restartDevice(createDeviceWithAlarms([{}])));

  expect(screen.getByRole('switch', { name: NYSE_ALARM })).toBeChecked();
});

test('switching an alarm off cancels its notifications', async () => {
  const { services } = await openAlarms();

  await press('switch', NYSE_ALARM);

  expect(services.notifications.pending).toEqual([]);
});

test('a screen reader can delete an alarm', async () => {
  await openAlarms();

  await deleteByScreenReader();

  expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
});

test('Undo brings a deleted alarm back', async () => {
  await openAlarms();
  await deleteByScreenReader();

  await press('button', 'Undo');

  expect(screen.getByRole('switch', { name: NYSE_ALARM })).toBeChecked();
});

test('the list says through which day alarms are set', async () => {
  // 59 opens from 13 January, without three holidays, end on Thursday 8 April.
  await openAlarms();

  expect(screen.getByText('Set through Thu 8 Apr')).toBeOnTheScreen();
});

test('"Test" sends a notification in five seconds', async () => {
  const device = await openAlarms();
  await press('button', 'Test');

  await advanceTo(device, '2027-01-12T15:00:05Z');

  expect(device.services.notifications.delivered).toMatchObject([
    {
      title: 'Bellhour can ring',
      fireAtMs: Date.parse('2027-01-12T15:00:05Z'),
    },
  ]);
});

test('without exact alarms, a banner opens that setting', async () => {
  const device = createDeviceWithAlarms([{}]);
  device.services.notifications.permissions.canScheduleExactly = false;
  await openAlarms(device);

  await press('button', 'Open settings');

  expect(device.services.notifications.openedSettingsPages).toEqual([
    'exactAlarms',
  ]);
});

test('a banner says when sounds are off', async () => {
  const device = createDeviceWithAlarms([{}]);
  device.services.notifications.permissions.canPlaySound = false;

  await openAlarms(device);

  expect(screen.getByText(/alarms arrive silently/)).toBeOnTheScreen();
});

test('a phone with a power manager gets a link to it', async () => {
  const device = createDeviceWithAlarms([{}]);
  device.services.notifications.permissions.hasPowerManager = true;
  await openAlarms(device);

  await press('button', /^Let Bellhour run in the background/);

  expect(device.services.notifications.openedSettingsPages).toEqual([
    'powerManager',
  ]);
});

test('a rejected notification is reported', async () => {
  const device = createDeviceWithAlarms([{}]);
  device.services.notifications.shouldReject = () => true;

  await openAlarms(device);

  expect(
    screen.getByText('Some alarms couldn’t be set on this phone.'),
  ).toBeOnTheScreen();
});

test('an alarm whose exchange left the schedule is kept and flagged', async () => {
  await openAlarms(createDeviceWithAlarms([{ exchangeId: 'XXXX' }]));

  expect(screen.getByText('No longer in the schedule')).toBeOnTheScreen();
});

test('without Pro, a fourth alarm shows as paused', async () => {
  await openAlarms(createDeviceWithAlarms([{}, {}, {}, {}]));

  expect(screen.getAllByText('Paused without Pro')).toHaveLength(1);
});

test('a tap on a delivered alarm opens its market', async () => {
  const device = await openAlarms();
  await advanceTo(device, '2027-01-13T14:25:00Z');

  act(() =>
    device.services.notifications.press(
      device.services.notifications.delivered[0],
    ),
  );
  await flushEffects();

  expect(screen.getByText('New York Stock Exchange · USD')).toBeOnTheScreen();
});
