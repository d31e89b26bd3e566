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

async function getCentre(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

async function dragBetween(page, source, target) {
  const [start, end] = [await getCentre(source), await getCentre(target)];
  await page.mouse.move(...start);
  await page.mouse.down();
  await page.mouse.move(...end, { steps: 20 });
  await page.mouse.up();
}

test('designs a bar, drags a button, saves and pins it', async () => {
  const page = await preview.openPage('start=app&fresh');
  await findButton(page, 'New widget').click();
  await page.getByRole('radio', { name: '5×1' }).click();
  await page.getByLabel('Hex colour').fill(' 3ddc84');
  await page.getByRole('slider', { name: 'Transparency' }).click();

  await findButton(page, 'Buttons').click();
  await page.getByRole('tab', { name: 'Utilities' }).click();
  await page.getByRole('checkbox', { name: 'Calculator' }).click();
  await dragBetween(
    page,
    findButton(page, 'Reorder Calculator'),
    findButton(page, 'Reorder Image lens'),
  );
  await page.keyboard.press('Escape');
  await findButton(page, 'Save').click();
  await findButton(page, 'Add to home screen').click();
  await page.getByText('On home screen').waitFor();

  const [config] = await page.evaluate(
    () => window.perch.runtime.store.getState().configs,
  );
  assert.equal(config.size, '5x1');
  assert.equal(config.colorHex, '#3DDC84');
  assert.equal(config.transparency, 50);
  assert.deepEqual(
    config.buttons.map(slot => slot.type),
    ['voiceSearch', 'calculator', 'imageLens', 'flashlight'],
  );

  await page.keyboard.press('Escape');
  await findButton(page, 'Calculator').waitFor();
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
