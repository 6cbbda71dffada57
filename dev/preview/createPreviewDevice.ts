import type { StorageService } from '../../src/services/StorageService';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import { FakeClockService } from '../fakes/FakeClockService';
import { createControls, type Control } from './controls';

const DELIVERY_INTERVAL_MS = 250;

/** The controls that stand for something a phone remembers across launches. */
const REMEMBERED_CONTROLS = ['tier', 'permission'];

const storage: StorageService = {
  getString: key => localStorage.getItem(key) ?? undefined,
  setString: (key, value) => localStorage.setItem(key, value),
};

function uses24HourClock(parameters: URLSearchParams, locale: string): boolean {
  const hourFormat = parameters.get('hourFormat');
  return hourFormat
    ? hourFormat === '24'
    : !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions()
        .hour12;
}

/** A fake phone on the real clock and zone, unless `parameters` say otherwise. */
export function createPreviewDevice(parameters: URLSearchParams): {
  fakes: FakeServices;
  controls: Control[];
} {
  const clock = new FakeClockService(
    new Intl.DateTimeFormat().resolvedOptions().timeZone,
    Date.now,
  );
  clock.advanceTo(Date.parse(parameters.get('now') ?? '') || Date.now());
  const locale = parameters.get('locale') ?? navigator.language;
  const fakes = createFakeServices({
    clock,
    storage,
    locale,
    uses24HourClock: uses24HourClock(parameters, locale),
  });
  fakes.widgets.waitUntilIdle = () =>
    new Promise(resolve => requestIdleCallback(() => resolve()));
  fakes.links.initialUrl = parameters.get('link') ?? undefined;

  for (const control of createControls(fakes)) {
    const value =
      parameters.get(control.name) ??
      storage.getString(`preview.${control.name}`);
    if (value) {
      control.setValue(value);
    }
  }
  // Built again, so that the zone's options include the one from the URL.
  const controls = createControls(fakes);

  setInterval(() => fakes.notifications.deliverDue(), DELIVERY_INTERVAL_MS);
  for (const control of controls.filter(({ name }) =>
    REMEMBERED_CONTROLS.includes(name),
  )) {
    window.addEventListener('pagehide', () => {
      // "Erase data" has emptied the storage, which must stay empty.
      if (localStorage.length > 0) {
        storage.setString(`preview.${control.name}`, control.getValue());
      }
    });
  }
  return { fakes, controls };
}
