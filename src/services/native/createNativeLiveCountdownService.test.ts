import NativeLiveActivityIOS from '../../specs/NativeLiveActivityIOS';
import { createNativeLiveCountdownService } from './createNativeLiveCountdownService';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('../../specs/NativeLiveActivityIOS', () => ({ show: jest.fn() }));

const plan = {
  channelName: 'Live countdown',
  countdowns: [{ title: 'NYSE is open' }, { title: 'Until NYSE opens' }],
};

test('the Live Activity gets the current countdown only', async () => {
  await createNativeLiveCountdownService().show(plan);

  expect(NativeLiveActivityIOS.show).toHaveBeenCalledWith(
    '{"title":"NYSE is open"}',
  );
});

test("ActivityKit's refusal reaches the caller", async () => {
  NativeLiveActivityIOS.show.mockResolvedValueOnce(false);

  expect(await createNativeLiveCountdownService().show(plan)).toBe(false);
});
