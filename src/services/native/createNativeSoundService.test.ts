// These tests run react-native-sound's own JavaScript, which ships no Jest
// mock, and mock only its native module.

function loadService(platform) {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  Platform.OS = platform;
  const nativeModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getDirectories: () => ({ MainBundlePath: '/Bellhour.app' }),
    play: jest.fn(),
    prepare: jest.fn(),
    release: jest.fn(),
    setCategory: jest.fn(),
    stop: jest.fn(),
  };
  NativeModules.RNSound = nativeModule;
  const { createNativeSoundService } = require('./createNativeSoundService');

  /** The library numbers its players from 0. */
  function finishLoad(playerKey, error = null) {
    nativeModule.prepare.mock.calls[playerKey][3](error);
  }
  return { service: createNativeSoundService(), nativeModule, finishLoad };
}

function getPlayerKeys(method) {
  return method.mock.calls.map(([playerKey]) => playerKey);
}

test.each([
  ['android', 'bell'],
  ['ios', '/Bellhour.app/bell.wav'],
])('loads the sound on %s as %s', (platform, expectedName) => {
  const { service, nativeModule } = loadService(platform);

  service.playPreview('bell');

  expect(nativeModule.prepare.mock.calls[0][0]).toBe(expectedName);
});

test("leaves other apps' audio playing on iOS", () => {
  const { service, nativeModule } = loadService('ios');

  service.playPreview('bell');

  expect(nativeModule.setCategory).toHaveBeenCalledWith('Ambient', false);
});

test('plays only the latest of two sounds that load together', () => {
  const { service, nativeModule, finishLoad } = loadService('android');
  service.playPreview('bell');
  service.playPreview('gong');

  finishLoad(1);
  finishLoad(0);

  expect(getPlayerKeys(nativeModule.play)).toEqual([1]);
});

test('releases the playing sound when another starts', () => {
  const { service, nativeModule, finishLoad } = loadService('android');
  service.playPreview('bell');
  finishLoad(0);

  service.playPreview('gong');

  expect(getPlayerKeys(nativeModule.release)).toEqual([0]);
});

test('releases a sound that was stopped while it loaded', () => {
  const { service, nativeModule, finishLoad } = loadService('android');
  service.playPreview('bell');
  service.stopPreview();

  finishLoad(0);

  expect(getPlayerKeys(nativeModule.release)).toEqual([0]);
});

test('rejects when the sound cannot be loaded', async () => {
  const { service, finishLoad } = loadService('android');
  const preview = service.playPreview('bell');

  finishLoad(0, { message: 'resource not found' });

  await expect(preview).rejects.toThrow('Sound bell could not be loaded');
});
