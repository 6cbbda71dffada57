import {
  addAlarm,
  createTestDevice,
  createTestServices,
  getAlarms,
  restartDevice,
} from '../../../test/createTestDevice';
// Installed apps hold this format: never edit the file, add a migration.
import format1Document from './format1.fixture.json';

const FORMAT_1_JSON = JSON.stringify(format1Document);

function launchWithState(json) {
  const services = createTestServices();
  services.storage.setString('state', json);
  return restartDevice({ services });
}

test('a format 1 document loads completely', () => {
  const { store } = launchWithState(FORMAT_1_JSON);

  expect(store.getState()).toMatchObject(format1Document.state);
});

test('an edit and its queue entry survive a restart', () => {
  const device = createTestDevice();
  const alarm = addAlarm(device);

  expect(restartDevice(device).store.getState().userData).toMatchObject({
    alarms: [alarm],
    queue: { [alarm.id]: { isStamped: false, baseUpdatedAt: null } },
  });
});

test('a failed write is reported', () => {
  const device = createTestDevice();
  jest.spyOn(device.services.storage, 'setString').mockImplementation(() => {
    throw new Error('The disk is full');
  });

  addAlarm(device);

  expect(device.store.getState().toast).toEqual({
    messageKey: 'errors.saveFailed',
  });
});

describe.each([
  ['truncated JSON', FORMAT_1_JSON.slice(0, 100)],
  ['an empty string', ''],
  ['a newer format', JSON.stringify({ ...format1Document, formatVersion: 2 })],
  ['an invalid alarm', FORMAT_1_JSON.replace('lunchEnd', 'brunch')],
])('with %s as stored state', (_description, json) => {
  test('the app starts empty and says so, also after a restart', () => {
    const device = restartDevice(launchWithState(json));

    expect(getAlarms(device)).toEqual([]);
    expect(device.store.getState().preferences.hasUnreadableState).toBe(true);
  });

  test('the document is kept under another key', () => {
    const { storage } = launchWithState(json).services;

    expect(storage.getString('unreadableState.1799766000000')).toBe(json);
  });
});
