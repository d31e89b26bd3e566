import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startPreview } from './preview.mjs';

let preview;
before(async () => {
  preview = await startPreview();
});
after(() => preview.stop());

test('the calculator keypad and a hardware keyboard edit at one cursor', async () => {
  const page = await preview.openPage('start=calculator');
  const pressKey = name =>
    page.getByRole('button', { name, exact: true }).click();
  const field = page.getByLabel('Expression');

  await pressKey('1');
  await pressKey('2');
  await page.keyboard.type('+34');
  await page.keyboard.press('ArrowLeft');
  await pressKey('Multiply');
  assert.equal(await field.inputValue(), '12+3×4');

  await page.keyboard.press('Enter');
  assert.equal(await field.inputValue(), '24');
});
