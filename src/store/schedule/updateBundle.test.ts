import {
  createTestDevice,
  restartDevice,
} from '../../../test/createTestDevice';
import { createDraft, toIso } from '../../../test/fixtures';
import { createNewerBundle } from '../../../test/planFixtures';
import { builtInBundle } from '../../domain/schedule/builtInBundle';
import { BUNDLE_KEY } from '../persistence/storageKeys';
import { refreshApp } from '../refreshApp';
import { selectAlarms } from '../selectors';
import { createAlarm, setReminder } from '../userData/edits';
import { selectBundle } from './scheduleSlice';
import { updateBundle } from './updateBundle';

const NEXT_VERSION = builtInBundle.version + 1;

function createJson(version, edit = undefined) {
  return JSON.stringify({ ...createNewerBundle(edit), version });
}

function downloadBundle({ services, store }, json) {
  services.backend.bundleJson = json;
  return store.dispatch(updateBundle());
}

function getVersion({ store }) {
  return selectBundle(store.getState()).version;
}

describe('updateBundle', () => {
  test('adopts a newer bundle', async () => {
    const device = createTestDevice();
    expect(await downloadBundle(device, createJson(NEXT_VERSION))).toBe(
      'updated',
    );
    expect(getVersion(device)).toBe(NEXT_VERSION);
  });

  test.each([
    ['no bundle', undefined, 'current'],
    ['an older bundle', createJson(499), 'current'],
    ['a bundle with the same version', createJson(500), 'current'],
    ['a malformed bundle', '<html>', 'updateFailed'],
    ['an oversized bundle', createJson(501).padEnd(1_000_001), 'updateFailed'],
    [
      'an unknown zone',
      createJson(501, bundle => (bundle.exchanges[17].tz = 'Mars/Olympus')),
      'updateFailed',
    ],
  ])(
    'keeps the last valid bundle, also after a restart, on %s',
    async (_name, json, expected) => {
      const device = createTestDevice();
      await downloadBundle(device, createJson(500));
      expect(await downloadBundle(device, json)).toBe(expected);
      expect([getVersion(device), getVersion(restartDevice(device))]).toEqual([
        500, 500,
      ]);
    },
  );

  test('keeps the bundle while offline', async () => {
    const device = createTestDevice();
    device.services.connectivity.isOnline = false;
    expect(await downloadBundle(device, createJson(NEXT_VERSION))).toBe(
      'updateFailed',
    );
  });

  test('keeps the bundle when the new one cannot be stored', async () => {
    const device = createTestDevice();
    jest.spyOn(device.services.storage, 'setString').mockImplementation(() => {
      throw new Error('Storage is full');
    });
    await downloadBundle(device, createJson(NEXT_VERSION));
    expect(getVersion(device)).toBe(builtInBundle.version);
  });
});

describe('at launch', () => {
  test.each([
    ['is not newer', createJson(builtInBundle.version)],
    ['is damaged', '{"version":'],
  ])('the built-in bundle wins over a stored one that %s', (_name, json) => {
    const device = createTestDevice();
    device.services.storage.setString(BUNDLE_KEY, json);
    expect(selectBundle(restartDevice(device).store.getState())).toBe(
      builtInBundle,
    );
  });
});

describe('after an update', () => {
  async function updateDevice(action, edit) {
    const { services, store } = createTestDevice();
    store.dispatch(action);
    services.backend.bundleJson = createJson(NEXT_VERSION, edit);
    await store.dispatch(refreshApp());
    return {
      alarms: selectAlarms(store.getState()),
      fireTimes: services.notifications.pending.map(({ fireAtMs }) =>
        toIso(fireAtMs),
      ),
    };
  }

  test('an alarm skips a new holiday', async () => {
    const { fireTimes } = await updateDevice(
      createAlarm(createDraft()),
      bundle =>
        bundle.holidays.push({
          exchangeId: 'XNYS',
          date: '2027-01-13',
          name: 'Day of Mourning',
        }),
    );
    expect(fireTimes[0]).toBe('2027-01-14T14:25:00Z');
  });

  test('an alarm for a removed exchange is kept and does not ring', async () => {
    expect(
      await updateDevice(createAlarm(createDraft()), bundle =>
        bundle.exchanges.shift(),
      ),
    ).toMatchObject({ alarms: [{ exchangeId: 'XNYS' }], fireTimes: [] });
  });

  test('a reminder follows a decision to its new time', async () => {
    const { fireTimes } = await updateDevice(
      setReminder('decision:FED:2027-01-27', true),
      bundle => {
        bundle.centralBankEvents = [
          { bank: 'FED', dateTimeUtc: '2027-01-27T20:00:00Z' },
        ];
      },
    );
    expect(fireTimes).toEqual(['2027-01-27T19:45:00Z']);
  });
});
