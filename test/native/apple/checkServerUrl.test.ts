import { spawnSync } from 'node:child_process';
import { readText, resolvePath } from '../repositoryFiles';

function runCheck(configuration: string, serverUrl: string) {
  return spawnSync(resolvePath('ios/scripts/check-server-url.sh'), {
    env: {
      ...process.env,
      CONFIGURATION: configuration,
      BELLHOUR_SERVER_URL: serverUrl,
    },
    encoding: 'utf8',
  });
}

describe('the server URL check', () => {
  test('is a build phase of the iOS project', () => {
    expect(readText('ios/Bellhour.xcodeproj/project.pbxproj')).toMatch(
      /shellScript = .*scripts\/check-server-url\.sh/,
    );
  });

  test.each([
    ['Debug', 'http://localhost:3000'],
    ['Release', 'https://api.example.com'],
  ])('lets a %s build use %s', (configuration, serverUrl) => {
    expect(runCheck(configuration, serverUrl).status).toBe(0);
  });

  // An xcconfig file reads an unescaped `https://…` as `https:` and a comment.
  test.each(['', 'http://api.example.com', 'https:', 'https://'])(
    'fails a Release build with "%s"',
    serverUrl => {
      expect(runCheck('Release', serverUrl)).toMatchObject({
        status: 1,
        stderr: expect.stringContaining('a Release build needs an HTTPS URL'),
      });
    },
  );
});
