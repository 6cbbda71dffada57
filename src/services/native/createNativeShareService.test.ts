import { writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import { createNativeShareService } from './createNativeShareService';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => 'cG5n'),
}));

function shareCard() {
  return createNativeShareService().shareView(
    {},
    { widthPx: 1080, heightPx: 1350, fileName: 'card.png' },
  );
}

beforeEach(() => jest.clearAllMocks());

test('captures in pixels, whatever the density of the screen', async () => {
  await shareCard();

  expect(captureRef.mock.calls[0][1]).toMatchObject({
    width: 1080,
    height: 1350,
    sizeUnit: 'px',
  });
});

test('writes the image to the internal cache', async () => {
  await shareCard();

  expect(writeFile).toHaveBeenCalledWith('/cache/card.png', 'cG5n', 'base64');
});

test('opens a share sheet that may be cancelled', async () => {
  await shareCard();

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/card.png',
    type: 'image/png',
    failOnCancel: false,
  });
});

test('rejects when the image cannot be written', async () => {
  writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(shareCard()).rejects.toThrow('ENOSPC');
});
