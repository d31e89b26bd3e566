import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startPreview } from './preview.mjs';

let preview;
before(async () => {
  preview = await startPreview();
});
after(() => preview.stop());

function findButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

async function dragBetween(page, source, target) {
  const [start, end] = [await getCenter(source), await getCenter(target)];
  await page.mouse.move(...start);
  await page.mouse.down();
  await page.mouse.move(...end, { steps: 20 });
  await page.mouse.up();
}

async function openNewWidget() {
  const page = await preview.openPage('start=app&fresh');
  await findButton(page, 'New widget').click();
  return page;
}

async function saveConfig(page) {
  await findButton(page, 'Save').click();
  await findButton(page, 'Add to home screen').waitFor();
  return page.evaluate(() => window.perch.runtime.store.getState().configs[0]);
}

test('saves the size, colour and transparency that were set', async () => {
  const page = await openNewWidget();
  await page.getByRole('radio', { name: '5×1' }).click();
  await page.getByLabel('Hex colour').fill(' 3ddc84');
  await page.getByRole('slider', { name: 'Transparency' }).click();

  const { size, colorHex, transparency } = await saveConfig(page);
  assert.deepEqual(
    { size, colorHex, transparency },
    { size: '5x1', colorHex: '#3DDC84', transparency: 50 },
  );
});

test('a drag reorders the buttons', async () => {
  const page = await openNewWidget();
  await findButton(page, 'Buttons').click();
  await page.getByRole('tab', { name: 'Utilities' }).click();
  await page.getByRole('checkbox', { name: 'Calculator' }).click();
  await dragBetween(
    page,
    findButton(page, 'Reorder Calculator'),
    findButton(page, 'Reorder Image lens'),
  );
  await page.keyboard.press('Escape');

  const { buttons } = await saveConfig(page);
  assert.deepEqual(
    buttons.map(slot => slot.type),
    ['voiceSearch', 'calculator', 'imageLens', 'flashlight'],
  );
});

test('a saved and pinned bar appears on the home screen', async () => {
  const page = await openNewWidget();
  await saveConfig(page);
  await findButton(page, 'Add to home screen').click();
  await page.getByText('On home screen').waitFor();
  await page.keyboard.press('Escape');

  await findButton(page, 'Perch').waitFor();
  assert.equal(await findButton(page, 'Flashlight').count(), 1);
});

test(
  'scrolls to the last of 100 configs with few cards mounted',
  { timeout: 60_000 },
  async () => {
    const page = await preview.openPage('start=app');
    await page.evaluate(() => {
      const { store } = window.perch.runtime;
      const [config] = store.getState().configs;
      for (let index = 0; index < 100; index++) {
        store.dispatch({
          type: 'configs/configSaved',
          payload: { ...config, id: `config-${index}`, name: `Bar ${index}` },
        });
      }
    });
    await page.mouse.move(195, 400);
    while (!(await findButton(page, 'Edit Bar 0').isVisible())) {
      await page.mouse.wheel(0, 1500);
    }
    const cardCount = await page.getByLabel(/^Edit Bar/).count();
    assert.ok(cardCount < 50, `${cardCount} cards are mounted`);
  },
);
