import { act, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import {
  advanceTime,
  pressBack,
  pressButton,
  pressControl,
  renderSearchApp,
} from '../../../test/support/render';
import {
  getSearchField,
  submitQuery,
  typeQuery,
} from '../../../test/support/search';

async function launchAgain(services) {
  act(() => services.searchWindow.launch());
  await advanceTime();
}

test('each intent starts with an empty field', async () => {
  const { services } = await renderSearchApp();
  await typeQuery('cats');
  await launchAgain(services);
  expect(getSearchField()).toHaveDisplayValue('');
});

test('each intent focuses the field', async () => {
  const { services } = await renderSearchApp();
  TextInput.prototype.focus.mockClear();
  await launchAgain(services);
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});

test('Back closes a sheet before the window', async () => {
  const { services } = await renderSearchApp();
  await pressButton('Search engine: DuckDuckGo');
  await pressBack(services);
  expect(screen.queryByRole('radio')).toBeNull();
  expect(services.searchWindow.isOpen).toBe(true);
});

test('Back returns from the Private Browser to the query', async () => {
  const { services } = await renderSearchApp({
    request: { route: 'privateSearch' },
  });
  await submitQuery('gift');
  await pressBack(services);
  expect(getSearchField()).toHaveDisplayValue('gift');
});

test('Back closes the window', async () => {
  const { services } = await renderSearchApp();
  await pressBack(services);
  expect(services.searchWindow.isOpen).toBe(false);
});

test('Back is left to the main app while the window is paused', async () => {
  const { services } = await renderSearchApp();
  act(() => services.searchWindow.setResumed(false));
  expect(services.device.pressBack()).toBe(false);
});

describe('text from another app', () => {
  const options = { request: { text: 'weather' } };

  test('is neither submitted nor sent for suggestions', async () => {
    const { services } = await renderSearchApp(options);
    await advanceTime(1000);
    expect([
      ...services.phone.openedTargets,
      ...services.suggestServer.requests,
    ]).toEqual([]);
  });

  test('is sent for suggestions once edited', async () => {
    const { services } = await renderSearchApp(options);
    await typeQuery('weather r');
    expect(services.suggestServer.requests).toMatchObject([
      { query: 'weather r' },
    ]);
  });
});

describe('paste and go', () => {
  const renderPaste = text =>
    renderSearchApp({ request: { route: 'pasteAndGo', text } });

  test('opens a web address', async () => {
    const { services } = await renderPaste('https://example.com/a');
    expect(services.phone.openedTargets).toEqual([
      { kind: 'url', value: 'https://example.com/a' },
    ]);
  });

  test('searches any other scheme as text', async () => {
    const { services } = await renderPaste('intent://example.com#Intent;end');
    expect(services.phone.openedTargets).toEqual([]);
    expect(getSearchField()).toHaveDisplayValue(
      'intent://example.com#Intent;end',
    );
  });

  test('refuses an overlong web address, which may have been cut short', async () => {
    const { services } = await renderPaste(
      `https://example.com/${'a'.repeat(2000)}`,
    );
    expect(services.phone.openedTargets).toEqual([]);
  });

  test('reports an empty clipboard', async () => {
    await renderPaste('');
    expect(
      screen.getByText('There’s nothing on the clipboard'),
    ).toBeOnTheScreen();
  });
});

describe('voice search', () => {
  test('puts what was heard into the field', async () => {
    await renderSearchApp({ request: { route: 'voiceSearch' } });
    expect(getSearchField()).toHaveDisplayValue('weather this weekend');
  });

  test('says so when the phone has no recogniser', async () => {
    await renderSearchApp({
      request: { route: 'voiceSearch' },
      configure: services => services.phone.unhandledKinds.add('speech'),
    });
    expect(screen.getByText(/Voice search isn’t available/)).toBeOnTheScreen();
  });
});

test('the switch-engine button sets the engine', async () => {
  const { store } = await renderSearchApp({
    request: { route: 'switchEngine' },
  });
  await pressControl('radio', 'Bing');
  expect(store.getState().settings.defaultEngineId).toBe('bing');
});

test('a screen-record button without its permission also explains screen capture', async () => {
  await renderSearchApp({
    phone: { deniedPermissions: ['microphone'] },
    request: {
      route: 'permission',
      permission: 'microphone',
      text: 'screenRecordMic',
    },
  });
  expect(screen.getByText(/before it captures your screen/)).toBeOnTheScreen();
});
