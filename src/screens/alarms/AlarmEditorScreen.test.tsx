import { act, fireEvent, screen, within } from '@testing-library/react-native';
import {
  addAlarm,
  createTestDevice,
  getAlarms,
} from '../../../test/createTestDevice';
import { advanceTo, press, renderApp } from '../../../test/renderApp';

function openNewAlarm(options = {}) {
  return renderApp(createTestDevice(options), 'bellhour://alarms/new');
}

async function openStoredAlarm() {
  const device = createTestDevice();
  addAlarm(device);
  await renderApp(device, 'bellhour://alarms');
  await press('button', /before open/);
  return device;
}

async function chooseMarket(query, name) {
  await press('button', 'NYSE, New York Stock Exchange');
  fireEvent.changeText(
    screen.getAllByLabelText('Search markets').at(-1),
    query,
  );
  await press('radio', name);
}

function listEventLabels() {
  return within(screen.getByLabelText('Event'))
    .getAllByRole('radio')
    .map(chip => chip.props.accessibilityLabel);
}

test('a saved open alarm fires 5 minutes before the open', async () => {
  const device = await openNewAlarm();
  await press('button', 'Save alarm');

  await advanceTo(device, '2027-01-13T14:25:00Z');

  expect(device.services.notifications.delivered).toMatchObject([
    {
      fireAtMs: Date.parse('2027-01-13T14:25:00Z'),
      title: 'NYSE opens in 5 minutes',
      body: '14:30 your time · 09:30 in New York',
    },
  ]);
});

test('saving an edited draft leads to the list', async () => {
  await openNewAlarm();
  await press('radio', 'Close');

  await press('button', 'Save alarm');

  expect(
    screen.getByRole('switch', { name: 'NYSE · 5 min before close · Mon–Fri' }),
  ).toBeOnTheScreen();
});

test('a double press on Save stores one alarm', async () => {
  const device = await openNewAlarm();
  const { onClick } = screen.getByRole('button', { name: 'Save alarm' }).props;

  await act(async () => {
    onClick({ nativeEvent: {} });
    onClick({ nativeEvent: {} });
  });

  expect(getAlarms(device)).toHaveLength(1);
});

test('New York offers no lunch events', async () => {
  await openNewAlarm();

  expect(listEventLabels()).toEqual([
    'Pre-market',
    'Open',
    'Close',
    'After-hours',
  ]);
});

test('Hong Kong offers all six events, by its own names', async () => {
  await openNewAlarm();

  await chooseMarket('hong kong', /^HKEX/);

  expect(listEventLabels()).toEqual([
    'Pre-open',
    'Open',
    'Lunch start',
    'Lunch end',
    'Close',
    'Post-close',
  ]);
});

test('choosing a market without the selected event selects the open', async () => {
  await openNewAlarm();
  await press('radio', 'After-hours');

  await chooseMarket('tokyo', /^TSE/);

  expect(screen.getByRole('radio', { name: 'Open' })).toBeChecked();
});

test('the stepper reaches an offset between the presets', async () => {
  const device = await openNewAlarm();
  await press('radio', '30 min before');
  await press('button', 'One minute more');

  await press('button', 'Save alarm');

  expect(getAlarms(device)).toMatchObject([{ offsetMin: 31 }]);
});

test('the offset stops at 120 minutes', async () => {
  await openNewAlarm();

  await press('radio', '120 min before');

  expect(
    screen.getByRole('button', { name: 'One minute more' }),
  ).toBeDisabled();
});

test('an alarm without a day cannot be saved', async () => {
  await openNewAlarm();

  for (const day of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) {
    await press('checkbox', day);
  }

  expect(screen.getByRole('button', { name: 'Save alarm' })).toBeDisabled();
});

test('choosing a sound plays it', async () => {
  const { services } = await openNewAlarm();
  await press('button', 'Sound, Opening bell');

  await press('radio', 'Gong');

  expect(services.sound.playingSound).toBe('gong');
});

test('closing the sound picker stops the preview', async () => {
  const { services } = await openNewAlarm();
  await press('button', 'Sound, Opening bell');
  await press('radio', 'Gong');

  await press('button', 'Done');

  expect(services.sound.playingSound).toBeUndefined();
});

test('closing with changes asks first', async () => {
  await openNewAlarm();
  await press('checkbox', 'Monday');

  await press('button', 'Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('discarding leaves the editor', async () => {
  await openNewAlarm();
  await press('checkbox', 'Monday');
  await press('button', 'Close');

  await press('button', 'Discard');

  expect(screen.queryByText('New alarm')).toBeNull();
});

test('editing changes the stored alarm in place', async () => {
  const device = await openStoredAlarm();
  const [{ id }] = getAlarms(device);
  await press('checkbox', 'Friday');

  await press('button', 'Save alarm');

  expect(getAlarms(device)).toMatchObject([{ id, days: [1, 2, 3, 4] }]);
});

test('the editor deletes an alarm', async () => {
  const device = await openStoredAlarm();

  await press('button', 'Delete alarm');

  expect(getAlarms(device)).toEqual([]);
});

describe('before notifications are allowed', () => {
  async function saveFirstAlarm(promptAnswer = 'granted') {
    const device = await openNewAlarm({ permission: 'undetermined' });
    device.services.notifications.promptAnswer = promptAnswer;
    await press('button', 'Save alarm');
    return device;
  }

  test('the prompt shows the notification that will ring', async () => {
    await saveFirstAlarm();

    expect(screen.getByText('NYSE opens in 5 minutes')).toBeOnTheScreen();
  });

  test('"Not now" still stores the alarm', async () => {
    const device = await saveFirstAlarm();

    await press('button', 'Not now');

    expect(getAlarms(device)).toHaveLength(1);
  });

  test('after "Not now", the banner can still ask the system', async () => {
    const { services } = await saveFirstAlarm();
    await press('button', 'Not now');

    await press('button', 'Allow');

    expect(services.notifications.permissions.status).toBe('granted');
  });

  test('a refusal still stores the alarm', async () => {
    const device = await saveFirstAlarm('denied');

    await press('button', 'Allow notifications');

    expect(getAlarms(device)).toHaveLength(1);
  });

  test('after a refusal, a banner links to the system settings', async () => {
    const { services } = await saveFirstAlarm('denied');
    await press('button', 'Allow notifications');

    await press('button', 'Open settings');

    expect(services.notifications.openedSettingsPages).toEqual([
      'notifications',
    ]);
  });
});
