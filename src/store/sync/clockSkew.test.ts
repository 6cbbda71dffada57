import { addAlarm, getAlarms } from '../../../test/createTestDevice';
import {
  createNetwork,
  interceptResponse,
  setOffset,
  signInDevice,
  syncDevices,
} from '../../../test/syncDevices';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time/units';

let network;

beforeEach(() => {
  network = createNetwork();
});

test.each([-400 * DAY_MS, -30_000, 30_000, 400 * DAY_MS])(
  'an edit keeps its true time on a clock that is off by %i ms',
  async skewMs => {
    const phone = network.addDevice({ skewMs });
    addAlarm(phone);
    network.advanceTime(HOUR_MS);

    await signInDevice(phone);

    expect(network.getRecords().alarms).toMatchObject([
      { updatedAt: '2027-01-12T15:00:00.000Z' },
    ]);
  },
);

test('an edit is not dated in the future after a fast clock was corrected', async () => {
  const phone = network.addDevice({ skewMs: DAY_MS });
  addAlarm(phone);
  phone.services.clock.setNowMs(Date.parse('2027-01-12T15:00:00Z'));

  await signInDevice(phone);

  expect(network.getRecords().alarms).toMatchObject([
    { updatedAt: '2027-01-12T15:00:00.000Z' },
  ]);
});

test('an edit beats the version that it replaced after the clock was set ahead', async () => {
  const phone = await network.addSignedInDevice();
  addAlarm(phone);
  await syncDevices(phone);
  network.advanceTime(MINUTE_MS);

  setOffset(phone, 20);
  phone.services.clock.setNowMs(Date.parse('2028-01-01T00:00:00Z'));
  await syncDevices(phone);

  expect(getAlarms(phone)).toMatchObject([{ offsetMin: 20 }]);
});

test('suspension during a request does not backdate an edit', async () => {
  const phone = await network.addSignedInDevice();
  interceptResponse(phone, 'fetchSyncState', () =>
    network.advanceTime(HOUR_MS),
  );

  addAlarm(phone);
  await syncDevices(phone);

  expect(network.getRecords().alarms).toMatchObject([
    { updatedAt: '2027-01-12T15:00:00.000Z' },
  ]);
});
