import { readFileSync } from 'node:fs';
import { act, render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';
import { createNativeEvent } from '../support/nativeEvent';

// index.js, the adapters and the screens are real. Only the native side is mocked.
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: require('../../dev/fakes/storage').createFakeStorage,
}));
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('../../src/App', () => {
  mockEvaluatedRoots.push('App');
  return jest.requireActual('../../src/App');
});

jest.useFakeTimers();

const mockEvaluatedRoots = [];
const rootProviders = {};
const CAMERA_APP = {
  id: '0|org.example.camera/org.example.camera.Main',
  label: 'Camera',
  iconUri: 'file:///icons/camera.png',
  isWorkProfile: false,
  canUninstall: true,
};
let request = {
  id: 1,
  route: 'search',
  widgetId: null,
  text: '',
  permission: null,
};

Object.assign(NativeModules, {
  PerchApps: {
    listApps: async () => [CAMERA_APP],
    onAppsChange: createNativeEvent(),
  },
  PerchContacts: { onContactsChange: createNativeEvent() },
  PerchDevice: {
    hasRestrictedSettings: () => false,
    setNavigationBarDark: jest.fn(),
  },
  PerchIntents: { filterResolvableActions: async actions => actions },
  PerchPermissions: { listGranted: async () => [] },
  PerchPrivateBrowsing: {},
  PerchRecorder: {},
  PerchSearchWindow: {
    getState: () => ({ request, isResumed: true, hasFocus: true }),
    setBackgroundBlur: async () => false,
    setSecure: jest.fn(),
    onStateChange: createNativeEvent(),
  },
  PerchTimer: {},
  PerchWidgets: {
    publishSnapshot: async () => undefined,
    retainSnapshots: async () => undefined,
    publishRecentApps: async () => undefined,
    readLiveState: async () => ({
      nowPlaying: null,
      recentAppIds: [],
      wallpaperPalettes: null,
    }),
    onRedraw: createNativeEvent(),
    listBindings: async () => [],
    listFailedButtons: async () => [],
    onBindingsChange: createNativeEvent(),
  },
});

function renderRoot(componentName) {
  const Root = rootProviders[componentName]();
  render(<Root />);
}

let rootsEvaluatedAtStart;

beforeAll(() => {
  jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation((name, provider) => {
      rootProviders[name] = provider;
    });
  require('../../index');
  rootsEvaluatedAtStart = [...mockEvaluatedRoots];
});

test('start-up does not evaluate the main root', () => {
  expect(rootsEvaluatedAtStart).toEqual([]);
});

test.each(['MainActivity', 'search/SearchActivity'])(
  'the component that %s names is registered',
  activity => {
    const source = readFileSync(
      `android/app/src/main/java/app/perch/${activity}.kt`,
      'utf8',
    );
    const [, componentName] = /getMainComponentName.* = "(\w+)"/.exec(source);

    expect(rootProviders).toHaveProperty(componentName);
  },
);

test('the main root starts on Home', async () => {
  renderRoot('Perch');

  expect(await screen.findByText(/No widgets yet/)).toBeOnTheScreen();
});

test('the search root finds an installed app for the text of a new intent', async () => {
  renderRoot('PerchSearch');
  await screen.findByLabelText('Search');

  request = { ...request, id: 2, text: 'camera' };
  act(() => NativeModules.PerchSearchWindow.onStateChange.emit());

  expect(await screen.findByText('Camera')).toBeOnTheScreen();
});
