import { showKeyboard } from '../../test/browser/preview.mjs';

function dispatchAction(page, type, payload) {
  return page.evaluate(action => window.perch.runtime.store.dispatch(action), {
    type,
    payload,
  });
}

function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

function createScene(name, prepare = () => {}, switches = '') {
  return {
    name,
    query: `start=app&${switches}`,
    async prepare(page) {
      await page.getByRole('tab', { name: 'Settings' }).click();
      await prepare(page);
    },
  };
}

async function typePrefix(page, text) {
  await pressButton(page, 'Engine prefixes');
  await pressButton(page, 'Startpage');
  await page.getByRole('textbox', { name: 'Prefix' }).fill(text);
  await showKeyboard(page);
}

export const scenes = [
  createScene('top'),
  createScene(
    'bottom',
    page =>
      page
        .getByRole('button', { name: 'Privacy' })
        .evaluate(row => row.scrollIntoView({ block: 'center' })),
    'fresh',
  ),
  createScene(
    'sources-denied',
    page =>
      page
        .getByRole('switch', { name: 'Apps' })
        .evaluate(row => row.scrollIntoView()),
    'fresh',
  ),
  createScene('widget-engines', async page => {
    await pressButton(page, 'Default engine');
    await page.getByRole('radio', { name: 'Qwant' }).click();
  }),
  createScene('prefixes', page => pressButton(page, 'Engine prefixes')),
  createScene('prefix-form', page => typePrefix(page, 'start')),
  createScene('prefix-duplicate', page => typePrefix(page, '!DDG ')),
  createScene('hidden-apps', async page => {
    const apps = await page.evaluate(() =>
      window.perch.services.apps.listApps(),
    );
    for (const app of [
      apps[0],
      apps.find(({ isWorkProfile }) => isWorkProfile),
    ]) {
      await dispatchAction(page, 'settings/appHidden', app.id);
    }
    await pressButton(page, 'Hidden apps');
  }),
  createScene('hidden-apps-empty', page => pressButton(page, 'Hidden apps')),
  createScene('assistant', page => pressButton(page, 'Use Perch as assistant')),
  createScene('privacy', page => pressButton(page, 'Privacy')),
  createScene('clear-history', page => pressButton(page, 'Clear history')),
  createScene('write-failed', async page => {
    await page.evaluate(() => {
      window.perch.services.storage.failsWrites = true;
    });
    await dispatchAction(page, 'settings/settingsChanged', {
      historyEnabled: false,
    });
  }),
  createScene('read-failed', page =>
    dispatchAction(page, 'persistence/loadFailed'),
  ),
  createScene('newer-version', page =>
    dispatchAction(page, 'persistence/newerVersionFound'),
  ),
  createScene('corrupt', page =>
    dispatchAction(page, 'persistence/loadSucceeded', {
      slices: {},
      quarantine: {},
      corruptKinds: ['widget'],
    }),
  ),
];
