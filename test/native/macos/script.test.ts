import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import vm from 'node:vm';
import { builtInBundle } from '../../../src/domain/schedule/builtInBundle';
import { FakeMenuBarHost, signIn } from '../../FakeMenuBarHost';
import { createTestSnapshot } from '../../snapshotFixtures';
import { findMatches, readText, resolvePath } from '../repositoryFiles';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'bellhour-menu-bar-'));

// Runs Xcode's build phase with the variables that Xcode sets.
beforeAll(() => {
  execFileSync('sh', [resolvePath('macos/scripts/bundle-script.sh')], {
    env: {
      PATH: process.env.PATH,
      SRCROOT: resolvePath('macos'),
      TARGET_BUILD_DIR: outputDirectory,
      UNLOCALIZED_RESOURCES_FOLDER_PATH: 'Resources',
    },
  });
});
afterAll(() => rmSync(outputDirectory, { recursive: true }));

/** A new context has ECMAScript's globals, and two of V8's own. */
function createBareMenuBar(host) {
  const context = vm.createContext();
  vm.runInContext('delete this.console; delete this.WebAssembly;', context);
  vm.runInContext(
    readFileSync(path.join(outputDirectory, 'Resources/menu-bar.js'), 'utf8'),
    context,
  );
  return context.Bellhour.createMenuBar(host);
}

function listSwiftProperties(fileName) {
  const source = readText(`macos/BellhourMenuBar/Script/${fileName}`);
  return findMatches(source, /^ +let (\w+): /gm).sort();
}

describe('the script in a bare JavaScript context', () => {
  test("builds the phone's snapshot offline", async () => {
    const host = new FakeMenuBarHost();

    await createBareMenuBar(host).refresh();

    expect(host.snapshot).toEqual(createTestSnapshot(host.device.nowMs));
  });

  test('validates and stores a newer bundle', async () => {
    const host = new FakeMenuBarHost();
    const body = { ...builtInBundle, version: 999 };
    host.responses['/bundle'] = { status: 200, body };

    await createBareMenuBar(host).refresh();

    expect(JSON.parse(host.values.get('bundle')).version).toBe(999);
  });

  test('signs in and reads the synced pin', async () => {
    const host = new FakeMenuBarHost();
    host.acceptSignIn({ pinnedExchangeId: 'XTKS' });

    await signIn(createBareMenuBar(host));

    expect(host.snapshot.pinnedExchangeId).toBe('XTKS');
  });
});

describe('the Swift bridge', () => {
  test("names exactly the script's commands", () => {
    const [commands] = findMatches(
      readText('macos/BellhourMenuBar/Script/MenuBarScript.swift'),
      /enum Command: String {\s+case (.+)/g,
    );

    expect(commands.split(', ').sort()).toEqual(
      Object.keys(createBareMenuBar(new FakeMenuBarHost())).sort(),
    );
  });

  test('exports exactly the methods of MenuBarHost', () => {
    const [swiftProtocol] = findMatches(
      readText('macos/BellhourMenuBar/Script/ScriptHost.swift'),
      /JSExport {([^}]+)}/g,
    );
    const [hostInterface] = findMatches(
      readText('src/menuBar/types.ts'),
      /interface MenuBarHost {([^}]+)}/g,
    );

    expect(findMatches(swiftProtocol, /func (\w+)/g)).toEqual(
      findMatches(hostInterface, /^ {2}(\w+)\(/gm),
    );
  });

  test('encodes the device fields that the script reads', () => {
    expect(listSwiftProperties('Device.swift')).toEqual(
      Object.keys(new FakeMenuBarHost().device).sort(),
    );
  });

  test('decodes the panel fields that the script writes', async () => {
    const host = new FakeMenuBarHost();
    const menuBar = createBareMenuBar(host);
    menuBar.beginSignIn();
    await menuBar.submitSignIn('trader@example.com');
    const { panel } = host;

    expect(listSwiftProperties('Panel.swift')).toEqual(
      Object.keys({
        ...panel,
        ...panel.labels,
        ...panel.form,
        email: undefined,
      }).sort(),
    );
  });
});
