import { addAlarm, getAlarms } from '../../../test/createTestDevice';
import {
  createNetwork,
  signInDevice,
  syncDevices,
} from '../../../test/syncDevices';
import { BackendError } from '../../services/BackendService';
import { deleteAlarm } from '../userData/edits';
import { selectQueuedCount, selectSyncStatus } from './selectSyncStatus';

let network, phone;

/** The server refuses every push that contains the alarm `id`. */
function refuseAlarm(id, code) {
  const { server } = network;
  const pushChanges = server.pushChanges.bind(server);
  return jest
    .spyOn(server, 'pushChanges')
    .mockImplementation((token, changes) => {
      if (changes.alarms.some(alarm => alarm.id === id)) {
        throw new BackendError(code, { refusedIds: [id] });
      }
      return pushChanges(token, changes);
    });
}

beforeEach(async () => {
  network = createNetwork();
  phone = await network.addSignedInDevice();
});

test('a refused change does not block the others', async () => {
  refuseAlarm(addAlarm(phone, { offsetMin: 1 }).id, 'invalid_request');
  addAlarm(phone, { offsetMin: 2 });

  await syncDevices(phone);

  expect(network.getRecords().alarms).toMatchObject([{ offsetMin: 2 }]);
});

test.each([
  ['alarm_limit_exceeded', 'accountFull'],
  ['record_limit_exceeded', 'accountFull'],
  ['future_timestamp', 'refused'],
  ['invalid_request', 'refused'],
])('a change refused with %s stays, and shows as %s', async (code, status) => {
  refuseAlarm(addAlarm(phone).id, code);

  await syncDevices(phone);

  expect(getAlarms(phone)).toHaveLength(1);
  expect(selectSyncStatus(phone.store.getState())).toBe(status);
});

test('a refused change is sent again by the next sync', async () => {
  const refusal = refuseAlarm(addAlarm(phone).id, 'alarm_limit_exceeded');
  await syncDevices(phone);
  refusal.mockRestore();

  await syncDevices(phone);

  expect(network.getRecords().alarms).toHaveLength(1);
});

test.each([
  new BackendError('service_unavailable'),
  new BackendError('invalid_request', { refusedIds: ['notInTheBatch'] }),
])('a push that fails with $code keeps the queue', async error => {
  jest.spyOn(phone.services.backend, 'pushChanges').mockRejectedValue(error);
  addAlarm(phone);

  await syncDevices(phone);

  expect(selectQueuedCount(phone.store.getState())).toBe(1);
  expect(selectSyncStatus(phone.store.getState())).toBe('failed');
});

describe('a queue of 1,200 alarms and a delete', () => {
  let bodies;

  beforeAll(async () => {
    const device = createNetwork().addDevice();
    for (let index = 0; index < 1200; index += 1) {
      addAlarm(device, { days: [1, 2, 3, 4, 5, 6, 7], enabled: false });
    }
    device.store.dispatch(deleteAlarm(addAlarm(device)));
    const pushChanges = jest.spyOn(device.services.backend, 'pushChanges');
    await signInDevice(device);
    bodies = pushChanges.mock.calls.map(([, changes]) => changes);
  });

  test('is sent in batches under the server’s body limit', () => {
    expect(bodies.map(({ alarms }) => alarms.length)).toEqual([499, 500, 201]);
    expect(JSON.stringify(bodies[1]).length).toBeLessThan(262_144);
  });

  test('sends the delete first', () => {
    expect(bodies[0].deletedAlarms).toHaveLength(1);
  });
});
