import { readFileSync } from 'node:fs';
import { MAX_QUERY_LENGTH } from '../../src/constants/limits';
import { SETTINGS_PAGES } from '../../src/constants/settingsPages';
import { DARK_THEME, LIGHT_THEME } from '../../src/theme/theme';
import { PERMISSION_IDS } from '../../src/types/permission';
import { MANIFEST_PATH, readAndroidProject } from './rules/androidProject';
import { listElements, parseXml } from './rules/xml';

const { files } = readAndroidProject();

const readKotlin = name => files[`java/app/perch/${name}.kt`];

const listMatches = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]).sort();

const listEnumIds = name => listMatches(readKotlin(name), /[A-Z]\("(\w+)"\),/g);

const findElement = (filePath, tag) =>
  listElements(parseXml(files[filePath])).find(element => element.tag === tag);

test('SearchRoute has exactly the routes of LaunchRoute', () => {
  const [routeTypes] = readFileSync('src/types/launch.ts', 'utf8').match(
    /type ToolRoute[^]*type LaunchRoute[^;]*/,
  );

  expect(listEnumIds('search/SearchRoute')).toEqual(
    listMatches(routeTypes, /'(\w+)'/g),
  );
});

test('PermissionId has exactly the ids of PERMISSION_IDS', () => {
  expect(listEnumIds('permissions/PermissionId')).toEqual(
    [...PERMISSION_IDS].sort(),
  );
});

test('truncated launch text still exceeds the query limit, even as emoji', () => {
  const [maxLength] = listMatches(
    readKotlin('search/LaunchText'),
    /MAX_LAUNCH_TEXT_LENGTH = (\d+)/g,
  );

  expect(Number(maxLength) / 2).toBeGreaterThan(MAX_QUERY_LENGTH);
});

test('the manifest queries exactly the settings pages that Search resolves', () => {
  const queriedActions = listElements(findElement(MANIFEST_PATH, 'queries'))
    .filter(({ tag }) => tag === 'action')
    .map(({ attributes }) => attributes['android:name'])
    .filter(action => action !== 'android.intent.action.MAIN');

  expect(queriedActions.sort()).toEqual(
    SETTINGS_PAGES.map(page => page.action).sort(),
  );
});

test.each([
  ['values', LIGHT_THEME],
  ['values-night', DARK_THEME],
])('the window colours in %s equal the theme', (directory, { colors }) => {
  const resources = parseXml(files[`res/${directory}/colors.xml`]).children.map(
    ({ attributes, text }) => [attributes.name, text],
  );

  expect(Object.fromEntries(resources)).toMatchObject({
    theme_background: colors.background,
    theme_primary: colors.primary,
  });
});

test('backup is off', () => {
  expect(findElement(MANIFEST_PATH, 'application').attributes).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])(
  '%s excludes all app storage',
  section => {
    const rules = findElement('res/xml/data_extraction_rules.xml', section);

    expect(
      rules.children.map(({ tag, attributes }) => [tag, attributes]),
    ).toEqual(
      expect.arrayContaining(
        ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => [
          'exclude',
          { domain, path: '.' },
        ]),
      ),
    );
  },
);

test('edge-to-edge is on, which the keyboard padding requires', () => {
  expect(readFileSync('android/gradle.properties', 'utf8')).toMatch(
    /^edgeToEdgeEnabled=true$/m,
  );
});
