import { Linking } from 'react-native';
import { createNativeLinkService } from './createNativeLinkService';

function subscribeUrls(service) {
  const urls = [];
  service.subscribe(url => urls.push(url));
  return urls;
}

beforeEach(() => {
  jest.clearAllMocks();
  Linking.getInitialURL.mockResolvedValue(null);
});

test("opens the link of an iOS scene's launch", async () => {
  const service = createNativeLinkService();

  await service.openLaunchUrl('bellhour://alarms');

  expect(subscribeUrls(service)).toEqual(['bellhour://alarms']);
});

test("opens the link of an Android activity's intent", async () => {
  Linking.getInitialURL.mockResolvedValue('bellhour://calendar');
  const service = createNativeLinkService();

  await service.openLaunchUrl(undefined);

  expect(subscribeUrls(service)).toEqual(['bellhour://calendar']);
});

test('opens nothing after a plain launch', async () => {
  const service = createNativeLinkService();

  await service.openLaunchUrl(undefined);

  expect(subscribeUrls(service)).toEqual([]);
});

test('opens a link that arrives while the app runs', () => {
  const urls = subscribeUrls(createNativeLinkService());

  const [, handleUrl] = Linking.addEventListener.mock.calls[0];
  handleUrl({ url: 'bellhour://settings' });

  expect(urls).toEqual(['bellhour://settings']);
});
