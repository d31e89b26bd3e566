import { BUTTON_KEYS, BUTTONS } from '../../src/constants/buttons';
import { labels } from '../../src/locales/en/buttons.json';
import glyphMap from '@react-native-vector-icons/lucide/glyphmaps/Lucide.json';
import {
  MANIFEST_PATH,
  listKotlinFiles,
  readAndroidProject,
} from './rules/androidProject';
import { listElements, parseXml } from './rules/xml';

/** A `BIND_` permission protects a service; every other one is a `<uses-permission>`. */
const MANIFEST_PERMISSIONS = {
  accessibility: ['BIND_ACCESSIBILITY_SERVICE'],
  allFiles: ['MANAGE_EXTERNAL_STORAGE', 'READ_EXTERNAL_STORAGE'],
  camera: ['CAMERA'],
  contacts: ['READ_CONTACTS'],
  doNotDisturb: ['ACCESS_NOTIFICATION_POLICY'],
  microphone: ['RECORD_AUDIO', 'FOREGROUND_SERVICE_MICROPHONE'],
  notificationListener: ['BIND_NOTIFICATION_LISTENER_SERVICE'],
  notifications: ['POST_NOTIFICATIONS'],
  writeSettings: ['WRITE_SETTINGS'],
};

const project = readAndroidProject();
const kotlinCode = Object.fromEntries(listKotlinFiles(project));
const manifestElements = listElements(parseXml(project.files[MANIFEST_PATH]));

const declaredPermissions = manifestElements.map(({ tag, attributes }) =>
  tag === 'uses-permission'
    ? attributes['android:name']
    : attributes['android:permission'],
);

/** `[key, Kotlin expression]` of each entry in `BUTTON_HANDLERS`. */
const handlerEntries = [
  ...kotlinCode['java/app/perch/actions/ButtonHandlers.kt'].matchAll(
    /"(\w+)" to\s+(.+)/g,
  ),
].map(([, key, expression]) => [key, expression]);

function listIcons(key) {
  return [BUTTONS[key].icon, BUTTONS[key].activeIcon].filter(Boolean);
}

function findHandlerKeys(pattern) {
  return handlerEntries
    .filter(([, expression]) => pattern.test(expression))
    .map(([key]) => key);
}

test('the catalogue has 39 buttons', () => {
  expect(BUTTON_KEYS).toHaveLength(39);
});

test('Kotlin handles no key that the catalogue lacks', () => {
  expect(BUTTON_KEYS).toEqual(
    expect.arrayContaining(handlerEntries.map(([key]) => key)),
  );
});

describe.each(BUTTON_KEYS)('%s', key => {
  test('has a label', () => {
    expect(labels[key]).toMatch(/\S/);
  });

  test.each(listIcons(key))('has the glyph %s', icon => {
    expect(glyphMap[icon]).toEqual(expect.any(Number));
  });

  test.each(listIcons(key))('has a drawable for %s', icon => {
    const drawablePath = `res/drawable/lucide_${icon.replaceAll('-', '_')}.xml`;

    expect(project.files[drawablePath]).toContain('<vector');
  });

  test('has exactly one Kotlin handler', () => {
    expect(
      handlerEntries.filter(([handlerKey]) => handlerKey === key),
    ).toHaveLength(1);
  });
});

test.each(
  BUTTON_KEYS.filter(key => BUTTONS[key].requiredPermission).flatMap(key =>
    MANIFEST_PERMISSIONS[BUTTONS[key].requiredPermission].map(name => [
      key,
      name,
    ]),
  ),
)('the manifest declares the permission of %s, %s', (_key, name) => {
  expect(declaredPermissions).toContain(`android.permission.${name}`);
});

test('exactly the global actions ask for the accessibility service', () => {
  expect(findHandlerKeys(/GLOBAL_ACTION_/)).toEqual(
    BUTTON_KEYS.filter(
      key => BUTTONS[key].requiredPermission === 'accessibility',
    ),
  );
});

test.each(findHandlerKeys(/^Search\(/))('%s opens its own route', key => {
  const routeName = key.replace(/[A-Z]/g, '_$&').toUpperCase();

  expect(findHandlerKeys(new RegExp(`SearchRoute\\.${routeName}\\)`))).toEqual([
    key,
  ]);
});

test('screen recording requests the permission that shows its Stop notification', () => {
  expect(
    kotlinCode['java/app/perch/screenrecord/ScreenRecordActivity.kt'],
  ).toContain('Manifest.permission.POST_NOTIFICATIONS');
});

test('the accessibility service asks for no event and no capability', () => {
  const { attributes } = parseXml(
    project.files['res/xml/system_action_service.xml'],
  );

  expect(attributes).toEqual({
    'xmlns:android': expect.any(String),
    'android:accessibilityFeedbackType': 'feedbackGeneric',
    'android:canRetrieveWindowContent': 'false',
    'android:description': expect.any(String),
    'android:isAccessibilityTool': 'false',
  });
});

test('no Kotlin file reads a notification', () => {
  const readingPaths = Object.keys(kotlinCode).filter(filePath =>
    /StatusBarNotification|[aA]ctiveNotifications/.test(kotlinCode[filePath]),
  );

  expect(readingPaths).toEqual([]);
});
