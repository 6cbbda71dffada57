import { FakeServer } from '../dev/fakes/FakeServer';
import { BackendError } from '../src/services/BackendService';
import { signIn } from '../src/store/sync/signIn';
import { syncNow } from '../src/store/sync/syncNow';
import { saveAlarm } from '../src/store/userData/edits';
import { createTestDevice, getAlarms } from './createTestDevice';

export const EMAIL = 'trader@example.com';

/** One fake server and its devices. Every clock moves only with `advanceTime`. */
export function createNetwork() {
  let nowMs = Date.parse('2027-01-12T15:00:00Z');
  const server = new FakeServer(() => nowMs);
  const clocks = [];

  /** A Pro device whose clock is `skewMs` ahead of the server's. */
  function addDevice({ skewMs = 0, tier = 'pro' } = {}) {
    const now = new Date(nowMs + skewMs).toISOString();
    const device = createTestDevice({ tier, now });
    device.services.backend.server = server;
    clocks.push(device.services.clock);
    return device;
  }

  return {
    server,
    addDevice,
    async addSignedInDevice(options = {}) {
      const device = addDevice(options);
      await signInDevice(device);
      return device;
    },
    advanceTime(durationMs = 1000) {
      nowMs += durationMs;
      clocks.forEach(clock => clock.advanceTo(clock.getNowMs() + durationMs));
    },
    getRecords: (email = EMAIL) => server.accountsByEmail.get(email).records,
  };
}

/** Waits for the syncs that are under way, and runs one more on each device in turn. */
export async function syncDevices(...devices) {
  for (const { store } of devices) {
    await store.dispatch(syncNow());
  }
}

export function createCredentials({ services }, email = EMAIL) {
  const { server } = services.backend;
  server.requestCode(email);
  return server.verifyCode(email, server.codesByEmail.get(email));
}

export async function signInDevice(device, email = EMAIL, policy = 'merge') {
  const credentials = createCredentials(device, email);
  await device.store.dispatch(signIn(email, credentials, policy));
  await syncDevices(device);
}

export function setOffset(device, offsetMin) {
  device.store.dispatch(saveAlarm({ ...getAlarms(device)[0], offsetMin }));
}

/** Runs `callback` once, between the server's handling of `method` and its response. */
export function interceptResponse({ services: { backend } }, method, callback) {
  backend.beforeResponse = calledMethod => {
    if (calledMethod === method) {
      backend.beforeResponse = undefined;
      return callback();
    }
  };
}

/** The next push is stored, but the device goes offline before the response. */
export function dropPushResponse(device) {
  interceptResponse(device, 'pushChanges', () => {
    device.services.connectivity.setOnline(false);
    throw new BackendError('unreachable');
  });
}
