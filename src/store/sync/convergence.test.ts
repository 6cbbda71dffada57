import fc from 'fast-check';
import { getAlarms, restartDevice } from '../../../test/createTestDevice';
import { createDraft } from '../../../test/fixtures';
import {
  createNetwork,
  dropPushResponse,
  interceptResponse,
  syncDevices,
} from '../../../test/syncDevices';
import { listRecords } from '../../domain/sync/records';
import { DAY_MS } from '../../domain/time/units';
import { changeSetting, deleteAlarm, saveAlarm } from '../userData/edits';

// Planning notifications and widgets on every edit would take most of the run.
jest.mock('../notifications/replanNotifications');
jest.mock('../surfaces/updateSurfaces');

const PARAMETERS = { seed: 20270112, numRuns: 100 };
const ALARM_IDS = [1, 2, 3].map(
  digit => `00000000-0000-4000-8000-00000000000${digit}`,
);

const skewArbitrary = fc.oneof(
  fc.integer({ min: -90_000, max: 90_000 }),
  fc.integer({ min: -400 * DAY_MS, max: 400 * DAY_MS }),
);

function createScenarioArbitrary(...extraKinds) {
  return fc.record({
    skewsMs: fc.tuple(skewArbitrary, skewArbitrary, skewArbitrary),
    steps: fc.array(
      fc.record({
        kind: fc.constantFrom(
          'saveAlarm',
          'deleteAlarm',
          'changeTheme',
          'editDuringPush',
          'dropResponse',
          'goOffline',
          'goOnline',
          'restart',
          ...extraKinds,
        ),
        deviceIndex: fc.nat(2),
        id: fc.constantFrom(...ALARM_IDS),
        value: fc.integer({ min: 1, max: 8 }),
        jumpMs: skewArbitrary,
      }),
      { maxLength: 60, size: 'max' },
    ),
  });
}

/** Record id to theme, alarm offset or 'deleted'. */
function summarizeRecords(changes) {
  return Object.fromEntries(
    listRecords(changes).map(({ id, value }) => [
      id,
      value.offsetMin ?? value.value ?? 'deleted',
    ]),
  );
}

/** Returns each device's final records, and the last edit of each record in true time. */
async function runScenario({ skewsMs, steps }) {
  const network = createNetwork();
  const devices = [];
  for (const skewMs of skewsMs) {
    devices.push(await network.addSignedInDevice({ skewMs }));
  }
  const lastEdits = {};

  function editAlarm(device, id, offsetMin) {
    network.advanceTime();
    const draft = createDraft({ offsetMin, enabled: false });
    const createdAt = '2027-01-01T00:00:00.000Z';
    device.store.dispatch(saveAlarm({ ...draft, id, createdAt }));
    lastEdits[id] = offsetMin;
  }

  for (const { kind, deviceIndex, id, value, jumpMs } of steps) {
    const device = devices[deviceIndex];
    const { clock, connectivity } = device.services;
    const alarm = getAlarms(device).find(candidate => candidate.id === id);
    network.advanceTime();
    const handlers = {
      saveAlarm: () => editAlarm(device, id, value),
      deleteAlarm() {
        if (alarm) {
          device.store.dispatch(deleteAlarm(alarm));
          lastEdits[id] = 'deleted';
        }
      },
      changeTheme() {
        device.store.dispatch(changeSetting('theme', value));
        lastEdits.theme = value;
      },
      editDuringPush: () =>
        interceptResponse(device, 'pushChanges', () =>
          editAlarm(device, id, value),
        ),
      dropResponse: () => dropPushResponse(device),
      goOffline: () => connectivity.setOnline(false),
      goOnline: () => connectivity.setOnline(true),
      restart: () => (devices[deviceIndex] = restartDevice(device)),
      setClock: () => clock.setNowMs(clock.getNowMs() + jumpMs),
    };
    handlers[kind]();
    await syncDevices(devices[deviceIndex], devices[deviceIndex]);
  }

  for (const { services } of devices) {
    services.backend.beforeResponse = undefined;
    services.connectivity.setOnline(true);
  }
  await syncDevices(...devices, ...devices);
  return {
    lastEdits,
    serverRecords: summarizeRecords(network.getRecords()),
    userData: devices.map(({ store }) => store.getState().userData),
  };
}

test('three devices with wrong clocks all end with the last edit of every record', () =>
  fc.assert(
    fc.asyncProperty(createScenarioArbitrary(), async scenario => {
      const { lastEdits, userData } = await runScenario(scenario);

      for (const data of userData) {
        expect(summarizeRecords(data)).toEqual(lastEdits);
      }
    }),
    PARAMETERS,
  ));

test('three devices whose clocks are also set at random end equal to the server, with empty queues', () =>
  fc.assert(
    fc.asyncProperty(createScenarioArbitrary('setClock'), async scenario => {
      const { serverRecords, userData } = await runScenario(scenario);

      for (const data of userData) {
        expect(summarizeRecords(data)).toEqual(serverRecords);
        expect(data.queue).toEqual({});
      }
    }),
    PARAMETERS,
  ));
