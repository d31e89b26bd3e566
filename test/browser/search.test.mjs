import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { getOpenedTargets, startPreview } from './preview.mjs';

let preview;
before(async () => {
  preview = await startPreview();
});
after(() => preview.stop());

async function typeQuery(text, pageOptions) {
  const page = await preview.openPage('start=search', pageOptions);
  await page.getByRole('searchbox').waitFor();
  // Typing without a click also shows that the field has the focus.
  await page.keyboard.type(text);
  return page;
}

const RESULTS = [
  ['an app', 'CampSpot', { kind: 'app', value: 'CampSpot' }],
  ['a contact', /^Camille Roux/, { kind: 'contact', value: 'Camille Roux' }],
  [
    'a setting',
    /^Privacy/,
    { kind: 'settings', value: 'android.settings.PRIVACY_SETTINGS' },
  ],
  [
    'a web suggestion',
    /^cambridge/,
    { kind: 'url', value: 'https://duckduckgo.com/?q=cambridge' },
  ],
];

for (const [description, name, expectedTarget] of RESULTS) {
  test(`"cam" finds and opens ${description}`, async () => {
    const page = await typeQuery('cam');
    await page.getByRole('button', { name }).click();
    assert.deepEqual(await getOpenedTargets(page), [expectedTarget]);
  });
}

test('Enter sends reserved characters and emoji intact', async () => {
  const page = await typeQuery('c++ & #1 100% 🌊');
  await page.keyboard.press('Enter');
  const [{ value }] = await getOpenedTargets(page);
  assert.equal(new URL(value).searchParams.get('q'), 'c++ & #1 100% 🌊');
});

test('a small phone with the keyboard up shows an app, a contact and a suggestion', async () => {
  const viewport = { width: 360, height: 350 };
  const page = await typeQuery('cam', { viewport });
  for (const name of [/^Camera$/, /^Camille Roux/, 'Search for “cambridge”']) {
    const { y, height } = await page
      .getByRole('button', { name })
      .boundingBox();
    assert.ok(y + height <= viewport.height, `${name} ends at y=${y + height}`);
  }
});
