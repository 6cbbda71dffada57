import { fireEvent, screen } from '@testing-library/react-native';
import { createTestDevice } from '../../../test/createTestDevice';
import { toIso } from '../../../test/fixtures';
import { flushEffects, press, renderApp } from '../../../test/renderApp';

const DENIED_MESSAGE = /until you allow notifications/;

async function openSettings(options = {}) {
  const device = createTestDevice(options);
  await renderApp(device, 'bellhour://settings');
  return device.services.notifications;
}

test.each([
  [/^Clock changes/, '2027-03-13T18:00:00Z'],
  [/^Forex overlaps/, '2027-03-11T08:00:00Z'],
  [/^Rate decisions/, '2027-03-17T17:45:00Z'],
  [/^Morning digest/, '2027-03-11T07:00:00Z'],
])(
  'switching %s on schedules its first alert at %s',
  async (name, expected) => {
    const notifications = await openSettings({
      tier: 'pro',
      now: '2027-03-10T20:00:00Z',
    });

    await press('switch', name);

    expect(toIso(notifications.pending[0].fireAtMs)).toBe(expected);
  },
);

test.each([/^Forex overlaps/, /^Morning digest/])(
  'switching %s off cancels its alerts',
  async name => {
    const notifications = await openSettings({ tier: 'pro' });
    await press('switch', name);

    await press('switch', name);

    expect(notifications.pending).toEqual([]);
  },
);

test('the digest moves to the chosen time', async () => {
  const notifications = await openSettings({ tier: 'pro' });
  await press('switch', /^Morning digest/);

  await press('button', 'Digest time, 07:00');
  fireEvent.changeText(screen.getByDisplayValue('07:00'), '06:15');
  await flushEffects();

  expect(toIso(notifications.pending[0].fireAtMs)).toBe('2027-01-13T06:15:00Z');
});

test('the digest opens the paywall for a free user', async () => {
  await openSettings();

  await press('button', /^Morning digest/);

  expect(screen.getByText('The morning digest comes with Pro.')).toBeVisible();
});

test('the first alert asks for permission', async () => {
  const notifications = await openSettings({ permission: 'undetermined' });

  await press('switch', /^Rate decisions/);
  await press('button', 'Allow notifications');

  expect(notifications.permissions.status).toBe('granted');
});

test('an alert is switched on although the prompt is declined', async () => {
  await openSettings({ permission: 'undetermined' });

  await press('switch', /^Rate decisions/);
  await press('button', 'Not now');

  expect(screen.getByRole('switch', { name: /^Rate decisions/ })).toBeChecked();
});

test('denied permission shows no banner while every alert is off', async () => {
  await openSettings({ permission: 'denied' });

  expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
});

test('denied permission shows a banner while an alert is on', async () => {
  await openSettings({ permission: 'denied' });

  await press('switch', /^Clock changes/);
  await press('button', 'Not now');

  expect(screen.getByText(DENIED_MESSAGE)).toBeVisible();
});
