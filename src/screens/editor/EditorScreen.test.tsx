import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressBack,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/support/render';
import {
  enterText,
  moveSlider,
  renderEditor,
  saveConfig,
} from '../../../test/support/editor';
import * as touchableModule from '../../components/Touchable';
import { configEnginesChanged } from '../../store/configsSlice';

describe('saving', () => {
  test('stores every control', async () => {
    const { store } = await renderEditor();
    await pressControl('radio', '4×2');
    await pressControl('radio', 'Lumen');
    await pressControl('radio', 'Violet');
    moveSlider('Transparency', 40);
    moveSlider('Blur', 9);
    moveSlider('Corner radius', 0);
    await pressControl('radio', 'Dark');
    await pressButton('Search engine');
    await pressControl('radio', 'Ecosia');
    await pressControl('switch', 'Recent apps');
    await pressControl('switch', 'Now playing');
    enterText('Name', '  Work  ');

    expect(await saveConfig(store)).toMatchObject({
      name: 'Work',
      size: '4x2',
      style: 'lumen',
      colorHex: '#7B5BE0',
      autoColor: false,
      transparency: 40,
      blur: 9,
      cornerRadius: 0,
      themeMode: 'dark',
      engineId: 'ecosia',
      showRecentApps: true,
      showNowPlaying: true,
    });
    expect(screen.getByText('Your widgets')).toBeOnTheScreen();
  });

  test('tracks the event', async () => {
    const trackEvent = jest.fn();
    await renderEditor({
      configure: services => (services.analytics = { trackEvent }),
    });
    await pressButton('Save');
    expect(trackEvent.mock.calls).toEqual([['widgetSaved']]);
  });

  test('refuses a blank name', async () => {
    const { store } = await renderEditor();
    enterText('Name', '   ');
    expect((await saveConfig(store)).name).toBe('Everyday');
    expect(screen.getByRole('alert')).toHaveTextContent(
      /Give the widget a name/,
    );
  });

  test('keeps an engine that Search changed while the editor was open', async () => {
    const { store, config } = await renderEditor();
    moveSlider('Blur', 3);
    act(() => store.dispatch(configEnginesChanged([config.id], 'bing')));
    expect(await saveConfig(store)).toMatchObject({
      blur: 3,
      engineId: 'bing',
    });
  });

  test('leads from a template to Home and the pin offer', async () => {
    await renderApp();
    await pressControl('tab', 'Templates');
    await pressButton('Use Focus layout');
    await pressButton('Save');
    await pressButton('Add to home screen');
    expect(screen.getByText('On home screen')).toBeOnTheScreen();
  });

  test('offers pinning once for a new widget', async () => {
    const { services } = await renderApp();
    await pressButton('New widget');
    await pressButton('Save');
    await pressButton('Not now');
    expect(screen.queryByText('Not now')).toBeNull();
    expect(services.widgets.bindings).toEqual([]);
  });
});

describe('colour', () => {
  test.each([
    ['3ddc84', '#3DDC84'],
    [' #80 3d dc 84 ', '#803DDC84'],
  ])('normalises "%s" to %s', async (text, colorHex) => {
    const { store } = await renderEditor();
    enterText('Hex colour', text);
    expect(await saveConfig(store)).toMatchObject({
      colorHex,
      autoColor: false,
    });
  });

  test('refuses other text and shows the format', async () => {
    const { store, config } = await renderEditor();
    enterText('Hex colour', 'teal');
    expect(await saveConfig(store)).toEqual(config);
    expect(screen.getByRole('alert')).toHaveTextContent(/#RRGGBB or #AARRGGBB/);
  });

  test('a swatch replaces invalid text and wallpaper colours', async () => {
    const { store } = await renderEditor({ config: { dynamicColor: true } });
    enterText('Hex colour', 'teal');
    await pressControl('radio', 'Sky');
    expect(await saveConfig(store)).toMatchObject({
      colorHex: '#DCEAFF',
      dynamicColor: false,
    });
  });

  test('the mixer keeps the alpha, and the hue through black', async () => {
    const { store } = await renderEditor({ config: { colorHex: '#80FF0000' } });
    await pressButton('Mix a colour');
    moveSlider('Hue', 240);
    moveSlider('Shade', 0);
    moveSlider('Shade', 50);
    expect((await saveConfig(store)).colorHex).toBe('#800000FF');
  });

  test.each([
    [30, 0],
    [31, 1],
  ])('API %i has %i wallpaper colours switches', async (apiLevel, count) => {
    await renderEditor({ phone: { apiLevel } });
    expect(screen.queryAllByLabelText('Wallpaper colours')).toHaveLength(count);
  });

  test.each([
    [0, 25],
    [10, 10],
  ])('Lumen turns a transparency of %i into %i', async (before, after) => {
    const { store } = await renderEditor({ config: { transparency: before } });
    await pressControl('radio', 'Lumen');
    expect((await saveConfig(store)).transparency).toBe(after);
  });
});

describe('notes', () => {
  test.each([
    [30, /needs Android 12/],
    [31, /over your blurred home screen/],
  ])('explain blur on API %i', async (apiLevel, note) => {
    await renderEditor({ phone: { apiLevel } });
    moveSlider('Blur', 5);
    expect(screen.getByText(note)).toBeOnTheScreen();
  });

  test('explain size once the widget is pinned', async () => {
    const { services, config } = await renderEditor();
    await act(() => services.widgets.requestPin(config.id, config.size));
    await advanceTime();
    expect(screen.getByText(/with its handles/)).toBeOnTheScreen();
  });

  test('offer a two-row size for recent apps', async () => {
    const { store } = await renderEditor({ config: { size: '5x1' } });
    await pressControl('switch', 'Recent apps');
    await pressButton('Use 5×2');
    expect((await saveConfig(store)).size).toBe('5x2');
  });
});

describe('permissions', () => {
  const phone = { deniedPermissions: ['notificationListener', 'usageAccess'] };

  test('usage access is asked for only through its link', async () => {
    await renderEditor({ phone });
    await pressControl('switch', 'Recent apps');
    expect(screen.queryByText('Allow usage access')).toBeNull();

    await pressButton('Include apps opened anywhere');
    expect(screen.getByText('Allow usage access')).toBeOnTheScreen();
  });

  test('now playing stays on, with a note, after Cancel', async () => {
    await renderEditor({ phone });
    await pressControl('switch', 'Now playing');
    await pressButton('Cancel');
    expect(screen.getByRole('switch', { name: 'Now playing' })).toBeChecked();
    expect(screen.getByText(/until Perch has notification/)).toBeOnTheScreen();
  });

  test('a template with now playing asks for notification access', async () => {
    await renderApp({ phone });
    await pressControl('tab', 'Templates');
    await pressButton('Use Music deck');
    expect(screen.getByText('Allow notification access')).toBeOnTheScreen();
  });

  test('a stored config does not ask again when it is opened', async () => {
    await renderEditor({ phone, config: { showNowPlaying: true } });
    expect(screen.queryByText('Allow notification access')).toBeNull();
  });
});

describe('leaving', () => {
  test('asks nothing after an edit is reverted', async () => {
    await renderEditor();
    moveSlider('Blur', 5);
    moveSlider('Blur', 0);
    await pressButton('Back');
    expect(screen.getByText('Your widgets')).toBeOnTheScreen();
  });

  test('system Back asks first, and "Keep editing" keeps the edits', async () => {
    const { services, store } = await renderEditor();
    moveSlider('Blur', 5);
    await pressBack(services);
    await pressButton('Keep editing');
    expect((await saveConfig(store)).blur).toBe(5);
  });

  test('Discard drops the edits', async () => {
    const { store, config } = await renderEditor();
    moveSlider('Blur', 5);
    await pressButton('Back');
    await pressButton('Discard');
    expect(screen.getByText('Your widgets')).toBeOnTheScreen();
    expect(store.getState().configs).toEqual([config]);
  });

  test('a confirmed Delete does not also ask about edits', async () => {
    await renderEditor();
    moveSlider('Blur', 5);
    await pressButton('Delete widget');
    await pressButton('Delete');
    expect(screen.getByText(/No widgets yet/)).toBeOnTheScreen();
  });
});

test('a slider drag renders no button, row or swatch', async () => {
  const renderTouchable = jest.spyOn(touchableModule, 'Touchable');
  await renderEditor();
  moveSlider('Transparency', 10);
  expect(renderTouchable).toHaveBeenCalled();

  renderTouchable.mockClear();
  moveSlider('Transparency', 11);
  expect(renderTouchable).not.toHaveBeenCalled();
});
