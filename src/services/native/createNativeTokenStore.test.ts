import * as Keychain from 'react-native-keychain';
import { createNativeTokenStore } from './createNativeTokenStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const tokenStore = createNativeTokenStore();

test('the token is stored for this device only, readable in the background', async () => {
  Keychain.setGenericPassword.mockResolvedValue({ storage: 'keychain' });

  await tokenStore.writeToken('secret');

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith('token', 'secret', {
    service: 'com.bellhour.app.session',
    accessible: 'afterFirstUnlock',
  });
});

test('a write that the keychain declines rejects', async () => {
  Keychain.setGenericPassword.mockResolvedValue(false);

  await expect(tokenStore.writeToken('secret')).rejects.toThrow('did not');
});

test.each([
  [{ username: 'token', password: 'secret' }, 'secret'],
  [false, undefined],
])('the keychain item %j reads as %j', async (item, expected) => {
  Keychain.getGenericPassword.mockResolvedValue(item);

  expect(await tokenStore.readToken()).toBe(expected);
});

test('a locked keychain rejects, and does not read as empty', async () => {
  Keychain.getGenericPassword.mockRejectedValue(new Error('locked'));

  await expect(tokenStore.readToken()).rejects.toThrow('locked');
});

test('clearing resets the item that was written', async () => {
  await tokenStore.clearToken();

  expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({
    service: 'com.bellhour.app.session',
  });
});
