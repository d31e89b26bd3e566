import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderSearchApp,
} from '../../../../test/support/render';
import {
  getSearchField,
  listHeadings,
  pressEnter,
  submitQuery,
  SUGGESTION_DELAY_MS,
  typeQuery,
} from '../../../../test/support/search';
import { configSaved } from '../../../store/configsSlice';
import { createWidgetConfig } from '../../../widget/createWidgetConfig';

const getOpenedUrls = services =>
  services.phone.openedTargets.map(target => target.value);

function renderFromWidget(overrides) {
  const config = createWidgetConfig(overrides);
  return renderSearchApp({
    request: { widgetId: 7 },
    configure: services => services.widgets.bindWidget(7, config.id),
    actions: [configSaved(config)],
  });
}

test('Enter uses the text now in the field, even ahead of the last render', async () => {
  const { services } = await renderSearchApp();
  await typeQuery('ca');
  await pressEnter('cats');
  expect(getOpenedUrls(services)).toEqual(['https://duckduckgo.com/?q=cats']);
});

test('an unknown prefix is searched as text', async () => {
  const { services } = await renderSearchApp();
  await submitQuery('!nope c++');
  expect(getOpenedUrls(services)).toEqual([
    'https://duckduckgo.com/?q=!nope%20c%2B%2B',
  ]);
});

test.each([
  ['a blank query', '  '],
  ['a bare prefix', '!g '],
  ['an overlong query', 'a'.repeat(2001)],
])('Enter opens nothing for %s', async (_description, text) => {
  const { services } = await renderSearchApp();
  await submitQuery(text);
  expect(getOpenedUrls(services)).toEqual([]);
});

test('a prefix holds for one search only', async () => {
  const { store } = await renderSearchApp();
  await submitQuery('!g cats');
  expect(store.getState().settings.defaultEngineId).toBe('duckduckgo');
});

test('with no widget, the engine sheet sets the default engine', async () => {
  const { store } = await renderSearchApp();
  await pressButton('Search engine: DuckDuckGo');
  await pressControl('radio', 'Qwant');
  expect(store.getState().settings.defaultEngineId).toBe('qwant');
});

test('Search uses the engine of the widget that opened it', async () => {
  const { services } = await renderFromWidget({ engineId: 'bing' });
  await submitQuery('cats');
  expect(getOpenedUrls(services)).toEqual([
    'https://www.bing.com/search?q=cats',
  ]);
});

test('the strip sets the engine of that widget only', async () => {
  const { store } = await renderFromWidget({ engineId: 'bing' });
  await pressButton('Search with Ecosia');
  const { configs, settings } = store.getState();
  expect([configs[0].engineId, settings.defaultEngineId]).toEqual([
    'ecosia',
    'duckduckgo',
  ]);
});

test('choosing an engine removes the prefix that would override it', async () => {
  await renderSearchApp();
  await typeQuery('!g qzx');
  await pressButton('Search with Ecosia');
  expect(getSearchField()).toHaveDisplayValue('qzx');
});

test('choosing an engine does not send text from another app', async () => {
  const { services } = await renderSearchApp({ request: { text: '!g diary' } });
  await pressButton('Search with Ecosia');
  await advanceTime(SUGGESTION_DELAY_MS);
  expect(services.suggestServer.requests).toEqual([]);
});

test('Search blurs the home screen as the widget asks', async () => {
  const { services } = await renderFromWidget({ blur: 12 });
  expect(services.searchWindow.blurRadius).toBe(12);
});

test('a suggestion on the strip is searched with a tap', async () => {
  const { services } = await renderSearchApp();
  await typeQuery('wea');
  await pressButton('Search for “weather radar”');
  expect(getOpenedUrls(services)).toEqual([
    'https://duckduckgo.com/?q=weather%20radar',
  ]);
});

test('a suggestion can be put into the field, behind the prefix', async () => {
  await renderSearchApp();
  await typeQuery('!g wea');
  await pressButton('Put “weather radar” in the field');
  expect(getSearchField()).toHaveDisplayValue('!g weather radar ');
});

test('an engine without an endpoint shows no web group', async () => {
  await renderFromWidget({ engineId: 'mojeek' });
  await typeQuery('wea');
  expect(listHeadings()).not.toContain('Web suggestions');
});

test('says so when there is no browser', async () => {
  const { services } = await renderSearchApp();
  services.phone.unhandledKinds.add('url');
  await submitQuery('cats');
  expect(
    screen.getByText('No browser is available to open that'),
  ).toBeOnTheScreen();
});
