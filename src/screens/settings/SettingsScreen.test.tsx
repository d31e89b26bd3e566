import { fireEvent, screen } from '@testing-library/react-native';
import { lazy } from 'react';
import { SAMPLE_APPS } from '../../../dev/sample/apps';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderComponent,
} from '../../../test/support/render';
import { createHistoryEntry } from '../../../test/support/storage';
import { enterText } from '../../../test/support/editor';
import { configSaved } from '../../store/configsSlice';
import { historyEntryAdded } from '../../store/historySlice';
import { appHidden, sourceToggled } from '../../store/settingsSlice';
import { createWidgetConfig } from '../../widget/createWidgetConfig';
import { SettingsScreen } from './SettingsScreen';

const NO_PROVIDERS = {
  AdSlot: undefined,
  analytics: undefined,
  crashReporter: undefined,
};
const ADD_SEARCH = historyEntryAdded(createHistoryEntry('cats'));

async function renderSettings(options) {
  const context = await renderComponent(<SettingsScreen />, options);
  return { ...context, getSettings: () => context.store.getState().settings };
}

describe('default engine', () => {
  async function chooseQwant(configEngineIds) {
    const { store } = await renderSettings({
      actions: configEngineIds.map(engineId =>
        configSaved(createWidgetConfig({ engineId })),
      ),
    });
    await pressButton(/Default engine/);
    await pressControl('radio', 'Qwant');
    return store;
  }
  const listConfigEngines = store =>
    store.getState().configs.map(config => config.engineId);

  test('changes with no offer when no widget uses another engine', async () => {
    const store = await chooseQwant(['qwant']);
    expect(store.getState().settings.defaultEngineId).toBe('qwant');
    expect(screen.queryByText(/Change your widget/)).toBeNull();
  });

  test('changes the widgets when the offer is accepted', async () => {
    const store = await chooseQwant(['google', 'qwant', 'bing']);
    await pressButton('Change 2 widgets');
    expect(listConfigEngines(store)).toEqual(['qwant', 'qwant', 'qwant']);
  });

  test('leaves the widgets when the offer is declined', async () => {
    const store = await chooseQwant(['google']);
    await pressButton('Keep it as it is');
    expect(listConfigEngines(store)).toEqual(['google']);
  });
});

describe('prefix editor', () => {
  async function submitBingPrefix(text) {
    const { getSettings } = await renderSettings();
    await pressButton(/Engine prefixes/);
    await pressButton('Bing, prefix b');
    enterText('Prefix', text);
    fireEvent(screen.getByLabelText('Prefix'), 'submitEditing');
    await advanceTime();
    return getSettings().enginePrefixes.bing;
  }

  test('saves the normalised prefix and returns to the list', async () => {
    expect(await submitBingPrefix('!MS ')).toBe('ms');
    expect(
      screen.getByRole('button', { name: 'Bing, prefix ms' }),
    ).toBeOnTheScreen();
  });

  test('names the engine that has the prefix already', async () => {
    expect(await submitBingPrefix('!DDG ')).toBe('b');
    expect(screen.getByText('DuckDuckGo already uses !ddg')).toBeOnTheScreen();
  });
});

test.each([
  ['Web suggestions', 'switch', { suggestionsEnabled: false }],
  ['Save search history', 'switch', { historyEnabled: false }],
  ['Apps', 'switch', { enabledSources: { apps: false, files: true } }],
  ['Dark', 'radio', { appTheme: 'dark' }],
])('stores a press on "%s"', async (name, role, expectedSettings) => {
  const { services } = await renderSettings();
  await pressControl(role, name);
  expect(JSON.parse(services.storage.entries.get('settings'))).toMatchObject(
    expectedSettings,
  );
});

test('clears the history only after confirmation', async () => {
  await renderSettings({ actions: [ADD_SEARCH] });
  await pressButton(/Clear history/);
  await pressButton('Cancel');
  await pressButton(/1 search/);
  await pressButton('Clear history');
  expect(screen.getByText('No searches')).toBeOnTheScreen();
});

describe('sources', () => {
  test.each([
    ['Contacts', 'contacts', 'contacts', 'Allow contacts'],
    ['Files', 'files', 'allFiles', 'Allow file access'],
  ])(
    'enabling %s without access opens the Permission Sheet',
    async (name, sourceId, permission, title) => {
      await renderSettings({
        phone: { deniedPermissions: [permission] },
        actions: [sourceToggled({ sourceId, isEnabled: false })],
      });
      await pressControl('switch', name);
      expect(screen.getByText(title)).toBeOnTheScreen();
    },
  );

  test('disabling a source without access asks for nothing', async () => {
    await renderSettings({ phone: { deniedPermissions: ['contacts'] } });
    await pressControl('switch', 'Contacts');
    expect(screen.queryByText('Allow contacts')).toBeNull();
  });
});

describe('hidden apps', () => {
  const [app] = SAMPLE_APPS;

  test('restores an app', async () => {
    const { getSettings } = await renderSettings({
      actions: [appHidden(app.id)],
    });
    await pressButton(/Hidden apps/);
    await pressButton(`Restore ${app.label}`);
    expect(getSettings().hiddenAppIds).toEqual([]);
    expect(screen.getByText(/No apps are hidden/)).toBeOnTheScreen();
  });

  test('offers a retry when the app list fails', async () => {
    const { services } = await renderSettings({ actions: [appHidden(app.id)] });
    jest
      .spyOn(services.apps, 'listApps')
      .mockRejectedValueOnce(new Error('Binder died'));
    await pressButton(/Hidden apps/);
    await pressButton('Try again');
    expect(screen.getByText(app.label)).toBeOnTheScreen();
  });
});

describe('access', () => {
  test('accessibility status follows a grant through the Permission Sheet', async () => {
    await renderSettings({ phone: { deniedPermissions: ['accessibility'] } });
    expect(screen.getByText('Off')).toBeOnTheScreen();
    await pressButton(/Accessibility status/);
    await pressButton('Open system settings');
    expect(screen.getByText('On')).toBeOnTheScreen();
  });

  test('accessibility status opens system settings while the service is on', async () => {
    const { services } = await renderSettings();
    await pressButton(/Accessibility status/);
    expect(services.phone.openedTargets).toEqual([
      { kind: 'permissionSettings', value: 'accessibility' },
    ]);
  });

  test('"Use Perch as assistant" opens the assistant page', async () => {
    const { services } = await renderSettings();
    await pressButton(/Use Perch as assistant/);
    await pressButton('Open system settings');
    expect(services.phone.openedTargets).toEqual([
      { kind: 'settings', value: 'android.settings.VOICE_INPUT_SETTINGS' },
    ]);
  });

  test('reports an assistant page that the phone lacks', async () => {
    const { services } = await renderSettings();
    services.phone.unhandledKinds.add('settings');
    await pressButton(/Use Perch as assistant/);
    await pressButton('Open system settings');
    expect(
      screen.getByText('This phone can’t open that setting'),
    ).toBeOnTheScreen();
  });
});

describe('providers', () => {
  const pendingPromise = new Promise(() => {});
  const throwError = () => {
    throw new Error('Provider failure');
  };
  const renderWithProviders = providers =>
    renderSettings({
      actions: [ADD_SEARCH],
      configure: services => Object.assign(services, NO_PROVIDERS, providers),
    });

  /** Clearing sends an analytics event, and its failed write sends a crash report. */
  async function captureScreenAfterClearing(providers) {
    const { services } = await renderWithProviders(providers);
    services.storage.failsWrites = true;
    await pressButton(/Clear history/);
    await pressButton('Clear history');
    const renderedTree = JSON.stringify(screen.toJSON());
    screen.unmount();
    return renderedTree;
  }

  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['throw', throwError, load => load],
    ['reject', async () => throwError(), lazy],
    ['hang', () => pendingPromise, lazy],
  ])(
    'that %s change nothing on screen',
    async (_name, callProvider, createAdSlot) => {
      jest.spyOn(console, 'warn').mockImplementation();
      jest.spyOn(console, 'error').mockImplementation();
      const calls = [
        jest.fn(callProvider),
        jest.fn(callProvider),
        jest.fn(callProvider),
      ];
      const [loadAd, trackEvent, reportError] = calls;
      const expectedTree = await captureScreenAfterClearing({});
      const tree = await captureScreenAfterClearing({
        AdSlot: createAdSlot(loadAd),
        analytics: { trackEvent },
        crashReporter: { reportError },
      });
      expect(tree).toBe(expectedTree);
      calls.forEach(call => expect(call).toHaveBeenCalled());
    },
  );

  test('the Privacy note says that nothing is collected when there are none', async () => {
    await renderWithProviders({});
    await pressButton(/Privacy/);
    expect(
      screen.getByText(/no ads and collects no analytics/),
    ).toBeOnTheScreen();
  });

  test('the Privacy note discloses a provider', async () => {
    await renderWithProviders({ analytics: { trackEvent() {} } });
    await pressButton(/Privacy/);
    expect(screen.getByText(/counts which features/)).toBeOnTheScreen();
    expect(screen.queryByText(/collects no analytics/)).toBeNull();
  });
});

test('offers access to a source that is on but denied, until it is granted', async () => {
  await renderSettings({ phone: { deniedPermissions: ['contacts'] } });
  await pressButton('Allow access to Contacts');
  await pressButton('Allow');
  expect(screen.queryByText('Allow access to Contacts')).toBeNull();
});
