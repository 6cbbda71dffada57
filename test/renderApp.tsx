import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../src/app/App';
import { createTestDevice } from './createTestDevice';

// Importing this file puts the test file on fake timers.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Runs the timers and promises that are due within `durationMs`. The device's clock stays. */
export async function flushEffects(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Mounts the whole app on `device`, launched by the deep link `url` if given. */
export async function renderApp(device = createTestDevice(), url = undefined) {
  device.services.links.initialUrl = url;
  render(<App services={device.services} store={device.store} />);
  await flushEffects();
  return device;
}

export async function press(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushEffects();
}

/** On iOS, a sheet opens only once the previous one has finished closing. */
export async function waitForSheetDismissal() {
  await flushEffects(500);
}

export async function openLink({ services }, url) {
  act(() => services.links.openUrl(url));
  await flushEffects();
}

/** Moves the device's clock to `isoTime`, fires due notifications and ticks once. */
export async function advanceTo({ services }, isoTime) {
  services.notifications.advanceTo(Date.parse(isoTime));
  await flushEffects(1000);
}
