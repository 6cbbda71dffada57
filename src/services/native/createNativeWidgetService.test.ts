import { createTestSnapshot } from '../../../test/snapshotFixtures';
import NativeWatchIOS from '../../specs/NativeWatchIOS';
import NativeWidgets from '../../specs/NativeWidgets';
import { createNativeWidgetService } from './createNativeWidgetService';

jest.mock('../../specs/NativeWidgets', () => ({ writeSnapshot: jest.fn() }));
jest.mock('../../specs/NativeWatchIOS', () => ({ sendSnapshot: jest.fn() }));

const snapshot = createTestSnapshot(Date.parse('2027-01-12T15:00:00Z'));

beforeEach(() => jest.clearAllMocks());

test('the widgets get the whole snapshot', async () => {
  await createNativeWidgetService().publishSnapshot(snapshot);

  expect(JSON.parse(NativeWidgets.writeSnapshot.mock.calls[0][0])).toEqual(
    snapshot,
  );
});

test('the watch gets 21 days of it', async () => {
  await createNativeWidgetService().publishSnapshot(snapshot);

  expect(
    JSON.parse(NativeWatchIOS.sendSnapshot.mock.calls[0][0]).expiresAt,
  ).toBe(Date.parse('2027-02-02T15:00:00Z') / 1000);
});
