import path from 'node:path';
import { findMatches, listFiles, readText } from '../repositoryFiles';
import {
  KOTLIN_DIRECTORY,
  MANIFEST_PATH,
  readAttributes,
  readElements,
  RESOURCE_DIRECTORY,
} from './androidProject';

const xmlPaths = listFiles(RESOURCE_DIRECTORY, '.xml');
const layoutPaths = listFiles(`${RESOURCE_DIRECTORY}/layout`, '.xml');
const soundNames = listFiles('src/assets/sounds/raw', '.wav').map(
  filePath => `raw/${path.parse(filePath).name}`,
);

/** The `type/name` of each resource that `filePath` defines. */
function getDefinitions(filePath: string) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type === 'values') {
    return readElements(filePath)
      .filter(element => element.parentNode?.nodeName === 'resources')
      .map(element => `${element.tagName}/${element.getAttribute('name')}`);
  }
  return [
    `${type}/${path.parse(filePath).name}`,
    ...findMatches(readText(filePath), /@\+(id\/\w+)/g),
  ];
}

function findUndefinedResources(references: string[]) {
  const definitions = [...xmlPaths.flatMap(getDefinitions), ...soundNames];
  return references.filter(reference => !definitions.includes(reference));
}

test('every XML file is well-formed', () => {
  expect(() =>
    [MANIFEST_PATH, ...xmlPaths].map(filePath => readElements(filePath)),
  ).not.toThrow();
});

test('every resource that XML references exists', () => {
  const references = [MANIFEST_PATH, ...xmlPaths].flatMap(filePath =>
    findMatches(readText(filePath), /@([a-z]+\/[\w.]+)/g),
  );

  expect(references).toContain('xml/market_widget_info');
  expect(findUndefinedResources(references)).toEqual([]);
});

test('every resource that Kotlin references exists', () => {
  const references = listFiles(KOTLIN_DIRECTORY, '.kt')
    .flatMap(filePath =>
      findMatches(readText(filePath), /(?<![\w.])R\.(\w+\.\w+)/g),
    )
    .map(reference => reference.replace('.', '/'));

  expect(references).toContain('layout/widget_frame');
  expect(findUndefinedResources(references)).toEqual([]);
});

test('the resource shrinker keeps every sound and the notification icon', () => {
  const keepRules = readText(
    `${RESOURCE_DIRECTORY}/raw/com_bellhour_app_keep.xml`,
  );

  expect(findMatches(keepRules, /@(\w+\/\w+)/g)).toEqual([
    'drawable/ic_notification',
    ...soundNames,
  ]);
});

test.each(layoutPaths)(
  '%s has only views that a launcher can inflate',
  filePath => {
    const remoteViewTags = [
      'Chronometer',
      'FrameLayout',
      'ImageView',
      'LinearLayout',
      'RelativeLayout',
      'TextView',
    ];
    const tagNames = readElements(filePath).map(element => element.tagName);

    expect(remoteViewTags).toEqual(expect.arrayContaining(tagNames));
  },
);

test('the card has every view of the row, since one function fills both', () => {
  const readIds = (name: string) =>
    readAttributes(
      `${RESOURCE_DIRECTORY}/layout/${name}.xml`,
      '*',
      'android:id',
    );

  expect(readIds('widget_card')).toEqual(
    expect.arrayContaining(readIds('widget_row')),
  );
});

test('the launcher icon has the paths of the brand mark', () => {
  const iconPath = `${RESOURCE_DIRECTORY}/drawable/ic_launcher_foreground.xml`;

  expect(readAttributes(iconPath, 'path', 'android:pathData')).toEqual(
    readAttributes('src/assets/brand/mark.svg', 'path', 'd'),
  );
});
