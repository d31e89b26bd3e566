import { showKeyboard } from '../../test/browser/preview.mjs';

const LONG_NAMES = [
  'Weekday mornings on the 7:42 to Waterloo',
  'شريط البحث للعمل والسفر والموسيقى',
];

const pressButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).click();
const selectTab = (page, name) => page.getByRole('tab', { name }).click();
const toggleTile = (page, name) =>
  page.getByRole('checkbox', { name, exact: true }).click();
const scrollTo = (locator, block = 'start') =>
  locator.evaluate(
    (element, position) => element.scrollIntoView({ block: position }),
    block,
  );
const findHeading = (page, name) =>
  page.getByRole('heading', { name, exact: true });

async function useTemplate(page, name) {
  await selectTab(page, 'Templates');
  await pressButton(page, `Use ${name}`);
}

async function openPicker(page, category) {
  await pressButton(page, 'New widget');
  await pressButton(page, 'Buttons');
  await selectTab(page, category);
}

async function openActions(page) {
  await page
    .getByRole('button', { name: /^More for/ })
    .first()
    .click();
}

function saveLongNames(page) {
  return page.evaluate(names => {
    const { store } = window.perch.runtime;
    names.forEach((name, index) =>
      store.dispatch({
        type: 'configs/configSaved',
        payload: { ...store.getState().configs[index], name },
      }),
    );
  }, LONG_NAMES);
}

async function typeWithKeyboard(page, label, text) {
  await page.getByLabel(label, { exact: true }).fill(text);
  await showKeyboard(page);
}

function createScene(name, switches, prepare) {
  return { name, query: `start=app&${switches}`, prepare };
}

export const scenes = [
  createScene('home', ''),
  createScene('home-empty', 'fresh'),
  createScene('templates', '', page => selectTab(page, 'Templates')),
  createScene('editor', '', page => useTemplate(page, 'Music deck')),
  createScene('picker', '', page => openPicker(page, 'Device')),
  createScene('editor-mixer', '', async page => {
    await pressButton(page, 'New widget');
    await page.getByRole('radio', { name: 'Violet' }).click();
    await pressButton(page, 'Mix a colour');
    await scrollTo(findHeading(page, 'Colour'));
  }),
  createScene('editor-sliders', '', async page => {
    await useTemplate(page, 'Music deck');
    await scrollTo(page.getByText('Wallpaper colours'));
  }),
  createScene('editor-notes', 'fresh', async page => {
    await pressButton(page, 'New widget');
    await page.getByRole('switch', { name: 'Recent apps' }).click();
    await page.getByRole('switch', { name: 'Now playing' }).click();
    await pressButton(page, 'Cancel');
    await scrollTo(findHeading(page, 'On the bar'));
  }),
  createScene('editor-invalid', '', async page => {
    await pressButton(page, 'New widget');
    await page.getByLabel('Hex colour').fill('teal');
    await pressButton(page, 'Save');
    await scrollTo(findHeading(page, 'Colour'));
  }),
  createScene('editor-end', '', async page => {
    await page
      .getByRole('button', { name: /^Edit / })
      .first()
      .click();
    await scrollTo(page.getByRole('button', { name: 'Delete widget' }));
  }),
  createScene('editor-discard', '', async page => {
    await pressButton(page, 'New widget');
    await page.getByRole('radio', { name: 'Lumen' }).click();
    await pressButton(page, 'Back');
  }),
  createScene('picker-states', 'fresh&api=27', async page => {
    await openPicker(page, 'Device');
    await toggleTile(page, 'Power menu');
    await pressButton(page, 'Cancel');
    await scrollTo(page.getByRole('button', { name: 'Reorder Flashlight' }));
  }),
  createScene('picker-full', '', async page => {
    await useTemplate(page, 'Travel kit');
    await pressButton(page, 'Buttons');
    for (const name of ['App search', 'File search', 'Private search']) {
      await toggleTile(page, name);
    }
  }),
  createScene('picker-link', '', async page => {
    await openPicker(page, 'Search');
    await pressButton(page, 'URL or query');
    await typeWithKeyboard(page, 'Web address or search', 'bbc.co.uk/weather');
  }),
  createScene('picker-discard', '', async page => {
    await openPicker(page, 'Search');
    await pressButton(page, 'URL or query');
    await page.getByLabel('Web address or search').fill('bbc.co');
    await page.keyboard.press('Escape');
  }),
  createScene('picker-phone', '', async page => {
    await openPicker(page, 'Navigation');
    await pressButton(page, 'Speed dial');
    await page.getByLabel('Phone number').fill('Mum');
    await pressButton(page, 'Add button');
  }),
  createScene('picker-app', '', async page => {
    await openPicker(page, 'Navigation');
    await pressButton(page, 'Open an app');
  }),
  createScene('picker-phone-keyboard', '', async page => {
    await openPicker(page, 'Navigation');
    await pressButton(page, 'Speed dial');
    await typeWithKeyboard(page, 'Phone number', '+44 7700 900123');
  }),
  createScene('picker-app-keyboard', '', async page => {
    await openPicker(page, 'Navigation');
    await pressButton(page, 'Open an app');
    await typeWithKeyboard(page, 'Find an app', 'ca');
  }),
  createScene('picker-right-to-left', '', async page => {
    await openPicker(page, 'Search');
    await pressButton(page, 'URL or query');
    await page.getByLabel('Web address or search').fill(LONG_NAMES[1]);
    await pressButton(page, 'Add button');
    await scrollTo(findHeading(page, 'On your bar'));
  }),
  createScene('editor-name-keyboard', '', async page => {
    await useTemplate(page, 'Music deck');
    await typeWithKeyboard(page, 'Name', LONG_NAMES[0]);
  }),
  createScene('editor-hex-keyboard', '', async page => {
    await pressButton(page, 'New widget');
    await typeWithKeyboard(page, 'Hex colour', '#1F9D62');
  }),
  createScene('editor-engines', '', async page => {
    await pressButton(page, 'New widget');
    await pressButton(page, /^Search engine/);
  }),
  createScene('home-long-names', '', saveLongNames),
  createScene('home-delete', '', async page => {
    await saveLongNames(page);
    await openActions(page);
    await pressButton(page, 'Delete');
  }),
  createScene('loading', '', page =>
    page.evaluate(() => {
      const { store } = window.perch.runtime;
      store.replaceReducer(state => ({
        ...state,
        persistence: { ...state.persistence, loadStatus: 'loading' },
      }));
    }),
  ),
  createScene('recovery', '', async page => {
    await page.evaluate(() => {
      window.perch.services.views.Gradient = () => {
        throw new Error('Render failed');
      };
    });
    await pressButton(page, 'New widget');
  }),
  createScene('home-actions', '', openActions),
  createScene('pin-offer', 'fresh', async page => {
    await pressButton(page, 'New widget');
    await pressButton(page, 'Save');
  }),
  createScene('pin-instructions', 'fresh', async page => {
    await page.evaluate(() => {
      window.perch.services.widgets.canPin = false;
    });
    await pressButton(page, 'Add to home screen');
  }),
  {
    name: 'choose-config',
    query: '',
    prepare: page =>
      page.evaluate(() => {
        const { searchWindow, widgets } = window.perch.services;
        const [{ widgetId }] = widgets.bindings;
        searchWindow.launch({ route: 'chooseWidgetConfig', widgetId });
      }),
  },
];
